package syncer

import (
	"context"
	"crypto/hmac"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"lashfolio/server/internal/openapi"
	"lashfolio/server/internal/postgres"
	"lashfolio/server/internal/records"
)

const (
	// changeIDLifetime is how long a repeated change is recognized.
	changeIDLifetime = 90 * 24 * time.Hour
	// batchChangeCount bounds the records that a push holds in memory at once.
	batchChangeCount = 50
)

// ChangeResult is the outcome of one change.
type ChangeResult struct {
	// ChangeID is the id as it was sent, even if it is invalid.
	ChangeID string
	// Rejection is nil if the change was applied, and a *records.Error otherwise.
	Rejection error
}

// PushResult is the outcome of a push.
type PushResult struct {
	Changes []ChangeResult
	// Cursor has the position of the request's cursor, and the revision token of this push.
	Cursor records.Cursor
}

// PushChanges applies the changes of one request, in order and in one transaction.
func (s *Service) PushChanges(ctx context.Context, accountID uuid.UUID, request openapi.PushRequest) (PushResult, error) {
	changes, err := s.parser.parseChanges(request.Changes)
	if err != nil {
		return PushResult{}, err
	}
	var result PushResult
	err = s.db.RunWithAccountLock(ctx, accountID, func(tx *postgres.AccountTransaction) error {
		if result.Cursor, err = locateCursor(ctx, tx, request.Cursor); err != nil {
			return err
		}
		history, err := s.describeLostCursor(ctx, tx, request.LostCursor)
		if err != nil {
			return err
		}
		for batch := range slices.Chunk(changes, batchChangeCount) {
			batchResults, err := s.applyChanges(ctx, tx, batch, history)
			if err != nil {
				return err
			}
			result.Changes = append(result.Changes, batchResults...)
		}
		result.Cursor.RevisionToken = tx.Account.RevisionToken
		return nil
	})
	return result, err
}

// DeleteRecord applies an unconditional delete change to the record at key.
func (s *Service) DeleteRecord(ctx context.Context, accountID uuid.UUID, key records.Key) error {
	change := parsedChange{Change: records.Change{ID: uuid.New(), Key: key, Operation: records.OperationDelete}}
	return s.db.RunWithAccountLock(ctx, accountID, func(tx *postgres.AccountTransaction) error {
		results, err := s.applyChanges(ctx, tx, []parsedChange{change}, lostHistory{})
		if err != nil {
			return err
		}
		return results[0].Rejection
	})
}

// locateCursor returns the cursor in text, or that of a first pull if text is empty. It fails with CodeHistoryLost if
// the database does not have the cursor's history.
func locateCursor(ctx context.Context, tx *postgres.AccountTransaction, text string) (records.Cursor, error) {
	cursor, err := parseCursor(text)
	if err != nil || cursor == nil {
		return records.NewCursor(tx.Account), err
	}
	hasToken, err := tx.HasRevisionToken(ctx, tx.Account, cursor.RevisionToken)
	if err == nil && !hasToken {
		err = records.Errorf(records.CodeHistoryLost, "cursor is from a history that the database does not have")
	}
	return *cursor, err
}

// lostHistory is what the lostCursor of a push says about its restore changes.
type lostHistory struct {
	// isSigned means that this server issued the cursor to the account, which exempts the changes from the free limits.
	isSigned bool
	// undatedCursor is nil unless release 1.0.0 issued the cursor.
	undatedCursor *records.UndatedCursor
}

// describeLostCursor returns the zero value if text is empty, or is a cursor that the database can locate.
func (s *Service) describeLostCursor(ctx context.Context, tx *postgres.AccountTransaction, text string) (lostHistory, error) {
	cursor, err := locateCursor(ctx, tx, text)
	if !records.HasCode(err, records.CodeHistoryLost) {
		return lostHistory{}, err
	}
	if cursor.RevisionToken == uuid.Nil {
		isLost := cursor.Revision > tx.Account.LastUndatedRevision
		return lostHistory{undatedCursor: &records.UndatedCursor{Revision: cursor.Revision, IsLost: isLost}}, nil
	}
	return lostHistory{isSigned: hmac.Equal([]byte(text), []byte(s.FormatCursor(tx.Account.ID, cursor)))}, nil
}

// applyChanges reads all that the changes can affect, applies them in memory, and writes the result, so the number of
// round trips does not depend on the number of changes.
func (s *Service) applyChanges(
	ctx context.Context, tx *postgres.AccountTransaction, changes []parsedChange, history lostHistory,
) ([]ChangeResult, error) {
	state := newPushState(tx.Account.IsPro, history, records.TruncateTimestamp(s.now()))
	if err := state.load(ctx, tx, changes); err != nil {
		return nil, err
	}
	results := make([]ChangeResult, len(changes))
	for index, change := range changes {
		results[index] = ChangeResult{ChangeID: change.sentID, Rejection: state.applyChange(change)}
	}
	if err := tx.SaveRecords(ctx, state.dirtyRecords...); err != nil {
		return nil, err
	}
	appliedChangeIDs := slices.Collect(maps.Keys(state.appliedChangeIDs))
	return results, tx.SaveAppliedChangeIDs(ctx, tx.Account.ID, appliedChangeIDs, state.now.Add(changeIDLifetime))
}
