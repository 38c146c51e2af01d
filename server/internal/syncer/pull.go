package syncer

import (
	"cmp"
	"context"
	"strconv"

	"github.com/google/uuid"

	"lashfolio/server/internal/records"
)

// PullRecords returns the page that follows cursor. An empty cursor starts at the first record.
func (s *Service) PullRecords(ctx context.Context, accountID uuid.UUID, cursor string) (*records.Page, error) {
	revision, err := strconv.ParseInt(cmp.Or(cursor, "0"), 10, 64)
	if err != nil || revision < 0 {
		return nil, records.Errorf(records.CodeInvalidRequest, "since must be the cursor of an earlier page")
	}
	return s.db.ReadPage(ctx, accountID, revision)
}

// FormatCursor returns the cursor of the page after page.
func FormatCursor(page *records.Page) string {
	return strconv.FormatInt(page.Revision, 10)
}
