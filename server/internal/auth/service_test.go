package auth_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"lashfolio/server/internal/auth"
)

func TestNewServiceRejectsAShortSessionSecret(t *testing.T) {
	t.Parallel()

	_, err := auth.NewService(auth.Config{SessionSecret: "short"}, nil, nil, time.Now)

	assert.EqualError(t, err, "SESSION_SECRET has 5 bytes and needs at least 32")
}
