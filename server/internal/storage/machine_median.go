package storage

import (
	"context"

	"tallyroute/server/internal/domain"
)

// CalculateMachineMedians returns the medians by machine id, in one statement that reads only the end of
// each history. It skips a reading with nothing played, and one that does not start where the entry
// before it ended, whose interval is unknown.
func (s *Store) CalculateMachineMedians(ctx context.Context, machineIDs []string) (map[string]domain.MachineMedians, error) {
	var rows []struct {
		MachineID string
		domain.MachineMedians
	}
	err := s.db.WithContext(ctx).Raw(`
		SELECT m.id AS machine_id, medians.* FROM machines m, LATERAL (
			SELECT round(percentile_cont(0.5) WITHIN GROUP (ORDER BY r.gross_in_cents * 86400 / entry.interval_seconds))::bigint
			           AS median_daily_in_cents,
			       round(percentile_cont(0.5) WITHIN GROUP (ORDER BY 10000.0 * r.gross_out_cents / r.gross_in_cents)) / 100
			           AS median_payout_pct
			FROM (
				SELECT visit_id, id, lag(meter_in) OVER history AS preceding_in,
				       extract(epoch FROM effective_at - lag(effective_at) OVER history) AS interval_seconds
				FROM (
					SELECT * FROM meter_history WHERE machine_id = m.id
					ORDER BY effective_at DESC, arrival_number DESC LIMIT @EntryCount
				) recent
				WINDOW history AS (ORDER BY effective_at, arrival_number)
			) entry
			JOIN readings r USING (visit_id, id)
			WHERE r.prev_in = entry.preceding_in AND r.gross_in_cents > 0 AND entry.interval_seconds >= @MinIntervalSeconds
			HAVING count(*) >= @MinSampleCount
		) medians
		WHERE m.id IN @MachineIDs`, map[string]any{
		"MachineIDs":         machineIDs,
		"EntryCount":         domain.MedianWindowSize + 1, // The oldest entry only starts the next one's interval.
		"MinIntervalSeconds": domain.MinMedianInterval.Seconds(),
		"MinSampleCount":     domain.MinMedianSampleCount,
	}).Scan(&rows).Error

	medians := make(map[string]domain.MachineMedians, len(rows))
	for _, row := range rows {
		medians[row.MachineID] = row.MachineMedians
	}
	return medians, err
}
