package export

import (
	"context"

	"lashfolio/server/internal/postgres"
	"lashfolio/server/internal/records"
)

// document is an exported record, with the property names of the API. Its fields stay json.RawMessage, because
// decoding the strokes of every map would take most of an export's time.
type document = map[string]any

// visitDocuments calls visit for each live record of entity.
func visitDocuments(
	ctx context.Context, snapshot postgres.Snapshot, entity records.Entity, visit func(document) error,
) error {
	if entity.Definition().IsPhoto {
		return snapshot.VisitPhotos(ctx, entity, func(photo postgres.SnapshotPhoto) error { return visit(convertPhoto(photo)) })
	}
	return snapshot.VisitRecords(ctx, entity, func(record postgres.SnapshotRecord) error { return visit(convertRecord(record)) })
}

func convertRecord(record postgres.SnapshotRecord) document {
	converted := document{
		"id":        record.ID,
		"createdAt": records.FormatTimestamp(record.CreatedAt),
		"updatedAt": records.FormatTimestamp(record.UpdatedAt),
	}
	for name, value := range record.Fields {
		converted[name] = value
	}
	if record.ParentID != nil {
		converted["clientName"] = record.ClientName
	}
	if len(record.State.SupersededValues) > 0 {
		converted["supersededValues"] = record.State.SupersededValues
	}
	return converted
}

func convertPhoto(photo postgres.SnapshotPhoto) document {
	parentField := photo.Entity.Definition().ParentField
	return document{
		"id":        photo.ID,
		parentField: photo.ParentID,
		"position":  photo.Position,
		"width":     photo.Width,
		"height":    photo.Height,
		"file":      buildPhotoPath(photo),
		"createdAt": records.FormatTimestamp(photo.CreatedAt),
	}
}
