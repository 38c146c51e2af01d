import {StyleSheet, View} from 'react-native';
import {ResumableZoom} from 'react-native-zoom-toolkit';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {formatLongDate} from '../../domain/dates';
import {getSetTitle} from '../../domain/setSummary';
import {MIN_TOUCH_SIZE, RADII, SPACING, useTheme} from '../../theme';
import {FullPhoto, FullPhotoStatus, MAX_ZOOM_SCALE} from '../partials/FullPhoto';
import {useLayoutSize} from '../useLayoutSize';

/** One of the two compared photos, under a heading with its set's date that selects the pane. */
export function ComparePane({candidate: {photo, lashSet}, label, isSelected, onSelect}) {
  const {colors} = useTheme();
  const [frameSize, handleLayout] = useLayoutSize();
  const coverScale = Math.max(frameSize.width / photo.width, frameSize.height / photo.height);
  const size = {width: photo.width * coverScale, height: photo.height * coverScale};
  const borderColor = isSelected ? colors.primary : colors.surface;
  return (
    <View style={[styles.pane, {borderColor, backgroundColor: colors.surface}]}>
      <Touchable role="radio" aria-checked={isSelected} onPress={onSelect} style={styles.heading}>
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.5}>
          {formatLongDate(lashSet.date)}
        </Text>
        <Text color="onSurfaceVariant" numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.setTitle}>
          {getSetTitle(lashSet)}
        </Text>
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'primary' : 'onSurfaceVariant'}
        />
      </Touchable>
      <View style={styles.frame} onLayout={handleLayout}>
        <ResumableZoom maxScale={MAX_ZOOM_SCALE} style={StyleSheet.absoluteFill}>
          <FullPhoto photo={photo} size={size} label={label} />
        </ResumableZoom>
        <FullPhotoStatus photo={photo} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {flex: 1, borderWidth: 2, borderRadius: RADII.card, overflow: 'hidden'},
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
  },
  setTitle: {flex: 1},
  frame: {flex: 1, overflow: 'hidden'},
});
