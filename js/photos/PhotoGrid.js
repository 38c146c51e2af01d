import {useNavigation} from '@react-navigation/native';
import {strings} from '../strings';
import {PhotosCard} from './partials/PhotosCard';
import {PhotoThumbnail} from './PhotoThumbnail';

/**
 * A saved set's photos, each of which opens the viewer. Renders nothing for a set without photos.
 *
 * @param {{clientId: string, lashSetId: string, photos: import('../Types').Photo[]}} props
 */
export function PhotoGrid({clientId, lashSetId, photos}) {
  const navigation = useNavigation();
  if (photos.length === 0) {
    return null;
  }
  return (
    <PhotosCard caption={strings.photos.formatPhotoCount(photos.length)} minTileSize={photos.length > 2 ? 78 : 120}>
      {tileSize =>
        photos.map((photo, index) => (
          <PhotoThumbnail
            key={photo.id}
            photo={photo}
            size={tileSize}
            label={strings.photos.formatPosition(index + 1, photos.length)}
            onPress={() => navigation.navigate('PhotoViewer', {clientId, lashSetId, photoId: photo.id})}
          />
        ))
      }
    </PhotosCard>
  );
}
