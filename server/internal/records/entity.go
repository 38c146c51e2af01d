package records

import (
	"slices"
	"strings"
)

// Entity is a kind of synced record.
type Entity string

// The values of Change.entity in openapi.yaml.
const (
	EntityClient    Entity = "client"
	EntityLashSet   Entity = "lashSet"
	EntityPatchTest Entity = "patchTest"
	EntitySavedMap  Entity = "savedMap"
	EntityPhoto     Entity = "photo"
	EntityFormPhoto Entity = "formPhoto"
)

// Definition is what the server knows of an entity besides its schemas in openapi.yaml.
type Definition struct {
	Entity Entity
	// Parent is empty if the entity has none. ParentField is the field that holds the parent's id.
	Parent      Entity
	ParentField string
	// IsPhoto is true if an upload creates the record, which then owns an object in the bucket.
	IsPhoto bool
	// MaxCount bounds the live records of one parent, or of the account if there is no parent. MaxFreeCount replaces
	// it on the free plan. Zero is no bound.
	MaxCount     int
	MaxFreeCount int
}

// Definitions lists every Entity, each parent before its children. A first pull follows this order, so it starts with
// the two entities that a device's allergy warnings depend on.
var Definitions = []Definition{
	{Entity: EntityClient, MaxFreeCount: MaxFreeClientCount},
	{Entity: EntityPatchTest, Parent: EntityClient, ParentField: "clientId", MaxCount: MaxPatchTestCountPerClient},
	{Entity: EntitySavedMap, MaxCount: MaxSavedMapCount},
	{Entity: EntityLashSet, Parent: EntityClient, ParentField: "clientId", MaxFreeCount: MaxFreeSetCountPerClient},
	{Entity: EntityPhoto, Parent: EntityLashSet, ParentField: "setId", IsPhoto: true, MaxCount: MaxPhotoCountPerSet},
	{Entity: EntityFormPhoto, Parent: EntityClient, ParentField: "clientId", IsPhoto: true, MaxCount: MaxFormPhotoCountPerClient},
}

// Index returns the entity's index in Definitions, or -1 if it has none.
func (e Entity) Index() int {
	return slices.IndexFunc(Definitions, func(definition Definition) bool { return definition.Entity == e })
}

// Definition returns the entity's row of Definitions.
func (e Entity) Definition() Definition {
	return Definitions[e.Index()]
}

// PluralName returns the name of the entity's array in a pull response and in an export.
func (e Entity) PluralName() string {
	return string(e) + "s"
}

// SchemaName returns the name of one of the entity's schemas in openapi.yaml, such as LashSetCreate for "Create".
func (e Entity) SchemaName(suffix string) string {
	return strings.ToUpper(string(e[:1])) + string(e[1:]) + suffix
}

// GetCountLimit returns the bound on the entity's live siblings, or zero if there is none.
func (e Entity) GetCountLimit(isFreePlan bool) int {
	definition := e.Definition()
	if isFreePlan && definition.MaxFreeCount > 0 {
		return definition.MaxFreeCount
	}
	return definition.MaxCount
}

// CheckCountLimit returns an error if no record of the entity may be added beside siblingCount live ones.
func (e Entity) CheckCountLimit(siblingCount int, isFreePlan bool) error {
	limit := e.GetCountLimit(isFreePlan)
	if limit == 0 || siblingCount < limit {
		return nil
	}
	code := CodeRecordLimitExceeded
	if definition := e.Definition(); limit == definition.MaxFreeCount {
		code = CodeFreeLimitExceeded
	} else if definition.IsPhoto {
		code = CodePhotoLimitExceeded
	}
	return Errorf(code, "the limit of %d %s is reached", limit, e.PluralName())
}
