package storage

import (
	"context"
	"fmt"

	"tallyroute/server/internal/domain"
)

// machineMediansQuery has its limits as constants: with parameters, PostgreSQL plans it again on every call.
// It reads one entry more than the window, because the oldest only starts the next one's interval.
var machineMediansQuery = fmt.Sprintf(`
	SELECT m.id AS machine_id, medians.* FROM machines m, LATERAL (
		SELECT round(percentile_cont(0.5) WITHIN GROUP (ORDER BY gross_in_cents * 86400 / interval_seconds))::bigint
		           AS median_daily_in_cents,
		       round(percentile_cont(0.5) WITHIN GROUP (ORDER BY 10000 * gross_out_cents::float8 / gross_in_cents)) / 100
		           AS median_payout_pct
		FROM (
			SELECT prev_in, gross_in_cents, gross_out_cents, lead(meter_in) OVER newest_first AS preceding_in,
			       date_part('epoch', effective_at - lead(effective_at) OVER newest_first) AS interval_seconds
			FROM (
				SELECT * FROM meter_history WHERE machine_id = m.id
				ORDER BY effective_at DESC, arrival_number DESC LIMIT %d
			) recent
			WINDOW newest_first AS (ORDER BY effective_at DESC, arrival_number DESC)
		) entry
		WHERE prev_in = preceding_in AND gross_in_cents > 0 AND interval_seconds >= %.0f
		HAVING count(*) >= %d
	) medians
	WHERE m.id IN ?`, domain.MedianWindowSize+1, domain.MinMedianInterval.Seconds(), domain.MinMedianSampleCount)

// CalculateMachineMedians returns the medians by machine id, in one statement that reads only the end of
// each history. It skips a reading with nothing played, and one that does not start where the entry
// before it ended, whose interval is unknown.
func (s *Store) CalculateMachineMedians(ctx context.Context, machineIDs []string) (map[string]domain.MachineMedians, error) {
	var rows []struct {
		MachineID string
		domain.MachineMedians
	}
	err := s.db.WithContext(ctx).Raw(machineMediansQuery, machineIDs).Scan(&rows).Error

	medians := make(map[string]domain.MachineMedians, len(rows))
	for _, row := range rows {
		medians[row.MachineID] = row.MachineMedians
	}
	return medians, err
}
