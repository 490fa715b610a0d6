package storage

import (
	"context"

	"tallyroute/server/internal/domain"
)

// ListOpenBreakdowns returns, by machine id and oldest first, the faults that no counted record fixes.
func (s *Store) ListOpenBreakdowns(ctx context.Context, machineIDs []string) (map[string][]domain.OpenBreakdown, error) {
	type breakdownRow struct {
		MachineID string
		domain.OpenBreakdown
	}
	var rows []breakdownRow
	err := s.db.WithContext(ctx).Raw(`
		SELECT fault.machine_id, fault.id, fault.description, fault.out_of_service, fault.effective_at AS reported_at
		FROM breakdowns fault
		WHERE fault.machine_id IN ? AND fault.status = 'open' AND NOT EXISTS (
			SELECT FROM breakdowns fix
			WHERE fix.machine_id = fault.machine_id AND fix.fixed_breakdown_id = fault.id AND fix.status = 'fixed')
		ORDER BY fault.effective_at, fault.arrival_number, fault.id`, machineIDs).Scan(&rows).Error
	return groupRows(rows, func(row breakdownRow) (string, domain.OpenBreakdown) { return row.MachineID, row.OpenBreakdown }), err
}
