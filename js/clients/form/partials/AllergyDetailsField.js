import {useController} from 'react-hook-form';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {useDoubleTapGuard} from '../../../components/DoubleTapGuard';
import {Text} from '../../../components/Text';
import {TextField} from '../../../components/TextField';
import {useAnnouncement} from '../../../components/useAnnouncement';
import {CLIENT_FIELDS, createClientFieldRules} from '../../../domain/clientFields';
import {foldText} from '../../../domain/text';
import {strings} from '../../../strings';

/** @returns {string} `allergyDetails` followed by `allergen`, with a comma unless it ends in punctuation. */
function appendAllergen(allergyDetails, allergen) {
  const trimmedDetails = allergyDetails.trim();
  if (!trimmedDetails) {
    return allergen;
  }
  return /[.,;:!?]$/.test(trimmedDetails) ? `${trimmedDetails} ${allergen}` : `${trimmedDetails}, ${allergen}`;
}

/**
 * While `hasAllergy` is on, it asks for missing details and offers the common allergens that are not named yet.
 *
 * @param {{control: import('react-hook-form').Control, hasAllergy: boolean, onFocusChange: (isFocused: boolean) => void}} props
 */
export function AllergyDetailsField({control, hasAllergy, onFocusChange}) {
  const rules = createClientFieldRules('allergyDetails');
  const {field, fieldState} = useController({control, name: 'allergyDetails', rules});
  const {allergy} = strings.clients;
  const foldedDetails = foldText(field.value);
  const suggestedAllergens = allergy.commonAllergens.filter(allergen => !foldedDetails.includes(foldText(allergen)));
  const isPromptVisible = hasAllergy && field.value.trim() === '';
  useAnnouncement(isPromptVisible ? allergy.detailsPrompt : null);
  // The next allergen's chip takes the position of the one that was added.
  useDoubleTapGuard(suggestedAllergens.length);

  return (
    <>
      <TextField
        ref={field.ref}
        label={CLIENT_FIELDS.allergyDetails.label}
        placeholder={allergy.detailsPlaceholder}
        multiline
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
      />
      {hasAllergy && (
        <ChipRow>
          {suggestedAllergens.map(allergen => (
            <Chip
              key={allergen}
              icon="plus"
              label={allergen}
              aria-label={allergy.formatAddAllergen(allergen)}
              onPress={() => field.onChange(appendAllergen(field.value, allergen))}
            />
          ))}
        </ChipRow>
      )}
      {isPromptVisible && (
        <Text variant="caption" color="onSurfaceVariant">
          {allergy.detailsPrompt}
        </Text>
      )}
    </>
  );
}
