import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {strings} from '../../strings';
import {UnsyncedItemRow} from './UnsyncedItemRow';

// An import can leave thousands of items in the queue.
const MAX_ROW_COUNT = 30;

/** @param {{title: string, items: object[]}} props `items` come from `groupUnsyncedItems`. */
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
