package domain

import (
	"time"

	"github.com/google/uuid"
)

// DefaultVisitIntervalDays is the number of days after which a venue is due, unless it sets its own.
const DefaultVisitIntervalDays = 7

const maxVisitIntervalDays = 365

// VenueInput holds the venue fields that the office edits.
type VenueInput struct {
	Name        string `json:"name"`
	Town        string `json:"town"`
	ManagerName string `json:"managerName"`
	Terms
	VisitIntervalDays int  `json:"visitIntervalDays,omitempty"`
	Active            bool `json:"active"`
}

// Venue is a bar or gaming hall that hosts machines.
type Venue struct {
	ID string `json:"id"`
	VenueInput
	ResidualDebtCents int64       `json:"residualDebtCents"`
	LastVisitID       *uuid.UUID  `json:"lastVisitId"`
	LastVisitAt       *time.Time  `json:"lastVisitAt"`
	RecentNets        []RecentNet `json:"recentNets" gorm:"serializer:json"`
	SearchText        string      `json:"-"`
	UpdatedAt         time.Time   `json:"updatedAt" gorm:"->"`
}

// GetLastCollectionAt ignores service stops, unlike LastVisitAt. It is nil before the first collection.
func (v Venue) GetLastCollectionAt() *time.Time {
	if len(v.RecentNets) == 0 {
		return nil
	}
	return &v.RecentNets[len(v.RecentNets)-1].ClosedAt
}

// RecentNet is the total net of one collection.
type RecentNet struct {
	VisitID  uuid.UUID `json:"visitId"`
	ClosedAt time.Time `json:"closedAt"`
	NetCents int64     `json:"netCents"`
}

// NewVenue validates id and input, and returns a venue with no debt and no visits.
func NewVenue(id string, input VenueInput) (Venue, error) {
	var v Validator
	v.CheckMasterID("id", id)
	v.CheckRequiredText("name", input.Name, MaxNameLength)
	v.CheckText("town", input.Town, MaxNameLength)
	v.CheckText("managerName", input.ManagerName, MaxNameLength)
	v.checkTerms(input.Terms)
	v.CheckInteger("visitIntervalDays", int64(input.VisitIntervalDays), 1, maxVisitIntervalDays)
	return Venue{
		ID:         id,
		VenueInput: input,
		RecentNets: []RecentNet{},
		SearchText: NormalizeSearchText(input.Name, input.Town, id),
	}, v.Err()
}
