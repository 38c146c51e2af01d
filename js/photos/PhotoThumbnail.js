import {Image, Pressable, StyleSheet, View} from 'react-native';
import {Icon} from '../components/Icon';
import {strings} from '../strings';
import {RADII, SPACING, useTheme} from '../theme';
import {PHOTO_COLORS} from '../theme/photoColors';
import {usePhotoUri} from './usePhotoUri';

const BADGE_ICONS = {pending: 'clock-outline', failed: 'alert-circle-outline'};
const SMALL_SIZE = 60;

/**
 * A square photo with its upload state, or a placeholder until it is on this device.
 *
 * @param {object} props With `onPress`, also takes the props of `Pressable`.
 * @param {import('../Types').Photo} props.photo
 * @param {number} props.size
 * @param {string} [props.label] The accessibility label, to which the state is appended.
 * @param {() => void} [props.onPress]
 */
export function PhotoThumbnail({photo, size, label = strings.photos.photo, onPress, ...pressableProps}) {
  const {colors} = useTheme();
  const {uri, failureMessage} = usePhotoUri(photo, 'thumbnail');
  const isUnavailable = Boolean(failureMessage);
  const {thumbnailStates} = strings.photos;
  const stateLabel = thumbnailStates[photo.uploadState] ?? (isUnavailable ? thumbnailStates.unavailable : null);
  const fullLabel = stateLabel ? `${label}, ${stateLabel}` : label;
  const frameStyle = [styles.frame, {width: size, height: size, backgroundColor: colors.surfaceVariant}];

  const content = (
    <>
      {uri && (
        <Image aria-hidden source={{uri}} resizeMethod="resize" fadeDuration={0} style={StyleSheet.absoluteFill} />
      )}
      {isUnavailable && (
        <Icon name={photo.url ? 'cloud-download-outline' : 'image-off-outline'} color="onSurfaceVariant" />
      )}
      {BADGE_ICONS[photo.uploadState] && (
        <View style={[styles.badge, photo.uploadState === 'failed' && {backgroundColor: colors.allergy}]}>
          <Icon name={BADGE_ICONS[photo.uploadState]} size={size < SMALL_SIZE ? 13 : 17} color="onBrand" />
        </View>
      )}
    </>
  );

  return onPress ? (
    <Pressable
      role="button"
      aria-label={fullLabel}
      onPress={onPress}
      style={({pressed}) => [frameStyle, pressed && styles.pressed]}
      {...pressableProps}>
      {content}
    </Pressable>
  ) : (
    <View accessible role="img" aria-label={fullLabel} style={frameStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {alignItems: 'center', justifyContent: 'center', borderRadius: RADII.photo, overflow: 'hidden'},
  pressed: {opacity: 0.7},
  badge: {
    position: 'absolute',
    right: SPACING.xs,
    bottom: SPACING.xs,
    padding: 3,
    borderRadius: RADII.pill,
    backgroundColor: PHOTO_COLORS.scrim,
  },
});
