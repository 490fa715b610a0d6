package service

import (
	"context"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/storage"
)

// GetCompany returns the company.
func (s *Service) GetCompany(ctx context.Context) (domain.Company, error) {
	return s.store.GetCompany(ctx)
}

// PutCompany replaces the company's fields.
func (s *Service) PutCompany(ctx context.Context, actor domain.Actor, input domain.CompanyInput) (domain.Company, error) {
	return s.EditCompany(ctx, actor, func(domain.CompanyInput) (domain.CompanyInput, error) { return input, nil })
}

// EditCompany stores the result of edit.
func (s *Service) EditCompany(ctx context.Context, actor domain.Actor, edit EditFunc[domain.CompanyInput]) (domain.Company, error) {
	return runTransaction(ctx, s.store, func(tx *storage.Store) (domain.Company, error) {
		stored, err := tx.LockCompany(ctx)
		if err != nil {
			return stored, err
		}
		input, editErr := edit(stored.CompanyInput)
		if err := domain.JoinFieldErrors(editErr, input.Validate()); err != nil || stored.CompanyInput == input {
			return stored, err
		}
		company := domain.Company{ID: stored.ID, CompanyInput: input}
		if err := tx.UpdateCompany(ctx, company); err != nil {
			return stored, err
		}
		return company, s.recordAudit(ctx, tx, actor, auditEvent{
			action: domain.ActionUpdate, entity: domain.EntityCompany, entityID: company.ID.String(),
			before: stored.CompanyInput, after: input,
		})
	})
}
