import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {ProgressBar} from 'react-native-paper';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Footer} from '../../components/Footer';
import {getSaveErrorMessage} from '../../components/getSaveErrorMessage';
import {Notice} from '../../components/Notice';
import {useToast} from '../../components/ToastProvider';
import {strings} from '../../strings';
import {RADII} from '../../theme';

export function ImportProgress({status, doneCount, totalCount}) {
  const showToast = useToast();
  const {titles, formatProgress, inProgress} = strings.clientImport.saving;
  const title = titles[status];

  // A failure could not be shown once the screen is closed.
  usePreventRemove(true, () => showToast(inProgress));

  return (
    <EmptyState
      icon={status === 'saving' ? 'tray-arrow-down' : 'undo'}
      title={title}
      message={formatProgress(doneCount, totalCount)}>
      <View style={styles.progressTrack}>
        <ProgressBar aria-label={title} animatedValue={doneCount / totalCount} style={styles.progressBar} />
      </View>
    </EmptyState>
  );
}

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

const styles = StyleSheet.create({
  progressTrack: {width: 240, height: 8},
  progressBar: {height: 8, borderRadius: RADII.pill},
});
