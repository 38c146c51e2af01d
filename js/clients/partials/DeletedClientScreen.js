import {useNavigation} from '@react-navigation/native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen, useIsTablet} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {strings} from '../../strings';

/** Replaces a screen whose client was deleted on another device. */
export function DeletedClientScreen() {
  const navigation = useNavigation();
  const {title, message, action} = strings.clients.deleted;
  return (
    <Screen isWide={useIsTablet()}>
      <ScreenHeader />
      <EmptyState icon="account-off-outline" tone="neutral" title={title} message={message}>
        <Button label={action} onPress={() => navigation.popTo('ClientList')} />
      </EmptyState>
    </Screen>
  );
}
