import {chunk, range} from 'es-toolkit';
import {StyleSheet, View} from 'react-native';
import {SCHEMAS} from '../../../api/generated/constants';
import {IconButton} from '../../../components/IconButton';
import {KeyRow, KeyTile} from '../../../components/KeyTile';
import {Text} from '../../../components/Text';
import {strings} from '../../../strings';
import {SPACING, useMapColors} from '../../../theme';
import {getAccentName} from '../../formatMapSummary';
import {formatThickness} from '../../zones';
import {LAYER_DEFINITIONS, setLayer, stepLayer} from '../layerEdits';
import {PanelHeader, PanelTitle} from './ControlPanel';
import {StepperGrid} from './StepperGrid';
import {SwatchPicker} from './SwatchPicker';

/** Null is one to one. */
export const COMMON_FAN_SIZES = [null, 2, 3, 4, 5];
const LARGE_FAN_ROWS = chunk(range(COMMON_FAN_SIZES.at(-1) + 1, SCHEMAS.LashMap.properties.fanSize.maximum + 1), 5);

const LABELS = strings.lashMap.layers;

const VALUE_FORMATTERS = {
  extraLengthMm: LABELS.formatExtraLength,
  thicknessMm: formatThickness,
};

/** @param {{editor: import('../useMapEditor').MapEditor, fanSizes: (number | null)[], onSelect?: () => void}} props */
export function FanKeys({editor, fanSizes, onSelect}) {
  function selectFanSize(fanSize) {
    editor.applyEdit(state => setLayer(state, 'fanSize', fanSize));
    onSelect?.();
  }

  return fanSizes.map(fanSize => (
    <KeyTile
      key={fanSize}
      label={LABELS.formatFanSize(fanSize)}
      value={fanSize}
      isSelected={fanSize === (editor.state.map.fanSize ?? null)}
      onPress={selectFanSize}
    />
  ));
}

function AccentPicker({editor}) {
  const {accents} = useMapColors();
  return (
    <SwatchPicker
      options={Object.entries(accents).map(([value, color]) => ({value, color, label: getAccentName({color: value})}))}
      value={editor.state.map.accent.color}
      onChange={color => editor.applyEdit(state => setLayer(state, 'accent', {...state.map.accent, color}))}
    />
  );
}

function LayerValues({editor, layerKey}) {
  const layer = editor.state.map[layerKey];
  const formatValue = property => (VALUE_FORMATTERS[property] ?? String)(layer[property]);
  const {steppedProperties} = LAYER_DEFINITIONS[layerKey];
  return (
    <View style={styles.values}>
      {layerKey === 'accent' && <AccentPicker editor={editor} />}
      {LABELS.hints[layerKey] && <Text color="onSurfaceVariant">{LABELS.hints[layerKey]}</Text>}
      <StepperGrid
        editor={editor}
        values={Object.fromEntries(steppedProperties.map(property => [property, formatValue(property)]))}
        stepState={(state, property, direction) => stepLayer(state, layerKey, property, direction)}
      />
    </View>
  );
}

/**
 * The values of one layer. It stays in the panel, so that the eyes show each change.
 *
 * @param {object} props
 * @param {import('../useMapEditor').MapEditor} props.editor
 * @param {import('../layerEdits').SwitchedLayerKey | 'fanSize'} props.layerKey
 * @param {() => void} props.onClose
 */
export function LayerEditor({editor, layerKey, onClose}) {
  const name = LABELS.names[layerKey];
  return (
    <>
      <PanelHeader editor={editor}>
        <IconButton icon="chevron-left" color="primary" label={LABELS.back} onPress={onClose} style={styles.back} />
        <PanelTitle>{layerKey === 'accent' ? `${name} · ${getAccentName(editor.state.map.accent)}` : name}</PanelTitle>
      </PanelHeader>
      {layerKey === 'fanSize' ? (
        <View role="radiogroup" aria-label={name} style={styles.fill}>
          {LARGE_FAN_ROWS.map(fanSizes => (
            <KeyRow key={fanSizes[0]} style={styles.fill}>
              <FanKeys editor={editor} fanSizes={fanSizes} onSelect={onClose} />
            </KeyRow>
          ))}
        </View>
      ) : (
        <LayerValues editor={editor} layerKey={layerKey} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  back: {marginLeft: -10, marginRight: -SPACING.xs},
  fill: {flexGrow: 1},
  values: {flexGrow: 1, justifyContent: 'space-evenly', gap: SPACING.sm},
});
