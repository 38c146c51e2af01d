package postgres

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// SubscriptionKey identifies a purchase. PurchaseID can be a token, so it stays out of errors.
type SubscriptionKey struct {
	BillingProvider string
	PurchaseID      string
}

// Subscription is the state of a purchase at CheckedAt. NextCheckAt is nil for a retired purchase.
type Subscription struct {
	SubscriptionKey
	AccountID   uuid.UUID
	IsSandbox   bool
	IsActive    bool
	CheckedAt   time.Time
	NextCheckAt *time.Time
}

// GetSubscriptionAccountID returns the account that holds the purchase, or uuid.Nil.
func (q *Queries) GetSubscriptionAccountID(ctx context.Context, key SubscriptionKey) (uuid.UUID, error) {
	var accountID uuid.UUID
	err := q.conn.QueryRow(ctx, `SELECT account_id FROM subscriptions WHERE billing_provider = $1 AND purchase_id = $2`,
		key.BillingProvider, key.PurchaseID).Scan(&accountID)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return uuid.Nil, fmt.Errorf("look up %s subscription: %w", key.BillingProvider, err)
	}
	return accountID, nil
}

// SaveSubscription does nothing if the stored row belongs to another account, is retired, or was checked later.
func (q *Queries) SaveSubscription(ctx context.Context, subscription Subscription) error {
	_, err := q.conn.Exec(ctx, `
		INSERT INTO subscriptions AS stored (
			billing_provider, purchase_id, account_id, is_sandbox, is_active, checked_at, next_check_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7)
		ON CONFLICT (billing_provider, purchase_id) DO UPDATE SET
			is_active = excluded.is_active, checked_at = excluded.checked_at, next_check_at = excluded.next_check_at
		WHERE stored.account_id = excluded.account_id
			AND stored.next_check_at IS NOT NULL
			AND stored.checked_at <= excluded.checked_at`,
		subscription.BillingProvider, subscription.PurchaseID, subscription.AccountID, subscription.IsSandbox,
		subscription.IsActive, subscription.CheckedAt, subscription.NextCheckAt)
	if err != nil {
		return fmt.Errorf("save subscription of account %s: %w", subscription.AccountID, err)
	}
	return nil
}

// DeleteSubscription frees a purchase for another account.
func (q *Queries) DeleteSubscription(ctx context.Context, accountID uuid.UUID, key SubscriptionKey) error {
	_, err := q.conn.Exec(ctx,
		`DELETE FROM subscriptions WHERE account_id = $1 AND billing_provider = $2 AND purchase_id = $3`,
		accountID, key.BillingProvider, key.PurchaseID)
	if err != nil {
		return fmt.Errorf("delete subscription of account %s: %w", accountID, err)
	}
	return nil
}

// HasActiveSubscription reports whether any purchase of the account was active at its last check.
func (q *Queries) HasActiveSubscription(ctx context.Context, accountID uuid.UUID) (bool, error) {
	var hasActiveSubscription bool
	err := q.conn.QueryRow(ctx, `SELECT EXISTS (SELECT FROM subscriptions WHERE account_id = $1 AND is_active)`,
		accountID).Scan(&hasActiveSubscription)
	if err != nil {
		return false, fmt.Errorf("look up subscriptions of account %s: %w", accountID, err)
	}
	return hasActiveSubscription, nil
}

// ClaimDueSubscriptions returns at most maxCount subscriptions, of all accounts, and postpones them until retryAt.
func (q *Queries) ClaimDueSubscriptions(ctx context.Context, now, retryAt time.Time, maxCount int) ([]Subscription, error) {
	subscriptions, err := queryRows(ctx, q.conn, pgx.RowToStructByName[Subscription], `
		WITH due AS MATERIALIZED (
			SELECT billing_provider, purchase_id FROM subscriptions
			WHERE next_check_at <= $1 ORDER BY next_check_at LIMIT $3 FOR UPDATE SKIP LOCKED)
		UPDATE subscriptions SET next_check_at = $2
		WHERE (billing_provider, purchase_id) IN (SELECT billing_provider, purchase_id FROM due)
		RETURNING billing_provider, purchase_id, account_id, is_sandbox, is_active, checked_at, next_check_at`,
		now, retryAt, maxCount)
	if err != nil {
		return nil, fmt.Errorf("claim due subscriptions: %w", err)
	}
	return subscriptions, nil
}
