package service

import (
	"context"

	"tallyroute/server/internal/domain"
)

// GetAuditLog returns one page of the audit log, newest first.
func (s *Service) GetAuditLog(ctx context.Context, filter domain.AuditFilter, request domain.PageRequest) (domain.AuditLog, error) {
	page, err := s.store.ListAuditSummaries(ctx, filter, request)
	if err != nil {
		return domain.AuditLog{}, err
	}
	names, err := s.store.GetDisplayNames(ctx, listChangedIDs(page.Rows, "machineId"), listChangedIDs(page.Rows, "venueId"), nil)
	return domain.AuditLog{Page: page, Names: names}, err
}

// listChangedIDs returns the old and new values that entries hold for field.
func listChangedIDs(entries []domain.AuditSummary, field string) []string {
	var ids []string
	for _, entry := range entries {
		for _, change := range entry.Changes {
			for _, value := range []any{change.From, change.To} {
				if id, isText := value.(string); isText && change.Field == field {
					ids = append(ids, id)
				}
			}
		}
	}
	return ids
}
