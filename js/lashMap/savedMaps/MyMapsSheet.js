import {compact} from 'es-toolkit';
import {useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {LIMITS} from '../../api/generated/constants';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {useIsLargeText} from '../../components/Screen';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {useToast} from '../../components/ToastProvider';
import {Touchable} from '../../components/Touchable';
import {useAccount, useSavedMaps} from '../../context';
import {strings} from '../../strings';
import {SupersededValues} from '../../syncStatus/SupersededValues';
import {RADII, SPACING} from '../../theme';
import {formatLayerSummary, formatMapSummary} from '../formatMapSummary';
import {LashMapView} from '../LashMapView';
import {MapNameSheet} from './MapNameSheet';
import {SavedMapMenu} from './SavedMapMenu';

/** @typedef {import('../../Types').SavedMap} SavedMap */

// A long list scrolls, so that "Save map" and the backdrop that closes the sheet stay in view.
const MAX_LIST_HEIGHT_RATIO = 0.5;
// Each row draws two eyes, and a virtualized list cannot be nested in the sheet's scroll view.
const PAGE_SIZE = 20;

const LABELS = strings.lashMap.savedMaps;

function SavedMapRow({savedMap: {name, map}, onPress, onOptionsPress}) {
  const summary = compact([formatMapSummary(map), formatLayerSummary(map)]).join('\n');
  const layoutStyle = useIsLargeText() ? styles.stack : styles.row;
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={name}
        accessibilityHint={summary}
        onPress={onPress}
        style={[layoutStyle, styles.rowButton]}>
        <View aria-hidden style={styles.thumbnail}>
          <LashMapView map={map} variant="thumbnail" />
        </View>
        <View style={styles.text}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {summary}
          </Text>
        </View>
      </Touchable>
      <IconButton icon="dots-vertical" label={LABELS.formatOptions(name)} onPress={onOptionsPress} />
    </View>
  );
}

function SavedMapList({savedMaps, onPress, onOptionsPress}) {
  const maxHeight = useWindowDimensions().height * MAX_LIST_HEIGHT_RATIO;
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <ScrollView
      nestedScrollEnabled
      alwaysBounceVertical={false}
      style={[styles.list, {maxHeight}]}
      contentContainerStyle={styles.listContent}>
      {savedMaps.slice(0, rowCount).map(savedMap => (
        <SavedMapRow
          key={savedMap.id}
          savedMap={savedMap}
          onPress={() => onPress(savedMap)}
          onOptionsPress={() => onOptionsPress(savedMap)}
        />
      ))}
      {savedMaps.length > rowCount && (
        <Button isCompact variant="text" label={LABELS.showMore} onPress={() => setRowCount(rowCount + PAGE_SIZE)} />
      )}
    </ScrollView>
  );
}

/**
 * Lists the saved maps, and saves, renames and deletes them. It closes before another sheet opens.
 *
 * @param {object} props
 * @param {boolean} props.isVisible
 * @param {import('../../Types').LashMap | null} props.map The map that "Save map" stores.
 * @param {(savedMap: SavedMap, savedMaps: SavedMap[]) => void} props.onSelect
 * @param {() => void} props.onDismiss
 */
export function MyMapsSheet({isVisible, map, onSelect, onDismiss}) {
  const {store} = useAccount();
  const savedMaps = useSavedMaps();
  const showToast = useToast();
  const [isNaming, setIsNaming] = useState(false);
  const [menu, setMenu] = useState(null);
  const isFull = savedMaps.length >= LIMITS.savedMapCount;

  function dismissAndRun(action) {
    onDismiss();
    action();
  }

  async function createSavedMap(name) {
    await store.createRecord('savedMap', {name, map});
    showToast(LABELS.saved);
  }

  return (
    <>
      <Sheet isVisible={isVisible} title={LABELS.title} onDismiss={onDismiss}>
        {savedMaps.map(savedMap => (
          <SupersededValues key={savedMap.id} entity="savedMap" record={savedMap} recordName={savedMap.name} />
        ))}
        {savedMaps.length === 0 ? (
          <Text color="onSurfaceVariant">{LABELS.emptyList}</Text>
        ) : (
          <SavedMapList
            savedMaps={savedMaps}
            onPress={savedMap => dismissAndRun(() => onSelect(savedMap, savedMaps))}
            onOptionsPress={savedMap => dismissAndRun(() => setMenu({savedMap, isVisible: true}))}
          />
        )}
        <Button
          variant="tonal"
          icon="bookmark-plus-outline"
          label={LABELS.save}
          isDisabled={!map || isFull}
          onPress={() => dismissAndRun(() => setIsNaming(true))}
        />
        {(!map || isFull) && (
          <Text variant="caption" color="onSurfaceVariant" isCentered>
            {isFull ? LABELS.formatLimit(LIMITS.savedMapCount) : LABELS.emptyMap}
          </Text>
        )}
      </Sheet>
      <MapNameSheet
        isVisible={isNaming}
        title={LABELS.saveTitle}
        otherSavedMaps={savedMaps}
        onSave={createSavedMap}
        onDismiss={() => setIsNaming(false)}
      />
      {menu && <SavedMapMenu {...menu} savedMaps={savedMaps} onDismiss={() => setMenu({...menu, isVisible: false})} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  stack: {paddingVertical: SPACING.xs},
  rowButton: {flex: 1, columnGap: SPACING.md, minHeight: 52, borderRadius: RADII.photo},
  thumbnail: {width: '38%', maxWidth: 180},
  text: {flexShrink: 1},
  list: {marginRight: -SPACING.md},
  listContent: {gap: SPACING.sm},
});
