import {StyleSheet} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {useRecovery} from '../../components/useRecovery';
import {PhotoThumbnail} from '../../photos/PhotoThumbnail';
import {strings} from '../../strings';
import {SPACING} from '../../theme';

// An import can leave thousands of items in the queue.
const MAX_ROW_COUNT = 30;
const PICTURE_SIZE = 46;

const ENTITY_ICONS = {
  client: 'account-outline',
  lashSet: 'eye-outline',
  patchTest: 'test-tube',
  savedMap: 'bookmark-outline',
  photo: 'image-multiple-outline',
};

function getItemTitle({entity, op, clientName, count}) {
  return op === 'delete'
    ? strings.syncStatus.deletedItems[entity]
    : strings.syncStatus.items[entity](clientName, count);
}

function ItemPicture({item}) {
  if (item.photo) {
    return <PhotoThumbnail photo={item.photo} size={PICTURE_SIZE} />;
  }
  if (item.entity === 'client' && item.clientName) {
    return <Avatar id={item.clientId} name={item.clientName} size={PICTURE_SIZE} />;
  }
  return <IconTile icon={ENTITY_ICONS[item.entity]} size={PICTURE_SIZE} />;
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

function RejectedItemRow({item}) {
  const {reason, recoveryAction} = useRecovery(item);
  return (
    <ListRow
      leading={<ItemPicture item={item} />}
      title={getItemTitle(item)}
      description={reason}
      trailing={<Button variant="text" isCompact style={styles.recoveryButton} {...recoveryAction} />}
    />
  );
}

/** @param {{title: string, items: object[]}} props `items` come from `groupUnsyncedItems`. */
export function UnsyncedItemList({title, items}) {
  if (items.length === 0) {
    return null;
  }
  return (
    <ListCard title={title}>
      {items.slice(0, MAX_ROW_COUNT).map(item => {
        const ItemRow = item.state === 'rejected' ? RejectedItemRow : PendingItemRow;
        return <ItemRow key={item.recordId} item={item} />;
      })}
      {items.length > MAX_ROW_COUNT && (
        <ListRow
          icon="dots-horizontal"
          title={strings.syncStatus.formatHiddenItemCount(items.length - MAX_ROW_COUNT)}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  recoveryButton: {marginHorizontal: -SPACING.md},
});
