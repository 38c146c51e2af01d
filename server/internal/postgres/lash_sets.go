package postgres

const selectLashSets = `
	SELECT account_id, 'lashSet'::text, id, client_id, revision, created_at, updated_at, deleted_at, field_updated_at,
		coalesce(client_id, id) AS group_id,
		json_build_object(
			'date', date, 'styleName', style_name, 'type', type, 'visitType', visit_type, 'products', products,
			'glue', glue, 'glueBatch', glue_batch, 'durationMin', duration_min, 'retentionPercent', retention_percent,
			'humidityPercent', humidity_percent, 'notes', notes, 'map', map)
	FROM lash_sets`

const upsertLashSet = `
	INSERT INTO lash_sets (
		account_id, id, client_id, revision, created_at, updated_at, deleted_at, field_updated_at,
		date, style_name, type, visit_type, products, glue, glue_batch, duration_min, retention_percent,
		humidity_percent, notes, map)
	VALUES (
		@accountId, @id, @parentId, @revision, @createdAt, @updatedAt, @deletedAt, @fieldUpdatedAt,
		@date, @styleName, @type, @visitType, @products, @glue, @glueBatch, @durationMin, @retentionPercent,
		@humidityPercent, @notes, @map)
	ON CONFLICT (account_id, id) DO UPDATE SET
		revision = @revision, updated_at = @updatedAt, deleted_at = @deletedAt, field_updated_at = @fieldUpdatedAt,
		date = @date, style_name = @styleName, type = @type, visit_type = @visitType, products = @products,
		glue = @glue, glue_batch = @glueBatch, duration_min = @durationMin, retention_percent = @retentionPercent,
		humidity_percent = @humidityPercent, notes = @notes, map = @map`
