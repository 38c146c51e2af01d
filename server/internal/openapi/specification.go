package openapi

import (
	"errors"
	"fmt"
	"regexp"
	"slices"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
)

// The formats are narrower than the library's, so that each value has one spelling and PostgreSQL can store it.
var validationOptions = []openapi3.SchemaValidationOption{
	// The details would quote the value, which can be record content.
	openapi3.DisableSchemaErrorDetails(),
	openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
		"uuid":      openapi3.NewRegexpFormatValidator(`^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$`),
		"date":      newTimeValidator(time.DateOnly, `^[1-9]\d{3}-\d\d-\d\d$`),
		"date-time": newTimeValidator(time.RFC3339, `^[1-9]\d{3}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?Z$`),
	}),
}

func newTimeValidator(layout, pattern string) openapi3.StringFormatValidator {
	expression := regexp.MustCompile(pattern)
	return openapi3.NewCallbackValidator(func(value string) error {
		if !expression.MatchString(value) {
			return fmt.Errorf("value must match %s", pattern)
		}
		if _, err := time.Parse(layout, value); err != nil {
			return errors.New("a component is out of range")
		}
		return nil
	})
}

// Specification is the parsed openapi.yaml.
type Specification struct {
	document *openapi3.T
}

// LoadSpecification parses the copy of openapi.yaml that is embedded in the generated code.
func LoadSpecification() (*Specification, error) {
	document, err := GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load the OpenAPI specification: %w", err)
	}
	return &Specification{document: document}, nil
}

// Validate checks a decoded JSON value against the schema named schemaName. Its error quotes no value.
func (s *Specification) Validate(schemaName string, value any) error {
	return s.document.Components.Schemas[schemaName].Value.VisitJSON(value, validationOptions...)
}

// HasProperty reports whether the schema named schemaName, or a part of its allOf, lists propertyName.
// A schema that is composed with allOf cannot forbid other properties by itself.
func (s *Specification) HasProperty(schemaName, propertyName string) bool {
	return hasProperty(s.document.Components.Schemas[schemaName], propertyName)
}

func hasProperty(schema *openapi3.SchemaRef, propertyName string) bool {
	return schema.Value.Properties[propertyName] != nil ||
		slices.ContainsFunc(schema.Value.AllOf, func(part *openapi3.SchemaRef) bool {
			return hasProperty(part, propertyName)
		})
}

// IsPublic reports whether the operation at method and routePattern is declared with "security: []".
func (s *Specification) IsPublic(method, routePattern string) bool {
	security := s.document.Paths.Value(routePattern).GetOperation(method).Security
	return security != nil && len(*security) == 0
}

// HasSchema reports whether a schema is named schemaName.
func (s *Specification) HasSchema(schemaName string) bool {
	return s.document.Components.Schemas[schemaName] != nil
}

// ListReviewableProperties returns the sorted names of the properties with x-reviewable in the named schema.
func (s *Specification) ListReviewableProperties(schemaName string) (propertyNames []string) {
	for name, property := range s.getProperties(schemaName) {
		if property.Value.Extensions["x-reviewable"] == true {
			propertyNames = append(propertyNames, name)
		}
	}
	slices.Sort(propertyNames)
	return propertyNames
}

// GetDefaults returns the default, or else null, of each property that has one or is nullable.
func (s *Specification) GetDefaults(schemaName string) map[string]any {
	defaults := map[string]any{}
	for name, property := range s.getProperties(schemaName) {
		if property.Value.Nullable || property.Value.Default != nil {
			defaults[name] = property.Value.Default
		}
	}
	return defaults
}

// getProperties returns nil if no schema is named schemaName.
func (s *Specification) getProperties(schemaName string) openapi3.Schemas {
	if !s.HasSchema(schemaName) {
		return nil
	}
	return s.document.Components.Schemas[schemaName].Value.Properties
}
