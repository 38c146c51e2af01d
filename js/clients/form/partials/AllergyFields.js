import {useState} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {useConfirmation} from '../../../components/ConfirmationProvider';
import {useDoubleTapGuard} from '../../../components/DoubleTapGuard';
import {Icon} from '../../../components/Icon';
import {Switch} from '../../../components/Switch';
import {Text} from '../../../components/Text';
import {TextField} from '../../../components/TextField';
import {Touchable} from '../../../components/Touchable';
import {useAnnouncement} from '../../../components/useAnnouncement';
import {listSupersededDetails} from '../../../domain/allergies';
import {CLIENT_FIELDS, createClientFieldRules} from '../../../domain/clientFields';
import {foldText} from '../../../domain/text';
import {strings} from '../../../strings';
import {SPACING, useTheme} from '../../../theme';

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
function AllergyDetailsField({control, hasAllergy, onFocusChange}) {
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

/**
 * The allergy flag and its details. Details stay visible and editable after the flag is turned off. The flag cannot be
 * turned off while `client` has superseded details, because they keep the warning on until they are reviewed.
 *
 * @param {object} props
 * @param {import('react-hook-form').Control} props.control
 * @param {import('react-hook-form').UseFormGetValues<import('../../../Types').Fields>} props.getValues
 * @param {import('../../../Types').Client} [props.client] The saved client.
 */
export function AllergyFields({control, getValues, client}) {
  const {colors} = useTheme();
  const requestConfirmation = useConfirmation();
  const {value: isFlagOn, onChange: setHasAllergy} = useController({control, name: 'hasAllergy'}).field;
  const supersededDetails = client ? listSupersededDetails(client) : [];
  const isLocked = supersededDetails.length > 0;
  const hasAllergy = isFlagOn || isLocked;
  const allergyDetails = useWatch({control, name: 'allergyDetails'});
  const [isEditingDetails, setIsEditingDetails] = useState(false);
  const {allergy} = strings.clients;
  const {label} = CLIENT_FIELDS.hasAllergy;

  async function toggleFlag() {
    if (!hasAllergy) {
      setHasAllergy(true);
      return;
    }
    const isConfirmed = await requestConfirmation({...allergy.turnOff, icon: 'alert', isDestructive: true});
    // Details that a sync brought in behind the confirmation have not been seen.
    if (isConfirmed && getValues('allergyDetails') === allergyDetails) {
      setHasAllergy(false);
    }
  }

  return (
    <Card
      style={[styles.card, hasAllergy && {backgroundColor: colors.errorContainer, borderColor: colors.errorContainer}]}>
      <Touchable
        role="switch"
        aria-label={label}
        aria-checked={hasAllergy}
        disabled={isLocked}
        onPress={toggleFlag}
        style={styles.toggle}>
        <Icon name={hasAllergy ? 'alert' : 'alert-outline'} color={hasAllergy ? 'error' : 'onSurfaceVariant'} />
        <Text variant="rowTitle" style={styles.label}>
          {label}
        </Text>
        <Switch isOn={hasAllergy} color="allergy" />
      </Touchable>
      {(hasAllergy || allergyDetails !== '' || isEditingDetails) && (
        <View style={styles.details}>
          <AllergyDetailsField control={control} hasAllergy={hasAllergy} onFocusChange={setIsEditingDetails} />
          {isLocked && <Text variant="caption">{allergy.formatSuperseded(supersededDetails.join(' · '))}</Text>}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingHorizontal: 0, paddingVertical: 0},
  toggle: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: 54, paddingHorizontal: SPACING.lg},
  label: {flex: 1},
  details: {gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md},
});
