package domain

import (
	"cmp"

	"github.com/google/uuid"
)

// DisplayNames holds the names of the records that visits and flags refer to by id.
type DisplayNames struct {
	MachineCodes   map[string]string
	VenueNames     map[string]string
	ReceiptNumbers map[uuid.UUID]string
}

// GetMachineCode returns id itself for an unknown machine.
func (names DisplayNames) GetMachineCode(id string) string {
	return cmp.Or(names.MachineCodes[id], id)
}

// GetVenueName returns id itself for an unknown venue.
func (names DisplayNames) GetVenueName(id string) string {
	return cmp.Or(names.VenueNames[id], id)
}
