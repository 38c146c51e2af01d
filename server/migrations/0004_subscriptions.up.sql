-- The primary key gives a purchase to one account at a time. Deleting that account frees it.
CREATE TABLE subscriptions (
    billing_provider text NOT NULL,
    purchase_id text NOT NULL,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    is_sandbox boolean NOT NULL,
    is_active boolean NOT NULL,
    checked_at timestamptz NOT NULL,
    -- NULL marks a retired purchase, which is never checked or updated again.
    next_check_at timestamptz,
    PRIMARY KEY (billing_provider, purchase_id),
    CHECK (next_check_at IS NOT NULL OR NOT is_active)
);

CREATE INDEX subscriptions_account_id ON subscriptions (account_id);
CREATE INDEX subscriptions_next_check_at ON subscriptions (next_check_at);
