package postgres

const selectSavedMaps = `
	SELECT account_id, 'savedMap'::text, id, NULL::uuid, revision, created_at, updated_at, deleted_at, field_updated_at,
		id AS group_id,
		json_build_object('name', name, 'map', map)
	FROM saved_maps`

const upsertSavedMap = `
	INSERT INTO saved_maps (account_id, id, revision, created_at, updated_at, deleted_at, field_updated_at, name, map)
	VALUES (@accountId, @id, @revision, @createdAt, @updatedAt, @deletedAt, @fieldUpdatedAt, @name, @map)
	ON CONFLICT (account_id, id) DO UPDATE SET
		revision = @revision, updated_at = @updatedAt, deleted_at = @deletedAt, field_updated_at = @fieldUpdatedAt,
		name = @name, map = @map`
