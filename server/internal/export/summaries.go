package export

import (
	"encoding/json"
	"fmt"
	"strings"

	"lashfolio/server/internal/openapi"
	"lashfolio/server/internal/records"
)

const partSeparator = " | "

type summaryFormatter func(document) (string, error)

// formattersByProperty holds the CSV columns that format a structured value as text. records.json has the value itself.
var formattersByProperty = map[string]summaryFormatter{
	"healthConditions":         newFormatter("healthConditions", ", ", func(conditions []string) []string { return conditions }),
	"supersededAllergyDetails": newFormatter("supersededValues", "\n", listAllergyDetails),
	"map":                      newFormatter("map", partSeparator, formatZones),
	"mapLayers":                newFormatter("map", partSeparator, formatLayers),
	"lift":                     newFormatter("lift", partSeparator, formatLift),
	"tint":                     newFormatter("tint", partSeparator, formatTint),
}

// lashMapWithoutStrokes leaves the strokes encoded, because decoding them would take most of an export's time.
type lashMapWithoutStrokes struct {
	openapi.LashMap
	Strokes json.RawMessage `json:"strokes"`
}

// newFormatter returns a function that decodes a record's property, which may be absent, and joins its parts.
func newFormatter[T any](property, separator string, formatParts func(T) []string) summaryFormatter {
	return func(record document) (string, error) {
		var value T
		err := records.ConvertJSON(record[property], &value)
		return strings.Join(formatParts(value), separator), err
	}
}

func listAllergyDetails(supersededValues []openapi.SupersededValue) (texts []string) {
	for _, superseded := range supersededValues {
		if superseded.Field == "allergyDetails" {
			texts = append(texts, fmt.Sprint(superseded.Value))
		}
	}
	return texts
}

// formatZones returns parts such as "L1 8 C 0.15".
func formatZones(lashMap lashMapWithoutStrokes) (parts []string) {
	for _, zone := range lashMap.Zones {
		parts = append(parts, fmt.Sprintf("%s%d %g %s %g", zone.Eye, zone.Index, zone.LengthMm, zone.Curl, zone.ThicknessMm))
	}
	return parts
}

func formatLayers(lashMap lashMapWithoutStrokes) []string {
	parts := appendIfSet(nil, "%dD fans", lashMap.FanSize)
	if spikes := lashMap.Spikes; spikes != nil {
		parts = append(parts,
			fmt.Sprintf("%d spikes +%g mm %s %g", spikes.Count, spikes.ExtraLengthMm, spikes.Curl, spikes.ThicknessMm))
	}
	if classics := lashMap.Classics; classics != nil {
		parts = append(parts, fmt.Sprintf("classics %g", classics.ThicknessMm))
	}
	if accent := lashMap.Accent; accent != nil {
		parts = append(parts, fmt.Sprintf("%s in zones %d-%d", accent.Color, accent.StartIndex, accent.EndIndex))
	}
	if bottom := lashMap.Bottom; bottom != nil {
		parts = append(parts, fmt.Sprintf("bottom %g mm %s %g", bottom.LengthMm, bottom.Curl, bottom.ThicknessMm))
	}
	return parts
}

func formatLift(lift openapi.Lift) []string {
	parts := appendIfSet(nil, "shield %s", lift.ShieldSize)
	parts = appendIfSet(parts, "lifting %d min", lift.LiftingDurationMin)
	return appendIfSet(parts, "setting %d min", lift.SettingDurationMin)
}

// formatTint returns "tinted" even for a tint without details, because a client can react to it.
func formatTint(tint *openapi.Tint) []string {
	if tint == nil {
		return nil
	}
	parts := appendIfSet([]string{"tinted"}, "%s", tint.Shade)
	return appendIfSet(parts, "%d min", tint.DurationMin)
}

func appendIfSet[T any](parts []string, format string, value *T) []string {
	if value == nil {
		return parts
	}
	return append(parts, fmt.Sprintf(format, *value))
}
