// Package fake holds the fakes of external services that the dev server and the tests pass to the app.
package fake

import (
	"context"
	"strings"

	"lashfolio/server/internal/auth"
	"lashfolio/server/internal/records"
)

// IdentityVerifier accepts ID tokens of the form dev:<subject>:<email>.
type IdentityVerifier struct{}

// VerifyIDToken returns the subject and email that idToken states.
func (IdentityVerifier) VerifyIDToken(_ context.Context, idToken string) (auth.Identity, error) {
	parts := strings.SplitN(idToken, ":", 3)
	if len(parts) != 3 || parts[0] != "dev" || parts[1] == "" || parts[2] == "" {
		return auth.Identity{}, records.Errorf(records.CodeUnauthenticated, "idToken must be dev:<subject>:<email>")
	}
	return auth.Identity{Subject: parts[1], Email: parts[2]}, nil
}
