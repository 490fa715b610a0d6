package storage

import (
	"context"
	"database/sql"

	"tallyroute/server/internal/domain"
)

// machineEventsQuery takes the office's own moves from the audit log, which is their only record.
// Within a visit, sequence_index puts movements after breakdowns, and those after the reading.
const machineEventsQuery = `
	SELECT CASE WHEN prev_in IS NULL THEN 'baseline' ELSE 'reading' END AS kind,
	       effective_at, arrival_number, -2 AS sequence_index, visit_id, note,
	       meter_in, meter_out, net_cents, rollover AS is_rollover, meter_reset IS NOT NULL AS is_meter_reset,
	       false AS is_out_of_service, NULL AS movement_action, NULL AS movement_state, NULL AS destination_venue_id
	FROM readings WHERE machine_id = @MachineID
	UNION ALL
	SELECT 'correction', effective_at, arrival_number, 0, NULL, reason, last_in, last_out, NULL, false, false, false, NULL, NULL, NULL
	FROM meter_corrections WHERE machine_id = @MachineID
	UNION ALL
	SELECT 'opening', NULL, 0, 0, NULL, '', opening_in, opening_out, NULL, false, false, false, NULL, NULL, NULL
	FROM machines WHERE id = @MachineID AND opening_in IS NOT NULL
	UNION ALL
	SELECT CASE status WHEN 'open' THEN 'breakdown' ELSE 'repair' END, effective_at, arrival_number, -1, visit_id, description,
	       NULL, NULL, NULL, false, false, out_of_service AND status = 'open', NULL, NULL, NULL
	FROM breakdowns WHERE machine_id = @MachineID
	UNION ALL
	SELECT 'movement', effective_at, arrival_number, record_index, visit_id, '',
	       NULL, NULL, NULL, false, false, false, action, state, destination_venue_id
	FROM movements WHERE machine_id = @MachineID
	UNION ALL
	SELECT 'officeMove', created_at, id, 0, NULL, '', NULL, NULL, NULL, false, false, false, NULL, NULL, change ->> 'to'
	FROM audit_entries, jsonb_array_elements(changes) change
	WHERE entity = 'machine' AND entity_id = @MachineID AND action <> 'create' AND change ->> 'field' = 'venueId'`

// ListMachineEvents returns one page of a machine's history, newest first.
func (s *Store) ListMachineEvents(ctx context.Context, machineID string, page domain.PageRequest) (domain.Page[domain.MachineEvent], error) {
	query := s.db.WithContext(ctx).Table("(?) AS event", s.db.Raw(machineEventsQuery, sql.Named("MachineID", machineID))).
		Select("event.*, v.receipt_number, venues.id AS venue_id, venues.name AS venue_name").
		Joins("LEFT JOIN visits v ON v.id = event.visit_id").
		Joins(`LEFT JOIN venues ON venues.id =
			CASE WHEN event.kind IN ('movement', 'officeMove') THEN event.destination_venue_id ELSE v.venue_id END`).
		Order("event.effective_at DESC NULLS LAST, event.arrival_number DESC, event.sequence_index DESC, event.kind, event.note")
	return findPage[domain.MachineEvent](query, page)
}
