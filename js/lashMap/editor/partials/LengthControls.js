import {chunk, range} from 'es-toolkit';
import {memo, useCallback} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SCHEMAS} from '../../../api/generated/constants';
import {Chip} from '../../../components/Chip';
import {IconButton} from '../../../components/IconButton';
import {KeyRow, KeyTile} from '../../../components/KeyTile';
import {useAnnouncement} from '../../../components/useAnnouncement';
import {strings} from '../../../strings';
import {MAX_BAR_FONT_SCALE, SPACING} from '../../../theme';
import {formatRange} from '../../formatMapSummary';
import {findZone, formatThickness, listDistinctCurls, listDistinctValues} from '../../zones';
import {canEnterLength, deleteLength, enterLength, listSelectedZoneIds, stepZones} from '../zoneEdits';
import {selectAdjacentZone, toggleAllZones, toggleLink} from '../zoneSelection';
import {PanelHeader, PanelTitle} from './ControlPanel';
import {StepperGrid} from './StepperGrid';

const {minimum: MIN_LENGTH_MM, maximum: MAX_LENGTH_MM} = SCHEMAS.LashMapZone.properties.lengthMm;
const [FIRST_KEY_ROW, SECOND_KEY_ROW] = chunk(range(MIN_LENGTH_MM, MAX_LENGTH_MM + 1), 7);

// Below this width, at the default text size, the link has a shorter label.
const MIN_FULL_LABEL_WIDTH = 380;

const LABELS = strings.lashMap.lengths;

function formatTitle({entry, isAllZones, isLinked, zoneId}) {
  if (entry) {
    return LABELS.formatEntryTitle(Math.max(entry.lengthsMm.length, 1));
  }
  if (isLinked) {
    return isAllZones ? LABELS.zones : LABELS.formatZone(zoneId.index);
  }
  return isAllZones ? LABELS.sides[zoneId.eye] : `${LABELS.sides[zoneId.eye]} ${zoneId.index}`;
}

function formatStepperValues(zones, entry) {
  const formatSharedValue = values => (values.length > 1 ? LABELS.mixedValue : (values[0] ?? LABELS.emptyValue));
  const fullZones = entry ? [entry] : zones;
  return {
    lengthMm: zones.length === 0 ? LABELS.emptyValue : formatRange(listDistinctValues(zones, 'lengthMm')),
    curl: formatSharedValue(listDistinctCurls(fullZones)),
    thicknessMm: formatSharedValue(listDistinctValues(fullZones, 'thicknessMm').map(formatThickness)),
  };
}

const ArrowButton = memo(({direction, applyEdit}) => (
  <IconButton
    icon={direction < 0 ? 'chevron-left' : 'chevron-right'}
    color="primary"
    label={direction < 0 ? LABELS.previous : LABELS.next}
    onPress={() => applyEdit(state => selectAdjacentZone(state, direction))}
    style={styles.arrow}
  />
));

const ScopeChips = memo(({isLinked, isAllZones, applyEdit}) => {
  const {width, fontScale} = useWindowDimensions();
  return (
    <View style={styles.chips}>
      <Chip
        role="switch"
        icon={isLinked ? 'link-variant' : 'link-variant-off'}
        label={width / fontScale < MIN_FULL_LABEL_WIDTH ? LABELS.both : strings.lashMap.bothEyes}
        aria-label={strings.lashMap.bothEyes}
        isSelected={isLinked}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        onPress={() => applyEdit(toggleLink)}
      />
      <Chip
        role="switch"
        label={LABELS.all}
        aria-label={LABELS.allZones}
        isSelected={isAllZones}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        onPress={() => applyEdit(toggleAllZones)}
      />
    </View>
  );
});

function Keypad({editor: {state, applyEdit}, selectedLengthsMm}) {
  const pressKey = useCallback(lengthMm => applyEdit(current => enterLength(current, lengthMm)), [applyEdit]);
  const pressDelete = useCallback(() => applyEdit(deleteLength), [applyEdit]);

  function renderKey(lengthMm) {
    return (
      <KeyTile
        key={lengthMm}
        label={String(lengthMm)}
        aria-label={strings.lashMap.formatMillimeters(lengthMm)}
        value={lengthMm}
        isSelected={selectedLengthsMm.length === 1 && selectedLengthsMm[0] === lengthMm}
        isDisabled={!canEnterLength(state)}
        onPress={pressKey}
      />
    );
  }

  return (
    <View role="group" aria-label={LABELS.keypad} style={styles.keypad}>
      <KeyRow style={styles.keyRow}>{FIRST_KEY_ROW.map(renderKey)}</KeyRow>
      <KeyRow style={styles.keyRow}>
        {SECOND_KEY_ROW.map(renderKey)}
        <KeyTile
          icon="backspace-outline"
          aria-label={LABELS.delete}
          isDisabled={state.entry?.lengthsMm.length === 0}
          onPress={pressDelete}
        />
      </KeyRow>
    </View>
  );
}

/** @param {{editor: import('../useMapEditor').MapEditor}} props */
export function LengthControls({editor}) {
  const {state, applyEdit} = editor;
  const selectedZoneIds = listSelectedZoneIds(state);
  const selectedZones = state.map.zones.filter(zone => findZone(selectedZoneIds, zone));
  const title = formatTitle(state);
  useAnnouncement(title);

  return (
    <>
      <PanelHeader editor={editor}>
        <View style={styles.selector}>
          <ArrowButton direction={-1} applyEdit={applyEdit} />
          <PanelTitle style={styles.title}>{title}</PanelTitle>
          <ArrowButton direction={1} applyEdit={applyEdit} />
        </View>
        <ScopeChips isLinked={state.isLinked} isAllZones={state.isAllZones} applyEdit={applyEdit} />
      </PanelHeader>
      <Keypad editor={editor} selectedLengthsMm={listDistinctValues(selectedZones, 'lengthMm')} />
      <StepperGrid
        editor={editor}
        values={formatStepperValues(selectedZones, state.entry)}
        labels={state.isAllZones ? {lengthMm: LABELS.all} : undefined}
        stepState={stepZones}
      />
    </>
  );
}

const styles = StyleSheet.create({
  selector: {flexGrow: 1, flexBasis: 114, flexDirection: 'row', alignItems: 'center'},
  // The touch target reaches over the title and into the margin, which leaves the title room on a narrow phone.
  arrow: {marginHorizontal: -10},
  title: {minWidth: 66, textAlign: 'center'},
  chips: {flexDirection: 'row', gap: SPACING.xs, marginLeft: 10},
  keypad: {flexGrow: 1, marginVertical: SPACING.xs},
  keyRow: {flexGrow: 1},
});
