import {useNavigation} from '@react-navigation/native';
import {memo, useCallback, useLayoutEffect, useRef, useState} from 'react';
import {useShallow} from 'zustand/react/shallow';
import {GalleryGrid} from './GalleryGrid';
import {listNewestItems, PAGE_ITEM_COUNT} from './galleryItems';

// The viewer swipes through this many photos on each side of the tapped one.
const VIEWER_NEIGHBOR_COUNT = 250;

/** The newest items, with a page more after each `showNextPage`. A change of `selectionKey` returns to one page. */
function usePagedItems(itemsByDate, selectionKey) {
  const [paging, setPaging] = useState({selectionKey, minCount: PAGE_ITEM_COUNT});
  if (paging.selectionKey !== selectionKey) {
    setPaging({selectionKey, minCount: PAGE_ITEM_COUNT});
  }
  const {minCount} = paging;
  const selectItems = useShallow(foundItems => listNewestItems(foundItems, minCount));
  const items = selectItems(itemsByDate);

  const showNextPage = useCallback(() => {
    if (items.length >= minCount) {
      setPaging({selectionKey, minCount: items.length + PAGE_ITEM_COUNT});
    }
  }, [items, minCount, selectionKey]);

  return {items, showNextPage};
}

/** The viewer continues past `shownItems`, which are the first of `itemsByDate`. */
function useOpenViewer(itemsByDate, shownItems) {
  const navigation = useNavigation();
  const latestRef = useRef(null);
  useLayoutEffect(() => {
    latestRef.current = {itemsByDate, shownItems};
  });

  return useCallback(
    item => {
      const index = latestRef.current.shownItems.indexOf(item);
      const start = Math.max(0, index - VIEWER_NEIGHBOR_COUNT);
      const end = index + VIEWER_NEIGHBOR_COUNT + 1;
      const items = listNewestItems(latestRef.current.itemsByDate, end).slice(start, end);
      navigation.navigate('GalleryViewer', {items, initialIndex: index - start});
    },
    [navigation],
  );
}

/**
 * Gives the grid the newest pages. Its props keep their identity while a scan finds only older photos.
 *
 * @param {{itemsByDate: import('./galleryItems').ItemsByDate, selectionKey: string}} props `selectionKey` changes with
 *   the search and the filters.
 */
export const PagedGallery = memo(function PagedGallery({itemsByDate, selectionKey}) {
  const {items, showNextPage} = usePagedItems(itemsByDate, selectionKey);
  const openViewer = useOpenViewer(itemsByDate, items);
  return <GalleryGrid items={items} selectionKey={selectionKey} onOpen={openViewer} onEndReached={showNextPage} />;
});
