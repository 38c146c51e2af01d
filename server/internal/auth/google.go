package auth

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"time"

	"google.golang.org/api/idtoken"
	"google.golang.org/api/option"

	"lashfolio/server/internal/records"
)

const googleKeysTimeout = 10 * time.Second

var googleIssuers = []string{"accounts.google.com", "https://accounts.google.com"}

// GoogleVerifier is the IdentityVerifier for Google ID tokens.
type GoogleVerifier struct {
	validator *idtoken.Validator
	clientID  string
}

// NewGoogleVerifier accepts tokens whose audience is clientID, and fetches Google's keys through transport.
func NewGoogleVerifier(ctx context.Context, clientID string, transport http.RoundTripper) (*GoogleVerifier, error) {
	// With an empty audience, idtoken accepts the tokens of every other app.
	if clientID == "" {
		return nil, errors.New("create Google ID token verifier: clientID is empty")
	}
	client := &http.Client{Transport: statusCheckingTransport{next: transport}, Timeout: googleKeysTimeout}
	validator, err := idtoken.NewValidator(ctx, option.WithHTTPClient(client))
	if err != nil {
		return nil, fmt.Errorf("create Google ID token verifier: %w", err)
	}
	return &GoogleVerifier{validator: validator, clientID: clientID}, nil
}

// VerifyIDToken checks the token's signature, expiry, audience, issuer, subject and verified email.
func (v *GoogleVerifier) VerifyIDToken(ctx context.Context, idToken string) (Identity, error) {
	payload, err := v.validator.Validate(ctx, idToken, v.clientID)
	if _, isFetchError := errors.AsType[*url.Error](err); isFetchError {
		codedError := records.Errorf(records.CodeServiceUnavailable, "Google's signing keys could not be fetched")
		return Identity{}, fmt.Errorf("%w: %w", codedError, err)
	}
	if err != nil {
		return Identity{}, records.Errorf(records.CodeUnauthenticated, "idToken has an invalid signature, exp or aud")
	}

	email, _ := payload.Claims["email"].(string)
	switch {
	case !slices.Contains(googleIssuers, payload.Issuer):
		return Identity{}, records.Errorf(records.CodeUnauthenticated, "idToken has an iss other than Google")
	case payload.Subject == "":
		return Identity{}, records.Errorf(records.CodeUnauthenticated, "idToken has no sub")
	case email == "" || payload.Claims["email_verified"] != true:
		return Identity{}, records.Errorf(records.CodeUnauthenticated, "idToken has no verified email")
	}
	return Identity{Subject: payload.Subject, Email: email}, nil
}

// statusCheckingTransport turns a status other than 200 into a transport error. idtoken would report it as an untyped
// error, like an invalid token.
type statusCheckingTransport struct {
	next http.RoundTripper
}

func (t statusCheckingTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	response, err := t.next.RoundTrip(request)
	if err != nil {
		return nil, err
	}
	if response.StatusCode != http.StatusOK {
		return nil, errors.Join(fmt.Errorf("unexpected status %d", response.StatusCode), response.Body.Close())
	}
	return response, nil
}
