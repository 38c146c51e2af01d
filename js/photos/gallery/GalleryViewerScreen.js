import {useState} from 'react';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useAutoClose} from '../../components/useAutoClose';
import {useClient, useClientRecords} from '../../context';
import {formatLongDate} from '../../domain/dates';
import {getSetTitle} from '../../domain/setSummary';
import {joinDetails} from '../../sets/joinDetails';
import {strings} from '../../strings';
import {BlackScreen} from '../partials/BlackScreen';
import {ToolbarButton} from '../partials/Toolbar';
import {PhotoPager} from '../viewer/PhotoPager';
import {PhotoToolbar} from '../viewer/PhotoToolbar';

/** Swipes through the route parameter `items`, which are `GalleryItem`s, from `initialIndex`. */
export function GalleryViewerScreen({navigation, route}) {
  const {items, initialIndex} = route.params;
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const {photo, lashSet} = items[selectedIndex];
  const {clientId} = lashSet;
  const client = useClient(clientId);
  const {status, photosBySetId} = useClientRecords(clientId);
  // `items` is a copy. After a move on another device it would name the wrong client, whose consent Share checks.
  const isCurrent = photosBySetId.get(lashSet.id)?.some(({id}) => id === photo.id);
  useAutoClose(!client || (status === 'ready' && !isCurrent));

  return (
    <BlackScreen>
      <ScreenHeader
        isModal
        title={getSetTitle(lashSet)}
        subtitle={joinDetails([client?.name, formatLongDate(lashSet.date)])}
      />
      <PhotoPager
        items={items.map(item => ({photo: item.photo, label: getSetTitle(item.lashSet)}))}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      <PhotoToolbar clientId={clientId} lashSet={lashSet} photo={photo}>
        <ToolbarButton
          icon="eye-outline"
          label={strings.photos.gallery.openSet}
          onPress={() => navigation.replace('SetDetail', {clientId, lashSetId: lashSet.id})}
        />
      </PhotoToolbar>
    </BlackScreen>
  );
}
