package billing_test

import (
	"context"
	"errors"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"lashfolio/server/internal/apitest"
	"lashfolio/server/internal/app"
	"lashfolio/server/internal/billing"
	"lashfolio/server/internal/openapi"
)

const day = 24 * time.Hour

// fakeProvider reports the purchases that a test sets. A receipt is a purchase's ID.
type fakeProvider struct {
	isUnreachable            atomic.Bool
	isAcknowledgementFailing atomic.Bool
	fetchCount               atomic.Int64

	mutex         sync.Mutex
	purchasesByID map[string]billing.Purchase
}

func (p *fakeProvider) setPurchase(purchase billing.Purchase) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.purchasesByID[purchase.ID] = purchase
}

func (p *fakeProvider) getPurchase(purchaseID string) billing.Purchase {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.purchasesByID[purchaseID]
}

func (p *fakeProvider) deletePurchase(purchaseID string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	delete(p.purchasesByID, purchaseID)
}

func (p *fakeProvider) VerifyReceipt(ctx context.Context, receipt string) (billing.Purchase, error) {
	return p.FetchPurchase(ctx, receipt, p.getPurchase(receipt).IsSandbox)
}

func (p *fakeProvider) FetchPurchase(_ context.Context, purchaseID string, isSandbox bool) (billing.Purchase, error) {
	p.fetchCount.Add(1)
	if p.isUnreachable.Load() {
		return billing.Purchase{}, errors.New("connection refused")
	}
	purchase := p.getPurchase(purchaseID)
	if purchase.ID == "" || purchase.IsSandbox != isSandbox {
		return billing.Purchase{}, billing.ErrInvalidReceipt
	}
	return purchase, nil
}

func (p *fakeProvider) AcknowledgePurchase(_ context.Context, purchaseID string) error {
	if p.isAcknowledgementFailing.Load() {
		return errors.New("connection refused")
	}
	purchase := p.getPurchase(purchaseID)
	purchase.NeedsAcknowledgement = false
	p.setPurchase(purchase)
	return nil
}

// serviceFixture is a server with a fakeProvider and one signed-in account.
type serviceFixture struct {
	*apitest.Server
	provider *fakeProvider
	anna     *apitest.Device
}

func createServiceFixture(t *testing.T) serviceFixture {
	t.Helper()
	provider := &fakeProvider{purchasesByID: map[string]billing.Purchase{}}
	server := apitest.StartServer(t, func(_ *app.Config, dependencies *app.Dependencies) {
		dependencies.ReceiptVerifiers["google_play"] = provider
	})
	return serviceFixture{Server: server, provider: provider, anna: server.SignIn("anna")}
}

// buildActivePurchase returns a purchase that payer made just now, for 30 days.
func (f serviceFixture) buildActivePurchase(purchaseID string, payer *apitest.Device) billing.Purchase {
	return billing.Purchase{ID: purchaseID, AccountID: payer.User.AccountID, ExpiresAt: f.Clock.Now().Add(30 * day), IsActive: true}
}

// verifyPurchase sets purchase at the provider, and fails the test unless the server accepts its receipt from device.
func (f serviceFixture) verifyPurchase(device *apitest.Device, purchase billing.Purchase) openapi.ProStatus {
	f.provider.setPurchase(purchase)
	var status openapi.ProStatus
	sendReceipt(device, purchase.ID).Decode(&status)
	return status
}

func (f serviceFixture) runCheckJobAfter(elapsed time.Duration) error {
	f.Clock.Advance(elapsed)
	return f.RunJob("check_subscriptions")
}

func sendReceipt(device *apitest.Device, receipt string) apitest.Response {
	return device.SendRequest(http.MethodPost, "/billing/verify", apitest.Object{"billingProvider": "google_play", "receipt": receipt})
}

func pullIsPro(device *apitest.Device) bool {
	device.RefreshSession()
	return device.PullPage("").User.IsPro
}
