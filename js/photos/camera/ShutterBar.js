import {useNavigation} from '@react-navigation/native';
import {Pressable, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {strings} from '../../strings';
import {CONTENT_COLUMN_STYLE, MAX_BAR_FONT_SCALE, RADII, SPACING, useTheme} from '../../theme';
import {ImportingTile} from '../partials/PhotoTiles';
import {PhotoThumbnail} from '../PhotoThumbnail';

const SHUTTER_SIZE = 76;
const THUMBNAIL_SIZE = 52;

function ShutterButton({isDisabled, onPress}) {
  const {colors} = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={strings.photos.camera.shutter}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.shutter, {borderColor: colors.onBrand}, isDisabled && styles.disabled]}>
      {({pressed}) => (
        <View style={[styles.shutterDisc, {backgroundColor: colors.onBrand}, pressed && styles.pressed]} />
      )}
    </Pressable>
  );
}

/** @param {{capture: ReturnType<import('./usePhotoCapture').usePhotoCapture>, isCameraRunning: boolean}} props */
export function ShutterBar({capture, isCameraRunning}) {
  const navigation = useNavigation();
  const {lastPhoto, isImporting, isFull, isClosing, takePhoto, pickPhotos} = capture;
  return (
    <View style={styles.bar}>
      <View style={styles.leading}>
        {isImporting && <ImportingTile size={THUMBNAIL_SIZE} />}
        {!isImporting && lastPhoto && (
          <PhotoThumbnail photo={lastPhoto} size={THUMBNAIL_SIZE} label={strings.photos.camera.lastPhoto} />
        )}
        <IconButton
          icon="image-multiple-outline"
          label={strings.photos.camera.library}
          isDisabled={isFull || isImporting}
          onPress={pickPhotos}
        />
      </View>
      <ShutterButton isDisabled={!isCameraRunning || isFull || isClosing} onPress={takePhoto} />
      <View style={styles.trailing}>
        <Button
          label={strings.common.done}
          variant={lastPhoto ? 'primary' : 'tonal'}
          isCompact
          maxFontScale={MAX_BAR_FONT_SCALE}
          isDisabled={isClosing}
          onPress={() => navigation.goBack()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {...CONTENT_COLUMN_STYLE, flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.lg},
  leading: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  trailing: {flex: 1, flexDirection: 'row', justifyContent: 'flex-end'},
  shutter: {width: SHUTTER_SIZE, height: SHUTTER_SIZE, padding: SPACING.xs, borderWidth: 3, borderRadius: RADII.pill},
  shutterDisc: {flex: 1, borderRadius: RADII.pill},
  pressed: {transform: [{scale: 0.9}]},
  disabled: {opacity: 0.35},
});
