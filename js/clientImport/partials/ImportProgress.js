import {usePreventRemove} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {ProgressBar} from 'react-native-paper';
import {EmptyState} from '../../components/EmptyState';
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
      <View style={styles.container}>
        <ProgressBar aria-label={title} animatedValue={doneCount / totalCount} style={styles.bar} />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: {width: 240, height: 8},
  bar: {height: 8, borderRadius: RADII.pill},
});
