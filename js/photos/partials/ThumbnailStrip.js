import {useEffect, useRef} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {RADII, SPACING, useTheme} from '../../theme';
import {PhotoThumbnail} from '../PhotoThumbnail';
import {useLayoutSize} from '../useLayoutSize';

const RING_WIDTH = 2;
const RING_INSET = RING_WIDTH * 2;

/**
 * A horizontal list for choosing one photo, which keeps the selected one in view.
 *
 * @param {object} props
 * @param {string} props.label The accessibility label of the group.
 * @param {{photo: import('../../Types').Photo, label: string, caption?: string}[]} props.items
 * @param {number} props.thumbnailSize
 * @param {number} props.selectedIndex
 * @param {(index: number) => void} props.onSelect
 */
export function ThumbnailStrip({label, items, thumbnailSize, selectedIndex, onSelect}) {
  const {colors} = useTheme();
  const listRef = useRef(null);
  // An animated first scroll would download every thumbnail on its way.
  const hasScrolledRef = useRef(false);
  const [{width: listWidth}, handleLayout] = useLayoutSize();
  const itemWidth = thumbnailSize + RING_INSET * 2;

  useEffect(() => {
    if (listWidth > 0) {
      const offset = SPACING.md + (selectedIndex + 0.5) * itemWidth - listWidth / 2;
      listRef.current.scrollToOffset({offset: Math.max(0, offset), animated: hasScrolledRef.current});
      hasScrolledRef.current = true;
    }
  }, [selectedIndex, itemWidth, listWidth]);

  function renderItem({item, index}) {
    const isSelected = index === selectedIndex;
    return (
      <View style={{width: itemWidth}}>
        <View style={[styles.ring, {borderColor: isSelected ? colors.primary : colors.background}]}>
          <PhotoThumbnail
            role="radio"
            aria-checked={isSelected}
            photo={item.photo}
            size={thumbnailSize}
            label={item.label}
            onPress={() => onSelect(index)}
          />
        </View>
        {item.caption ? (
          <Text
            aria-hidden
            variant="badge"
            color={isSelected ? 'primary' : 'onSurfaceVariant'}
            isCentered
            maxFontSizeMultiplier={1.1}>
            {item.caption}
          </Text>
        ) : null}
      </View>
    );
  }

  return (
    <View role="radiogroup" aria-label={label} onLayout={handleLayout}>
      <FlatList
        ref={listRef}
        horizontal
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        data={items}
        renderItem={renderItem}
        keyExtractor={item => item.photo.id}
        getItemLayout={(_, index) => ({index, length: itemWidth, offset: index * itemWidth})}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs},
  ring: {padding: RING_WIDTH, borderWidth: RING_WIDTH, borderRadius: RADII.photo + RING_INSET},
});
