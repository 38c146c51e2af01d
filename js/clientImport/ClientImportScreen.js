import {useState} from 'react';
import {Button} from '../components/Button';
import {EmptyState} from '../components/EmptyState';
import {Footer} from '../components/Footer';
import {ListCard} from '../components/ListCard';
import {ListRow} from '../components/ListRow';
import {LoadingState} from '../components/LoadingState';
import {Screen} from '../components/Screen';
import {ScreenHeader} from '../components/ScreenHeader';
import {ScrollContent} from '../components/ScrollContent';
import {Text} from '../components/Text';
import {useAccount, useIsFirstSync, usePlatform} from '../context';
import {strings} from '../strings';
import {FirstSyncState} from '../syncStatus/FirstSyncProgress';
import {ImportError, MAX_CLIENT_COUNT, MAX_FILE_SIZE_MB} from './file/ImportError';
import {readImportFile} from './file/readImportFile';
import {ImportPreview} from './partials/ImportPreview';

/** `status` is idle, reading, failed or ready. Cancelling the picker keeps the previous state. */
function useImportFile() {
  const {documentPicker, logger} = usePlatform();
  const {syncEngine} = useAccount();
  const [state, setState] = useState({status: 'idle'});

  async function pickFile() {
    try {
      const file = await documentPicker.pickFile();
      if (file) {
        setState({status: 'reading'});
        // Clients that another device has added must be known before the duplicates are.
        syncEngine.requestSync();
        setState({status: 'ready', source: {fileName: file.name, ...(await readImportFile(file))}});
      }
    } catch (error) {
      if (!(error instanceof ImportError)) {
        logger.logError('read import file', error);
      }
      setState({status: 'failed', error});
    }
  }

  return {...state, pickFile};
}

function ImportIntro() {
  const {intro} = strings.clientImport;
  return (
    <ScrollContent>
      <Text role="heading" variant="screenTitle">
        {intro.title}
      </Text>
      <Text color="onSurfaceVariant">{intro.message}</Text>
      <ListCard title={intro.sourcesTitle}>
        <ListRow icon="storefront-outline" {...intro.bookingApp} />
        <ListRow icon="contacts-outline" {...intro.contacts} />
        <ListRow icon="table-large" {...intro.spreadsheet} />
        <ListRow icon="folder-zip-outline" {...intro.ownExport} />
      </ListCard>
    </ScrollContent>
  );
}

function FileError({error}) {
  const describeError = strings.clientImport.errors[error instanceof ImportError ? error.code : 'read_failed'];
  const {title, message} = describeError({
    maxSizeMb: MAX_FILE_SIZE_MB,
    maxClientCount: MAX_CLIENT_COUNT,
    rowNumber: error.rowNumber,
  });
  return <EmptyState icon="file-alert-outline" tone="warning" title={title} message={message} />;
}

export function ClientImportScreen() {
  const {status, source, error, pickFile} = useImportFile();
  const isFirstSync = useIsFirstSync();
  const {title, reading, chooseFile, chooseAnotherFile} = strings.clientImport;
  return (
    <Screen>
      <ScreenHeader title={title} />
      {status === 'idle' && <ImportIntro />}
      {status === 'reading' && <LoadingState title={reading} />}
      {status === 'failed' && <FileError error={error} />}
      {status === 'ready' &&
        (isFirstSync ? <FirstSyncState /> : <ImportPreview source={source} onChangeFile={pickFile} />)}
      {(status === 'idle' || status === 'failed') && (
        <Footer>
          <Button icon="folder-open-outline" label={error ? chooseAnotherFile : chooseFile} onPress={pickFile} />
        </Footer>
      )}
    </Screen>
  );
}
