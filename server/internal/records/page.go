package records

import (
	"encoding/json"
	"maps"
)

// EncodedRecord is a record whose values stay encoded, because decoding the strokes of every map would take most of
// the time of a pull or an export.
type EncodedRecord struct {
	Metadata
	Fields map[string]json.RawMessage
	State  MergeState `db:"merge_state"`
}

// Document is a record with the property names of the API.
type Document map[string]any

// NewDocument returns the record's id, parent, timestamps, fields and superseded values.
func NewDocument(record EncodedRecord) Document {
	document := Document{
		"id":        record.ID,
		"createdAt": FormatTimestamp(record.CreatedAt),
		"updatedAt": FormatTimestamp(record.UpdatedAt),
	}
	if record.ParentID != nil {
		document[record.Entity.Definition().ParentField] = *record.ParentID
	}
	for name, value := range record.Fields {
		document[name] = value
	}
	if len(record.State.SupersededValues) > 0 {
		document["supersededValues"] = record.State.SupersededValues
	}
	return document
}

// Page is one response to a pull.
type Page struct {
	Account   Account
	Documents map[Entity][]Document
	// Cursor is the position from which the next page continues.
	Cursor Cursor
	// IsHistoryLost is true if the page starts a full pull because the request's cursor could not be located.
	IsHistoryLost bool

	recordCount int
	byteCount   int
}

// NewPage returns an empty page that starts after cursor.
func NewPage(account Account, cursor Cursor) *Page {
	cursor.RevisionToken = account.RevisionToken
	page := &Page{Account: account, Cursor: cursor, Documents: map[Entity][]Document{}}
	for _, definition := range Definitions {
		page.Documents[definition.Entity] = []Document{}
	}
	return page
}

// HasMore reports whether the account can have records after the page.
func (p *Page) HasMore() bool {
	return p.Cursor.ScanKey != nil || p.Cursor.Revision < p.Account.Revision
}

// IsFull reports whether the page has reached MaxSyncPageItemCount or MaxPullPageBytes.
func (p *Page) IsFull() bool {
	return p.recordCount >= MaxSyncPageItemCount || p.byteCount >= MaxPullPageBytes
}

// AddRecord appends the record that follows p.Cursor.
func (p *Page) AddRecord(record EncodedRecord) {
	p.Documents[record.Entity] = append(p.Documents[record.Entity], newPulledDocument(record))
	p.Cursor.moveAfter(record.Metadata)
	p.recordCount++
	p.byteCount += record.State.countSupersededBytes()
	for _, value := range record.Fields {
		p.byteCount += len(value)
	}
}

// EndRange moves the cursor past the entity that is being scanned, or else past the account's last revision.
func (p *Page) EndRange() {
	if p.Cursor.ScanKey != nil {
		p.Cursor.moveToNextEntity()
	} else {
		p.Cursor.Revision = p.Account.Revision
	}
}

// newPulledDocument adds deletedAt to NewDocument, and the state that a device sends back in a restore.
func newPulledDocument(record EncodedRecord) Document {
	document := NewDocument(record)
	document["deletedAt"] = nil
	if record.IsDeleted() {
		document["deletedAt"] = FormatTimestamp(*record.DeletedAt)
	}
	editTimestamps := maps.Clone(record.State.FieldUpdatedAt)
	maps.DeleteFunc(editTimestamps, func(_ string, updatedAt Timestamp) bool { return updatedAt.Equal(record.CreatedAt) })
	if len(editTimestamps) > 0 {
		document["fieldUpdatedAt"] = editTimestamps
	}
	if len(record.State.ResolvedValueIDs) > 0 {
		document["resolvedValueIds"] = record.State.ResolvedValueIDs
	}
	return document
}
