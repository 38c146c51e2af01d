package syncer

import (
	"encoding/json"
	"errors"
	"fmt"
	"maps"
	"time"

	"github.com/google/uuid"

	"lashfolio/server/internal/openapi"
	"lashfolio/server/internal/records"
)

// parsedChange is a change with the result of its validation. A change whose payload is invalid keeps its ID and Key,
// because it is applied after all if its record is a tombstone.
type parsedChange struct {
	records.Change
	sentID          string
	validationError error
}

// envelope is a Change of openapi.yaml.
type envelope struct {
	ID               uuid.UUID
	Entity           records.Entity
	EntityID         uuid.UUID
	Op               openapi.ChangeOp
	Payload          records.Fields
	PreviousValues   records.Fields
	ReviewedValueIDs []string
	UnmodifiedSince  *records.Timestamp
}

// payloadMetadata holds the properties of a payload that the server reads itself.
type payloadMetadata struct {
	CreatedAt, UpdatedAt records.Timestamp
	ClientID             *uuid.UUID
	records.MergeState
}

// changeParser validates changes against openapi.yaml.
type changeParser struct {
	specification *openapi.Specification
	rulesByEntity map[records.Entity]records.FieldRules
	now           func() time.Time
}

func newChangeParser(specification *openapi.Specification, now func() time.Time) (*changeParser, error) {
	parser := &changeParser{specification: specification, rulesByEntity: map[records.Entity]records.FieldRules{}, now: now}
	for _, definition := range records.Definitions {
		schemaName := definition.Entity.SchemaName("Fields")
		rules := records.FieldRules{ReviewableNames: specification.ListReviewableProperties(schemaName)}
		if err := records.ConvertJSON(specification.GetDefaults(schemaName), &rules.Defaults); err != nil {
			return nil, fmt.Errorf("read the defaults of %s: %w", schemaName, err)
		}
		parser.rulesByEntity[definition.Entity] = rules
	}
	return parser, nil
}

// parseChanges fails only if the request is malformed. An invalid change does not affect the others.
func (p *changeParser) parseChanges(encodedChanges []json.RawMessage) ([]parsedChange, error) {
	if len(encodedChanges) > records.MaxSyncPageItemCount {
		return nil, records.Errorf(records.CodePayloadTooLarge, "changes has %d items; the limit is %d",
			len(encodedChanges), records.MaxSyncPageItemCount)
	}
	changes := make([]parsedChange, len(encodedChanges))
	for index, encodedChange := range encodedChanges {
		var object map[string]any
		if err := json.Unmarshal(encodedChange, &object); err != nil {
			return nil, records.Errorf(records.CodeInvalidRequest, "changes[%d] is not an object", index)
		}
		change := &changes[index]
		change.sentID, _ = object["id"].(string)
		if err := p.parseChange(object, &change.Change); err != nil {
			change.validationError = records.Errorf(records.CodeValidationFailed, "%v", err)
		}
	}
	return changes, nil
}

func (p *changeParser) parseChange(object map[string]any, change *records.Change) error {
	// encoding/json ignores letter case, so a property that the schema does not list could replace one that it does.
	maps.DeleteFunc(object, func(name string, _ any) bool { return !p.specification.HasProperty("Change", name) })
	if err := p.specification.Validate("Change", object); err != nil {
		return err
	}
	sent, err := decodeEnvelope(object)
	if err != nil {
		return err
	}

	change.ID, change.Key = sent.ID, records.Key{Entity: sent.Entity, ID: sent.EntityID}
	switch {
	case sent.Op == openapi.ChangeOpDelete:
		change.Operation = records.OperationDelete
		if sent.UnmodifiedSince != nil {
			change.UnmodifiedSince = &sent.UnmodifiedSince.Time
		}
		return nil
	case sent.Op == openapi.ChangeOpRestore:
		change.Operation = records.OperationRestore
	case sent.Payload["createdAt"] != "":
		change.Operation = records.OperationCreate
	default:
		change.Operation = records.OperationUpdate
		change.PreviousValues = sent.PreviousValues
	}
	if err := p.validatePayload(*change, sent.Payload, object["payload"]); err != nil {
		return err
	}
	if err := p.readPayload(sent.Payload, change); err != nil {
		return err
	}
	change.ResolvedValueIDs = append(change.ResolvedValueIDs, sent.ReviewedValueIDs...)
	return p.validateSupersededValues(*change)
}

// decodeEnvelope keeps the fields out of ConvertJSON, which would encode each of them twice.
func decodeEnvelope(object map[string]any) (envelope, error) {
	payload, payloadErr := records.EncodeFields(object["payload"])
	previousValues, previousValuesErr := records.EncodeFields(object["previousValues"])
	sent := envelope{Payload: payload, PreviousValues: previousValues}
	header := maps.Clone(object)
	delete(header, "payload")
	delete(header, "previousValues")
	headerErr := records.ConvertJSON(header, &sent)
	return sent, errors.Join(payloadErr, previousValuesErr, headerErr)
}

// readPayload stores the timestamps, parent, merge state and fields of a valid payload in change.
func (p *changeParser) readPayload(payload records.Fields, change *records.Change) error {
	change.Fields, change.Rules = records.Fields{}, p.rulesByEntity[change.Key.Entity]
	metadataFields := records.Fields{"clientId": payload.Get("clientId")}
	for name, value := range payload {
		if p.specification.HasProperty("CreateTimestamps", name) || p.specification.HasProperty("MergeState", name) {
			metadataFields[name] = value
		} else {
			change.Fields[name] = value
		}
	}
	var metadata payloadMetadata
	err := records.ConvertJSON(metadataFields, &metadata)
	change.CreatedAt, change.UpdatedAt = metadata.CreatedAt.Time, metadata.UpdatedAt.Time
	change.ParentID, change.MergeState = metadata.ClientID, metadata.MergeState
	return err
}
