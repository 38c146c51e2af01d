package export

import (
	"context"

	"lashfolio/server/internal/postgres"
	"lashfolio/server/internal/records"
)

// visitDocuments calls visit for each live record of entity.
func visitDocuments(
	ctx context.Context, snapshot postgres.Snapshot, entity records.Entity, visit func(records.Document) error,
) error {
	if entity.Definition().IsPhoto {
		return snapshot.VisitPhotos(ctx, entity, func(photo postgres.SnapshotPhoto) error { return visit(convertPhoto(photo)) })
	}
	return snapshot.VisitRecords(ctx, entity, func(record postgres.SnapshotRecord) error {
		document := records.NewDocument(record.EncodedRecord)
		if record.ParentID != nil {
			document["clientName"] = record.ClientName
		}
		return visit(document)
	})
}

func convertPhoto(photo postgres.SnapshotPhoto) records.Document {
	parentField := photo.Entity.Definition().ParentField
	return records.Document{
		"id":        photo.ID,
		parentField: photo.ParentID,
		"position":  photo.Position,
		"width":     photo.Width,
		"height":    photo.Height,
		"file":      buildPhotoPath(photo),
		"createdAt": records.FormatTimestamp(photo.CreatedAt),
	}
}
