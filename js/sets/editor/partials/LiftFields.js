import {memo, useState} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {SCHEMAS} from '../../../api/generated/constants';
import {Card} from '../../../components/Card';
import {Field} from '../../../components/Field';
import {IconButton} from '../../../components/IconButton';
import {KeyRow, KeyTile} from '../../../components/KeyTile';
import {Stepper} from '../../../components/Stepper';
import {Switch} from '../../../components/Switch';
import {Text} from '../../../components/Text';
import {TextField} from '../../../components/TextField';
import {Touchable} from '../../../components/Touchable';
import {LASH_SET_FIELDS} from '../../../domain/lashSetFields';
import {createMaxLengthRule} from '../../../domain/text';
import {strings} from '../../../strings';
import {MIN_TOUCH_SIZE, RADII, SPACING} from '../../../theme';
import {FieldRow} from './FieldRow';

const SHIELD_SIZES = ['S', 'M', 'M1', 'M2', 'L'];
// The first step of an empty duration goes here, near the times that manufacturers give.
const FIRST_DURATION_MIN = 6;

/** The controller of the object field `name`, whose properties are the typed text `textName` and durations. */
function useObjectField({control, name, schema, textName}) {
  const validate = value => createMaxLengthRule(schema.properties[textName].maxLength)(value?.[textName]);
  const {field, fieldState} = useController({control, name, rules: {validate}});
  const changeProperty = (propertyName, value) => field.onChange({...field.value, [propertyName]: value});
  return {
    value: field.value,
    changeValue: field.onChange,
    changeProperty,
    textFieldProps: {
      ref: field.ref,
      value: field.value?.[textName] ?? '',
      error: fieldState.error?.message,
      autoComplete: 'off',
      enterKeyHint: 'done',
      onChangeText: text => changeProperty(textName, text),
    },
    getStepperProps: propertyName => ({
      minutes: field.value?.[propertyName],
      limits: schema.properties[propertyName],
      onChange: minutes => changeProperty(propertyName, minutes),
    }),
  };
}

/** A step below `limits.minimum` empties the duration. */
function DurationStepper({name, label = name, minutes = null, limits, onChange, style}) {
  const {noValue, formatDecrease, formatIncrease} = strings.sets.lift;

  function stepMinutes(direction) {
    const nextMinutes = minutes === null ? FIRST_DURATION_MIN : minutes + direction;
    onChange(nextMinutes < limits.minimum ? null : nextMinutes);
  }

  return (
    <Stepper
      label={label}
      value={minutes === null ? noValue : strings.sets.formatMinutes(minutes)}
      decreaseLabel={formatDecrease(name)}
      increaseLabel={formatIncrease(name)}
      canDecrease={minutes !== null}
      canIncrease={minutes === null || minutes < limits.maximum}
      onStep={stepMinutes}
      style={style}
    />
  );
}

export const LiftCard = memo(({control, isRemovable}) => {
  const lift = useObjectField({control, name: 'lift', schema: SCHEMAS.Lift, textName: 'shieldSize'});
  const shieldSize = lift.value?.shieldSize;
  const [isTypingShield, setIsTypingShield] = useState(false);
  const isOtherShield = isTypingShield || (Boolean(shieldSize) && !SHIELD_SIZES.includes(shieldSize));
  const {shield, otherShield, shieldPlaceholder, lifting, setting, remove} = strings.sets.lift;

  function selectShield(size) {
    setIsTypingShield(false);
    lift.changeProperty('shieldSize', size === shieldSize ? null : size);
  }

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="cardTitle">
        {LASH_SET_FIELDS.lift.label}
      </Text>
      <Field label={shield}>
        <KeyRow label={shield}>
          {SHIELD_SIZES.map(size => (
            <KeyTile
              key={size}
              label={size}
              isSelected={!isOtherShield && size === shieldSize}
              onPress={() => selectShield(size)}
            />
          ))}
          <KeyTile
            icon="dots-horizontal"
            aria-label={otherShield}
            isSelected={isOtherShield}
            onPress={() => setIsTypingShield(true)}
          />
        </KeyRow>
      </Field>
      {isOtherShield && (
        <TextField
          label={otherShield}
          placeholder={shieldPlaceholder}
          autoFocus={isTypingShield}
          onFocus={() => setIsTypingShield(true)}
          {...lift.textFieldProps}
        />
      )}
      <FieldRow widthRatios={[1, 1]}>
        <DurationStepper name={lifting} {...lift.getStepperProps('liftingDurationMin')} />
        <DurationStepper name={setting} {...lift.getStepperProps('settingDurationMin')} />
      </FieldRow>
      {isRemovable && lift.value && (
        <View style={styles.removeButton}>
          <IconButton icon="close" label={remove} color="onSurfaceVariant" onPress={() => lift.changeValue(null)} />
        </View>
      )}
    </Card>
  );
});

export const TintCard = memo(({control}) => {
  const tint = useObjectField({control, name: 'tint', schema: SCHEMAS.Tint, textName: 'shade'});
  // Restored when the switch is turned on again.
  const [previousTint, setPreviousTint] = useState(null);
  const {label} = LASH_SET_FIELDS.tint;
  const {shade, shadePlaceholder, tintTime} = strings.sets.lift;
  const isOn = tint.value !== null;

  function toggleTint() {
    setPreviousTint(tint.value);
    tint.changeValue(isOn ? null : (previousTint ?? {}));
  }

  return (
    <Card style={styles.tintCard}>
      <Touchable role="switch" aria-label={label} aria-checked={isOn} onPress={toggleTint} style={styles.switchRow}>
        <Text variant="cardTitle">{label}</Text>
        <Switch isOn={isOn} />
      </Touchable>
      {isOn && (
        <View style={styles.tintFields}>
          <FieldRow widthRatios={[1, 1]}>
            <TextField label={shade} placeholder={shadePlaceholder} {...tint.textFieldProps} />
            <DurationStepper
              name={label}
              label={tintTime}
              style={styles.tintStepper}
              {...tint.getStepperProps('durationMin')}
            />
          </FieldRow>
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {gap: SPACING.sm},
  removeButton: {position: 'absolute', top: 2, right: SPACING.xs},
  tintCard: {paddingVertical: SPACING.xs},
  switchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADII.input,
  },
  tintStepper: {paddingTop: SPACING.xs},
  tintFields: {paddingBottom: SPACING.sm},
});
