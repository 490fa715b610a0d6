package domain

// VenueStatus selects venues in a list.
type VenueStatus string

const (
	// VenueActive selects the venues that collectors can visit.
	VenueActive VenueStatus = "active"
	// VenueInactive selects the deactivated venues.
	VenueInactive VenueStatus = "inactive"
	// VenueDue selects the active venues with no collection in the last VisitIntervalDays calendar days.
	VenueDue VenueStatus = "due"
	// VenueInDebt selects the venues that owe money, active or not.
	VenueInDebt VenueStatus = "debt"
)

// VenueStatuses lists every VenueStatus.
var VenueStatuses = []VenueStatus{VenueActive, VenueDue, VenueInDebt, VenueInactive}

// VenueFilter narrows the venue list. A zero field matches every venue.
type VenueFilter struct {
	Search string
	Status VenueStatus
}

// VenueSummary is one row of the venue list.
type VenueSummary struct {
	Venue
	IsDue bool
}
