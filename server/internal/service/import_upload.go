package service

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/importer"
	"tallyroute/server/internal/storage"
)

const importUploadLifetime = 24 * time.Hour

// ImportConfirmation accepts the preview of an upload.
type ImportConfirmation struct {
	UploadID          uuid.UUID
	Fingerprint       string // Of the previewed plan.
	OpeningDebtReason string
}

// CreateImportUpload stores a file for its preview and confirmation, and returns the upload's id.
func (s *Service) CreateImportUpload(ctx context.Context, schema *importer.Schema, fileName string, content []byte) (uuid.UUID, error) {
	if err := s.store.DeleteExpiredImportUploads(ctx, s.now()); err != nil {
		return uuid.Nil, err
	}
	upload := domain.ImportUpload{
		ID: uuid.New(), SchemaName: schema.Name, FileName: domain.SanitizeText(fileName), Content: content,
		ExpiresAt: s.now().Add(importUploadLifetime),
	}
	return upload.ID, s.store.InsertImportUpload(ctx, upload)
}

// PreviewImportUpload returns an upload and its plan. The plan is nil once the upload is imported.
func (s *Service) PreviewImportUpload(ctx context.Context, id uuid.UUID) (domain.ImportUpload, *importer.Plan, error) {
	upload, table, err := s.parseImportUpload(ctx, id)
	if err != nil || upload.Counts != nil {
		return upload, nil, err
	}
	plan, err := s.PreviewImport(ctx, table)
	return upload, plan, err
}

// ConfirmImportUpload imports an upload once; a repeat returns the same counts.
// It returns CodeStateConflict, and writes nothing, if the plan is no longer the previewed one.
func (s *Service) ConfirmImportUpload(ctx context.Context, actor domain.Actor, confirmation ImportConfirmation) (domain.ImportUpload, error) {
	upload, table, err := s.parseImportUpload(ctx, confirmation.UploadID)
	if err != nil || upload.Counts != nil {
		return upload, err
	}
	return runTransaction(ctx, s.store, func(tx *storage.Store) (domain.ImportUpload, error) {
		plan, err := planLockedImport(ctx, tx, table)
		if err != nil {
			return upload, err
		}
		// A concurrent confirmation can have held the lock first.
		if upload, err = tx.GetImportUpload(ctx, upload.ID, s.now()); err != nil || upload.Counts != nil {
			return upload, err
		}
		if err := plan.ValidateFingerprint(confirmation.Fingerprint); err != nil {
			return upload, err
		}
		if err := s.writeImport(ctx, tx, actor, plan, confirmation.OpeningDebtReason); err != nil {
			return upload, err
		}
		upload.Counts = &plan.Counts
		return upload, tx.CompleteImportUpload(ctx, upload.ID, plan.Counts)
	})
}

func (s *Service) parseImportUpload(ctx context.Context, id uuid.UUID) (domain.ImportUpload, *importer.Table, error) {
	upload, err := s.store.GetImportUpload(ctx, id, s.now())
	if err != nil {
		return upload, nil, err
	}
	schema, err := importer.FindSchema(upload.SchemaName)
	if err != nil {
		return upload, nil, err
	}
	return upload, importer.ParseTable(schema, upload.Content), nil
}
