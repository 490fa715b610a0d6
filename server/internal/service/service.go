// Package service holds the use cases that the API, the console and the command line share.
// Each exported method owns its transaction.
package service

import (
	"context"
	"time"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/storage"
)

// Options holds a Service's dependencies other than the database.
type Options struct {
	Now              func() time.Time
	PasswordHashCost int
}

// DefaultOptions returns the production Options.
func DefaultOptions() Options {
	return Options{Now: time.Now, PasswordHashCost: 12}
}

// Service implements the use cases. It is safe for concurrent use.
type Service struct {
	store        *storage.Store
	now          func() time.Time
	passwords    passwordHasher
	loginLimiter *loginLimiter
}

// New returns a Service over store.
func New(store *storage.Store, options Options) *Service {
	return &Service{
		store:        store,
		now:          options.Now,
		passwords:    passwordHasher{cost: options.PasswordHashCost},
		loginLimiter: newLoginLimiter(),
	}
}

// GetCurrentTime reads the clock that the use cases share.
func (s *Service) GetCurrentTime() time.Time {
	return s.now()
}

// CheckHealth returns CodeUnavailable when the database does not answer.
func (s *Service) CheckHealth(ctx context.Context) error {
	if err := s.store.Ping(ctx); err != nil {
		return domain.Errorf(domain.CodeUnavailable, "the database does not answer")
	}
	return nil
}

// runTransaction commits if callback returns no error, and returns its result.
func runTransaction[T any](ctx context.Context, store *storage.Store, callback func(tx *storage.Store) (T, error)) (T, error) {
	var result T
	err := store.RunTransaction(ctx, func(tx *storage.Store) (err error) {
		result, err = callback(tx)
		return err
	})
	return result, err
}

// readSnapshot returns the result of callback, whose queries all see the same commits.
func readSnapshot[T any](ctx context.Context, store *storage.Store, callback func(tx *storage.Store) (T, error)) (T, error) {
	var result T
	err := store.ReadSnapshot(ctx, func(tx *storage.Store) (err error) {
		result, err = callback(tx)
		return err
	})
	return result, err
}
