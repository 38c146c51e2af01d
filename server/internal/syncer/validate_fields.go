package syncer

import (
	"fmt"
	"math"
	"strings"
	"time"

	"lashfolio/server/internal/records"
)

const coordinateDecimalCount = 4

// earliestTimeZone is where a date begins first, so no device's today is later than the date there.
var earliestTimeZone = time.FixedZone("UTC+14", 14*60*60)

// validateFields checks the rules that a schema cannot state. fields must already match the entity's schema.
func validateFields(entity records.Entity, fields map[string]any, now time.Time) error {
	for name, value := range fields {
		if text, ok := value.(string); ok && strings.ContainsRune(text, 0) {
			return fmt.Errorf("%s contains U+0000", name)
		}
	}
	if date, ok := fields["date"].(string); ok && entity == records.EntityLashSet {
		if today := now.In(earliestTimeZone).Format(time.DateOnly); date > today {
			return fmt.Errorf("date is after %s, which is today at %s", today, earliestTimeZone)
		}
	}
	if lashMap, ok := fields["map"].(map[string]any); ok {
		if err := validateZones(lashMap["zones"].([]any)); err != nil {
			return err
		}
		return validateStrokes(lashMap["strokes"].([]any))
	}
	return nil
}

func validateZones(zones []any) error {
	type zoneKey struct{ eye, index any }
	seenKeys := map[zoneKey]bool{}
	for zoneIndex, item := range zones {
		zone := item.(map[string]any)
		key := zoneKey{eye: zone["eye"], index: zone["index"]}
		if seenKeys[key] {
			return fmt.Errorf("map.zones[%d] repeats the eye and index of an earlier zone", zoneIndex)
		}
		seenKeys[key] = true
	}
	return nil
}

func validateStrokes(strokes []any) error {
	pointCount := 0
	for strokeIndex, stroke := range strokes {
		points := stroke.(map[string]any)["points"].([]any)
		pointCount += len(points)
		for _, point := range points {
			coordinates := point.([]any)
			if !isRounded(coordinates[0].(float64)) || !isRounded(coordinates[1].(float64)) {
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
