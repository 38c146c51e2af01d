import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {listNoteOptions, ShareRecordSheet} from '../../../clientRecord/ShareRecordSheet';
import {useShareClientRecord} from '../../../clientRecord/useShareClientRecord';
import {IconButton} from '../../../components/IconButton';
import {MenuSheet} from '../../../components/MenuSheet';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {useClientCount} from '../../../context';
import {listClientFields} from '../../../domain/clientFields';
import {strings} from '../../../strings';
import {ClientPickerSheet} from '../../ClientPickerSheet';
import {useArchiveToggle} from '../useArchiveToggle';
import {ContactSheet} from './ContactDetails';

/**
 * @param {object} props
 * @param {import('../../../Types').Client} props.client
 * @param {import('../../../Types').ClientRecords} props.records
 * @param {boolean} props.hasTitle
 */
export function ClientDetailHeader({client, records, hasTitle}) {
  const navigation = useNavigation();
  const shareClientRecord = useShareClientRecord(client.id);
  const toggleArchived = useArchiveToggle(client);
  const clientCount = useClientCount();
  const [visibleSheet, setVisibleSheet] = useState(null);
  const {detail, contact, archive} = strings.clients;
  const routeParams = {clientId: client.id};
  const hasContactDetails = listClientFields(client, 'contact').length > 0;
  const hasPhotos = [...records.photosBySetId.values()].some(photos => photos.length > 0);
  const noteOptionNames = listNoteOptions(client, records);
  const getSheetProps = name => ({isVisible: visibleSheet === name, onDismiss: () => setVisibleSheet(null)});
  const menuItems = [
    hasContactDetails && {
      title: contact.title,
      icon: 'card-account-phone-outline',
      onPress: () => setVisibleSheet('contact'),
    },
    {
      title: detail.shareRecord,
      icon: 'share-variant-outline',
      onPress: () => (noteOptionNames.length > 0 ? setVisibleSheet('share') : shareClientRecord()),
    },
    clientCount > 1 && {title: strings.merge.action, icon: 'call-merge', onPress: () => setVisibleSheet('merge')},
    client.isArchived
      ? {title: archive.restoreClient, icon: 'archive-arrow-up-outline', onPress: toggleArchived}
      : {title: archive.archiveClient, icon: 'archive-outline', onPress: toggleArchived},
  ].filter(Boolean);

  return (
    <>
      <ScreenHeader
        title={hasTitle ? client.name : undefined}
        actions={
          <>
            {hasPhotos && (
              <IconButton
                icon="image-multiple-outline"
                label={strings.clients.gallery}
                onPress={() => navigation.navigate('Gallery', routeParams)}
              />
            )}
            <IconButton
              icon="pencil-outline"
              label={detail.edit}
              onPress={() => navigation.navigate('ClientForm', routeParams)}
            />
            <IconButton icon="dots-vertical" label={strings.common.more} onPress={() => setVisibleSheet('menu')} />
          </>
        }
      />
      <MenuSheet title={client.name} items={menuItems} {...getSheetProps('menu')} />
      <ContactSheet client={client} {...getSheetProps('contact')} />
      <ShareRecordSheet optionNames={noteOptionNames} onShare={shareClientRecord} {...getSheetProps('share')} />
      <ClientPickerSheet
        title={strings.merge.formatPickerTitle(client.name)}
        excludedClientId={client.id}
        onSelect={target => navigation.navigate('MergeClients', {sourceId: client.id, targetId: target.id})}
        {...getSheetProps('merge')}
      />
    </>
  );
}
