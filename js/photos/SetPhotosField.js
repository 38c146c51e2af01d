import {useState} from 'react';
import {LIMITS} from '../api/generated/constants';
import {strings} from '../strings';
import {DraftPhotoSheet} from './partials/DraftPhotoSheet';
import {PhotosCard, TileGrid} from './partials/PhotosCard';
import {ImportingTile, SourceTile} from './partials/PhotoTiles';
import {UploadNotice} from './partials/UploadNotice';
import {PhotoThumbnail} from './PhotoThumbnail';
import {useSetPhotos} from './useSetPhotos';

/**
 * The Set editor's Photos card. It writes `addedPhotos` and `removedPhotoIds` of the store's draft.
 *
 * @param {object} props
 * @param {import('../Types').Photo[]} props.savedPhotos The photos that the set already has.
 * @param {() => Promise<void>} props.ensureDraft Resolves once the store's draft belongs to this editor.
 * @param {(isImporting: boolean) => void} props.onImportingChange The set must not be saved while this is true.
 */
export function SetPhotosField(props) {
  const {photos, importingCount, addFromCamera, addFromLibrary, removePhoto} = useSetPhotos(props);
  // The selection outlives isSheetVisible, so that the sheet keeps its image while it closes.
  const [selection, setSelection] = useState(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const formatLabel = index => strings.photos.formatPosition(index + 1, photos.length);

  function openSheet(index) {
    setSelection({photo: photos[index], title: formatLabel(index)});
    setIsSheetVisible(true);
  }

  function removeSelectedPhoto() {
    setIsSheetVisible(false);
    removePhoto(selection.photo);
  }

  return (
    <>
      <PhotosCard
        title={strings.photos.title}
        caption={strings.photos.formatFraction(photos.length, LIMITS.photoCountPerSet)}>
        <TileGrid minTileSize={66}>
          {tileSize => (
            <>
              <SourceTile
                icon="camera-outline"
                label={strings.photos.field.camera}
                size={tileSize}
                onPress={addFromCamera}
              />
              <SourceTile
                icon="image-multiple-outline"
                label={strings.photos.field.library}
                size={tileSize}
                onPress={addFromLibrary}
              />
              {photos.map((photo, index) => (
                <PhotoThumbnail
                  key={photo.id}
                  photo={photo}
                  size={tileSize}
                  label={formatLabel(index)}
                  onPress={() => openSheet(index)}
                />
              ))}
              {Array.from({length: importingCount}, (_, index) => (
                <ImportingTile key={index} size={tileSize} />
              ))}
            </>
          )}
        </TileGrid>
        <UploadNotice photos={photos} />
      </PhotosCard>
      {selection && (
        <DraftPhotoSheet
          {...selection}
          isVisible={isSheetVisible}
          onRemove={removeSelectedPhoto}
          onDismiss={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
