import {useNavigation} from '@react-navigation/native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Footer} from '../../components/Footer';
import {strings} from '../../strings';

export function ImportResult({clients}) {
  const navigation = useNavigation();
  const {formatTitle, formatMessage, action} = strings.clientImport.result;
  const allergyCount = clients.filter(client => client.hasAllergy).length;
  return (
    <>
      <EmptyState icon="check" title={formatTitle(clients.length)} message={formatMessage(allergyCount)} />
      <Footer>
        <Button label={action} onPress={() => navigation.popToTop()} />
      </Footer>
    </>
  );
}
