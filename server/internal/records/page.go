package records

import (
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"
)

// Page is one response to a pull.
type Page struct {
	Account Account
	// Documents holds the API representation of each record.
	Documents map[Entity][]json.RawMessage
	// Cursor is the position from which the next page continues.
	Cursor Cursor
	// ByteCount is the total length of Documents.
	ByteCount int

	recordCount int
}

// NewPage returns an empty page that starts after cursor, or starts a first pull if cursor is nil.
func NewPage(account Account, cursor *Cursor) *Page {
	// Only a database that was restored from a backup is behind a device. That device must read every record again.
	if cursor == nil || cursor.Revision > account.Revision {
		cursor = &Cursor{Revision: account.Revision, ScanKey: &ScanKey{Entity: Entities[0]}}
	}
	return &Page{Account: account, Cursor: *cursor, Documents: map[Entity][]json.RawMessage{}}
}

// HasMore reports whether the account can have records after the page.
func (p *Page) HasMore() bool {
	return p.Cursor.ScanKey != nil || p.Cursor.Revision < p.Account.Revision
}

// IsFull reports whether the page has reached MaxSyncPageItemCount or MaxPullPageBytes.
func (p *Page) IsFull() bool {
	return p.recordCount >= MaxSyncPageItemCount || p.ByteCount >= MaxPullPageBytes
}

// AddRecord appends the record that follows p.Cursor. fields is a JSON object with at least one member.
func (p *Page) AddRecord(metadata Metadata, fields []byte) error {
	document, err := encodeDocument(metadata, fields)
	if err != nil {
		return fmt.Errorf("encode %s %s: %w", metadata.Entity, metadata.ID, err)
	}
	p.Documents[metadata.Entity] = append(p.Documents[metadata.Entity], document)
	p.Cursor = p.Cursor.moveAfter(metadata)
	p.recordCount++
	p.ByteCount += len(document)
	return nil
}

// EndRange moves the cursor past the entity that is being scanned, or else past the account's last revision.
func (p *Page) EndRange() {
	if p.Cursor.ScanKey != nil {
		p.Cursor = p.Cursor.moveToNextEntity()
	} else {
		p.Cursor.Revision = p.Account.Revision
	}
}

type documentMetadata struct {
	ID        uuid.UUID  `json:"id"`
	ClientID  *uuid.UUID `json:"clientId,omitempty"`
	SetID     *uuid.UUID `json:"setId,omitempty"`
	CreatedAt string     `json:"createdAt"`
	UpdatedAt string     `json:"updatedAt"`
	DeletedAt *string    `json:"deletedAt"`
}

func encodeDocument(metadata Metadata, fields []byte) (json.RawMessage, error) {
	document := documentMetadata{
		ID:        metadata.ID,
		CreatedAt: FormatTimestamp(metadata.CreatedAt),
		UpdatedAt: FormatTimestamp(metadata.UpdatedAt),
	}
	if metadata.Entity == EntityPhoto {
		document.SetID = metadata.ParentID
	} else {
		document.ClientID = metadata.ParentID
	}
	if metadata.IsDeleted() {
		document.DeletedAt = new(FormatTimestamp(*metadata.DeletedAt))
		return json.Marshal(document)
	}

	encodedMetadata, err := json.Marshal(document)
	if err != nil {
		return nil, err
	}
	return joinObjects(encodedMetadata, fields), nil
}

// joinObjects returns the members of two non-empty JSON objects as one object, without the cost of decoding them.
func joinObjects(first, second []byte) []byte {
	return slices.Concat(first[:len(first)-1], []byte(","), second[1:])
}
