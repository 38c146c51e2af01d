import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import dayjs from 'dayjs';
import {memo, useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useColumnStyle} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useToday} from '../../components/useToday';
import {useClient} from '../../context';
import {formatLongDate} from '../../domain/dates';
import {getSetTitle} from '../../domain/setSummary';
import {strings} from '../../strings';
import {SPACING} from '../../theme';
import {PhotoThumbnail} from '../PhotoThumbnail';
import {listNewestItems, listRows, PAGE_ITEM_COUNT} from './galleryItems';

const TILE_GAP = SPACING.xs;
const MIN_COLUMN_COUNT = 3;
const MAX_TILE_SIZE = 160;
// The viewer swipes through this many photos on each side of the tapped one.
const VIEWER_NEIGHBOR_COUNT = 250;

function MonthHeading({month}) {
  const isWithinYear = dayjs(useToday()).startOf('month').diff(month, 'month') < 12;
  const {monthTemplate, monthWithYearTemplate} = strings.photos.gallery;
  return (
    <Text role="heading" variant="label" color="onSurfaceVariant" style={styles.heading}>
      {dayjs(month).format(isWithinYear ? monthTemplate : monthWithYearTemplate)}
    </Text>
  );
}

const GalleryTile = memo(function GalleryTile({item, size, onOpen}) {
  const {photo, lashSet} = item;
  const client = useClient(lashSet.clientId);
  const label = [client?.name, getSetTitle(lashSet), formatLongDate(lashSet.date)].join(', ');
  return <PhotoThumbnail photo={photo} size={size} label={label} onPress={() => onOpen(item)} />;
});

/** The newest items, a page more whenever `showNextPage` is called. A change of `selectionKey` returns to one page. */
function usePagedItems(itemsByDate, selectionKey) {
  const [paging, setPaging] = useState({selectionKey, minCount: PAGE_ITEM_COUNT});
  if (paging.selectionKey !== selectionKey) {
    setPaging({selectionKey, minCount: PAGE_ITEM_COUNT});
  }
  const items = useMemo(() => listNewestItems(itemsByDate, paging.minCount), [itemsByDate, paging.minCount]);

  function showNextPage() {
    if (items.length >= paging.minCount) {
      setPaging({selectionKey, minCount: items.length + PAGE_ITEM_COUNT});
    }
  }

  return {items, showNextPage};
}

/** The returned function keeps its identity, so that a scan's progress renders only the tiles that it changes. */
function useOpenViewer(itemsByDate, listedItems) {
  const navigation = useNavigation();
  const latestRef = useRef(null);
  useLayoutEffect(() => {
    latestRef.current = {itemsByDate, listedItems};
  });

  return useCallback(
    item => {
      const index = latestRef.current.listedItems.indexOf(item);
      const start = Math.max(0, index - VIEWER_NEIGHBOR_COUNT);
      const end = index + VIEWER_NEIGHBOR_COUNT + 1;
      const items = listNewestItems(latestRef.current.itemsByDate, end).slice(start, end);
      navigation.navigate('GalleryViewer', {items, initialIndex: index - start});
    },
    [navigation],
  );
}

/**
 * Only the rows on and near the screen are mounted, and so only their thumbnails are loaded.
 *
 * @param {{itemsByDate: import('./galleryItems').ItemsByDate, selectionKey: string}} props A change of
 *   `selectionKey` scrolls to the top.
 */
export const GalleryGrid = memo(function GalleryGrid({itemsByDate, selectionKey}) {
  const {items, showNextPage} = usePagedItems(itemsByDate, selectionKey);
  const openViewer = useOpenViewer(itemsByDate, items);
  const columnStyle = useColumnStyle();
  const {bottom, left, right} = useSafeAreaInsets();
  const listRef = useRef(null);
  const screenWidth = useWindowDimensions().width - left - right;
  const width = Math.min(screenWidth, columnStyle.maxWidth ?? Infinity) - 2 * columnStyle.paddingHorizontal;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.ceil(width / (MAX_TILE_SIZE + TILE_GAP)));
  const tileSize = (width + TILE_GAP) / columnCount - TILE_GAP;
  const rows = useMemo(() => listRows(items, columnCount), [items, columnCount]);

  useEffect(() => {
    listRef.current.scrollToOffset({offset: 0, animated: false});
  }, [selectionKey]);

  function renderRow({item: row}) {
    if (row.month) {
      return <MonthHeading month={row.month} />;
    }
    // The keys are column indexes, so that a recycled row keeps its views.
    return (
      <View style={styles.row}>
        {row.items.map((item, columnIndex) => (
          <GalleryTile key={columnIndex} item={item} size={tileSize} onOpen={openViewer} />
        ))}
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => (row.month ? 'heading' : 'photos')}
      renderItem={renderRow}
      onEndReached={showNextPage}
      onEndReachedThreshold={3}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={{...columnStyle, paddingBottom: bottom + SPACING.lg}}
    />
  );
});

const styles = StyleSheet.create({
  heading: {paddingTop: SPACING.sm, paddingBottom: 6},
  row: {flexDirection: 'row', gap: TILE_GAP, paddingBottom: TILE_GAP},
});
