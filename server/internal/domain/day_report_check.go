package domain

import (
	"slices"

	"github.com/google/uuid"
)

// CheckResult is how a DayReportEntry compares with the server's record of its visit.
type CheckResult string

// The check results. Another collector's visit counts as missing.
const (
	CheckMatched   CheckResult = "matched"
	CheckMissing   CheckResult = "missing"
	CheckDifferent CheckResult = "different"
)

// EntryCheck holds the flows that an entry should have: those of the stored visit, less its entries
// in other reports. So every entry of a visit matches exactly when they sum to the visit.
type EntryCheck struct {
	VisitID     uuid.UUID   `json:"visitId"`
	Result      CheckResult `json:"result"`
	OfficeFlows CashFlows   `json:"officeFlows"`
}

// DayReportDetail is a report beside the server's current figures. Checks is in the order of Entries.
type DayReportDetail struct {
	StoredDayReport
	Checks                []EntryCheck `json:"checks"`
	OfficeTotals          CashFlows    `json:"officeTotals"`
	OfficeCashInHandCents int64        `json:"officeCashInHandCents"`
}

// UserVisitKey identifies a visit as one collector's.
type UserVisitKey struct {
	UserID  uuid.UUID
	VisitID uuid.UUID
}

// VisitCashFlows is what the server knows about the visits of some reports.
type VisitCashFlows struct {
	// Stored has the flows of each visit that has arrived.
	Stored map[UserVisitKey]CashFlows
	// Reported has the sum of each visit's entries in all reports.
	Reported map[UserVisitKey]CashFlows
}

// CheckDayReport compares each entry of report with visits.
func CheckDayReport(report StoredDayReport, visits VisitCashFlows) DayReportDetail {
	detail := DayReportDetail{StoredDayReport: report, Checks: make([]EntryCheck, len(report.Entries))}
	for index, entry := range report.Entries {
		detail.Checks[index] = visits.checkEntry(report.UserID, entry)
		detail.OfficeTotals = detail.OfficeTotals.Add(detail.Checks[index].OfficeFlows)
	}
	detail.OfficeCashInHandCents = report.CalculateCashInHandCents(detail.OfficeTotals)
	return detail
}

func (visits VisitCashFlows) checkEntry(userID uuid.UUID, entry DayReportEntry) EntryCheck {
	key := UserVisitKey{UserID: userID, VisitID: entry.VisitID}
	storedFlows, isStored := visits.Stored[key]
	if !isStored {
		return EntryCheck{VisitID: entry.VisitID, Result: CheckMissing}
	}
	otherReportsFlows := visits.Reported[key].Subtract(entry.Flows)
	check := EntryCheck{VisitID: entry.VisitID, Result: CheckMatched, OfficeFlows: storedFlows.Subtract(otherReportsFlows)}
	if check.OfficeFlows != entry.Flows {
		check.Result = CheckDifferent
	}
	return check
}

// HasResult reports whether any check has result.
func (detail DayReportDetail) HasResult(result CheckResult) bool {
	return slices.ContainsFunc(detail.Checks, func(check EntryCheck) bool { return check.Result == result })
}
