import {useState} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {useConfirmation} from '../../../components/ConfirmationProvider';
import {Icon} from '../../../components/Icon';
import {Switch} from '../../../components/Switch';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {listSupersededDetails} from '../../../domain/allergies';
import {CLIENT_FIELDS} from '../../../domain/clientFields';
import {strings} from '../../../strings';
import {SPACING, useTheme} from '../../../theme';
import {AllergyDetailsField} from './AllergyDetailsField';

/**
 * The allergy flag and its details. Details stay visible and editable after the flag is turned off. The flag cannot be
 * turned off while `client` has superseded details, because they keep the warning on until they are reviewed.
 *
 * @param {object} props
 * @param {import('react-hook-form').Control} props.control
 * @param {import('react-hook-form').UseFormGetValues} props.getValues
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
