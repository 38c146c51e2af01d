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

var parentEntities = map[Entity]Entity{
	EntityLashSet:   EntityClient,
	EntityPatchTest: EntityClient,
	EntityPhoto:     EntityLashSet,
}
