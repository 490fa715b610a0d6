package domain

import (
	"fmt"
	"reflect"
	"time"

	"github.com/google/uuid"
)

// DayReport is one hand-over, as the phone sent it. It never changes.
type DayReport struct {
	ID                uuid.UUID        `json:"id"`
	UserID            uuid.UUID        `json:"userId"`
	HandedOverAt      time.Time        `json:"handedOverAt"`
	OpeningFloatCents int64            `json:"openingFloatCents"`
	Entries           []DayReportEntry `json:"entries"`
	Totals            CashFlows        `json:"totals"`
	CashInHandCents   int64            `json:"cashInHandCents"`
	CountedCashCents  int64            `json:"countedCashCents"`
	Note              string           `json:"note"`
}

// DayReportEntry is the part of one visit's cash flows that no earlier report covers.
type DayReportEntry struct {
	VisitID       uuid.UUID `json:"visitId"`
	Revision      int       `json:"revision"`
	ReceiptNumber string    `json:"receiptNumber"`
	VenueName     string    `json:"venueName"`
	IsCorrection  bool      `json:"isCorrection"`
	Flows         CashFlows `json:"flows"`
}

// StoredDayReport is a report with the state that the server keeps for it.
type StoredDayReport struct {
	DayReport
	UserDisplayName string        `json:"userDisplayName"`
	ReceivedAt      time.Time     `json:"receivedAt"`
	Confirmation    *Confirmation `json:"confirmation"`
}

// DayReportStatus is what a phone needs to know about a report that it sent.
type DayReportStatus struct {
	ID           uuid.UUID     `json:"id"`
	Confirmation *Confirmation `json:"confirmation" gorm:"serializer:json"`
}

// ConfirmationInput is what the office received with a report.
type ConfirmationInput struct {
	ReceivedCashCents   int64  `json:"receivedCashCents"`
	ReceivedChequeCents int64  `json:"receivedChequeCents"`
	Note                string `json:"note"`
}

// Confirmation is a report's latest ConfirmationInput. The audit log has the earlier ones.
type Confirmation struct {
	ConfirmationInput
	ConfirmedAt     time.Time `json:"confirmedAt"`
	ConfirmedByName string    `json:"confirmedByName"`
}

// DayReportState says whether a report has a Confirmation.
type DayReportState string

// The day report states.
const (
	DayReportUnconfirmed DayReportState = "unconfirmed"
	DayReportConfirmed   DayReportState = "confirmed"
)

// DayReportStates lists every DayReportState.
var DayReportStates = []DayReportState{DayReportUnconfirmed, DayReportConfirmed}

// DayReportFilter selects reports. A zero field selects all.
type DayReportFilter struct {
	UserID *uuid.UUID
	State  DayReportState
}

// NormalizeDayReport removes the time zone, which does not count as content, and makes the text storable.
func NormalizeDayReport(report DayReport) DayReport {
	report.HandedOverAt, report.Note = report.HandedOverAt.UTC(), SanitizeText(report.Note)
	entries := make([]DayReportEntry, len(report.Entries))
	for index, entry := range report.Entries {
		entry.ReceiptNumber, entry.VenueName = SanitizeText(entry.ReceiptNumber), SanitizeText(entry.VenueName)
		entries[index] = entry
	}
	report.Entries = entries
	return report
}

// Validate checks what the contract's DayReport schema cannot: one entry for each visit, and the arithmetic.
func (report DayReport) Validate() error {
	var totals CashFlows
	hasEntry := map[uuid.UUID]bool{}
	for index, entry := range report.Entries {
		if hasEntry[entry.VisitID] {
			field := fmt.Sprintf("entries[%d].visitId", index)
			return FieldErrorf(CodeValidationFailed, field, RuleDuplicate, "%s=%s is repeated", field, entry.VisitID)
		}
		hasEntry[entry.VisitID] = true
		totals = totals.Add(entry.Flows)
	}
	if report.Totals != totals {
		return FieldErrorf(CodeTotalsMismatch, "totals", RuleInvalid,
			"totals=%+v differs from the sum of the entries %+v", report.Totals, totals)
	}
	if expectedCents := report.CalculateCashInHandCents(totals); report.CashInHandCents != expectedCents {
		return FieldErrorf(CodeTotalsMismatch, "cashInHandCents", RuleInvalid,
			"cashInHandCents=%d differs from the calculated value %d", report.CashInHandCents, expectedCents)
	}
	return nil
}

// CalculateCashInHandCents adds the net cash of totals to the opening float.
func (report DayReport) CalculateCashInHandCents(totals CashFlows) int64 {
	return report.OpeningFloatCents + totals.GetNetCashCents()
}

// ValidateResubmission requires a normalized report with the id of a stored one to equal it.
func (report StoredDayReport) ValidateResubmission(submitted DayReport) error {
	if submitted.UserID != report.UserID {
		return Errorf(CodeForbidden, "day report %s belongs to another collector", report.ID)
	}
	if !reflect.DeepEqual(submitted, report.DayReport) {
		return Errorf(CodeAlreadyExists, "day report %s is already stored with different content", report.ID)
	}
	return nil
}

// IsConfirmedAs reports whether input equals the current confirmation.
func (report StoredDayReport) IsConfirmedAs(input ConfirmationInput) bool {
	return report.Confirmation != nil && report.Confirmation.ConfirmationInput == input
}

// GetCountDifferenceCents is negative when the collector counted less than the cash in hand.
func (report DayReport) GetCountDifferenceCents() int64 {
	return report.CountedCashCents - report.CashInHandCents
}

// GetCashDifferenceCents compares the office's count with the cash in hand, or the collector's until there is one.
func (report StoredDayReport) GetCashDifferenceCents() int64 {
	if report.Confirmation == nil {
		return report.GetCountDifferenceCents()
	}
	return report.Confirmation.ReceivedCashCents - report.CashInHandCents
}

// GetChequeDifferenceCents is 0 until the report is confirmed.
func (report StoredDayReport) GetChequeDifferenceCents() int64 {
	if report.Confirmation == nil {
		return 0
	}
	return report.Confirmation.ReceivedChequeCents - report.Totals.ChequeCents
}

// Validate returns the invalid fields.
func (input ConfirmationInput) Validate() error {
	var v Validator
	v.CheckAmount("receivedCashCents", input.ReceivedCashCents, 0)
	v.CheckAmount("receivedChequeCents", input.ReceivedChequeCents, 0)
	v.CheckText("note", input.Note, MaxNoteLength)
	return v.Err()
}
