package postgres

const selectPatchTests = `
	SELECT account_id, 'patchTest'::text, id, client_id, revision, created_at, updated_at, deleted_at, field_updated_at,
		coalesce(client_id, id) AS group_id,
		json_build_object('date', date, 'result', result, 'productName', product_name, 'notes', notes)
	FROM patch_tests`

const upsertPatchTest = `
	INSERT INTO patch_tests (
		account_id, id, client_id, revision, created_at, updated_at, deleted_at, field_updated_at,
		date, result, product_name, notes)
	VALUES (
		@accountId, @id, @parentId, @revision, @createdAt, @updatedAt, @deletedAt, @fieldUpdatedAt,
		@date, @result, @productName, @notes)
	ON CONFLICT (account_id, id) DO UPDATE SET
		revision = @revision, updated_at = @updatedAt, deleted_at = @deletedAt, field_updated_at = @fieldUpdatedAt,
		date = @date, result = @result, product_name = @productName, notes = @notes`
