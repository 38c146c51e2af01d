import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useShareClientRecord} from '../../../clientRecord/useShareClientRecord';
import {IconButton} from '../../../components/IconButton';
import {MenuSheet} from '../../../components/MenuSheet';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {listClientFields} from '../../../domain/clientFields';
import {strings} from '../../../strings';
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
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isContactSheetVisible, setIsContactSheetVisible] = useState(false);
  const {detail, contact, archive} = strings.clients;
  const routeParams = {clientId: client.id};
  const hasContactDetails = listClientFields(client, 'contact').length > 0;
  const hasPhotos = [...records.photosBySetId.values()].some(photos => photos.length > 0);
  const menuItems = [
    hasContactDetails && {
      title: contact.title,
      icon: 'card-account-phone-outline',
      onPress: () => setIsContactSheetVisible(true),
    },
    {title: detail.shareRecord, icon: 'share-variant-outline', onPress: shareClientRecord},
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
            <IconButton icon="dots-vertical" label={strings.common.more} onPress={() => setIsMenuVisible(true)} />
          </>
        }
      />
      <MenuSheet
        isVisible={isMenuVisible}
        title={client.name}
        items={menuItems}
        onDismiss={() => setIsMenuVisible(false)}
      />
      <ContactSheet
        client={client}
        isVisible={isContactSheetVisible}
        onDismiss={() => setIsContactSheetVisible(false)}
      />
    </>
  );
}
