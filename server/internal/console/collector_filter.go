package console

import "github.com/google/uuid"

// parseCollectorFilter returns nil when the "userId" parameter is empty.
func (r *request) parseCollectorFilter() *uuid.UUID {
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
