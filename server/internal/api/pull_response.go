package api

import (
	"encoding/json"
	"fmt"

	"lashfolio/server/internal/records"
)

// pullEnvelopeBytes is an estimate of what a response adds to its documents.
const pullEnvelopeBytes = 2 << 10

// encodePullResponse returns page as a PullResponse. It copies the documents, which are valid JSON already:
// json.Marshal would parse each of them again, which adds over 10% to a first sync.
func encodePullResponse(page *records.Page, cursor string) ([]byte, error) {
	user, err := json.Marshal(convertAccount(page.Account))
	if err != nil {
		return nil, fmt.Errorf("encode user of account %s: %w", page.Account.ID, err)
	}
	body := make([]byte, 0, page.ByteCount+pullEnvelopeBytes)
	body = fmt.Appendf(body, `{"user":%s,"cursor":%q,"hasMore":%t,"isHistoryLost":%t`,
		user, cursor, page.HasMore(), page.IsHistoryLost)
	for _, definition := range records.Definitions {
		body = fmt.Appendf(body, `,%q:[`, definition.Entity.PluralName())
		for index, document := range page.Documents[definition.Entity] {
			if index > 0 {
				body = append(body, ',')
			}
			body = append(body, document...)
		}
		body = append(body, ']')
	}
	return append(body, '}'), nil
}
