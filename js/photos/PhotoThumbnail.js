import {Image, Pressable, StyleSheet, View} from 'react-native';
import {Icon} from '../components/Icon';
import {strings} from '../strings';
import {RADII, useTheme} from '../theme';
import {UploadBadge} from './partials/UploadBadge';
import {usePhotoUri} from './usePhotoUri';

/**
 * A square photo with its upload state, or a placeholder until it is on this device.
 *
 * @param {object} props With `onPress`, also takes the props of `Pressable`.
 * @param {{id: string, url?: string | null, uploadState?: string}} props.photo
 * @param {number} props.size
 * @param {string} [props.label] The accessibility label, to which the state is appended.
 * @param {() => void} [props.onPress]
 */
export function PhotoThumbnail({photo, size, label = strings.photos.photo, onPress, ...pressableProps}) {
  const {colors} = useTheme();
  const {uri, isUnavailable} = usePhotoUri(photo, 'thumbnail');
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
      <UploadBadge uploadState={photo.uploadState} thumbnailSize={size} />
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
});
