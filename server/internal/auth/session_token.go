package auth

import (
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"lashfolio/server/internal/records"
)

const (
	sessionTokenLifetime = 15 * time.Minute
	sessionTokenAudience = "lashfolio-session"
)

type sessionClaims struct {
	jwt.RegisteredClaims
	Session Session `json:"session"`
}

func (s *Service) signSessionToken(session Session) (string, error) {
	claims := sessionClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			Audience:  jwt.ClaimStrings{sessionTokenAudience},
			ExpiresAt: jwt.NewNumericDate(s.now().Add(sessionTokenLifetime)),
		},
		Session: session,
	}
	sessionToken, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.sessionSecret)
	if err != nil {
		return "", fmt.Errorf("sign token of session %s: %w", session.ID, err)
	}
	return sessionToken, nil
}

func (s *Service) parseSessionToken(sessionToken string) (Session, error) {
	var claims sessionClaims
	_, err := jwt.ParseWithClaims(sessionToken, &claims,
		func(*jwt.Token) (any, error) { return s.sessionSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithAudience(sessionTokenAudience),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.now),
	)
	if err != nil {
		return Session{}, records.Errorf(records.CodeUnauthenticated, "the session token is missing, invalid or expired")
	}
	return claims.Session, nil
}
