package console

import (
	"github.com/google/uuid"

	"tallyroute/server/internal/domain"
)

const maxOfficeUserOptionCount = 500

// parseUserFilter returns nil when the "userId" parameter is empty.
func (r *request) parseUserFilter() *uuid.UUID {
	if r.Query("userId") == "" {
		return nil
	}
	userID, _ := uuid.Parse(r.Query("userId")) // A malformed id matches no row, like an unknown one.
	return &userID
}

func (h *handler) listCollectorOptions(r *request) ([]option, error) {
	collectors, err := h.service.ListCollectors(r)
	options := make([]option, len(collectors))
	for index, collector := range collectors {
		options[index] = option{Value: collector.ID.String(), Label: collector.DisplayName}
	}
	return options, err
}

func (h *handler) listOfficeUserOptions(r *request) ([]option, error) {
	users, err := h.service.ListUserSummaries(r,
		domain.UserFilter{Role: domain.RoleOffice}, domain.PageRequest{Number: 1, Size: maxOfficeUserOptionCount})
	options := make([]option, len(users.Rows))
	for index, user := range users.Rows {
		options[index] = option{Value: user.ID.String(), Label: user.DisplayName}
	}
	return options, err
}
