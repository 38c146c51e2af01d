import {useNavigation} from '@react-navigation/native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Footer} from '../../components/Footer';
import {getSaveErrorMessage} from '../../components/getSaveErrorMessage';
import {Notice} from '../../components/Notice';
import {strings} from '../../strings';

/** @param {{writeState: import('../useImportWrites').WriteState, onUndo: () => void}} props */
export function ImportResult({writeState: {status, clients, keptCount, error}, onUndo}) {
  const navigation = useNavigation();
  const {result, undone} = strings.clientImport;
  const allergyCount = clients.filter(client => client.hasAllergy).length;
  return (
    <>
      {status === 'saved' ? (
        <EmptyState
          icon="check"
          title={result.formatTitle(clients.length)}
          message={result.formatMessage(allergyCount)}>
          <Button label={result.undo} icon="undo" variant="text" onPress={onUndo} />
        </EmptyState>
      ) : (
        <EmptyState
          icon="undo"
          title={undone.formatTitle(clients.length - keptCount)}
          message={undone.formatMessage(keptCount)}
        />
      )}
      <Footer>
        {error && <Notice message={getSaveErrorMessage(error)} />}
        <Button label={result.action} onPress={() => navigation.popToTop()} />
      </Footer>
    </>
  );
}
