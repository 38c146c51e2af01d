package postgres

import (
	"context"
	"fmt"

	"github.com/google/uuid"
)

const selectClients = `
	SELECT account_id, 'client'::text, id, NULL::uuid, revision, created_at, updated_at, deleted_at, field_updated_at,
		id AS group_id,
		json_build_object(
			'name', name, 'phone', phone, 'email', email, 'handle', handle,
			'hasAllergy', coalesce(has_allergy, false), 'allergyDetails', allergy_details,
			'allergyCheckedDate', allergy_checked_date, 'preferences', preferences, 'notes', notes,
			'eyeShape', eye_shape, 'lashCondition', lash_condition)
	FROM clients`

const upsertClient = `
	INSERT INTO clients (
		account_id, id, revision, created_at, updated_at, deleted_at, field_updated_at,
		name, phone, email, handle, has_allergy, allergy_details, allergy_checked_date, preferences, notes,
		eye_shape, lash_condition)
	VALUES (
		@accountId, @id, @revision, @createdAt, @updatedAt, @deletedAt, @fieldUpdatedAt,
		@name, @phone, @email, @handle, @hasAllergy, @allergyDetails, @allergyCheckedDate, @preferences, @notes,
		@eyeShape, @lashCondition)
	ON CONFLICT (account_id, id) DO UPDATE SET
		revision = @revision, updated_at = @updatedAt, deleted_at = @deletedAt, field_updated_at = @fieldUpdatedAt,
		name = @name, phone = @phone, email = @email, handle = @handle, has_allergy = @hasAllergy,
		allergy_details = @allergyDetails, allergy_checked_date = @allergyCheckedDate, preferences = @preferences,
		notes = @notes, eye_shape = @eyeShape, lash_condition = @lashCondition`

// CountLiveClients counts the account's live clients, and stops at maxCount.
func (q *Queries) CountLiveClients(ctx context.Context, accountID uuid.UUID, maxCount int) (int, error) {
	var clientCount int
	err := q.conn.QueryRow(ctx,
		`SELECT count(*) FROM (SELECT FROM clients WHERE account_id = $1 AND deleted_at IS NULL LIMIT $2) AS live_clients`,
		accountID, maxCount).Scan(&clientCount)
	if err != nil {
		return 0, fmt.Errorf("count clients of account %s: %w", accountID, err)
	}
	return clientCount, nil
}
