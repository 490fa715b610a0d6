package domain

// VenueStatus selects venues in a list.
type VenueStatus string

// The venue statuses.
const (
	VenueActive   VenueStatus = "active"
	VenueInactive VenueStatus = "inactive"
)

// VenueStatuses lists every VenueStatus.
var VenueStatuses = []VenueStatus{VenueActive, VenueInactive}

// VenueFilter narrows the venue list. A zero field matches every venue.
type VenueFilter struct {
	Search string
	Status VenueStatus
}
