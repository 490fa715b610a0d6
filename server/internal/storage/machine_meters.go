package storage

import (
	"fmt"

	"tallyroute/server/internal/domain"
)

// updateMachineMetersStatement reads one entry more than the medians' window, because the oldest only
// starts the next one's interval. A reading is no sample if nothing was played, or if it does not start
// where the entry before it ended, since its interval is then unknown.
// The limits are constants: with parameters, PostgreSQL plans the statement again on every call.
var updateMachineMetersStatement = fmt.Sprintf(`
	UPDATE machines SET (last_in, last_out, last_read_at, median_daily_in_cents, median_payout_pct) = (
		WITH recent AS (
			SELECT effective_at, arrival_number, prev_in, meter_in, meter_out, gross_in_cents, gross_out_cents
			FROM meter_history WHERE machine_id = machines.id
			ORDER BY effective_at DESC, arrival_number DESC LIMIT %[1]d
		), entries AS (
			SELECT *, row_number() OVER newest_first = 1 AS is_last, lead(meter_in) OVER newest_first AS preceding_in,
			       date_part('epoch', effective_at - lead(effective_at) OVER newest_first) AS interval_seconds
			FROM recent WINDOW newest_first AS (ORDER BY effective_at DESC, arrival_number DESC)
		), classified AS (
			SELECT *, prev_in = preceding_in AND gross_in_cents > 0 AND interval_seconds >= %.0[2]f AS is_sample FROM entries
		)
		SELECT coalesce(min(meter_in) FILTER (WHERE is_last), opening_in),
		       coalesce(min(meter_out) FILTER (WHERE is_last), opening_out),
		       max(effective_at),
		       CASE WHEN count(*) FILTER (WHERE is_sample) >= %[3]d THEN round(percentile_cont(0.5)
		           WITHIN GROUP (ORDER BY gross_in_cents * 86400 / interval_seconds) FILTER (WHERE is_sample)) END,
		       CASE WHEN count(*) FILTER (WHERE is_sample) >= %[3]d THEN round(percentile_cont(0.5)
		           WITHIN GROUP (ORDER BY 10000 * gross_out_cents::float8 / gross_in_cents) FILTER (WHERE is_sample)) / 100 END
		FROM classified)
	WHERE id IN ?`, domain.MedianWindowSize+1, domain.MinMedianInterval.Seconds(), domain.MinMedianSampleCount)

// UpdateMachineMeters derives the last readings and the medians from the stored meter history.
// The transaction must have locked the machines.
func (b *Batch) UpdateMachineMeters(machineIDs ...string) {
	b.queueWrite(b.builder.Exec(updateMachineMetersStatement, machineIDs))
}
