import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {clamp, useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {ANIMATION_DURATION_MS, SPACING} from '../../theme';
import {FullPhoto} from '../partials/FullPhoto';
import {useLayoutSize} from '../useLayoutSize';
import {getSwipeTargetIndex} from './getSwipeTargetIndex';

const PAGE_GAP = SPACING.lg;
const SWIPE_ACTIVATION_DISTANCE = 12;
const MAX_OVERSCROLL_RATIO = 0.15;
const TIMING = {duration: ANIMATION_DURATION_MS};

function Page({index, scrollPosition, pageWidth, isSelected, children}) {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{translateX: (index - scrollPosition.value) * pageWidth}],
  }));
  return (
    <Animated.View aria-hidden={!isSelected} style={[StyleSheet.absoluteFill, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

/**
 * Swipes between photos. Only the selected photo and its neighbors are mounted.
 *
 * @param {{items: {photo: object, label: string}[], selectedIndex: number, onSelect: (index: number) => void}} props
 */
export function PhotoPager({items, selectedIndex, onSelect}) {
  const [{width}, handleLayout] = useLayoutSize();
  const [isZoomed, setIsZoomed] = useState(false);
  // In pages, so that it stays valid when the width changes.
  const scrollPosition = useSharedValue(selectedIndex);
  const selectedPhotoId = items[selectedIndex].photo.id;
  const pageCount = items.length;
  const pageWidth = width + PAGE_GAP;

  useEffect(() => {
    scrollPosition.value = withTiming(selectedIndex, TIMING);
    setIsZoomed(false);
  }, [scrollPosition, selectedIndex, selectedPhotoId]);

  const swipe = Gesture.Pan()
    .enabled(!isZoomed)
    .maxPointers(1)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onChange(({changeX}) => {
      const position = scrollPosition.value - changeX / pageWidth;
      scrollPosition.value = clamp(position, -MAX_OVERSCROLL_RATIO, pageCount - 1 + MAX_OVERSCROLL_RATIO);
    })
    .onEnd(event => {
      const targetIndex = getSwipeTargetIndex(event, {pageIndex: selectedIndex, pageCount, pageWidth});
      scrollPosition.value = withTiming(targetIndex, TIMING);
      scheduleOnRN(onSelect, targetIndex);
    });

  return (
    <GestureDetector gesture={swipe}>
      <View style={styles.pager} onLayout={handleLayout}>
        {items.map(
          ({photo, label}, index) =>
            Math.abs(index - selectedIndex) <= 1 && (
              <Page
                key={photo.id}
                index={index}
                scrollPosition={scrollPosition}
                pageWidth={pageWidth}
                isSelected={index === selectedIndex}>
                <FullPhoto
                  photo={photo}
                  isOnScreen={index === selectedIndex}
                  label={label}
                  isZoomed={isZoomed && index === selectedIndex}
                  onZoomChange={setIsZoomed}
                />
              </Page>
            ),
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pager: {flex: 1, overflow: 'hidden'},
});
