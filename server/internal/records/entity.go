package records

// Entity is a kind of synced record.
type Entity string

// The values of Change.entity in openapi.yaml.
const (
	EntityClient    Entity = "client"
	EntityLashSet   Entity = "lashSet"
	EntityPatchTest Entity = "patchTest"
	EntitySavedMap  Entity = "savedMap"
	EntityPhoto     Entity = "photo"
)

// Entities lists every Entity, each parent before its children. A first pull follows this order, so it starts with
// the two entities that a device's allergy warnings depend on.
var Entities = []Entity{EntityClient, EntityPatchTest, EntitySavedMap, EntityLashSet, EntityPhoto}

// PluralName returns the name of the entity's array in a pull response and in an export.
func (e Entity) PluralName() string {
	return string(e) + "s"
}

var parentEntities = map[Entity]Entity{
	EntityLashSet:   EntityClient,
	EntityPatchTest: EntityClient,
	EntityPhoto:     EntityLashSet,
}
