package console

import (
	"cmp"
	"slices"
	"strconv"
	"time"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/locale"
)

// attentionItem is the first item of one of domain.Attention's lists. MoreText counts the others, if any.
type attentionItem struct {
	Icon, Tone     string
	Title, Detail  string
	ActionID, Path string
	MoreText       string
	ListPath       string
}

type attentionFormatter struct {
	locale *locale.Locale
	now    time.Time
}

func (f attentionFormatter) listItems(attention domain.Attention) []attentionItem {
	describeVisit := func(visit domain.FlaggedVisit) attentionItem { return f.describeFlaggedVisit(visit, attention.Names) }
	return slices.Concat(
		summarizeList(f.locale, attention.FailedSubmissions, failedSubmissionsPath, f.describeFailure),
		summarizeList(f.locale, attention.FlaggedVisits, buildPath("visits")+"?flagged=true", describeVisit),
		summarizeList(f.locale, attention.UnconfirmedDayReports, buildPath("day-reports")+"?state=unconfirmed", f.describeDayReport),
		summarizeList(f.locale, attention.PendingMovements, buildPath("movements"), f.describeMovement),
		summarizeList(f.locale, attention.OpenBreakdowns, buildPath("breakdowns"), f.describeBreakdown),
		summarizeList(f.locale, attention.DueVenues, buildPath("venues")+"?status=due", f.describeDueVenue),
		summarizeList(f.locale, attention.UnsyncedDevices, buildPath("users", "-", "devices"), f.describeDevice),
	)
}

// summarizeList returns no item for an empty list. An item without its own Path leads to listPath.
func summarizeList[Row any](l *locale.Locale, list domain.Page[Row], listPath string, describeRow func(Row) attentionItem) []attentionItem {
	if len(list.Rows) == 0 {
		return nil
	}
	item := describeRow(list.Rows[0])
	item.Path, item.ListPath = cmp.Or(item.Path, listPath), listPath
	if list.RowCount > domain.MaxAttentionCount {
		item.MoreText = l.Translate("attention.manyMore", "Number", domain.MaxAttentionCount)
	} else if list.RowCount > 1 {
		item.MoreText = l.Translate("attention.more", "Number", list.RowCount)
	}
	return []attentionItem{item}
}

func (f attentionFormatter) describeFailure(failure domain.FailedSubmissionRow) attentionItem {
	return attentionItem{
		Icon: "alert", Tone: "danger", ActionID: "attention.review", Path: failedSubmissionsPath + "/" + strconv.FormatInt(failure.ID, 10),
		Title:  f.locale.Translate("attention.failure."+string(failure.Kind), "Name", failure.CollectorName),
		Detail: joinTexts(f.locale.Translate("failure."+failure.ClassifyCause()), failure.VenueName),
	}
}

func (f attentionFormatter) describeFlaggedVisit(visit domain.FlaggedVisit, names domain.DisplayNames) attentionItem {
	flag := describeFlag(f.locale, names, visit.Flag)
	receipts := f.locale.Translate("visits.title", "Number", visit.ReceiptNumber)
	if flag.RelatedVisitID != nil {
		receipts = f.locale.Translate("attention.twoReceipts", "First", flag.RelatedReceiptNumber, "Second", visit.ReceiptNumber)
	}
	return attentionItem{
		Icon: "flag", Tone: flag.GetTone(), ActionID: "attention.review", Path: buildPath("visits", visit.VisitID.String()),
		Title: visit.VenueName + ": " + flag.Title, Detail: joinTexts(receipts, flag.AmountText),
	}
}

func (f attentionFormatter) describeDayReport(report domain.StoredDayReport) attentionItem {
	difference := describeDifference(f.locale, report.GetCountDifferenceCents())
	return attentionItem{
		Icon: "dayReports", Tone: difference.Tone, ActionID: "attention.confirm", Path: buildPath("day-reports", report.ID.String()),
		Title:  f.locale.Translate("attention.dayReport", "Name", report.UserDisplayName, "Amount", f.locale.FormatMoney(report.CountedCashCents)),
		Detail: joinTexts(f.locale.FormatRecentTime(report.HandedOverAt, f.now), difference.Text),
	}
}

func (f attentionFormatter) describeMovement(movement domain.MovementSummary) attentionItem {
	warehouse := f.locale.Translate("machines.warehouse")
	return attentionItem{
		Icon: "movements", ActionID: "attention.decide",
		Title:  f.locale.Translate("attention.movement."+string(movement.Action), "Machine", movement.MachineCode),
		Detail: cmp.Or(movement.Origin.VenueName, warehouse) + " → " + cmp.Or(movement.Target.VenueName, warehouse),
	}
}

func (f attentionFormatter) describeBreakdown(breakdown domain.BreakdownSummary) attentionItem {
	titleID := "attention.fault"
	if breakdown.OutOfService {
		titleID = "attention.outOfService"
	}
	return attentionItem{
		Icon: "breakdowns", Tone: "warning", ActionID: "attention.open",
		Title:  f.locale.Translate(titleID, "Machine", breakdown.MachineCode, "Duration", f.formatAge(breakdown.ReportedAt)),
		Detail: joinTexts(breakdown.VenueName, breakdown.Description),
	}
}

func (f attentionFormatter) describeDueVenue(venue domain.VenueSummary) attentionItem {
	lastCollection := f.locale.Translate("attention.neverCollected")
	if collectedAt := venue.GetLastCollectionAt(); collectedAt != nil {
		lastCollection = f.locale.Translate("attention.lastCollection", "Date", f.locale.FormatDate(*collectedAt))
	}
	return attentionItem{
		Icon: "venues", Tone: "accent", ActionID: "attention.open", Path: buildPath("venues", venue.ID),
		Title: f.locale.Translate("attention.due", "Name", venue.Name), Detail: joinTexts(venue.Town, lastCollection),
	}
}

func (f attentionFormatter) describeDevice(device domain.DeviceSummary) attentionItem {
	age := f.formatAge(*cmp.Or(device.LastSyncAt, &device.LastLoginAt))
	return attentionItem{
		Icon: "phone", Tone: "secondary", ActionID: "attention.open",
		Title:  f.locale.Translate("attention.unsynced", "Name", device.UserDisplayName, "Duration", age),
		Detail: f.locale.Translate("attention.unsynced.detail", "Series", device.FormatReceiptSeries()),
	}
}

// formatAge counts calendar days, as the breakdown list does.
func (f attentionFormatter) formatAge(instant time.Time) string {
	if dayCount := f.locale.CountDays(instant, f.now); dayCount > 0 {
		return f.locale.Translate("duration.days", "Count", dayCount)
	}
	return formatDuration(f.locale, max(f.now.Sub(instant), time.Minute))
}
