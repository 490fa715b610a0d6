package service

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"time"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/storage"
)

// deviceSessionLifetime is how long a token from LogIn stays valid.
const deviceSessionLifetime = 30 * 24 * time.Hour

var errInvalidCredentials = domain.Errorf(domain.CodeInvalidCredentials, "username or password is incorrect")

// LogIn verifies credentials, registers the device and starts a session.
func (s *Service) LogIn(ctx context.Context, credentials domain.Credentials, clientIP string) (domain.LoginResult, error) {
	user, err := s.verifyCredentials(ctx, credentials, clientIP)
	if err != nil {
		return domain.LoginResult{}, err
	}

	result := domain.LoginResult{User: user, ExpiresAt: s.now().Add(deviceSessionLifetime)}
	err = s.store.RunTransaction(ctx, func(tx *storage.Store) error {
		device, err := tx.RecordDeviceLogin(ctx, credentials.DeviceID, user.ID, s.now())
		if err != nil {
			return err
		}
		if device.RevokedAt != nil {
			return domain.Errorf(domain.CodeDeviceRevoked, "deviceId=%q is revoked", device.ID)
		}
		result.ReceiptSeries = device.FormatReceiptSeries()
		if result.Company, err = tx.GetCompany(ctx); err != nil {
			return err
		}
		result.Token, err = s.createSession(ctx, tx, user, domain.Session{DeviceID: &device.ID, ExpiresAt: result.ExpiresAt})
		return err
	})
	return result, err
}

// LogOut revokes token.
func (s *Service) LogOut(ctx context.Context, token string) error {
	return s.store.DeleteSession(ctx, hashToken(token))
}

// Authenticate returns the owner of token.
func (s *Service) Authenticate(ctx context.Context, token string) (domain.Actor, error) {
	owner, found, err := s.store.FindSessionOwner(ctx, hashToken(token), s.now())
	switch {
	case err != nil:
		return domain.Actor{}, err
	case !found:
		return domain.Actor{}, domain.Errorf(domain.CodeTokenInvalid, "the bearer token is missing, expired or revoked")
	case !owner.UserActive:
		return domain.Actor{}, domain.Errorf(domain.CodeUserDeactivated, "the token's user is deactivated")
	case owner.DeviceRevoked:
		return domain.Actor{}, domain.Errorf(domain.CodeDeviceRevoked, "the token's device is revoked")
	}
	return owner.Actor, nil
}

// verifyCredentials is the rate-limited password check of every login. A browser has no DeviceID.
func (s *Service) verifyCredentials(ctx context.Context, credentials domain.Credentials, clientIP string) (domain.User, error) {
	username := domain.NormalizeUsername(domain.SanitizeText(credentials.Username))
	isOwnDevice, err := s.store.IsLastDeviceUser(ctx, credentials.DeviceID, username)
	if err != nil {
		return domain.User{}, err
	}
	buckets := listLoginBuckets(username, credentials.DeviceID, isOwnDevice, clientIP)
	if err := s.loginLimiter.checkLimits(buckets, s.now()); err != nil {
		return domain.User{}, err
	}

	user, err := s.store.GetUserByUsername(ctx, username)
	if err != nil && domain.GetErrorCode(err) != domain.CodeNotFound {
		return domain.User{}, err
	}
	failed := !s.passwords.verifyPassword(user.PasswordHash, credentials.Password)
	if err := s.loginLimiter.recordResult(buckets, failed, s.now()); err != nil {
		return domain.User{}, err
	}
	if failed {
		return domain.User{}, errInvalidCredentials
	}
	if !user.Active {
		return domain.User{}, domain.Errorf(domain.CodeUserDeactivated, "username=%q is deactivated", user.Username)
	}
	return user, nil
}

// createSession stores session for the result of verifyCredentials under a new random token, and returns
// the token. The user's row lock keeps a concurrent password reset from missing the session.
func (s *Service) createSession(ctx context.Context, tx *storage.Store, verified domain.User, session domain.Session) (string, error) {
	user, err := tx.LockUser(ctx, verified.ID)
	if err != nil {
		return "", err
	}
	if user.PasswordHash != verified.PasswordHash {
		return "", errInvalidCredentials
	}
	if err := tx.DeleteExpiredSessions(ctx, user.ID, s.now()); err != nil {
		return "", err
	}
	token := rand.Text()
	session.UserID, session.TokenHash = user.ID, hashToken(token)
	return token, tx.InsertSession(ctx, session)
}

// hashToken can use a fast hash, because a token has 128 random bits.
func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
