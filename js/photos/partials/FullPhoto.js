import {ActivityIndicator, Image, PixelRatio, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {Notice} from '../../components/Notice';
import {Text} from '../../components/Text';
import {strings} from '../../strings';
import {CONTENT_COLUMN_STYLE, MAX_BAR_FONT_SCALE, SPACING, useTheme} from '../../theme';
import {usePhotoUri} from '../usePhotoUri';

export const MAX_ZOOM_SCALE = 4;

/**
 * A photo that stays sharp when it is zoomed. Its thumbnail shows until the full file is on this device.
 *
 * @param {{photo: import('../../Types').Photo, size: {width: number, height: number}, label: string}} props `size` has
 *   the photo's aspect ratio.
 */
export function FullPhoto({photo, size, label, ...viewProps}) {
  const full = usePhotoUri(photo, 'full');
  const thumbnail = usePhotoUri(photo, 'thumbnail');
  const uri = full.uri ?? thumbnail.uri;
  if (!uri) {
    return null;
  }
  // A file is decoded at its view's size. The view therefore has the file's size, and a transform fits it to `size`.
  const width = photo.width / PixelRatio.get();
  const height = photo.height / PixelRatio.get();
  return (
    <View accessible role="img" aria-label={label} style={[styles.frame, size]} {...viewProps}>
      <Image source={{uri}} fadeDuration={0} style={{width, height, transform: [{scale: size.width / width}]}} />
    </View>
  );
}

/**
 * Says why the full file of `photo` is not shown. It is a sibling of the zoom view, which takes all touches inside it.
 *
 * @param {{photo: import('../../Types').Photo}} props
 */
export function FullPhotoStatus({photo}) {
  const {colors} = useTheme();
  const full = usePhotoUri(photo, 'full');
  const thumbnail = usePhotoUri(photo, 'thumbnail');
  if (full.uri) {
    return null;
  }
  if (!full.failureMessage) {
    return (
      <View style={[styles.status, styles.loading]}>
        <ActivityIndicator aria-label={strings.common.loading} size="large" color={colors.onSurface} />
      </View>
    );
  }
  const retryAction = photo.url ? {label: strings.common.retry, onPress: full.retryDownload} : undefined;
  return (
    <View style={styles.status}>
      {thumbnail.uri ? (
        <View style={styles.previewNotice}>
          <Notice
            isPinned
            tone="neutral"
            icon="cloud-download-outline"
            title={strings.photos.viewer.previewOnly}
            message={full.failureMessage}
            action={retryAction}
          />
        </View>
      ) : (
        <View style={styles.unavailable}>
          <Icon name={photo.url ? 'cloud-download-outline' : 'image-off-outline'} size={36} color="onSurfaceVariant" />
          <Text color="onSurfaceVariant" isCentered maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {full.failureMessage}
          </Text>
          {retryAction && <Button variant="text" isCompact maxFontScale={MAX_BAR_FONT_SCALE} {...retryAction} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {alignItems: 'center', justifyContent: 'center'},
  status: {position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none'},
  loading: {pointerEvents: 'none'},
  previewNotice: {...CONTENT_COLUMN_STYLE, position: 'absolute', top: SPACING.sm},
  unavailable: {alignItems: 'center', gap: SPACING.xs, maxWidth: 280},
});
