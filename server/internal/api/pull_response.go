package api

import (
	"encoding/json"
	"fmt"

	"lashfolio/server/internal/records"
	"lashfolio/server/internal/syncer"
)

// pullEnvelopeBytes is an estimate of what a response adds to its documents.
const pullEnvelopeBytes = 2 << 10

// encodePullResponse returns page as a PullResponse. It copies the documents, which are valid JSON already:
// json.Marshal would parse each of them again.
func encodePullResponse(page *records.Page) ([]byte, error) {
	user, err := json.Marshal(convertAccount(page.Account))
	if err != nil {
		return nil, fmt.Errorf("encode user of account %s: %w", page.Account.ID, err)
	}
	body := make([]byte, 0, page.ByteCount+pullEnvelopeBytes)
	body = fmt.Appendf(body, `{"user":%s,"cursor":%q,"hasMore":%t`, user, syncer.FormatCursor(page.Cursor), page.HasMore())
	for _, entity := range records.Entities {
		body = fmt.Appendf(body, `,%q:[`, entity.PluralName())
		for index, document := range page.Documents[entity] {
			if index > 0 {
				body = append(body, ',')
			}
			body = append(body, document...)
		}
		body = append(body, ']')
	}
	return append(body, '}'), nil
}
