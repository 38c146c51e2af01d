import {FlashList} from '@shopify/flash-list';
import dayjs from 'dayjs';
import {memo, useEffect, useMemo, useRef} from 'react';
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
import {listRows} from './galleryItems';

const TILE_GAP = SPACING.xs;
const MIN_COLUMN_COUNT = 3;
const MAX_TILE_SIZE = 160;
// In screens.
const END_REACHED_THRESHOLD = 3;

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

/**
 * Only the rows on and near the screen are mounted, and so only their thumbnails are loaded.
 *
 * @param {object} props
 * @param {import('./galleryItems').GalleryItem[]} props.items
 * @param {string} props.selectionKey A change scrolls to the top.
 * @param {(item: import('./galleryItems').GalleryItem) => void} props.onOpen
 * @param {() => void} [props.onEndReached]
 */
export const GalleryGrid = memo(function GalleryGrid({items, selectionKey, onOpen, onEndReached}) {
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
          <GalleryTile key={columnIndex} item={item} size={tileSize} onOpen={onOpen} />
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
      onEndReached={onEndReached}
      onEndReachedThreshold={END_REACHED_THRESHOLD}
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
