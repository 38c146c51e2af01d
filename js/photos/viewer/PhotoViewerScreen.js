import {useState} from 'react';
import {useConfirmation} from '../../components/ConfirmationProvider';
import {getSaveErrorMessage} from '../../components/getSaveErrorMessage';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useToast} from '../../components/ToastProvider';
import {useAccount, useClientRecords} from '../../context';
import {formatLongDate} from '../../domain/dates';
import {getSetTitle} from '../../domain/setSummary';
import {strings} from '../../strings';
import {BlackScreen} from '../partials/BlackScreen';
import {RecordsPlaceholder} from '../partials/RecordsPlaceholder';
import {ThumbnailStrip} from '../partials/ThumbnailStrip';
import {ToolbarButton} from '../partials/Toolbar';
import {PhotoPager} from './PhotoPager';
import {PhotoToolbar} from './PhotoToolbar';

/** Follows a photo by id while the list changes. Once it is deleted, the photo at its last index is selected. */
function useSelectedIndex(photos, initialPhotoId) {
  const [selection, setSelection] = useState({photoId: initialPhotoId, index: 0});
  const foundIndex = photos.findIndex(photo => photo.id === selection.photoId);
  const selectedIndex = foundIndex >= 0 ? foundIndex : Math.min(selection.index, photos.length - 1);
  const selectIndex = index => setSelection({photoId: photos[index].id, index});

  if (foundIndex !== selection.index) {
    selectIndex(selectedIndex);
  }
  return [selectedIndex, selectIndex];
}

function DeleteButton({entity, photoId}) {
  const {store} = useAccount();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const {viewer} = strings.photos;

  async function deletePhoto() {
    if (await requestConfirmation({...viewer.deleteConfirmation, icon: 'trash-can-outline', isDestructive: true})) {
      await store.deleteRecord(entity, photoId).catch(error => showToast(getSaveErrorMessage(error)));
    }
  }

  return <ToolbarButton icon="trash-can-outline" label={viewer.delete} onPress={deletePhoto} />;
}

/** `photos` is not empty. */
function PhotoViewer({clientId, lashSet, photos, initialPhotoId}) {
  const [selectedIndex, selectIndex] = useSelectedIndex(photos, initialPhotoId);
  const items = photos.map((photo, index) => ({photo, label: strings.photos.formatPosition(index + 1, photos.length)}));
  const fraction = strings.photos.formatFraction(selectedIndex + 1, photos.length);
  const selectedPhoto = photos[selectedIndex];

  return (
    <>
      <ScreenHeader
        isModal
        title={lashSet ? getSetTitle(lashSet) : strings.photos.forms.title}
        subtitle={lashSet ? `${formatLongDate(lashSet.date)} · ${fraction}` : fraction}
      />
      <PhotoPager
        key={photos.map(photo => photo.id).join()}
        items={items}
        selectedIndex={selectedIndex}
        onSelect={selectIndex}
      />
      {photos.length > 1 && (
        <ThumbnailStrip
          label={strings.photos.title}
          items={items}
          thumbnailSize={48}
          selectedIndex={selectedIndex}
          onSelect={selectIndex}
        />
      )}
      <PhotoToolbar clientId={clientId} lashSet={lashSet} photo={selectedPhoto}>
        <DeleteButton entity={lashSet ? 'photo' : 'formPhoto'} photoId={selectedPhoto.id} />
      </PhotoToolbar>
    </>
  );
}

/** Route parameters: `clientId`, `photoId` and `lashSetId`, without which it shows the client's form photos. */
export function PhotoViewerScreen({route}) {
  const {clientId, lashSetId, photoId} = route.params;
  const {status, lashSets, photosBySetId, formPhotos, retry} = useClientRecords(clientId);
  const lashSet = lashSets.find(({id}) => id === lashSetId);
  const photos = lashSetId ? (photosBySetId.get(lashSetId) ?? []) : formPhotos;

  return (
    <BlackScreen>
      {photos.length > 0 ? (
        <PhotoViewer clientId={clientId} lashSet={lashSet} photos={photos} initialPhotoId={photoId} />
      ) : (
        <RecordsPlaceholder status={status} onRetry={retry} />
      )}
    </BlackScreen>
  );
}
