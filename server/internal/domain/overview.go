package domain

// MaxAttentionCount is the largest exact RowCount of a list of Attention.
const MaxAttentionCount = 100

// Overview is the state of the route in one period.
type Overview struct {
	Setup      SetupProgress
	Totals     ReportAmounts
	WeeklyNets []PeriodNet // oldest first, up to the week in which the period ends
	Attention  Attention
}

// SetupProgress says which first steps a new office has taken.
type SetupProgress struct {
	HasCompanyName bool
	HasVenue       bool
	HasMachine     bool
	HasCollector   bool
	HasPhone       bool
	HasVisit       bool
}

// PeriodNet is the total net of a period's unvoided visits.
type PeriodNet struct {
	Period
	NetCents int64
}

// FlaggedVisit is a visit's unreviewed flag with the highest priority.
type FlaggedVisit struct {
	Flag
	ReceiptNumber string
	VenueName     string
}

// Attention holds the first row and the RowCount of each list that waits for the office now, whatever
// the period. Names covers the flag.
type Attention struct {
	FlaggedVisits         Page[FlaggedVisit]
	FailedSubmissions     Page[FailedSubmissionRow]
	UnconfirmedDayReports Page[StoredDayReport]
	PendingMovements      Page[MovementSummary]
	OpenBreakdowns        Page[BreakdownSummary]
	DueVenues             Page[VenueSummary]
	UnsyncedDevices       Page[DeviceSummary]
	Names                 DisplayNames
}
