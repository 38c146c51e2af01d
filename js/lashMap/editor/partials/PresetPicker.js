import {memo, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Card} from '../../../components/Card';
import {ScrollingChips} from '../../../components/ChipRow';
import {IconTile} from '../../../components/IconTile';
import {useIsTablet} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {useToast} from '../../../components/ToastProvider';
import {strings} from '../../../strings';
import {MAX_BAR_FONT_SCALE, SPACING, useTheme} from '../../../theme';
import {LashMapView} from '../../LashMapView';
import {applyPreset, PRESET_KEYS} from '../../presets';
import {MyMapsSheet} from '../../savedMaps/MyMapsSheet';
import {getEditedMap} from '../editorState';
import {choosePreset, chooseSavedMap, listMissingStrokes} from '../mapEdits';

// A tablet window that is this many times as high as it is wide has room for the tiles above the eyes.
const MIN_TILES_HEIGHT_RATIO = 1.3;

const PRESET_MAPS = Object.fromEntries(
  PRESET_KEYS.map(presetKey => [presetKey, applyPreset(null, presetKey, 'classic')]),
);

/** A picture above a label. Like a `Chip`, it is a radio button when `isSelected` is given. */
function Tile({label, isSelected, onPress, children}) {
  const {colors} = useTheme();
  return (
    <Card
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && {backgroundColor: colors.primary, borderColor: colors.primary}]}>
      <View aria-hidden style={styles.picture}>
        {children}
      </View>
      <Text
        variant="chip"
        color={isSelected ? 'onPrimary' : 'onSurface'}
        isCentered
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </Text>
    </Card>
  );
}

const PresetChoices = memo(({selectedKey, applyEdit, onMyMapsVisibleChange}) => {
  const {width, height} = useWindowDimensions();
  const hasTiles = useIsTablet() && height / width >= MIN_TILES_HEIGHT_RATIO;
  const choices = [
    {
      id: 'myMaps',
      icon: 'bookmark-outline',
      label: strings.lashMap.savedMaps.title,
      onPress: () => onMyMapsVisibleChange(true),
    },
    ...PRESET_KEYS.map(presetKey => ({
      id: presetKey,
      label: strings.lashMap.presetNames[presetKey],
      isSelected: presetKey === selectedKey,
      onPress: () => applyEdit(state => choosePreset(state, presetKey)),
    })),
  ];

  if (!hasTiles) {
    const chips = choices.map(choice => ({...choice, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE}));
    return <ScrollingChips isCentered chips={chips} />;
  }
  return (
    <View style={styles.tiles}>
      {choices.map(({id, icon, ...tileProps}) => (
        <Tile key={id} {...tileProps}>
          {icon ? <IconTile icon={icon} /> : <LashMapView map={PRESET_MAPS[id]} variant="thumbnail" />}
        </Tile>
      ))}
    </View>
  );
});

/**
 * "My maps" and the presets, as one scrolling row of chips, or as tiles with pictures on an upright tablet.
 *
 * @param {{editor: import('../useMapEditor').MapEditor}} props
 */
export function PresetPicker({editor: {state, applyEdit}}) {
  const showToast = useToast();
  const [isMyMapsVisible, setIsMyMapsVisible] = useState(false);

  function selectSavedMap(savedMap, savedMaps) {
    const nextState = chooseSavedMap(state, savedMap, savedMaps);
    applyEdit(() => nextState);
    if (listMissingStrokes(nextState.map, savedMap.map.strokes).length > 0) {
      showToast(strings.lashMap.savedMaps.strokeLimit);
    }
  }

  return (
    <>
      <PresetChoices
        selectedKey={state.map.presetKey}
        applyEdit={applyEdit}
        onMyMapsVisibleChange={setIsMyMapsVisible}
      />
      <MyMapsSheet
        isVisible={isMyMapsVisible}
        map={getEditedMap(state)}
        onSelect={selectSavedMap}
        onDismiss={() => setIsMyMapsVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: SPACING.md},
  tile: {flexGrow: 1, flexBasis: '30%', gap: SPACING.xs, paddingHorizontal: 6, paddingVertical: 6},
  picture: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
});
