package records

import (
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"
)

// EncodedRecord is a record whose fields are still the JSON object that the database holds.
type EncodedRecord struct {
	Metadata
	Fields []byte
	State  MergeState `db:"merge_state"`
}

// Page is one response to a pull.
type Page struct {
	Account Account
	// Documents holds the API representation of each record.
	Documents map[Entity][]json.RawMessage
	// Cursor is the position from which the next page continues.
	Cursor Cursor
	// IsHistoryLost is true if the page starts a full pull because the request's cursor could not be located.
	IsHistoryLost bool
	// ByteCount is the total length of Documents.
	ByteCount int

	recordCount int
}

// NewPage returns an empty page that starts after cursor.
func NewPage(account Account, cursor Cursor) *Page {
	cursor.RevisionToken = account.RevisionToken
	return &Page{Account: account, Cursor: cursor, Documents: map[Entity][]json.RawMessage{}}
}

// HasMore reports whether the account can have records after the page.
func (p *Page) HasMore() bool {
	return p.Cursor.ScanKey != nil || p.Cursor.Revision < p.Account.Revision
}

// IsFull reports whether the page has reached MaxSyncPageItemCount or MaxPullPageBytes.
func (p *Page) IsFull() bool {
	return p.recordCount >= MaxSyncPageItemCount || p.ByteCount >= MaxPullPageBytes
}

// AddRecord appends the record that follows p.Cursor.
func (p *Page) AddRecord(record EncodedRecord) error {
	document, err := encodeDocument(record)
	if err != nil {
		return fmt.Errorf("encode %s %s: %w", record.Entity, record.ID, err)
	}
	p.Documents[record.Entity] = append(p.Documents[record.Entity], document)
	p.Cursor.moveAfter(record.Metadata)
	p.recordCount++
	p.ByteCount += len(document)
	return nil
}

// EndRange moves the cursor past the entity that is being scanned, or else past the account's last revision.
func (p *Page) EndRange() {
	if p.Cursor.ScanKey != nil {
		p.Cursor.moveToNextEntity()
	} else {
		p.Cursor.Revision = p.Account.Revision
	}
}

type documentMetadata struct {
	ID        uuid.UUID  `json:"id"`
	CreatedAt Timestamp  `json:"createdAt"`
	UpdatedAt Timestamp  `json:"updatedAt"`
	DeletedAt *Timestamp `json:"deletedAt"`
	MergeState
}

// encodeDocument returns a live record or a tombstone as the API sends it.
func encodeDocument(record EncodedRecord) (json.RawMessage, error) {
	if record.IsDeleted() {
		return encodeTombstone(record.Metadata)
	}
	metadata := documentMetadata{
		ID: record.ID, CreatedAt: Timestamp{record.CreatedAt}, UpdatedAt: Timestamp{record.UpdatedAt}, MergeState: record.State,
	}
	encodedMetadata, err := json.Marshal(metadata)
	if err != nil {
		return nil, err
	}
	// Joining the two objects spares decoding the fields, which would double the time of a first sync.
	return slices.Concat(encodedMetadata[:len(encodedMetadata)-1], []byte(","), record.Fields[1:]), nil
}

func encodeTombstone(metadata Metadata) (json.RawMessage, error) {
	tombstone := map[string]any{
		"id":        metadata.ID,
		"createdAt": Timestamp{metadata.CreatedAt},
		"updatedAt": Timestamp{metadata.UpdatedAt},
		"deletedAt": Timestamp{*metadata.DeletedAt},
	}
	if metadata.ParentID != nil {
		tombstone[metadata.Entity.Definition().ParentField] = metadata.ParentID
	}
	return json.Marshal(tombstone)
}
