import {Button} from '../components/Button';
import {Footer} from '../components/Footer';
import {LoadingState} from '../components/LoadingState';
import {Screen} from '../components/Screen';
import {ScreenHeader} from '../components/ScreenHeader';
import {strings} from '../strings';
import {FileError} from './partials/FileError';
import {ImportIntro} from './partials/ImportIntro';
import {ImportPreview} from './partials/ImportPreview';
import {useImportFile} from './useImportFile';

export function ClientImportScreen() {
  const {status, source, error, pickFile} = useImportFile();
  const {title, reading, chooseFile, chooseAnotherFile} = strings.clientImport;
  return (
    <Screen>
      <ScreenHeader title={title} />
      {status === 'idle' && <ImportIntro />}
      {status === 'reading' && <LoadingState title={reading} />}
      {status === 'failed' && <FileError error={error} />}
      {status === 'ready' && <ImportPreview key={source.id} source={source} onChangeFile={pickFile} />}
      {(status === 'idle' || status === 'failed') && (
        <Footer>
          <Button icon="folder-open-outline" label={error ? chooseAnotherFile : chooseFile} onPress={pickFile} />
        </Footer>
      )}
    </Screen>
  );
}
