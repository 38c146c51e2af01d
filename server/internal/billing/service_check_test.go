package billing_test

import (
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/billing"
)

func TestSubscriptionIsCheckedAgainAfterExpectedDelay(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		isActive        bool
		remainingPeriod time.Duration
		expectedDelay   time.Duration
	}{
		"daily during the period":         {true, 30 * day, day},
		"when the period ends":            {true, 3 * time.Hour, 3 * time.Hour},
		"hourly while a renewal is late":  {true, -time.Minute, time.Hour},
		"daily after the purchase lapsed": {false, -day, day},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := createServiceFixture(t)
			expiresAt := f.Clock.Now().Add(testCase.remainingPeriod)
			f.verifyPurchase(f.anna, billing.Purchase{ID: "purchase-1", IsActive: testCase.isActive, ExpiresAt: expiresAt})

			require.NoError(t, f.runCheckJobAfter(testCase.expectedDelay-time.Second))
			assert.Equal(t, int64(1), f.provider.fetchCount.Load())

			require.NoError(t, f.runCheckJobAfter(time.Second))
			assert.Equal(t, int64(2), f.provider.fetchCount.Load())
		})
	}
}

func TestCheckEndsProAfterLapse(t *testing.T) {
	t.Parallel()
	f := createServiceFixture(t)
	f.verifyPurchase(f.anna, f.buildActivePurchase("purchase-1", f.anna))
	f.provider.setPurchase(billing.Purchase{ID: "purchase-1", IsActive: false})

	require.NoError(t, f.runCheckJobAfter(day))

	assert.False(t, pullIsPro(f.anna))
}

func TestCheckRestoresProAfterPaymentRecovers(t *testing.T) {
	t.Parallel()
	f := createServiceFixture(t)
	f.verifyPurchase(f.anna, billing.Purchase{ID: "purchase-1", IsActive: false})
	f.provider.setPurchase(f.buildActivePurchase("purchase-1", f.anna))

	require.NoError(t, f.runCheckJobAfter(day))

	assert.True(t, pullIsPro(f.anna))
}

func TestCheckEndsProWhenProviderNoLongerKnowsPurchase(t *testing.T) {
	t.Parallel()
	f := createServiceFixture(t)
	f.verifyPurchase(f.anna, f.buildActivePurchase("purchase-1", f.anna))
	f.provider.deletePurchase("purchase-1")

	require.NoError(t, f.runCheckJobAfter(day))

	assert.False(t, pullIsPro(f.anna))
}

func TestCheckReadsSandboxPurchaseFromSandbox(t *testing.T) {
	t.Parallel()
	f := createServiceFixture(t)
	f.verifyPurchase(f.anna, billing.Purchase{ID: "purchase-1", IsActive: true, IsSandbox: true})

	require.NoError(t, f.runCheckJobAfter(day))

	assert.True(t, pullIsPro(f.anna))
}

func TestProviderOutageKeepsProPastEndOfPeriod(t *testing.T) {
	t.Parallel()
	f := createServiceFixture(t)
	f.verifyPurchase(f.anna, f.buildActivePurchase("purchase-1", f.anna))
	f.provider.isUnreachable.Store(true)

	require.Error(t, f.runCheckJobAfter(40*day))

	assert.True(t, pullIsPro(f.anna))
}

func TestFailedCheckIsRepeatedAfterOneHour(t *testing.T) {
	t.Parallel()
	f := createServiceFixture(t)
	f.verifyPurchase(f.anna, f.buildActivePurchase("purchase-1", f.anna))
	f.provider.isUnreachable.Store(true)
	require.Error(t, f.runCheckJobAfter(day))

	require.NoError(t, f.runCheckJobAfter(59*time.Minute))
	require.ErrorContains(t, f.runCheckJobAfter(time.Minute), "connection refused")
}

func TestCheckRepeatsFailedAcknowledgement(t *testing.T) {
	t.Parallel()
	f := createServiceFixture(t)
	purchase := f.buildActivePurchase("purchase-1", f.anna)
	purchase.NeedsAcknowledgement = true
	f.provider.isAcknowledgementFailing.Store(true)
	require.True(t, f.verifyPurchase(f.anna, purchase).IsPro)
	f.provider.isAcknowledgementFailing.Store(false)

	require.NoError(t, f.runCheckJobAfter(time.Hour))

	assert.False(t, f.provider.getPurchase("purchase-1").NeedsAcknowledgement)
}

func TestRetiredPurchaseIsNeverCheckedAgain(t *testing.T) {
	t.Parallel()
	f := createServiceFixture(t)
	f.verifyPurchase(f.anna, billing.Purchase{ID: "purchase-1", IsRetired: true})

	require.NoError(t, f.runCheckJobAfter(30*day))

	assert.Equal(t, int64(1), f.provider.fetchCount.Load())
}

func TestCheckContinuesPastOneBatch(t *testing.T) {
	t.Parallel()
	f := createServiceFixture(t)
	for index := range 25 {
		f.verifyPurchase(f.anna, f.buildActivePurchase("purchase-"+strconv.Itoa(index), f.anna))
	}

	require.NoError(t, f.runCheckJobAfter(day))

	assert.Equal(t, int64(50), f.provider.fetchCount.Load())
}
