package storage

import "tallyroute/server/internal/domain"

// Every query in this file takes a domain.Period as its named parameters.

// countedVisitsQuery multiplies each amount by 0 if voiding removed it, and by 1 otherwise.
const countedVisitsQuery = `
	SELECT id AS visit_id, venue_id, user_id, receipt_number, state, effective_at, arrival_number,
		reject_reason, debt_adjustment_reason,
		settlement_factor AS visit_count,
		settlement_factor * gross_in_cents AS gross_in_cents,
		settlement_factor * gross_out_cents AS gross_out_cents,
		settlement_factor * total_net_cents AS net_cents,
		settlement_factor * tax_cents AS tax_cents,
		settlement_factor * venue_share_cents AS venue_share_cents,
		settlement_factor * operator_share_cents AS operator_share_cents,
		settlement_factor * (tax_remitter = 'operator')::int * tax_cents AS collected_tax_cents,
		settlement_factor * discount_cents AS discount_cents,
		settlement_factor * debt_adjustment_cents AS visit_adjustment_cents,
		cash_factor * expenses_cents AS expenses_cents,
		cash_factor * refills_cents AS refills_cents,
		cash_factor * advances_cents AS advances_cents,
		cash_factor * loans_cents AS loans_cents,
		cash_factor * paid_cents AS paid_cents
	FROM visits, LATERAL (
		SELECT (state <> 'voided')::int AS settlement_factor, (state <> 'voided' OR keep_cash_entries)::int AS cash_factor) factors
	WHERE effective_at >= @Start AND effective_at < @End `

const countedVisitSums = `
	sum(visit_count) AS visit_count, sum(gross_in_cents) AS gross_in_cents, sum(gross_out_cents) AS gross_out_cents,
	sum(net_cents) AS net_cents, sum(tax_cents) AS tax_cents, sum(venue_share_cents) AS venue_share_cents,
	sum(operator_share_cents) AS operator_share_cents, sum(collected_tax_cents) AS collected_tax_cents,
	sum(discount_cents) AS discount_cents, sum(visit_adjustment_cents) AS visit_adjustment_cents,
	sum(expenses_cents) AS expenses_cents, sum(refills_cents) AS refills_cents, sum(advances_cents) AS advances_cents,
	sum(loans_cents) AS loans_cents, sum(paid_cents) AS paid_cents `

const ledgerSums = `
	sum(amount_cents) AS since_start_cents, sum(amount_cents) FILTER (WHERE effective_at >= @End) AS since_end_cents,
	sum(amount_cents) FILTER (WHERE effective_at < @End AND kind = 'adjustment') AS office_adjustment_cents
	FROM ledger_entries WHERE effective_at >= @Start `

// debtColumns counts back from the current debt, so no ledger entry before the period is read.
const debtColumns = `
	office_adjustment_cents, residual_debt_cents - coalesce(since_start_cents, 0) AS opening_debt_cents,
	residual_debt_cents - coalesce(since_end_cents, 0) AS closing_debt_cents `

const reportTotalsQuery = `
	SELECT visit_sums.*, ` + debtColumns + ` FROM
		(SELECT ` + countedVisitSums + ` FROM (` + countedVisitsQuery + `) v) visit_sums,
		(SELECT ` + ledgerSums + `) ledger,
		(SELECT sum(residual_debt_cents) AS residual_debt_cents FROM venues) debts`

const venueDebtsQuery = `
	SELECT id AS venue_id, name AS venue_name, town, search_text, ` + debtColumns + `
	FROM venues LEFT JOIN (SELECT venue_id AS id, ` + ledgerSums + ` GROUP BY venue_id) ledger USING (id)`

const venueReportQuery = `
	SELECT * FROM (` + venueDebtsQuery + `) debts
	LEFT JOIN (SELECT venue_id, ` + countedVisitSums + ` FROM (` + countedVisitsQuery + `) v GROUP BY venue_id) sums USING (venue_id)
	WHERE visit_count IS NOT NULL OR opening_debt_cents <> 0 OR closing_debt_cents <> 0`

const collectorReportQuery = `
	SELECT sums.*, users.display_name AS collector_name
	FROM (SELECT user_id, ` + countedVisitSums + ` FROM (` + countedVisitsQuery + `) v GROUP BY user_id) sums
	JOIN users ON users.id = user_id`

const machineReportQuery = `
	SELECT sums.*, gross_in_cents - gross_out_cents AS net_cents,
		gross_in_cents - gross_out_cents - tax_cents - venue_share_cents AS operator_share_cents,
		machines.code AS machine_code, machines.search_text, machines.venue_id, venues.name AS venue_name
	FROM ((
		SELECT machine_id, sum(gross_in_cents) AS gross_in_cents, sum(gross_out_cents) AS gross_out_cents,
			sum(tax_cents) AS tax_cents, sum(venue_share_cents) AS venue_share_cents
		FROM readings WHERE effective_at >= @Start AND effective_at < @End GROUP BY machine_id
	) takings FULL JOIN (
		SELECT machine_id,
			sum(amount_cents) FILTER (WHERE type = 'refill') AS refills_cents,
			sum(amount_cents) FILTER (WHERE type = 'advance') AS advances_cents
		FROM cash_ops JOIN (` + countedVisitsQuery + `) v USING (visit_id)
		WHERE type = 'advance' OR (type = 'refill' AND funding_source = 'venue') GROUP BY machine_id
	) cash USING (machine_id)) sums
	LEFT JOIN machines ON machines.id = machine_id
	LEFT JOIN venues ON venues.id = machines.venue_id`

const visitReportQuery = `
	SELECT v.*, venues.name AS venue_name, users.display_name AS collector_name,
		concat_ws(' · ', reject_reason, nullif(debt_adjustment_reason, ''), (
			SELECT string_agg(note, ' · ' ORDER BY machine_id) FROM readings WHERE visit_id = v.visit_id AND note <> '')) AS note
	FROM (` + countedVisitsQuery + `) v
	JOIN venues ON venues.id = venue_id
	JOIN users ON users.id = user_id`

// entryReportQuery sorts each part, so that PostgreSQL merges them and stops at the end of the page.
const entryReportQuery = `
	SELECT entries.*, venues.name AS venue_name, users.display_name AS collector_name, machines.code AS machine_code
	FROM ((
		SELECT effective_at, arrival_number, venue_id, user_id, visit_id, receipt_number, entry.*
		FROM (` + countedVisitsQuery + `) v, LATERAL (
			SELECT id, CASE WHEN type = 'refill' AND funding_source = 'operator' THEN 'operatorRefill' ELSE type END,
				amount_cents, note, NULL, category, machine_id
			FROM cash_ops WHERE visit_id = v.visit_id
			UNION ALL
			SELECT id, direction, amount_cents, reference, method, NULL, NULL FROM payments WHERE visit_id = v.visit_id
			UNION ALL
			SELECT NULL, 'discount', discount_cents, NULL, NULL, NULL, NULL WHERE discount_cents <> 0
			UNION ALL
			SELECT NULL, 'visitAdjustment', visit_adjustment_cents, debt_adjustment_reason, NULL, NULL, NULL
			WHERE visit_adjustment_cents <> 0
		) entry (record_id, entry_type, amount_cents, note, method, category, machine_id)
		ORDER BY effective_at, arrival_number
	) UNION ALL (
		SELECT effective_at, arrival_number, venue_id, NULL::uuid, NULL::uuid, NULL,
			adjustment_id, 'officeAdjustment', amount_cents, reason, NULL, NULL, NULL
		FROM ledger_entries WHERE kind = 'adjustment' AND effective_at >= @Start AND effective_at < @End
		ORDER BY effective_at, arrival_number
	) ORDER BY effective_at, arrival_number) entries
	JOIN venues ON venues.id = entries.venue_id
	LEFT JOIN users ON users.id = user_id
	LEFT JOIN machines ON machines.id = machine_id`

var reportQueries = map[domain.ReportGrouping]struct{ query, order string }{
	domain.ReportByVenue:     {venueReportQuery, "search_text, venue_id"},
	domain.ReportByMachine:   {machineReportQuery, "search_text, machine_id"},
	domain.ReportByCollector: {collectorReportQuery, "lower(collector_name), user_id"},
	domain.ReportByVisit:     {visitReportQuery, "effective_at, arrival_number"},
	domain.ReportByEntry:     {entryReportQuery, "effective_at, arrival_number, entry_type, record_id"},
}
