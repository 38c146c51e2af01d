import {StyleSheet, View} from 'react-native';
import {ResumableZoom} from 'react-native-zoom-toolkit';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {formatLongDate} from '../../domain/dates';
import {getSetTitle} from '../../domain/setSummary';
import {MIN_TOUCH_SIZE, RADII, SPACING} from '../../theme';
import {PHOTO_COLORS} from '../../theme/photoColors';
import {FullPhoto, FullPhotoStatus, MAX_ZOOM_SCALE} from '../partials/FullPhoto';
import {useLayoutSize} from '../useLayoutSize';

/** One of the two compared photos with its date. This is all that a saved or shared comparison shows. */
export function ComparePane({candidate: {photo, lashSet}, label, onSelect, onZoomChange}) {
  const [frameSize, handleLayout] = useLayoutSize();
  const coverScale = Math.max(frameSize.width / photo.width, frameSize.height / photo.height);
  const size = {width: photo.width * coverScale, height: photo.height * coverScale};
  return (
    <View style={styles.pane} onLayout={handleLayout}>
      <ResumableZoom
        maxScale={MAX_ZOOM_SCALE}
        style={StyleSheet.absoluteFill}
        onTap={onSelect}
        onGestureEnd={onZoomChange}>
        <FullPhoto photo={photo} size={size} label={label} />
      </ResumableZoom>
      <View style={[styles.pill, styles.date]}>
        <Text variant="label" maxFontSizeMultiplier={1.3}>
          {formatLongDate(lashSet.date)}
        </Text>
      </View>
    </View>
  );
}

/** Lies over a `ComparePane`: the radio button that selects it, and the state of its download. */
export function ComparePaneControls({candidate: {photo, lashSet}, label, isSelected, onSelect}) {
  const color = isSelected ? 'primary' : 'onSurface';
  return (
    <View style={styles.controls}>
      <FullPhotoStatus photo={photo} />
      <Touchable role="radio" aria-label={label} aria-checked={isSelected} onPress={onSelect} style={styles.radio}>
        <View style={styles.pill}>
          <Text variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.setTitle}>
            {getSetTitle(lashSet)}
          </Text>
          <Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} size={18} color={color} />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {flex: 1, overflow: 'hidden'},
  controls: {flex: 1, pointerEvents: 'box-none'},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADII.pill,
    backgroundColor: PHOTO_COLORS.scrim,
  },
  date: {position: 'absolute', left: SPACING.sm, bottom: SPACING.sm, pointerEvents: 'none'},
  radio: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    justifyContent: 'center',
    maxWidth: '56%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
  },
  setTitle: {flexShrink: 1},
});
