package apitest

import (
	"net/http"
	"net/url"
	"time"

	"tallyroute/server/internal/domain"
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

// PutVenue stores a venue as the office.
func (s *Server) PutVenue(id string, input domain.VenueInput) domain.Venue {
	s.t.Helper()
	return DecodeJSON[domain.Venue](s.Office.Put("/office/venues/"+url.PathEscape(id), input), http.StatusOK)
}

// GetMasterData fetches all master data as the collector.
func (s *Server) GetMasterData() domain.MasterData {
	s.t.Helper()
	return DecodeJSON[domain.MasterData](s.Collector.Get("/master"), http.StatusOK)
}

// GetMasterDataSince fetches the master data changed since a cursor, as the collector.
func (s *Server) GetMasterDataSince(since time.Time) domain.MasterData {
	s.t.Helper()
	response := s.Collector.Get("/master?since=" + url.QueryEscape(since.Format(time.RFC3339Nano)))
	return DecodeJSON[domain.MasterData](response, http.StatusOK)
}
