package billing_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/apitest"
	"lashfolio/server/internal/billing"
	"lashfolio/server/internal/openapi"
)

func TestActivePurchaseGrantsPro(t *testing.T) {
	t.Parallel()
	f := createServiceFixture(t)
	f.Clock.Advance(time.Minute)

	status := f.verifyPurchase(f.anna, f.buildActivePurchase("purchase-1", f.anna))

	assert.Equal(t, openapi.ProStatus{IsPro: true, CheckedAt: "2026-09-14T12:01:00.000Z"}, status)
	assert.True(t, pullIsPro(f.anna))
}

func TestPurchaseLetsRejectedSixthClientSync(t *testing.T) {
	t.Parallel()
	f := createServiceFixture(t)
	f.anna.ApplyChanges(apitest.NewChanges(5, apitest.NewClientCreate)...)
	sixthClient := apitest.NewClientCreate()
	require.Equal(t, []string{"free_limit_exceeded"}, apitest.ListOutcomes(f.anna.PushChanges(sixthClient)))

	f.verifyPurchase(f.anna, f.buildActivePurchase("purchase-1", f.anna))

	assert.Equal(t, []string{"applied"}, apitest.ListOutcomes(f.anna.PushChanges(sixthClient)))
}

func TestLapsedPurchaseEndsPro(t *testing.T) {
	t.Parallel()
	f := createServiceFixture(t)
	f.verifyPurchase(f.anna, f.buildActivePurchase("purchase-1", f.anna))

	status := f.verifyPurchase(f.anna, billing.Purchase{ID: "purchase-1", IsActive: false})

	assert.False(t, status.IsPro)
}

func TestLapsedPurchaseLeavesProOfAnotherPurchase(t *testing.T) {
	t.Parallel()
	f := createServiceFixture(t)
	f.verifyPurchase(f.anna, f.buildActivePurchase("purchase-1", f.anna))

	status := f.verifyPurchase(f.anna, billing.Purchase{ID: "purchase-2", IsActive: false})

	assert.True(t, status.IsPro)
}

func TestUnknownReceiptIsRejected(t *testing.T) {
	t.Parallel()

	sendReceipt(createServiceFixture(t).anna, "unknown").RequireError(http.StatusBadRequest, "invalid_receipt")
}

func TestUnknownProviderIsRejected(t *testing.T) {
	t.Parallel()
	request := apitest.Object{"billingProvider": "other_store", "receipt": "purchase-1"}

	response := createServiceFixture(t).anna.SendRequest(http.MethodPost, "/billing/verify", request)

	response.RequireError(http.StatusBadRequest, "invalid_request")
}

func TestVerificationDuringProviderOutageKeepsPro(t *testing.T) {
	t.Parallel()
	f := createServiceFixture(t)
	f.verifyPurchase(f.anna, f.buildActivePurchase("purchase-1", f.anna))
	f.provider.isUnreachable.Store(true)

	sendReceipt(f.anna, "purchase-1").RequireError(http.StatusServiceUnavailable, "service_unavailable")

	assert.True(t, pullIsPro(f.anna))
}

func TestPurchasePaidByAnotherAccountIsRejectedBeforeItsFirstVerification(t *testing.T) {
	t.Parallel()
	f := createServiceFixture(t)
	f.provider.setPurchase(f.buildActivePurchase("purchase-1", f.anna))

	sendReceipt(f.SignIn("bella"), "purchase-1").RequireError(http.StatusConflict, "purchase_owned_by_another_account")
}

func TestPurchaseWithoutAccountTokenBelongsToFirstAccount(t *testing.T) {
	t.Parallel()
	f := createServiceFixture(t)
	f.verifyPurchase(f.anna, billing.Purchase{ID: "purchase-1", IsActive: true})

	sendReceipt(f.SignIn("bella"), "purchase-1").RequireError(http.StatusConflict, "purchase_owned_by_another_account")
}

func TestConcurrentVerificationsGrantPurchaseToOneAccount(t *testing.T) {
	t.Parallel()
	f := createServiceFixture(t)
	f.provider.setPurchase(billing.Purchase{ID: "purchase-1", IsActive: true})
	body := apitest.Object{"billingProvider": "google_play", "receipt": "purchase-1"}

	var pendingResponses []func() (apitest.Response, error)
	for _, device := range []*apitest.Device{f.anna, f.SignIn("bella"), f.SignIn("cora"), f.SignIn("dina")} {
		pendingResponses = append(pendingResponses, device.StartRequest(device.NewRequest(http.MethodPost, "/billing/verify", body)))
	}

	var statuses []int
	for _, waitForResponse := range pendingResponses {
		response, err := waitForResponse()
		require.NoError(t, err)
		statuses = append(statuses, response.StatusCode)
	}
	assert.ElementsMatch(t, []int{200, 409, 409, 409}, statuses)
}

func TestPurchaseMovesToNewAccountAfterOldOneIsDeleted(t *testing.T) {
	t.Parallel()
	f := createServiceFixture(t)
	purchase := f.buildActivePurchase("purchase-1", f.anna)
	f.verifyPurchase(f.anna, purchase)
	f.anna.DeleteAccount()

	assert.True(t, f.verifyPurchase(f.SignIn("bella"), purchase).IsPro)
}

func TestPurchaseMovesToAccountThatPaysForItAgain(t *testing.T) {
	t.Parallel()
	f := createServiceFixture(t)
	bella := f.SignIn("bella")
	f.verifyPurchase(f.anna, f.buildActivePurchase("purchase-1", f.anna))

	f.verifyPurchase(bella, f.buildActivePurchase("purchase-1", bella))

	assert.True(t, pullIsPro(bella))
	assert.False(t, pullIsPro(f.anna))
}

func TestReplacedPurchaseStopsGrantingPro(t *testing.T) {
	t.Parallel()
	f := createServiceFixture(t)
	bella := f.SignIn("bella")
	f.verifyPurchase(f.anna, f.buildActivePurchase("old-purchase", f.anna))
	replacement := f.buildActivePurchase("new-purchase", bella)
	replacement.ReplacedID = "old-purchase"

	f.verifyPurchase(bella, replacement)

	assert.False(t, pullIsPro(f.anna))
}

func TestReplacedPurchaseCannotBecomeActiveAgain(t *testing.T) {
	t.Parallel()
	f := createServiceFixture(t)
	f.verifyPurchase(f.anna, billing.Purchase{ID: "new-purchase", ReplacedID: "old-purchase", IsActive: false})

	status := f.verifyPurchase(f.anna, f.buildActivePurchase("old-purchase", f.anna))

	assert.False(t, status.IsPro)
}

func TestNewPurchaseIsAcknowledged(t *testing.T) {
	t.Parallel()
	f := createServiceFixture(t)
	purchase := f.buildActivePurchase("purchase-1", f.anna)
	purchase.NeedsAcknowledgement = true

	f.verifyPurchase(f.anna, purchase)

	assert.False(t, f.provider.getPurchase("purchase-1").NeedsAcknowledgement)
}

func TestEarlierCheckDoesNotReplaceLaterOne(t *testing.T) {
	t.Parallel()
	f := createServiceFixture(t)
	f.Clock.Advance(time.Second)
	f.verifyPurchase(f.anna, f.buildActivePurchase("purchase-1", f.anna))
	f.Clock.Advance(-time.Second)

	status := f.verifyPurchase(f.anna, billing.Purchase{ID: "purchase-1", IsActive: false})

	assert.True(t, status.IsPro)
}
