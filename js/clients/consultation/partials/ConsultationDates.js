import {useState} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {useDoubleTapGuard} from '../../../components/DoubleTapGuard';
import {formatLongDate, getToday} from '../../../domain/dates';
import {DEVICE_DATE_TEMPLATE, formatTypedDate, insertDateSeparators, parseTypedDate} from '../../../domain/typedDates';
import {FieldRow} from '../../../sets/editor/partials/FieldRow';
import {strings} from '../../../strings';
import {SPACING} from '../../../theme';
import {ClientTextField} from '../../partials/ClientTextField';

/** Eight digits reach a date decades back faster than a calendar. Without the focus, it shows the month by name. */
function TypedDateField({control, name, client, hasTodayChip = false}) {
  const {field} = useController({control, name});
  const [isFocused, setIsFocused] = useState(false);
  const date = parseTypedDate(field.value);
  const isTodayChipVisible = hasTodayChip && field.value === '';
  // The photo consent takes the position of the chip.
  useDoubleTapGuard(isTodayChipVisible);
  return (
    <View style={styles.field}>
      <ClientTextField
        control={control}
        name={name}
        savedClient={client}
        inputMode="numeric"
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        placeholder={DEVICE_DATE_TEMPLATE}
        value={date && !isFocused ? formatLongDate(date) : field.value}
        onChangeText={text => field.onChange(insertDateSeparators(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {isTodayChipVisible && (
        <ChipRow isWrapped>
          <Chip
            label={strings.clients.consultation.signedToday}
            onPress={() => field.onChange(formatTypedDate(getToday()))}
          />
        </ChipRow>
      )}
    </View>
  );
}

/** @param {{control: import('react-hook-form').Control, client: import('../../../Types').Client}} props */
export function ConsultationDates({control, client}) {
  return (
    <FieldRow widthRatios={[1, 1]}>
      <TypedDateField control={control} name="birthDate" client={client} />
      <TypedDateField control={control} name="consentDate" client={client} hasTodayChip />
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  field: {gap: SPACING.xs},
});
