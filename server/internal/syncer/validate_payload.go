package syncer

import (
	"errors"
	"fmt"
	"math"
	"slices"
	"strings"
	"time"

	"lashfolio/server/internal/openapi"
	"lashfolio/server/internal/records"
)

const coordinateDecimalCount = 4

// earliestTimeZone is where a date begins first, so no device's today is later than the date there.
var earliestTimeZone = time.FixedZone("UTC+14", 14*60*60)

// validatePayload checks a payload, given both as fields and as decoded JSON, against the schema of its change.
func (p *changeParser) validatePayload(change records.Change, payload records.Fields, decodedPayload any) error {
	schemaName := change.Key.Entity.SchemaName(string(change.Operation))
	if !p.specification.HasSchema(schemaName) {
		return fmt.Errorf("entity %s has no schema %s", change.Key.Entity, schemaName)
	}
	for name := range payload {
		if !p.specification.HasProperty(schemaName, name) {
			return fmt.Errorf("%s has no property %.64q", schemaName, name)
		}
	}
	if err := p.specification.Validate(schemaName, decodedPayload); err != nil {
		return err
	}
	return validateFields(change.Key.Entity, payload, p.now())
}

// validateSupersededValues checks that each restored value is one that its field could hold.
func (p *changeParser) validateSupersededValues(change records.Change) error {
	schemaName := change.Key.Entity.SchemaName("Fields")
	for index, superseded := range change.SupersededValues {
		if !p.specification.HasSchema(schemaName) || !p.specification.HasProperty(schemaName, superseded.Field) {
			return fmt.Errorf("supersededValues[%d].field is not a property of %s", index, schemaName)
		}
		fields := records.Fields{superseded.Field: superseded.Value}
		var decodedFields any
		if err := records.ConvertJSON(fields, &decodedFields); err != nil {
			return err
		}
		if err := p.specification.Validate(schemaName, decodedFields); err != nil {
			return fmt.Errorf("supersededValues[%d]: %w", index, err)
		}
		if err := validateFields(change.Key.Entity, fields, p.now()); err != nil {
			return fmt.Errorf("supersededValues[%d]: %w", index, err)
		}
	}
	return nil
}

// validateFields checks the rules that a schema cannot state. fields must already match the entity's schema.
func validateFields(entity records.Entity, fields records.Fields, now time.Time) error {
	for name, value := range fields {
		// Without its escaped backslashes, an encoded value has these characters only as an escape.
		if strings.Contains(strings.ReplaceAll(string(value), `\\`, ""), `\u0000`) {
			return fmt.Errorf("%s contains U+0000", name)
		}
	}
	var (
		date    string
		lashMap openapi.LashMap
	)
	if err := errors.Join(fields.Get("date").Decode(&date), fields.Get("map").Decode(&lashMap)); err != nil {
		return err
	}
	if today := now.In(earliestTimeZone).Format(time.DateOnly); entity == records.EntityLashSet && date > today {
		return fmt.Errorf("date is after %s, which is today at %s", today, earliestTimeZone)
	}
	if lashMap.Accent != nil && lashMap.Accent.StartIndex > lashMap.Accent.EndIndex {
		return errors.New("map.accent.startIndex is greater than endIndex")
	}
	return errors.Join(validateZones(lashMap.Zones), validateStrokes(lashMap.Strokes))
}

func validateZones(zones []openapi.LashMapZone) error {
	for zoneIndex, zone := range zones {
		hasSamePosition := func(other openapi.LashMapZone) bool { return other.Eye == zone.Eye && other.Index == zone.Index }
		if slices.ContainsFunc(zones[:zoneIndex], hasSamePosition) {
			return fmt.Errorf("map.zones[%d] repeats the eye and index of an earlier zone", zoneIndex)
		}
	}
	return nil
}

func validateStrokes(strokes []openapi.LashMapStroke) error {
	pointCount := 0
	for strokeIndex, stroke := range strokes {
		pointCount += len(stroke.Points)
		for _, point := range stroke.Points {
			if !isRounded(point[0]) || !isRounded(point[1]) {
				return fmt.Errorf("map.strokes[%d] has a point with more than %d decimals", strokeIndex, coordinateDecimalCount)
			}
		}
	}
	if pointCount > records.MaxMapPointCount {
		return fmt.Errorf("map.strokes has %d points; the limit is %d", pointCount, records.MaxMapPointCount)
	}
	return nil
}

func isRounded(coordinate float64) bool {
	scale := math.Pow10(coordinateDecimalCount)
	return math.Round(coordinate*scale)/scale == coordinate
}
