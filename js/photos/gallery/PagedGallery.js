import {useNavigation} from '@react-navigation/native';
import {memo, useCallback, useMemo, useState} from 'react';
import {useShallow} from 'zustand/react/shallow';
import {GalleryGrid} from './GalleryGrid';
import {listNewestItems, PAGE_ITEM_COUNT} from './galleryItems';

// The viewer swipes through this many photos on each side of the tapped one.
const VIEWER_NEIGHBOR_COUNT = 250;

/** A page count that returns to 1 when `selectionKey` changes. */
function usePageCount(selectionKey) {
  const [pageCount, setPageCount] = useState(1);
  const [previousKey, setPreviousKey] = useState(selectionKey);
  if (selectionKey !== previousKey) {
    setPreviousKey(selectionKey);
    setPageCount(1);
  }
  return [pageCount, setPageCount];
}

/** `listNewestItems`, which returns the same array while a scan finds only older photos, so the grid does not render. */
function useNewestItems(itemsByDate, minCount) {
  const selectItems = useShallow(foundItems => listNewestItems(foundItems, minCount));
  return selectItems(itemsByDate);
}

/**
 * Gives the grid the newest photos, and a page more whenever it is scrolled to its end.
 *
 * @param {{itemsByDate: import('./galleryItems').ItemsByDate, selectionKey: string}} props `selectionKey` changes with
 *   the search and the filters.
 */
export const PagedGallery = memo(function PagedGallery({itemsByDate, selectionKey}) {
  const navigation = useNavigation();
  const [pageCount, setPageCount] = usePageCount(selectionKey);
  const maxShownCount = pageCount * PAGE_ITEM_COUNT;
  // The viewer continues past the last photo of the grid.
  const items = useNewestItems(itemsByDate, maxShownCount + VIEWER_NEIGHBOR_COUNT);
  const shownItems = useMemo(() => items.slice(0, maxShownCount), [items, maxShownCount]);
  const hasNextPage = items.length > maxShownCount;
  const showNextPage = useCallback(() => setPageCount(pageCount + 1), [pageCount, setPageCount]);

  const openViewer = useCallback(
    item => {
      const index = items.indexOf(item);
      const start = Math.max(0, index - VIEWER_NEIGHBOR_COUNT);
      navigation.navigate('GalleryViewer', {
        items: items.slice(start, index + VIEWER_NEIGHBOR_COUNT + 1),
        initialIndex: index - start,
      });
    },
    [items, navigation],
  );

  return (
    <GalleryGrid
      items={shownItems}
      selectionKey={selectionKey}
      onOpen={openViewer}
      onEndReached={hasNextPage ? showNextPage : undefined}
    />
  );
});
