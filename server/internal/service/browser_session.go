package service

import (
	"context"
	"time"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/storage"
)

// browserIdleTimeout is long enough for a form that is left open overnight.
const browserIdleTimeout = 24 * time.Hour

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
		return s.createSession(ctx, tx, user, domain.Session{ExpiresAt: s.now().Add(browserIdleTimeout)})
	})
}

// AuthenticateBrowser returns the office user who owns token, and restarts the session's idle timeout.
func (s *Service) AuthenticateBrowser(ctx context.Context, token string) (domain.Actor, error) {
	actor, err := s.Authenticate(ctx, token)
	if err != nil {
		return domain.Actor{}, err
	}
	if actor.Role != domain.RoleOffice {
		return domain.Actor{}, domain.Errorf(domain.CodeTokenInvalid, "role=%q cannot use the console", actor.Role)
	}
	// Truncating the expiry limits the writes to one a minute.
	return actor, s.store.ExtendBrowserSession(ctx, hashToken(token), s.now().Add(browserIdleTimeout).Truncate(time.Minute))
}
