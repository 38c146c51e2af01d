package records

import "slices"

const (
	allergyFlagField    = "hasAllergy"
	allergyDetailsField = "allergyDetails"
)

// chooseAllergyWinner decides the flag and its details together. When the change and the record disagree on the flag,
// the flagged side wins both, unless the other side turned the flag off while seeing its details.
func (r *Record) chooseAllergyWinner(change Change, edits map[string]FieldValue) winner {
	flag, hasFlag := change.Fields[allergyFlagField]
	switch {
	case !hasFlag || flag == r.Fields.Get(allergyFlagField):
		return winnerByTimestamp
	case flag == trueValue && r.isNewAllergy(change, edits):
		return winnerIsChange
	case flag != trueValue && !r.mayClearAllergyFlag(change):
		return winnerIsRecord
	default:
		return winnerByTimestamp
	}
}

// isNewAllergy reports whether nobody who turned the record's flag off can have seen the change. That holds for every
// update. A record that is sent again is new only if its details are.
func (r *Record) isNewAllergy(change Change, edits map[string]FieldValue) bool {
	details, hasDetails := edits[allergyDetailsField]
	isKnown := details.Value == r.Fields.Get(allergyDetailsField) || r.isSuperseded(details.ID) || r.isResolved(details.ID)
	return change.Operation == OperationUpdate || (hasDetails && !isKnown)
}

// mayClearAllergyFlag reports whether the change's author saw all that the flagged record says about the allergy.
func (r *Record) mayClearAllergyFlag(change Change) bool {
	details := r.getFieldValue(allergyDetailsField)
	sentDetails := change.Fields.Get(allergyDetailsField)
	hasUnreviewedDetails := slices.ContainsFunc(r.SupersededValues, func(superseded FieldValue) bool {
		return superseded.Field == allergyDetailsField
	})
	switch {
	case change.Operation == OperationRestore:
		return !hasUnreviewedDetails && (sentDetails == details.Value || slices.Contains(change.ResolvedValueIDs, details.ID))
	case change.PreviousValues == nil:
		// Such a client cannot review. With other details than the record's, it may only have reworded older ones.
		return sentDetails == details.Value || sentDetails.isEmpty()
	default:
		return !hasUnreviewedDetails &&
			change.PreviousValues[allergyFlagField] == trueValue && change.PreviousValues[allergyDetailsField] == details.Value
	}
}
