package syncer

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"lashfolio/server/internal/records"
)

const signatureBytes = 16

// FormatCursor returns <position>.<revision token>.<signature>. The position is <revision>, or
// <revision>_<entity>_<group id>_<revision> during the scan of a first pull.
//
// The signature proves that a token which the database lacks was once the account's, and so that it was restored.
func (s *Service) FormatCursor(accountID uuid.UUID, cursor records.Cursor) string {
	position := strconv.FormatInt(cursor.Revision, 10)
	if key := cursor.ScanKey; key != nil {
		position += fmt.Sprintf("_%s_%s_%d", key.Entity, key.GroupID, key.Revision)
	}
	mac := hmac.New(sha256.New, s.cursorSecret)
	mac.Write(fmt.Appendf(nil, "cursor %s %s", accountID, cursor.RevisionToken))
	signature := base64.RawURLEncoding.EncodeToString(mac.Sum(nil)[:signatureBytes])
	return fmt.Sprintf("%s.%s.%s", position, cursor.RevisionToken, signature)
}

// parseCursor returns nil for an empty text. A position alone has the zero token, which no history has.
func parseCursor(text string) (*records.Cursor, error) {
	if text == "" {
		return nil, nil
	}
	position, signedToken, hasToken := strings.Cut(text, ".")
	cursor, ok := parsePosition(position)
	var err error
	if hasToken {
		token, _, _ := strings.Cut(signedToken, ".")
		cursor.RevisionToken, err = uuid.Parse(token)
	}
	if !ok || err != nil {
		return nil, records.Errorf(records.CodeInvalidRequest, "a cursor must come from an earlier response")
	}
	return &cursor, nil
}

func parsePosition(text string) (cursor records.Cursor, ok bool) {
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
	if entity.Index() < 0 || err != nil || !ok {
		return nil, false
	}
	return &records.ScanKey{Entity: entity, GroupID: groupID, Revision: revision}, true
}

func parseRevision(text string) (int64, bool) {
	revision, err := strconv.ParseInt(text, 10, 64)
	return revision, err == nil && revision >= 0
}
