package service

import (
	"context"
	"slices"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/importer"
	"tallyroute/server/internal/storage"
)

// importAuditBatchSize is the number of rows whose audit entries are in memory at once.
const importAuditBatchSize = 1000

// PreviewImport returns what ImportTable would do now.
func (s *Service) PreviewImport(ctx context.Context, table *importer.Table) (*importer.Plan, error) {
	return readSnapshot(ctx, s.store, func(tx *storage.Store) (*importer.Plan, error) {
		return planImport(ctx, tx, tx, table)
	})
}

// ImportTable writes every row of table, or none if the returned plan has Errors.
// openingDebtReason is the text of the ledger entries.
func (s *Service) ImportTable(ctx context.Context, actor domain.Actor, table *importer.Table, openingDebtReason string) (*importer.Plan, error) {
	return runTransaction(ctx, s.store, func(tx *storage.Store) (*importer.Plan, error) {
		plan, err := planLockedImport(ctx, tx, table)
		if err != nil || plan.Errors.Count > 0 {
			return plan, err
		}
		return plan, s.writeImport(ctx, tx, actor, plan, openingDebtReason)
	})
}

// planLockedImport returns a plan that stays true until the transaction ends.
func planLockedImport(ctx context.Context, tx *storage.Store, table *importer.Table) (*importer.Plan, error) {
	if err := tx.LockImports(ctx); err != nil {
		return nil, err
	}
	return planImport(ctx, tx, tx.WithRowLocks(), table)
}

// planImport reads the records that table names from recordStore, and everything else from tx.
func planImport(ctx context.Context, tx, recordStore *storage.Store, table *importer.Table) (*importer.Plan, error) {
	venueIDs, err := tx.ListAllVenueIDs(ctx)
	if err != nil {
		return nil, err
	}
	if table.Schema == importer.Venues {
		stored := importer.StoredVenues{AllIDs: venueIDs}
		if stored.Venues, err = recordStore.FindVenuesByID(ctx, table.ListIDs()); err != nil {
			return nil, err
		}
		if stored.OpeningDebtCents, err = tx.FindOpeningDebts(ctx, listKeys(stored.Venues)); err != nil {
			return nil, err
		}
		return importer.PlanVenues(table, stored), nil
	}

	stored := importer.StoredMachines{AllVenueIDs: venueIDs}
	if stored.AllIDs, err = tx.ListAllMachineIDs(ctx); err != nil {
		return nil, err
	}
	if stored.Machines, err = recordStore.FindMachinesByID(ctx, table.ListIDs()); err != nil {
		return nil, err
	}
	return importer.PlanMachines(table, stored), nil
}

func (s *Service) writeImport(ctx context.Context, tx *storage.Store, actor domain.Actor, plan *importer.Plan, openingDebtReason string) error {
	if err := tx.WriteVenues(ctx, plan.NewVenues, plan.ChangedVenues); err != nil {
		return err
	}
	if err := tx.WriteMachines(ctx, plan.NewMachines, plan.ChangedMachines); err != nil {
		return err
	}
	if err := tx.PostOpeningDebts(ctx, plan.ListOpeningDebts(), openingDebtReason, s.now()); err != nil {
		return err
	}
	commonFields := domain.AuditEntry{UserID: actor.GetAuditUserID(), Entity: plan.Schema.Entity, CreatedAt: s.now()}
	for rows := range slices.Chunk(plan.Rows, importAuditBatchSize) {
		entries, err := buildImportAuditEntries(commonFields, rows, openingDebtReason)
		if err != nil {
			return err
		}
		if err := tx.InsertAuditEntries(ctx, entries); err != nil {
			return err
		}
	}
	return nil
}

// buildImportAuditEntries completes entry for each change, as PutVenue, PutMachine and AdjustDebt would record it.
func buildImportAuditEntries(entry domain.AuditEntry, rows []importer.PlannedRow, openingDebtReason string) ([]domain.AuditEntry, error) {
	var entries []domain.AuditEntry
	addEntry := func(row importer.PlannedRow, action domain.AuditAction, changes []domain.FieldChange) {
		entry.EntityID, entry.Action, entry.Changes = row.ID, action, changes
		entries = append(entries, entry)
	}
	for _, row := range rows {
		changes, err := row.DiffFields()
		if err != nil {
			return nil, err
		}
		if row.Outcome == importer.OutcomeNew {
			addEntry(row, domain.ActionCreate, changes)
		} else if len(changes) > 0 {
			addEntry(row, domain.ActionUpdate, changes)
		}
		if row.OpeningDebtCents != 0 {
			addEntry(row, domain.ActionAdjustDebt, []domain.FieldChange{
				{Field: "reason", To: openingDebtReason}, {Field: "residualDebtCents", From: 0, To: row.OpeningDebtCents},
			})
		}
	}
	return entries, nil
}
