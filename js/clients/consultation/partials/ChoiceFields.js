import {xor} from 'es-toolkit';
import {useController} from 'react-hook-form';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {Field} from '../../../components/Field';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {CLIENT_FIELDS} from '../../../domain/clientFields';

/** @typedef {import('react-hook-form').Control} Control */

/** @param {{control: Control}} props */
export function HealthConditionChips({control}) {
  const {field} = useController({control, name: 'healthConditions'});
  const {label, optionLabels} = CLIENT_FIELDS.healthConditions;
  return (
    <ChipRow isWrapped role="group" aria-label={label}>
      {Object.entries(optionLabels).map(([condition, conditionLabel]) => (
        <Chip
          key={condition}
          role="checkbox"
          label={conditionLabel}
          isSelected={field.value.includes(condition)}
          onPress={() => field.onChange(xor(field.value, [condition]))}
        />
      ))}
    </ChipRow>
  );
}

/** @param {{control: Control, name: keyof typeof CLIENT_FIELDS}} props Pressing the selected chip clears the field. */
export function OptionalChoiceField({control, name}) {
  const {field} = useController({control, name});
  const {label, optionLabels} = CLIENT_FIELDS[name];
  return (
    <Field label={label}>
      <ChipRow isWrapped role="radiogroup" aria-label={label}>
        {Object.entries(optionLabels).map(([option, optionLabel]) => (
          <Chip
            key={option}
            label={optionLabel}
            isSelected={option === field.value}
            onPress={() => field.onChange(option === field.value ? null : option)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

/** @param {{control: Control}} props */
export function PhotoConsentField({control}) {
  const {field} = useController({control, name: 'hasPhotoConsent'});
  const {label, format} = CLIENT_FIELDS.hasPhotoConsent;
  const options = [true, false, null].map(value => ({value, label: format(value)}));
  return (
    <Field label={label}>
      <SegmentedControl canWrap label={label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
