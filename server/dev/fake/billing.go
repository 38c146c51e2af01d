package fake

import (
	"context"
	"fmt"
	"regexp"
	"sync"
	"time"

	"lashfolio/server/internal/billing"
)

var receiptPattern = regexp.MustCompile(`^dev:(active|expired):(.+)$`)

// receiptVerifier accepts receipts of the form dev:<active|expired>:<purchaseId>. A purchase renews until a receipt
// states that it has expired.
type receiptVerifier struct {
	now func() time.Time

	mutex                 sync.Mutex
	isExpiredByPurchaseID map[string]bool
}

// NewReceiptVerifiers returns a verifier of dev receipts for each billing provider.
func NewReceiptVerifiers(now func() time.Time) map[string]billing.Verifier {
	verifier := &receiptVerifier{now: now, isExpiredByPurchaseID: map[string]bool{}}
	return map[string]billing.Verifier{billing.ProviderAppStore: verifier, billing.ProviderGooglePlay: verifier}
}

func (v *receiptVerifier) VerifyReceipt(ctx context.Context, receipt string) (billing.Purchase, error) {
	match := receiptPattern.FindStringSubmatch(receipt)
	if match == nil {
		return billing.Purchase{}, fmt.Errorf("%w: expected dev:<active|expired>:<purchaseId>", billing.ErrInvalidReceipt)
	}
	state, purchaseID := match[1], match[2]

	v.mutex.Lock()
	v.isExpiredByPurchaseID[purchaseID] = state == "expired"
	v.mutex.Unlock()
	return v.FetchPurchase(ctx, purchaseID, false)
}

func (v *receiptVerifier) FetchPurchase(_ context.Context, purchaseID string, _ bool) (billing.Purchase, error) {
	v.mutex.Lock()
	defer v.mutex.Unlock()
	if v.isExpiredByPurchaseID[purchaseID] {
		return billing.Purchase{ID: purchaseID, ExpiresAt: v.now()}, nil
	}
	return billing.Purchase{ID: purchaseID, ExpiresAt: v.now().AddDate(0, 1, 0), IsActive: true}, nil
}

func (*receiptVerifier) AcknowledgePurchase(context.Context, string) error {
	return nil
}
