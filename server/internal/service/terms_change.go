package service

import (
	"context"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/storage"
)

// CountTermsSelection returns the number of selected venues or machines.
func (s *Service) CountTermsSelection(ctx context.Context, selection domain.TermsSelection) (int64, error) {
	return s.store.CountTermsRows(ctx, selection, s.now())
}

// PreviewTermsChange returns what ChangeTerms would do now.
func (s *Service) PreviewTermsChange(ctx context.Context, selection domain.TermsSelection, change domain.TermsChange) (domain.TermsPreview, error) {
	rows, err := s.store.ListTermsRows(ctx, selection, s.now())
	return change.BuildPreview(rows), err
}

// ChangeTerms applies change to the selection, and returns the number of rows that it changed. It returns
// CodeStateConflict when those rows or their values differ from the preview that has expectedFingerprint.
func (s *Service) ChangeTerms(
	ctx context.Context, actor domain.Actor, selection domain.TermsSelection, change domain.TermsChange, expectedFingerprint string,
) (int, error) {
	if err := change.Validate(selection.Entity); err != nil {
		return 0, err
	}
	return runTransaction(ctx, s.store, func(tx *storage.Store) (int, error) {
		rows, err := tx.LockTermsRows(ctx, selection, s.now())
		preview := change.BuildPreview(rows)
		if err != nil || len(preview.ChangedRows) == 0 {
			return 0, err
		}
		if preview.Fingerprint != expectedFingerprint {
			return 0, domain.Errorf(domain.CodeStateConflict, "selection has fingerprint=%q, expected %q", preview.Fingerprint, expectedFingerprint)
		}
		audit := domain.AuditEntry{UserID: actor.GetAuditUserID(), Action: domain.ActionChangeTerms, Entity: selection.Entity, CreatedAt: s.now()}
		return len(preview.ChangedRows), tx.UpdateTerms(ctx, preview.ChangedRows, change, audit)
	})
}
