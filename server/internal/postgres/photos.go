package postgres

// A photo is never edited, so it has no field timestamps.
const selectPhotos = `
	SELECT account_id, 'photo'::text, id, set_id, revision, created_at, updated_at, deleted_at, NULL::jsonb,
		coalesce(set_id, id) AS group_id,
		json_build_object(
			'position', position, 'width', width, 'height', height, 'storageKey', storage_key,
			'url', '/photos/' || id, 'uploadState', 'uploaded')
	FROM photos`

// Saving a tombstone over a live photo records the deletion of its object in the same statement.
const upsertPhoto = `
	WITH object_deletion AS (
		INSERT INTO object_deletions (storage_key)
		SELECT storage_key FROM photos
		WHERE account_id = @accountId AND id = @id AND deleted_at IS NULL AND @deletedAt::timestamptz IS NOT NULL
		ON CONFLICT DO NOTHING)
	INSERT INTO photos (
		account_id, id, set_id, revision, created_at, updated_at, deleted_at, position, width, height, storage_key)
	VALUES (
		@accountId, @id, @parentId, @revision, @createdAt, @updatedAt, @deletedAt, @position, @width, @height, @storageKey)
	ON CONFLICT (account_id, id) DO UPDATE SET
		revision = @revision, updated_at = @updatedAt, deleted_at = @deletedAt,
		position = @position, width = @width, height = @height, storage_key = @storageKey`
