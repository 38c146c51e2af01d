import {clamp} from 'es-toolkit';
import {useCallback, useEffect, useRef} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {MAX_CONTENT_WIDTH, SPACING} from '../theme';
import {Chip} from './Chip';

/**
 * One line of chips that scrolls into its parent's 16 pt side padding.
 *
 * @param {object} props Also takes the props of `View`.
 * @param {boolean} [props.isWrapped] Wraps onto more lines instead.
 * @param {boolean} [props.isCentered] Centers a line that needs no scrolling.
 */
export function ChipRow({isWrapped, isCentered, ...viewProps}) {
  if (isWrapped) {
    return <View style={styles.wrapped} {...viewProps} />;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={[styles.content, isCentered && styles.centered]}
      {...viewProps}
    />
  );
}

/**
 * A `ChipRow` across the content column, which scrolls only as far as it must to show a newly selected chip.
 *
 * @param {{chips: {id: string, isSelected?: boolean}[]}} props Each of `chips` also takes the props of `Chip`.
 */
export function ScrollingChips({chips, ...rowProps}) {
  const rowWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const rowRef = useRef(null);
  const offsetRef = useRef(0);
  const layoutsByIdRef = useRef({});
  const selectedId = chips.find(chip => chip.isSelected)?.id;

  const scrollToSelectedChip = useCallback(() => {
    const layout = layoutsByIdRef.current[selectedId];
    if (layout) {
      const minOffset = layout.x + layout.width + SPACING.lg - rowWidth;
      const maxOffset = layout.x - SPACING.lg;
      rowRef.current.scrollTo({x: clamp(offsetRef.current, minOffset, maxOffset), animated: false});
    }
  }, [selectedId, rowWidth]);

  useEffect(scrollToSelectedChip, [scrollToSelectedChip]);

  // A new row has no layouts when the effect runs. Later layouts come from a changed label, and must not move the row.
  function handleChipLayout(id, layout) {
    const isFirstLayout = !layoutsByIdRef.current[id];
    layoutsByIdRef.current[id] = layout;
    if (isFirstLayout && id === selectedId) {
      scrollToSelectedChip();
    }
  }

  function handleScroll({nativeEvent}) {
    offsetRef.current = nativeEvent.contentOffset.x;
  }

  return (
    <ChipRow ref={rowRef} scrollEventThrottle={16} onScroll={handleScroll} {...rowProps}>
      {chips.map(({id, ...chipProps}) => (
        <Chip key={id} onLayout={event => handleChipLayout(id, event.nativeEvent.layout)} {...chipProps} />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  wrapped: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
  scrollView: {flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg},
  content: {gap: SPACING.sm, paddingHorizontal: SPACING.lg},
  centered: {flexGrow: 1, justifyContent: 'center'},
});
