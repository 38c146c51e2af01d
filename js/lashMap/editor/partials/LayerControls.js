import {uniq} from 'es-toolkit';
import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {KeyRow, KeyTile} from '../../../components/KeyTile';
import {Switch} from '../../../components/Switch';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useDoubleTapGuard} from '../../../components/DoubleTapGuard';
import {strings} from '../../../strings';
import {MIN_TOUCH_SIZE, RADII, SPACING, useTheme} from '../../../theme';
import {getAccentName, formatRange} from '../../formatMapSummary';
import {formatThickness} from '../../zones';
import {enableLayer, LAYER_DEFINITIONS, setLayer} from '../layerEdits';
import {PanelHeader} from './ControlPanel';
import {COMMON_FAN_SIZES, FanKeys, LayerEditor} from './LayerEditor';

// Below this width, at the default text size, the fan keys need the whole row.
const MIN_FAN_LABEL_WIDTH = 380;

const LABELS = strings.lashMap.layers;

const VALUE_FORMATTERS = {
  spikes: ({count, extraLengthMm, curl, thicknessMm}) => [
    count,
    LABELS.formatExtraLength(extraLengthMm),
    curl,
    formatThickness(thicknessMm),
  ],
  classics: ({thicknessMm}) => [formatThickness(thicknessMm)],
  accent: accent => [getAccentName(accent), formatRange(uniq([accent.startIndex, accent.endIndex]))],
  bottom: ({lengthMm, curl, thicknessMm}) => [
    strings.lashMap.formatMillimeters(lengthMm),
    curl,
    formatThickness(thicknessMm),
  ],
};

function LayerRow({layerKey, layer, applyEdit, onOpen}) {
  const {colors} = useTheme();
  const name = LABELS.names[layerKey];

  function openLayer() {
    applyEdit(state => enableLayer(state, layerKey));
    onOpen(layerKey);
  }

  return (
    <View style={[styles.row, layerKey !== 'spikes' && styles.divided, {borderColor: colors.outlineVariant}]}>
      <Touchable
        aria-label={LABELS.formatEdit(layer ? LABELS.descriptions[layerKey](layer) : name)}
        onPress={openLayer}
        style={styles.rowButton}>
        <Text variant="bodyStrong">{name}</Text>
        {layer && (
          <Text variant="label" color="primary">
            {VALUE_FORMATTERS[layerKey](layer).join(' · ')}
          </Text>
        )}
      </Touchable>
      <Touchable
        role="switch"
        aria-label={name}
        aria-checked={Boolean(layer)}
        onPress={() => applyEdit(state => (layer ? setLayer(state, layerKey, null) : enableLayer(state, layerKey)))}
        style={styles.switch}>
        <Switch isOn={Boolean(layer)} />
      </Touchable>
    </View>
  );
}

/**
 * The fan size and a row for each other layer, or the values of the layer whose row was tapped.
 *
 * @param {{editor: import('../useMapEditor').MapEditor}} props
 */
export function LayerControls({editor}) {
  const {state, applyEdit} = editor;
  const {width, fontScale} = useWindowDimensions();
  const [openLayerKey, setOpenLayerKey] = useState(null);
  useDoubleTapGuard(openLayerKey);
  const {fanSize} = state.map;
  const isLargeFan = fanSize > COMMON_FAN_SIZES.at(-1);

  // Undo or a saved map can turn the open layer off.
  if (openLayerKey && openLayerKey !== 'fanSize' && !state.map[openLayerKey]) {
    setOpenLayerKey(null);
    return null;
  }
  if (openLayerKey) {
    return <LayerEditor editor={editor} layerKey={openLayerKey} onClose={() => setOpenLayerKey(null)} />;
  }

  return (
    <>
      <PanelHeader editor={editor}>
        {width / fontScale >= MIN_FAN_LABEL_WIDTH && (
          <Text aria-hidden variant="bodyStrong" style={styles.fanLabel}>
            {LABELS.names.fanSize}
          </Text>
        )}
        <KeyRow label={LABELS.names.fanSize} style={styles.fanKeys}>
          <FanKeys editor={editor} fanSizes={COMMON_FAN_SIZES} />
          <KeyTile
            icon={isLargeFan ? undefined : 'dots-horizontal'}
            label={LABELS.formatFanSize(fanSize)}
            aria-label={LABELS.formatLargerFans(isLargeFan ? fanSize : null)}
            isSelected={isLargeFan}
            onPress={() => setOpenLayerKey('fanSize')}
          />
        </KeyRow>
      </PanelHeader>
      {Object.keys(LAYER_DEFINITIONS).map(layerKey => (
        <LayerRow
          key={layerKey}
          layerKey={layerKey}
          layer={state.map[layerKey]}
          applyEdit={applyEdit}
          onOpen={setOpenLayerKey}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  fanLabel: {marginRight: SPACING.md},
  fanKeys: {flex: 1},
  row: {flexGrow: 1, flexDirection: 'row', alignItems: 'center'},
  // The divider overlaps the row above, so that the rows are exactly one touch target apart.
  divided: {marginTop: -1, borderTopWidth: 1},
  rowButton: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingRight: SPACING.md,
  },
  switch: {justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, borderRadius: RADII.pill},
});
