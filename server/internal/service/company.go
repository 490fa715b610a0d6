package service

import (
	"context"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/storage"
)

// PutCompany replaces the company's fields.
func (s *Service) PutCompany(ctx context.Context, actor domain.Actor, input domain.CompanyInput) (domain.Company, error) {
	if err := input.Validate(); err != nil {
		return domain.Company{}, err
	}
	return runTransaction(ctx, s.store, func(tx *storage.Store) (domain.Company, error) {
		stored, err := tx.LockCompany(ctx)
		if err != nil || stored.CompanyInput == input {
			return stored, err
		}
		company := domain.Company{ID: stored.ID, CompanyInput: input}
		if err := tx.UpdateCompany(ctx, company); err != nil {
			return domain.Company{}, err
		}
		return company, s.recordAudit(ctx, tx, actor, auditEvent{
			action: domain.ActionUpdate, entity: domain.EntityCompany, entityID: company.ID.String(),
			before: stored.CompanyInput, after: input,
		})
	})
}
