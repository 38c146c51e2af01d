import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useShareClientRecord} from '../../../clientRecord/useShareClientRecord';
import {IconButton} from '../../../components/IconButton';
import {MenuSheet} from '../../../components/MenuSheet';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {strings} from '../../../strings';

/** @param {{client: import('../../../Types').Client, hasTitle: boolean}} props */
export function ClientDetailHeader({client, hasTitle}) {
  const navigation = useNavigation();
  const shareClientRecord = useShareClientRecord(client.id);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const {detail, patchTests} = strings.clients;
  const routeParams = {clientId: client.id};
  const menuItems = [
    {title: patchTests.title, icon: 'test-tube', onPress: () => navigation.navigate('PatchTests', routeParams)},
    {title: detail.shareRecord, icon: 'share-variant-outline', onPress: shareClientRecord},
  ];

  return (
    <>
      <ScreenHeader
        title={hasTitle ? client.name : undefined}
        actions={
          <>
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
    </>
  );
}
