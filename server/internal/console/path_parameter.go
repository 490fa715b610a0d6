package console

import (
	"strconv"

	"github.com/google/uuid"
)

// parseUUIDParam returns CodeNotFound for a path parameter that is not a UUID.
func (r *request) parseUUIDParam(name string) (uuid.UUID, error) {
	id, err := uuid.Parse(r.Param(name))
	if err != nil {
		return uuid.Nil, r.newNotFoundError()
	}
	return id, nil
}

// parseIntegerParam returns CodeNotFound for a path parameter that is not an integer.
func (r *request) parseIntegerParam(name string) (int64, error) {
	value, err := strconv.ParseInt(r.Param(name), 10, 64)
	if err != nil {
		return 0, r.newNotFoundError()
	}
	return value, nil
}
