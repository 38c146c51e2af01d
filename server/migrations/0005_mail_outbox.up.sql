-- Emails that a job must send. A row is deleted when it is sent or expires, so it may outlive an account only briefly.
CREATE TABLE mail_outbox (
    id uuid PRIMARY KEY,
    recipient text NOT NULL,
    subject text NOT NULL,
    body text NOT NULL,
    send_after timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
