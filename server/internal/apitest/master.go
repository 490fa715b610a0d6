package apitest

import (
	"net/http"
	"net/url"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/domain"
)

const (
	openingIn  = 1000
	openingOut = 400
)

// NewVenueInput returns an active venue with a 50% share and 20% tax.
func NewVenueInput() domain.VenueInput {
	return domain.VenueInput{
		Name:        "Bar Centrale",
		Town:        "Forlì",
		ManagerName: "Marta Rossi",
		Terms: domain.Terms{
			ManagerSharePct: 50, TaxRatePct: 20, TaxBasis: domain.TaxBasisNet, TaxRemitter: domain.TaxRemitterVenue,
		},
		VisitIntervalDays: domain.DefaultVisitIntervalDays,
		Active:            true,
	}
}

// NewMachineInput returns an active 8-digit slot at in 1000 and out 400, where one unit is 100 cents.
func NewMachineInput(venueID string) domain.MachineInput {
	return domain.MachineInput{
		MachineFields: domain.MachineFields{
			VenueID: &venueID, Code: "SL-001", Kind: domain.MachineKindSlot, Serial: "SN-4471",
			MeterMultiplier: 1, MeterDigits: domain.DefaultMeterDigits, Status: domain.MachineActive,
		},
		LastIn:  new(int64(openingIn)),
		LastOut: new(int64(openingOut)),
	}
}

// NewServerWithVenue is NewServer with venue V001 and its machine M001, from NewVenueInput and NewMachineInput.
func NewServerWithVenue(t testing.TB) *Server {
	t.Helper()
	server := NewServer(t)
	server.PutVenue("V001", NewVenueInput())
	server.PutMachine("M001", NewMachineInput("V001"))
	return server
}

// PutVenue stores a venue as the office.
func (s *Server) PutVenue(id string, input domain.VenueInput) domain.Venue {
	s.t.Helper()
	return DecodeJSON[domain.Venue](s.Office.Put("/office/venues/"+url.PathEscape(id), input), http.StatusOK)
}

// PutMachine stores a machine as the office.
func (s *Server) PutMachine(id string, input domain.MachineInput) domain.Machine {
	s.t.Helper()
	return DecodeJSON[domain.Machine](s.Office.Put("/office/machines/"+url.PathEscape(id), input), http.StatusOK)
}

// AdjustDebt posts amountCents to a venue's ledger as the office.
func (s *Server) AdjustDebt(venueID string, amountCents int64) domain.Venue {
	s.t.Helper()
	adjustment := domain.DebtAdjustment{ID: uuid.New(), AmountCents: amountCents, Reason: "Opening balance"}
	return DecodeJSON[domain.Venue](s.Office.Post("/office/venues/"+url.PathEscape(venueID)+"/debt-adjustments", adjustment), http.StatusOK)
}

// GetVenue returns one venue of the master data.
func (s *Server) GetVenue(id string) domain.Venue {
	s.t.Helper()
	venues := s.GetMasterData().Venues
	index := slices.IndexFunc(venues, func(venue domain.Venue) bool { return venue.ID == id })
	require.NotEqual(s.t, -1, index, "venue %q does not exist", id)
	return venues[index]
}

// GetMachine returns one machine of the master data.
func (s *Server) GetMachine(id string) domain.Machine {
	s.t.Helper()
	machines := s.GetMasterData().Machines
	index := slices.IndexFunc(machines, func(machine domain.Machine) bool { return machine.ID == id })
	require.NotEqual(s.t, -1, index, "machine %q does not exist", id)
	return machines[index]
}

// GetMasterData fetches all master data as the collector.
func (s *Server) GetMasterData() domain.MasterData {
	s.t.Helper()
	return DecodeJSON[domain.MasterData](s.Collector.Get("/master"), http.StatusOK)
}

// GetMasterDataSince fetches the master data changed since a cursor, as the collector.
func (s *Server) GetMasterDataSince(since time.Time) domain.MasterData {
	s.t.Helper()
	return DecodeJSON[domain.MasterData](s.Collector.Get("/master?since="+FormatQueryTime(since)), http.StatusOK)
}

// FormatQueryTime encodes value for a query string.
func FormatQueryTime(value time.Time) string {
	return url.QueryEscape(value.Format(time.RFC3339Nano))
}
