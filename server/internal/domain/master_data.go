package domain

import (
	"iter"
	"time"
	_ "time/tzdata" // The binary must resolve Company.TimeZone on hosts without a zoneinfo database.
)

// MasterData is what a phone needs to work offline.
type MasterData struct {
	Company   Company   `json:"company"`
	Venues    []Venue   `json:"venues"`
	Machines  []Machine `json:"machines"`
	NextSince time.Time `json:"nextSince"`
}

// MasterDataStream is MasterData whose rows are read on demand, one sequence at a time.
type MasterDataStream struct {
	Company   Company
	Venues    iter.Seq2[Venue, error]
	Machines  iter.Seq2[Machine, error]
	NextSince time.Time
}
