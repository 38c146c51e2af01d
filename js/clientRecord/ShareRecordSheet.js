import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../components/Button';
import {ListRow} from '../components/ListRow';
import {Sheet} from '../components/Sheet';
import {Switch} from '../components/Switch';
import {Text} from '../components/Text';
import {strings} from '../strings';
import {SPACING} from '../theme';

/**
 * @param {import('../Types').Client} client
 * @param {import('../Types').ClientRecords} records
 * @returns {(keyof import('./renderClientRecord').NoteOptions)[]} The kinds of notes that `client` has.
 */
export function listNoteOptions(client, {lashSets}) {
  return [lashSets.some(({notes}) => notes) && 'includesSetNotes', client.notes && 'includesClientNotes'].filter(
    Boolean,
  );
}

/** Mounts with the sheet's panel, so that every share starts without notes. */
function NoteChoices({optionNames, onShare}) {
  const [options, setOptions] = useState({});
  const {message, optionLabels, confirm} = strings.clientRecord.shareSheet;
  return (
    <>
      <Text color="onSurfaceVariant">{message}</Text>
      <View style={styles.rows}>
        {optionNames.map(name => (
          <ListRow
            key={name}
            role="switch"
            aria-checked={Boolean(options[name])}
            title={optionLabels[name]}
            trailing={<Switch isOn={Boolean(options[name])} />}
            onPress={() => setOptions({...options, [name]: !options[name]})}
          />
        ))}
      </View>
      <Button label={confirm} icon="share-variant-outline" onPress={() => onShare(options)} />
    </>
  );
}

/**
 * Asks which notes go into the client record.
 *
 * @param {object} props
 * @param {string[]} props.optionNames A result of `listNoteOptions`.
 * @param {(options: import('./renderClientRecord').NoteOptions) => void} props.onShare
 */
export function ShareRecordSheet({isVisible, optionNames, onShare, onDismiss}) {
  function shareRecord(options) {
    onDismiss();
    onShare(options);
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={strings.clients.detail.shareRecord}
      icon="file-document-outline"
      onDismiss={onDismiss}>
      <NoteChoices optionNames={optionNames} onShare={shareRecord} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: {marginHorizontal: -SPACING.lg},
});
