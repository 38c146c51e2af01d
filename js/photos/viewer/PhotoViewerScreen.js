import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useClientRecords} from '../../context';
import {formatLongDate} from '../../domain/dates';
import {getSetTitle} from '../../domain/setSummary';
import {strings} from '../../strings';
import {CONTENT_COLUMN_STYLE, SPACING} from '../../theme';
import {BlackScreen} from '../partials/BlackScreen';
import {RecordsPlaceholder} from '../partials/RecordsPlaceholder';
import {ThumbnailStrip} from '../partials/ThumbnailStrip';
import {UploadNotice} from '../partials/UploadNotice';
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

/** `photos` is not empty. */
function SetPhotoViewer({lashSet, photos, initialPhotoId}) {
  const [selectedIndex, selectIndex] = useSelectedIndex(photos, initialPhotoId);
  const items = photos.map((photo, index) => ({photo, label: strings.photos.formatPosition(index + 1, photos.length)}));
  const fraction = strings.photos.formatFraction(selectedIndex + 1, photos.length);

  return (
    <>
      <ScreenHeader isModal title={getSetTitle(lashSet)} subtitle={`${formatLongDate(lashSet.date)} · ${fraction}`} />
      <View style={styles.body}>
        <PhotoPager
          key={photos.map(photo => photo.id).join()}
          items={items}
          selectedIndex={selectedIndex}
          onSelect={selectIndex}
        />
        <View style={styles.notice}>
          <UploadNotice photos={[photos[selectedIndex]]} isPendingShown />
        </View>
      </View>
      {photos.length > 1 && (
        <ThumbnailStrip
          label={strings.photos.title}
          items={items}
          thumbnailSize={48}
          selectedIndex={selectedIndex}
          onSelect={selectIndex}
        />
      )}
      <PhotoToolbar lashSet={lashSet} photo={photos[selectedIndex]} />
    </>
  );
}

export function PhotoViewerScreen({route}) {
  const {clientId, lashSetId, photoId} = route.params;
  const {status, lashSets, photosBySetId, retry} = useClientRecords(clientId);
  const photos = photosBySetId.get(lashSetId) ?? [];

  return (
    <BlackScreen>
      {photos.length > 0 ? (
        <SetPhotoViewer lashSet={lashSets.find(({id}) => id === lashSetId)} photos={photos} initialPhotoId={photoId} />
      ) : (
        <RecordsPlaceholder status={status} onRetry={retry} />
      )}
    </BlackScreen>
  );
}

const styles = StyleSheet.create({
  body: {flex: 1, marginVertical: SPACING.xs},
  notice: {...CONTENT_COLUMN_STYLE, position: 'absolute', bottom: SPACING.sm},
});
