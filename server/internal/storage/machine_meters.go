package storage

import (
	"fmt"

	"tallyroute/server/internal/domain"
)

// machineMediansQuery is a subquery for a row of machines. It skips a reading with nothing played, and
// one that does not start where the entry before it ended, whose interval is unknown.
// It reads one entry more than the window, because the oldest only starts the next one's interval.
// Its limits are constants: with parameters, PostgreSQL plans it again on every call.
var machineMediansQuery = fmt.Sprintf(`
	SELECT round(percentile_cont(0.5) WITHIN GROUP (ORDER BY gross_in_cents * 86400 / interval_seconds))::bigint,
	       round(percentile_cont(0.5) WITHIN GROUP (ORDER BY 10000 * gross_out_cents::float8 / gross_in_cents)) / 100
	FROM (
		SELECT prev_in, gross_in_cents, gross_out_cents, lead(meter_in) OVER newest_first AS preceding_in,
		       date_part('epoch', effective_at - lead(effective_at) OVER newest_first) AS interval_seconds
		FROM (
			SELECT * FROM meter_history WHERE machine_id = machines.id
			ORDER BY effective_at DESC, arrival_number DESC LIMIT %d
		) recent
		WINDOW newest_first AS (ORDER BY effective_at DESC, arrival_number DESC)
	) entry
	WHERE prev_in = preceding_in AND gross_in_cents > 0 AND interval_seconds >= %.0f
	HAVING count(*) >= %d`, domain.MedianWindowSize+1, domain.MinMedianInterval.Seconds(), domain.MinMedianSampleCount)

// UpdateMachineMeters derives the last readings and the medians from the stored meter history.
// The transaction must have locked the machines.
func (b *Batch) UpdateMachineMeters(machineIDs ...string) {
	b.queueWrite(b.builder.Exec(`
		UPDATE machines SET
			(last_in, last_out, last_read_at) = (
				(SELECT meter_in, meter_out, effective_at FROM meter_history WHERE machine_id = machines.id
				 ORDER BY effective_at DESC, arrival_number DESC LIMIT 1)
				UNION ALL SELECT opening_in, opening_out, NULL
				ORDER BY effective_at NULLS LAST LIMIT 1),
			(median_daily_in_cents, median_payout_pct) = (`+machineMediansQuery+`)
		WHERE id IN ?`, machineIDs))
}
