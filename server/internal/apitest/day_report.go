package apitest

import (
	"net/http"

	"github.com/google/uuid"

	"tallyroute/server/internal/domain"
)

// NewCashEntry returns an entry for visit at Bar Centrale whose only flow is cashCents.
func NewCashEntry(visit domain.Visit, cashCents int64) domain.DayReportEntry {
	return domain.DayReportEntry{
		VisitID: visit.ID, Revision: visit.Revision, ReceiptNumber: visit.ReceiptNumber, VenueName: "Bar Centrale",
		Flows: domain.CashFlows{CashCents: cashCents},
	}
}

// NewDayReport returns the client's report of entries, with no float and a count that equals the cash in hand.
func (c *Client) NewDayReport(entries ...domain.DayReportEntry) domain.DayReport {
	report := domain.DayReport{ID: uuid.New(), UserID: c.Login.User.ID, HandedOverAt: c.server.Now(), Entries: entries}
	for _, entry := range entries {
		report.Totals = report.Totals.Add(entry.Flows)
	}
	report.CashInHandCents = report.Totals.GetNetCashCents()
	report.CountedCashCents = max(report.CashInHandCents, 0)
	return domain.NormalizeDayReport(report)
}

// SubmitDayReport sends NewDayReport's report, and requires that it is stored.
func (c *Client) SubmitDayReport(entries ...domain.DayReportEntry) domain.DayReport {
	c.server.t.Helper()
	report := c.NewDayReport(entries...)
	c.Post("/day-reports", report).RequireStatus(http.StatusCreated)
	return report
}

// GetDayReport fetches a report as the office.
func (s *Server) GetDayReport(id uuid.UUID) domain.DayReportDetail {
	s.t.Helper()
	return DecodeJSON[domain.DayReportDetail](s.Office.Get("/office/day-reports/"+id.String()), http.StatusOK)
}

// ConfirmDayReport confirms receivedCashCents and no cheques, as the office.
func (s *Server) ConfirmDayReport(id uuid.UUID, receivedCashCents int64) {
	s.t.Helper()
	input := domain.ConfirmationInput{ReceivedCashCents: receivedCashCents}
	s.Office.Post("/office/day-reports/"+id.String()+"/confirm", input).RequireStatus(http.StatusOK)
}
