package storage

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tallyroute/server/internal/domain"
)

const (
	visitListOrder            = "v.effective_at DESC, v.arrival_number DESC"
	maxNarrowSearchVenueCount = 50
)

// GetVisitSummary returns a visit's list row without its flags, or CodeNotFound.
func (s *Store) GetVisitSummary(ctx context.Context, id uuid.UUID) (domain.VisitSummary, error) {
	return takeRow[domain.VisitSummary](s.selectVisitSummaries(ctx).Where("v.id = ?", id), "visit", id)
}

// ListVisitSummaries returns at most limit visits, newest first and without their flags.
// A non-nil before selects the visits that precede it.
func (s *Store) ListVisitSummaries(
	ctx context.Context, filter domain.VisitFilter, before *domain.HistoryPosition, limit int,
) ([]domain.VisitSummary, error) {
	query := applyVisitFilter(s.selectVisitSummaries(ctx), filter)
	if before != nil {
		query = query.Where("(v.effective_at, v.arrival_number) < (?, ?)", before.EffectiveAt, before.ArrivalNumber)
	}
	summaries := []domain.VisitSummary{}
	err := query.Order(visitListOrder).Limit(limit).Find(&summaries).Error
	return summaries, err
}

// ListVisitSummaryPage returns one numbered page of visits, newest first and without their flags.
func (s *Store) ListVisitSummaryPage(
	ctx context.Context, filter domain.VisitFilter, page domain.PageRequest,
) (domain.Page[domain.VisitSummary], error) {
	query := applyVisitFilter(s.selectVisitSummaries(ctx), filter)
	return findPage[domain.VisitSummary](query.Order(visitListOrder), page)
}

// selectVisitSummaries has subqueries in place of joins, so that they run for one page of rows only.
func (s *Store) selectVisitSummaries(ctx context.Context) *gorm.DB {
	return s.db.WithContext(ctx).Table("visits v").Select(`v.*, (SELECT name FROM venues WHERE id = v.venue_id) AS venue_name,
		(SELECT display_name FROM users WHERE id = v.user_id) AS user_display_name`)
}

func applyVisitFilter(query *gorm.DB, filter domain.VisitFilter) *gorm.DB {
	if filter.VenueID != "" {
		query = query.Where("v.venue_id = ?", filter.VenueID)
	}
	if filter.UserID != nil {
		query = query.Where("v.user_id = ?", filter.UserID)
	}
	if filter.State != "" {
		query = query.Where("v.state = ?", filter.State)
	}
	if filter.From != nil {
		query = query.Where("v.effective_at >= ?", filter.From)
	}
	if filter.To != nil {
		query = query.Where("v.effective_at < ?", filter.To)
	}
	if filter.Flagged {
		query = query.Where("EXISTS (SELECT FROM flags WHERE visit_id = v.id AND reviewed_at IS NULL)")
	}
	if search := domain.SanitizeText(strings.TrimSpace(filter.Search)); search != "" {
		query = applyVisitSearch(query, search)
	}
	return query
}

// applyVisitSearch matches a whole receipt number or the words of a venue. ANY makes the planner read and
// sort every visit of a few venues, and IN makes it read the newest visits until the page is full.
func applyVisitSearch(query *gorm.DB, search string) *gorm.DB {
	if venueIDs, isComplete := findMatchingIDs(query, "venues", search, maxNarrowSearchVenueCount); isComplete {
		return query.Where("v.receipt_number = ? OR v.venue_id = ANY(?)", search, newArrayParameter(venueIDs))
	}
	venues := query.Session(&gorm.Session{NewDB: true}).Table("venues").Select("id")
	return query.Where("v.receipt_number = ? OR v.venue_id IN (?)", search, applySearch(venues, "search_text", search))
}
