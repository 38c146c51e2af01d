package syncer

import (
	"context"
	"fmt"
	"slices"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"lashfolio/server/internal/records"
)

// PullRecords returns the page that follows the cursor in since. An empty since starts a first pull.
func (s *Service) PullRecords(ctx context.Context, accountID uuid.UUID, since string) (*records.Page, error) {
	if since == "" {
		return s.db.ReadPage(ctx, accountID, nil)
	}
	cursor, ok := parseCursor(since)
	if !ok {
		return nil, records.Errorf(records.CodeInvalidRequest, "since must be the cursor of an earlier page")
	}
	return s.db.ReadPage(ctx, accountID, &cursor)
}

// FormatCursor returns <revision>, or <revision>_<entity>_<group id>_<revision> during the scan of a first pull.
func FormatCursor(cursor records.Cursor) string {
	if key := cursor.ScanKey; key != nil {
		return fmt.Sprintf("%d_%s_%s_%d", cursor.Revision, key.Entity, key.GroupID, key.Revision)
	}
	return strconv.FormatInt(cursor.Revision, 10)
}

func parseCursor(text string) (cursor records.Cursor, ok bool) {
	revisionText, scanKeyText, hasScanKey := strings.Cut(text, "_")
	cursor.Revision, ok = parseRevision(revisionText)
	if ok && hasScanKey {
		cursor.ScanKey, ok = parseScanKey(scanKeyText)
	}
	return cursor, ok
}

func parseScanKey(text string) (*records.ScanKey, bool) {
	parts := strings.Split(text, "_")
	if len(parts) != 3 {
		return nil, false
	}
	entity := records.Entity(parts[0])
	groupID, err := uuid.Parse(parts[1])
	revision, ok := parseRevision(parts[2])
	if !slices.Contains(records.Entities, entity) || err != nil || !ok {
		return nil, false
	}
	return &records.ScanKey{Entity: entity, GroupID: groupID, Revision: revision}, true
}

func parseRevision(text string) (int64, bool) {
	revision, err := strconv.ParseInt(text, 10, 64)
	return revision, err == nil && revision >= 0
}
