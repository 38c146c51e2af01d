import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useIsTablet} from '../components/Screen';
import {strings} from '../strings';
import {SPACING} from '../theme';
import {AddPhotoTile} from './AddPhotoTile';
import {TileGrid} from './partials/PhotosCard';
import {UploadNotice} from './partials/UploadNotice';
import {PhotoThumbnail} from './PhotoThumbnail';
import {getPhotoLimit} from './usePhotoImport';

const MIN_TILE_SIZES = {phone: 72, tablet: 112};

/**
 * Saved photos, each of which opens the viewer, and the camera tile while there is room.
 *
 * @param {{clientId: string, lashSetId?: string, photos: import('../Types').Photo[]}} props Without `lashSetId`, `photos`
 *   are the client's form photos.
 */
export function PhotoGrid({clientId, lashSetId, photos}) {
  const navigation = useNavigation();
  const minTileSize = MIN_TILE_SIZES[useIsTablet() ? 'tablet' : 'phone'];
  const hasRoom = photos.length < getPhotoLimit(lashSetId ? 'photo' : 'formPhoto');
  return (
    <View style={styles.container}>
      <TileGrid minTileSize={minTileSize}>
        {tileSize => (
          <>
            {photos.map((photo, index) => (
              <PhotoThumbnail
                key={photo.id}
                photo={photo}
                size={tileSize}
                label={strings.photos.formatPosition(index + 1, photos.length)}
                onPress={() => navigation.navigate('PhotoViewer', {clientId, lashSetId, photoId: photo.id})}
              />
            ))}
            {hasRoom && <AddPhotoTile clientId={clientId} lashSetId={lashSetId} size={tileSize} />}
          </>
        )}
      </TileGrid>
      <UploadNotice photos={photos} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: SPACING.sm},
});
