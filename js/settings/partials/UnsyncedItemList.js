import {useState} from 'react';
import {Avatar} from '../../components/Avatar';
import {Icon} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {useSavedMaps} from '../../context';
import {SavedMapMenu} from '../../lashMap/savedMaps/SavedMapMenu';
import {PhotoThumbnail} from '../../photos/PhotoThumbnail';
import {strings} from '../../strings';
import {useRecovery} from '../../syncStatus/useRecovery';
import {ActionRow} from './SummaryRow';

// An import can leave thousands of items in the queue.
const MAX_ROW_COUNT = 30;

const IMAGE_SIZE = 44;

const ENTITY_ICONS = {
  client: 'account-outline',
  lashSet: 'eye-outline',
  patchTest: 'test-tube',
  savedMap: 'bookmark-outline',
  formPhoto: 'file-document-outline',
  photo: 'image-multiple-outline',
};

function getItemTitle({entity, op, clientName, recordIds}) {
  return op === 'delete'
    ? strings.syncStatus.deletedItems[entity]
    : strings.syncStatus.itemFormatters[entity](clientName, recordIds.length);
}

function ItemImage({item}) {
  if (item.photo) {
    return <PhotoThumbnail photo={item.photo} size={IMAGE_SIZE} />;
  }
  if (item.entity === 'client' && item.clientName) {
    return <Avatar id={item.clientId} name={item.clientName} size={IMAGE_SIZE} />;
  }
  return <IconTile icon={ENTITY_ICONS[item.entity]} size={IMAGE_SIZE} />;
}

function PendingItemRow({item}) {
  return (
    <ListRow
      icon={ENTITY_ICONS[item.entity]}
      title={getItemTitle(item)}
      trailing={<Icon name="clock-outline" color="onSurfaceVariant" />}
    />
  );
}

/** `title` and `action` replace the item's usual title and recovery action. */
function RejectedItemRow({item, title = getItemTitle(item), action}) {
  const {reason, recoveryAction} = useRecovery(item, item.recordIds);
  return (
    <ActionRow leading={<ItemImage item={item} />} title={title} caption={reason} action={action ?? recoveryAction} />
  );
}

/** A saved map has no screen of its own, so it is renamed or deleted from here. */
function RejectedSavedMapRow({item}) {
  const savedMaps = useSavedMaps();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const savedMap = savedMaps.find(({id}) => id === item.recordId);
  if (!savedMap) {
    return <RejectedItemRow item={item} />;
  }
  return (
    <>
      <RejectedItemRow
        item={item}
        title={strings.syncStatus.formatSavedMapTitle(savedMap.name)}
        action={{label: strings.syncStatus.recoveryActions.edit, onPress: () => setIsMenuVisible(true)}}
      />
      <SavedMapMenu
        savedMap={savedMap}
        savedMaps={savedMaps}
        isVisible={isMenuVisible}
        onDismiss={() => setIsMenuVisible(false)}
      />
    </>
  );
}

function UnsyncedItemRow({item}) {
  if (!item.errorCode) {
    return <PendingItemRow item={item} />;
  }
  return item.entity === 'savedMap' ? <RejectedSavedMapRow item={item} /> : <RejectedItemRow item={item} />;
}

/** @param {{title: string, items: import('../groupUnsyncedItems').ItemGroup[]}} props */
export function UnsyncedItemList({title, items}) {
  if (items.length === 0) {
    return null;
  }
  return (
    <ListCard title={title}>
      {items.slice(0, MAX_ROW_COUNT).map(item => (
        <UnsyncedItemRow key={item.recordId} item={item} />
      ))}
      {items.length > MAX_ROW_COUNT && (
        <ListRow
          icon="dots-horizontal"
          title={strings.syncStatus.formatHiddenItemCount(items.length - MAX_ROW_COUNT)}
        />
      )}
    </ListCard>
  );
}
