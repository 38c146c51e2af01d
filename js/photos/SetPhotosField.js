import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {Image, StyleSheet, useWindowDimensions} from 'react-native';
import {LIMITS} from '../api/generated/constants';
import {Button} from '../components/Button';
import {getSaveErrorMessage} from '../components/getSaveErrorMessage';
import {Sheet} from '../components/Sheet';
import {useToast} from '../components/ToastProvider';
import {useAccount, useDraftPhotos} from '../context';
import {strings} from '../strings';
import {RADII} from '../theme';
import {PhotosCard, TileGrid} from './partials/PhotosCard';
import {ImportingTile, SourceTile} from './partials/PhotoTiles';
import {UploadNotice} from './partials/UploadNotice';
import {PhotoThumbnail} from './PhotoThumbnail';
import {usePhotoImport} from './usePhotoImport';
import {usePhotoUri} from './usePhotoUri';

const IMAGE_HEIGHT_RATIO = 0.42;

/** The photos that the edited set has once its draft is saved, and the actions that change them. */
function useSetPhotos({savedPhotos, ensureDraft, onImportingChange}) {
  const navigation = useNavigation();
  const {store} = useAccount();
  const showToast = useToast();
  const {addedPhotos = [], removedPhotoIds = []} = useDraftPhotos();
  const {importingCount, isImporting, importFromLibrary} = usePhotoImport();

  const keptPhotos = savedPhotos.filter(photo => !removedPhotoIds.includes(photo.id));
  const photos = [...keptPhotos, ...addedPhotos.map(photo => ({...photo, uploadState: 'pending'}))];
  const remainingCount = LIMITS.photoCountPerSet - photos.length;

  useEffect(() => {
    onImportingChange(isImporting);
  }, [isImporting, onImportingChange]);

  async function runWithDraft(action) {
    try {
      if (await ensureDraft()) {
        await action(store.getDraft());
      }
    } catch (error) {
      showToast(getSaveErrorMessage(error));
    }
  }

  function addPhotos(openSource) {
    if (remainingCount <= 0) {
      showToast(strings.photos.formatLimitReached(LIMITS.photoCountPerSet));
    } else if (!isImporting) {
      runWithDraft(draft => openSource({type: 'draft', id: draft.id}, draft.clientId));
    }
  }

  return {
    photos,
    importingCount: isImporting ? Math.max(importingCount, 1) : 0,
    addFromCamera: () =>
      addPhotos((target, clientId) => navigation.navigate('Camera', {target, clientId, photoCount: photos.length})),
    addFromLibrary: () => addPhotos(target => importFromLibrary(target, remainingCount)),
    removePhoto: photo => runWithDraft(() => store.removeDraftPhoto(photo.id)),
  };
}

/** Shows one of the edited set's photos large enough to judge it, and offers to remove it. */
function DraftPhotoSheet({photo, title, isVisible, onRemove, onDismiss}) {
  const full = usePhotoUri(photo, 'full');
  const thumbnail = usePhotoUri(photo, 'thumbnail');
  const uri = full.uri ?? thumbnail.uri;
  const height = useWindowDimensions().height * IMAGE_HEIGHT_RATIO;
  return (
    <Sheet isVisible={isVisible} title={title} onDismiss={onDismiss}>
      {uri && (
        <Image
          aria-hidden
          source={{uri}}
          style={[styles.image, {height, width: (height * photo.width) / photo.height}]}
        />
      )}
      <Button label={strings.photos.field.keep} variant="tonal" onPress={onDismiss} />
      <Button
        label={strings.photos.field.remove}
        icon="trash-can-outline"
        variant="destructiveText"
        onPress={onRemove}
      />
    </Sheet>
  );
}

/**
 * The Set editor's Photos card. It writes `addedPhotos` and `removedPhotoIds` of the store's draft.
 *
 * @param {object} props
 * @param {import('../Types').Photo[]} props.savedPhotos The photos that the set already has.
 * @param {() => Promise<boolean>} props.ensureDraft Resolves with whether the store's draft belongs to this editor.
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

const styles = StyleSheet.create({
  image: {alignSelf: 'center', maxWidth: '100%', borderRadius: RADII.photo},
});
