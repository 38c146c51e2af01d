import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {fitContainer, Gallery} from 'react-native-zoom-toolkit';
import {ANIMATION_DURATION_MS, CONTENT_COLUMN_STYLE, SPACING} from '../../theme';
import {FullPhoto, FullPhotoStatus, MAX_ZOOM_SCALE} from '../partials/FullPhoto';
import {UploadNotice} from '../partials/UploadNotice';
import {useLayoutSize} from '../useLayoutSize';

const TIMING = {duration: ANIMATION_DURATION_MS};

/**
 * Swipes between photos and zooms them. Only the selected photo and its neighbors are mounted. `Gallery` keeps the
 * first `onSelect` that it receives, so the caller changes `key` when the list of photos changes.
 *
 * @param {object} props
 * @param {{photo: import('../../Types').Photo, label: string}[]} props.items
 * @param {number} props.selectedIndex
 * @param {(index: number) => void} props.onSelect
 */
export function PhotoPager({items, selectedIndex, onSelect}) {
  const [frameSize, handleLayout] = useLayoutSize();
  const galleryRef = useRef(null);
  const galleryIndexRef = useRef(selectedIndex);

  useEffect(() => {
    if (selectedIndex !== galleryIndexRef.current) {
      galleryRef.current.setIndex(selectedIndex);
    }
  }, [selectedIndex]);

  function handleIndexChange(index) {
    galleryIndexRef.current = index;
    onSelect(index);
  }

  function renderItem({photo, label}, index) {
    const size = fitContainer(photo.width / photo.height, frameSize);
    return <FullPhoto photo={photo} size={size} label={label} aria-hidden={index !== selectedIndex} />;
  }

  return (
    <View style={styles.pager} onLayout={handleLayout}>
      <Gallery
        ref={galleryRef}
        data={items}
        keyExtractor={item => item.photo.id}
        renderItem={renderItem}
        initialIndex={selectedIndex}
        windowSize={3}
        gap={SPACING.lg}
        maxScale={MAX_ZOOM_SCALE}
        snapTimingConfig={TIMING}
        tapOnEdgeToItem={false}
        onIndexChange={handleIndexChange}
      />
      <FullPhotoStatus photo={items[selectedIndex].photo} />
      <View style={styles.notice}>
        <UploadNotice photos={[items[selectedIndex].photo]} isOverlay />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pager: {flex: 1, marginVertical: SPACING.xs},
  notice: {...CONTENT_COLUMN_STYLE, position: 'absolute', bottom: SPACING.sm},
});
