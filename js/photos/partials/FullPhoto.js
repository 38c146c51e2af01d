import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {strings} from '../../strings';
import {SPACING, useTheme} from '../../theme';
import {usePhotoUri} from '../usePhotoUri';
import {OverlayLabel} from './OverlayLabel';
import {ZoomableImage} from './ZoomableImage';

function UnavailablePhoto({isUploaded, canRetry, onRetry}) {
  return (
    <View style={styles.unavailable}>
      <Icon name={isUploaded ? 'cloud-download-outline' : 'image-off-outline'} size={36} color="onSurfaceVariant" />
      <Text color="onSurfaceVariant" isCentered maxFontSizeMultiplier={1.25}>
        {isUploaded ? strings.photos.viewer.unavailable : strings.photos.uploadErrors.file_missing}
      </Text>
      {isUploaded && canRetry && <Button label={strings.common.retry} variant="text" isCompact onPress={onRetry} />}
    </View>
  );
}

/**
 * A zoomable photo. Its thumbnail shows until the full file is on this device.
 *
 * @param {object} props Also takes `label`, `resizeMode`, `isZoomed` and `onZoomChange` of `ZoomableImage`.
 * @param {object} props.photo
 * @param {boolean} [props.isOnScreen] A page outside the screen has no button that could take the focus.
 */
export function FullPhoto({photo, isOnScreen = true, ...imageProps}) {
  const {colors} = useTheme();
  const full = usePhotoUri(photo, 'full');
  const thumbnail = usePhotoUri(photo, 'thumbnail');
  const uri = full.uri ?? thumbnail.uri;
  const isLoading = !full.uri && !full.isUnavailable;
  return (
    <View style={styles.container}>
      {uri && <ZoomableImage uri={uri} pixelSize={photo} {...imageProps} />}
      {isLoading && <ActivityIndicator aria-label={strings.common.loading} size="large" color={colors.onSurface} />}
      {full.isUnavailable && uri && <OverlayLabel text={strings.photos.viewer.previewOnly} />}
      {full.isUnavailable && !uri && (
        <UnavailablePhoto isUploaded={Boolean(photo.url)} canRetry={isOnScreen} onRetry={full.retryDownload} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  unavailable: {alignItems: 'center', gap: SPACING.xs, maxWidth: 280},
});
