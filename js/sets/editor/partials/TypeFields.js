import {memo, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {Notice} from '../../../components/Notice';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {LASH_SET_FIELDS} from '../../../domain/lashSetFields';
import {getSetTypeLabel, getVisitTypeLabel, isExtensionSet, isLift} from '../../../domain/setSummary';
import {formatThickness} from '../../../lashMap/zones';
import {strings} from '../../../strings';
import {SPACING} from '../../../theme';
import {findLastDuration} from '../createInitialFields';
import {applyThickness, findThicknessOffer} from '../thicknessOffer';

// Below this width, at the default text size, the types take two even rows.
const MIN_SINGLE_ROW_WIDTH = 380;
const VISIT_TYPE_OPTIONS = LASH_SET_FIELDS.visitType.enum.map(value => ({value, label: getVisitTypeLabel(value)}));

function ThicknessOffer({form, type, previousTypes}) {
  const map = useWatch({control: form.control, name: 'map'});
  const thicknessMm = findThicknessOffer({map, type, previousTypes});
  if (thicknessMm === null) {
    return null;
  }
  const {formatThicknessOffer, formatUseThickness} = strings.sets.editor;
  const thickness = formatThickness(thicknessMm);
  return (
    <Notice
      tone="primary"
      icon="lightbulb-on-outline"
      message={formatThicknessOffer(getSetTypeLabel(type), thickness)}
      action={{
        label: formatUseThickness(thickness),
        onPress: () => form.setValue('map', applyThickness(map, thicknessMm)),
      }}
    />
  );
}

/** With `earlierSets`, a duration that came from them follows the kind of visit until the user changes it. */
export const TypeFields = memo(({form, earlierSets}) => {
  const {control, getValues, setValue} = form;
  const [type, visitType] = useWatch({control, name: ['type', 'visitType']});
  const [previousTypes, setPreviousTypes] = useState([]);
  const {width, fontScale} = useWindowDimensions();
  const chipStyle = width / fontScale < MIN_SINGLE_ROW_WIDTH ? styles.thirdOfRow : styles.chip;
  // A type from a newer release gets a chip too.
  const types = [...new Set([...LASH_SET_FIELDS.type.enum, ...previousTypes, type])];

  function changeVisitKind(fieldName, value) {
    const getLastDuration = () => String(findLastDuration(earlierSets, getValues()) ?? '');
    const hasLastDuration = earlierSets && getValues('durationMin') === getLastDuration();
    setValue(fieldName, value);
    if (hasLastDuration) {
      setValue('durationMin', getLastDuration());
    }
  }

  function selectType(selectedType) {
    setPreviousTypes([...previousTypes, type]);
    changeVisitKind('type', selectedType);
  }

  return (
    <>
      <View role="radiogroup" aria-label={LASH_SET_FIELDS.type.label} style={styles.chips}>
        {types.map(chipType => (
          <View key={chipType} style={chipStyle}>
            <Chip
              isCompact
              label={getSetTypeLabel(chipType)}
              isSelected={chipType === type}
              onPress={() => selectType(chipType)}
            />
          </View>
        ))}
      </View>
      {!isLift({type}) && (
        <SegmentedControl
          label={LASH_SET_FIELDS.visitType.label}
          options={VISIT_TYPE_OPTIONS}
          value={visitType}
          onChange={value => changeVisitKind('visitType', value)}
        />
      )}
      {isExtensionSet({type, visitType}) && <ThicknessOffer form={form} type={type} previousTypes={previousTypes} />}
    </>
  );
});

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs, marginVertical: -SPACING.xs},
  chip: {flexGrow: 1},
  thirdOfRow: {flexGrow: 1, minWidth: '30%'},
});
