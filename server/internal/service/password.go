package service

import (
	"fmt"
	"strings"

	"golang.org/x/crypto/bcrypt"
)

type passwordHasher struct {
	cost int
}

func (h passwordHasher) hashPassword(password string) (string, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(password), h.cost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

// verifyPassword takes the same time for an empty passwordHash, which stands for an unknown user,
// so that response times do not reveal which usernames exist.
func (h passwordHasher) verifyPassword(passwordHash, password string) bool {
	if passwordHash == "" {
		const saltAndDigestLength = 53
		passwordHash = fmt.Sprintf("$2a$%02d$%s", h.cost, strings.Repeat(".", saltAndDigestLength))
	}
	return bcrypt.CompareHashAndPassword([]byte(passwordHash), []byte(password)) == nil
}
