package syncer

import (
	"fmt"

	"github.com/google/uuid"

	"lashfolio/server/internal/records"
)

// payloadSchemaNames names the schema in openapi.yaml for each entity that accepts upserts.
var payloadSchemaNames = map[records.Entity]map[records.Operation]string{
	records.EntityClient:    {records.OperationCreate: "ClientCreate", records.OperationUpdate: "ClientUpdate"},
	records.EntityLashSet:   {records.OperationCreate: "LashSetCreate", records.OperationUpdate: "LashSetUpdate"},
	records.EntityPatchTest: {records.OperationCreate: "PatchTestCreate", records.OperationUpdate: "PatchTestUpdate"},
	records.EntitySavedMap:  {records.OperationCreate: "SavedMapCreate", records.OperationUpdate: "SavedMapUpdate"},
}

// parsedChange is a change with the result of its validation. A change whose payload is invalid keeps its ID and Key,
// because it is applied after all if its record is a tombstone.
type parsedChange struct {
	records.Change
	validationError error
}

func (s *Service) parseChange(rawChange map[string]any) parsedChange {
	change, err := s.parseEnvelope(rawChange)
	if err == nil && change.Operation != records.OperationDelete {
		payload, _ := rawChange["payload"].(map[string]any)
		err = s.parsePayload(payload, &change)
	}
	if err != nil {
		return parsedChange{Change: change, validationError: records.Errorf(records.CodeValidationFailed, "%v", err)}
	}
	return parsedChange{Change: change}
}

// parseEnvelope returns a change with its ID, Key and Operation.
func (s *Service) parseEnvelope(rawChange map[string]any) (records.Change, error) {
	if err := s.specification.Validate("Change", rawChange); err != nil {
		return records.Change{}, err
	}
	// The schema guarantees the types and formats of these properties.
	change := records.Change{
		ID: uuid.MustParse(rawChange["id"].(string)),
		Key: records.Key{
			Entity: records.Entity(rawChange["entity"].(string)),
			ID:     uuid.MustParse(rawChange["entityId"].(string)),
		},
	}

	payload, _ := rawChange["payload"].(map[string]any)
	switch {
	case rawChange["op"] == "delete":
		change.Operation = records.OperationDelete
	case payload["createdAt"] != nil:
		change.Operation = records.OperationCreate
	default:
		change.Operation = records.OperationUpdate
	}
	return change, nil
}

// parsePayload validates the payload of an upsert, and stores its parent, timestamps and fields in change.
func (s *Service) parsePayload(payload map[string]any, change *records.Change) error {
	schemaName, ok := payloadSchemaNames[change.Key.Entity][change.Operation]
	if !ok {
		return fmt.Errorf("entity %s accepts only the op delete", change.Key.Entity)
	}
	for name := range payload {
		if !s.specification.HasProperty(schemaName, name) {
			return fmt.Errorf("%s has no property %.64q", schemaName, name)
		}
	}
	if err := s.specification.Validate(schemaName, payload); err != nil {
		return err
	}
	if err := validateFields(change.Key.Entity, payload, s.now()); err != nil {
		return err
	}

	change.Fields = map[string]any{}
	for name, value := range payload {
		var err error
		switch name {
		case "clientId":
			change.ParentID = new(uuid.MustParse(value.(string)))
		case "createdAt":
			change.CreatedAt, err = records.ParseTimestamp(value.(string))
		case "updatedAt":
			change.UpdatedAt, err = records.ParseTimestamp(value.(string))
		default:
			change.Fields[name] = value
		}
		if err != nil {
			return fmt.Errorf("parse %s: %w", name, err)
		}
	}
	return nil
}
