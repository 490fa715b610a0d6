package service

import (
	"context"
	"time"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/storage"
)

const browserSessionLifetime = 12 * time.Hour

// LogInBrowser starts a console session and returns its token. A collector gets CodeForbidden.
func (s *Service) LogInBrowser(ctx context.Context, username, password, clientIP string) (string, error) {
	user, err := s.verifyCredentials(ctx, domain.Credentials{Username: username, Password: password}, clientIP)
	if err != nil {
		return "", err
	}
	if user.Role != domain.RoleOffice {
		return "", domain.Errorf(domain.CodeForbidden, "role=%q cannot use the console", user.Role)
	}
	return runTransaction(ctx, s.store, func(tx *storage.Store) (string, error) {
		return s.createSession(ctx, tx, user, domain.Session{ExpiresAt: s.now().Add(browserSessionLifetime)})
	})
}
