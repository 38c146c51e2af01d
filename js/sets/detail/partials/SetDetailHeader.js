import {useState} from 'react';
import {IconButton} from '../../../components/IconButton';
import {MenuSheet} from '../../../components/MenuSheet';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {formatShortDate, getToday} from '../../../domain/dates';
import {getSetTitle, getSetTypeLabel, getVisitTypeLabel} from '../../../domain/setSummary';
import {isMapEmpty} from '../../../lashMap/zones';
import {strings} from '../../../strings';
import {joinDetails} from '../../joinDetails';
import {ShareMapSheet} from './ShareMapSheet';

function formatSubtitle(client, {date, type, visitType}) {
  const visit = strings.setDetail.formatVisit(getSetTypeLabel(type), getVisitTypeLabel(visitType));
  return joinDetails([client.name, formatShortDate(date, getToday()), visit]);
}

export function SetDetailHeader({client, lashSet, onEdit, onDelete}) {
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isShareVisible, setIsShareVisible] = useState(false);
  const hasMap = !isMapEmpty(lashSet.map);

  const shareItem = {
    title: strings.setDetail.share.action,
    icon: 'share-variant-outline',
    onPress: () => setIsShareVisible(true),
  };
  const deleteItem = {
    title: strings.setDetail.delete,
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: onDelete,
  };

  return (
    <>
      <ScreenHeader
        title={getSetTitle(lashSet)}
        subtitle={formatSubtitle(client, lashSet)}
        actions={
          <>
            <IconButton icon="pencil-outline" label={strings.setDetail.edit} onPress={onEdit} />
            <IconButton icon="dots-vertical" label={strings.common.more} onPress={() => setIsMenuVisible(true)} />
          </>
        }
      />
      <MenuSheet
        isVisible={isMenuVisible}
        title={getSetTitle(lashSet)}
        items={hasMap ? [shareItem, deleteItem] : [deleteItem]}
        onDismiss={() => setIsMenuVisible(false)}
      />
      {hasMap && (
        <ShareMapSheet
          isVisible={isShareVisible}
          map={lashSet.map}
          lashSetType={lashSet.type}
          onDismiss={() => setIsShareVisible(false)}
        />
      )}
    </>
  );
}
