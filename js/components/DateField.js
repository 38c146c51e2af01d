import dayjs from 'dayjs';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {usePlatform} from '../context';
import {formatLongDate, toCalendarDate} from '../domain/dates';
import {strings} from '../strings';
import {SPACING, useTheme} from '../theme';
import {Button} from './Button';
import {Field, useInputFrameStyle} from './Field';
import {Icon} from './Icon';
import {Sheet} from './Sheet';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useToday} from './useToday';

/**
 * Picks a calendar date no later than today.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {string} props.value A `YYYY-MM-DD` date.
 * @param {(date: string) => void} props.onChange
 * @param {string} [props.error]
 */
export function DateField({label, value, onChange, error}) {
  const {Picker, isDialog} = usePlatform().datePicker;
  const {colors} = useTheme();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const frameStyle = useInputFrameStyle({isFocused: isOpen, hasError: Boolean(error)});
  const formattedValue = value === today ? strings.dates.today : formatLongDate(value);

  function closePicker() {
    setIsOpen(false);
  }

  function selectDate(localDateTime) {
    if (isDialog) {
      closePicker();
    }
    onChange(toCalendarDate(localDateTime));
  }

  // Noon exists on every day in every time zone; midnight does not when the clocks change.
  const picker = (
    <Picker
      value={dayjs(value).hour(12).toDate()}
      maximumDate={dayjs().endOf('day').toDate()}
      accentColor={colors.primary}
      onSelect={selectDate}
      onDismiss={closePicker}
    />
  );

  return (
    <Field label={label} error={error}>
      <Touchable aria-label={`${label}: ${formattedValue}`} onPress={() => setIsOpen(true)} style={frameStyle}>
        <Icon name="calendar-blank-outline" size={20} color="onSurfaceVariant" />
        <Text variant="input" style={styles.value}>
          {formattedValue}
        </Text>
      </Touchable>
      {isDialog && isOpen && picker}
      {!isDialog && (
        <Sheet isVisible={isOpen} title={label} onDismiss={closePicker}>
          {picker}
          <Button label={strings.common.done} onPress={closePicker} />
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  value: {flexShrink: 1, marginLeft: SPACING.xs},
});
