package storage

import (
	"context"

	"tallyroute/server/internal/domain"
)

// GetCompany returns the single company row.
func (s *Store) GetCompany(ctx context.Context) (domain.Company, error) {
	var company domain.Company
	err := s.db.WithContext(ctx).Take(&company).Error
	return company, err
}

// LockCompany is GetCompany with a row lock until the transaction ends.
func (s *Store) LockCompany(ctx context.Context) (domain.Company, error) {
	var company domain.Company
	err := s.db.WithContext(ctx).Clauses(rowLock).Take(&company).Error
	return company, err
}

// UpdateCompany writes every column of company.
func (s *Store) UpdateCompany(ctx context.Context, company domain.Company) error {
	return s.db.WithContext(ctx).Select("*").Updates(&company).Error
}
