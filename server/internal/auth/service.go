// Package auth signs users in and manages their sessions.
package auth

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lashfolio/server/internal/postgres"
	"lashfolio/server/internal/records"
)

const (
	refreshTokenLifetime  = 90 * 24 * time.Hour
	minSessionSecretBytes = 32
)

// Config holds the key that signs session tokens. All replicas need the same one.
type Config struct {
	SessionSecret string `env:"SESSION_SECRET,notEmpty"`
}

// Identity is a user whom the identity provider has verified.
type Identity struct {
	Subject string
	Email   string
}

// IdentityVerifier checks ID tokens. It fails with CodeUnauthenticated for an invalid token, and with
// CodeServiceUnavailable when it cannot reach the provider.
type IdentityVerifier interface {
	VerifyIDToken(ctx context.Context, idToken string) (Identity, error)
}

// Session is one signed-in device.
type Session struct {
	ID        uuid.UUID `json:"id"`
	AccountID uuid.UUID `json:"accountId"`
}

// SignInResult is an account with the tokens of a new session.
type SignInResult struct {
	Account      records.Account
	SessionToken string
	RefreshToken string
}

// Service issues and checks tokens.
type Service struct {
	db               *postgres.DB
	identityVerifier IdentityVerifier
	sessionSecret    []byte
	now              func() time.Time
}

// NewService fails if config.SessionSecret is too short for HS256.
func NewService(config Config, db *postgres.DB, verifier IdentityVerifier, now func() time.Time) (*Service, error) {
	if len(config.SessionSecret) < minSessionSecretBytes {
		return nil, fmt.Errorf("SESSION_SECRET has %d bytes and needs at least %d",
			len(config.SessionSecret), minSessionSecretBytes)
	}
	return &Service{db: db, identityVerifier: verifier, sessionSecret: []byte(config.SessionSecret), now: now}, nil
}

// SignIn starts a session for the user of idToken, and creates the account on first use. keptAccountIDs holds, by
// email, the ids of the accounts whose records the device still has.
func (s *Service) SignIn(ctx context.Context, idToken string, keptAccountIDs map[string]uuid.UUID) (SignInResult, error) {
	identity, err := s.identityVerifier.VerifyIDToken(ctx, idToken)
	if err != nil {
		return SignInResult{}, err
	}

	now := s.now()
	result := SignInResult{RefreshToken: rand.Text()}
	err = s.db.RunInTransaction(ctx, func(queries *postgres.Queries) error {
		preferredID := cmp.Or(keptAccountIDs[identity.Email], uuid.New())
		account, err := queries.UpsertAccount(ctx, preferredID, identity.Subject, identity.Email, now)
		if err != nil {
			return err
		}
		sessionID, err := queries.CreateSession(ctx, account.ID, records.HashToken(result.RefreshToken), now.Add(refreshTokenLifetime))
		if err != nil {
			return err
		}
		result.Account = account
		result.SessionToken, err = s.signSessionToken(Session{ID: sessionID, AccountID: account.ID})
		return err
	})
	return result, err
}

// RefreshSession returns a new session token and extends refreshToken. The refresh token is not rotated, so a lost
// response signs nobody out.
func (s *Service) RefreshSession(ctx context.Context, accountID uuid.UUID, refreshToken string) (string, error) {
	now := s.now()
	sessionID, err := s.db.ExtendSession(ctx, accountID, records.HashToken(refreshToken), now, now.Add(refreshTokenLifetime))
	if records.HasCode(err, records.CodeUnauthenticated) {
		if err := s.checkAccountNotDeleted(ctx, accountID); err != nil {
			return "", err
		}
	}
	if err != nil {
		return "", err
	}
	return s.signSessionToken(Session{ID: sessionID, AccountID: accountID})
}

// Authenticate returns the session of sessionToken. It fails with CodeUnauthenticated if the token is invalid or
// expired, or if the session was revoked.
func (s *Service) Authenticate(ctx context.Context, sessionToken string) (Session, error) {
	session, err := s.parseSessionToken(sessionToken)
	if err != nil {
		return Session{}, err
	}
	hasSession, err := s.db.HasSession(ctx, session.AccountID, session.ID)
	if err != nil {
		return Session{}, err
	}
	if !hasSession {
		return Session{}, records.Errorf(records.CodeUnauthenticated, "the session was revoked")
	}
	return session, nil
}

// SignOut revokes session. The notification makes each WebSocket of the account check its session again.
func (s *Service) SignOut(ctx context.Context, session Session) error {
	return s.db.RunInTransaction(ctx, func(queries *postgres.Queries) error {
		if err := queries.DeleteSession(ctx, session.AccountID, session.ID); err != nil {
			return err
		}
		return queries.NotifyAccountChanged(ctx, session.AccountID)
	})
}

// DeleteExpiredSessions deletes the sessions whose refresh token has expired.
func (s *Service) DeleteExpiredSessions(ctx context.Context) error {
	return s.db.DeleteExpiredSessions(ctx, s.now())
}

func (s *Service) checkAccountNotDeleted(ctx context.Context, accountID uuid.UUID) error {
	isDeleted, err := s.db.IsAccountDeleted(ctx, accountID)
	if err != nil {
		return err
	}
	if isDeleted {
		return records.Errorf(records.CodeAccountDeleted, "account %s was deleted", accountID)
	}
	return nil
}
