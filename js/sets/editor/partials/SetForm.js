import {AllergyBanner} from '../../../components/AllergyBanner';
import {Button} from '../../../components/Button';
import {FirstSyncNotice} from '../../../syncStatus/FirstSyncProgress';
import {Footer} from '../../../components/Footer';
import {IconButton} from '../../../components/IconButton';
import {Notice} from '../../../components/Notice';
import {ScrollContent} from '../../../components/ScrollContent';
import {useRecentValues} from '../../../context';
import {SetPhotosField} from '../../../photos/SetPhotosField';
import {strings} from '../../../strings';
import {useDeleteLashSet} from '../../useDeleteLashSet';
import {useSetForm} from '../useSetForm';
import {EditorScreen} from './EditorScreen';
import {MapCard} from './MapCard';
import {ProductFields} from './ProductFields';
import {ProductWarningSummary} from './ProductWarning';
import {SafetyLines} from './SafetyLines';
import {StyleFields} from './StyleFields';

export function SetForm({client, records, lashSetId, initialFields}) {
  const {form, isImportingPhotos, setIsImportingPhotos, writeError, saveDraft, submitForm, closeEditor} = useSetForm({
    clientId: client.id,
    lashSetId,
    initialFields,
  });
  const recentValues = useRecentValues();
  const deleteLashSet = useDeleteLashSet();
  const {control} = form;
  const {patchTests} = records;
  const savedSet = lashSetId ? initialFields : null;
  const savedPhotos = records.photosBySetId.get(lashSetId) ?? [];

  async function handleDelete() {
    if (await deleteLashSet(savedSet, savedPhotos.length)) {
      closeEditor();
    }
  }

  const deleteButton = savedSet && (
    <IconButton icon="trash-can-outline" label={strings.sets.editor.delete} onPress={handleDelete} />
  );
  return (
    <EditorScreen client={client} isNew={!savedSet} actions={deleteButton}>
      <AllergyBanner client={client} />
      <ScrollContent>
        <FirstSyncNotice />
        <SafetyLines client={client} patchTest={patchTests[0]} />
        <StyleFields form={form} recentValues={recentValues} savedDate={savedSet?.date} />
        <MapCard control={control} ensureDraft={saveDraft} />
        <SetPhotosField savedPhotos={savedPhotos} ensureDraft={saveDraft} onImportingChange={setIsImportingPhotos} />
        <ProductFields form={form} recentValues={recentValues} client={client} patchTests={patchTests} />
      </ScrollContent>
      <Footer>
        {writeError && <Notice message={writeError} />}
        <ProductWarningSummary control={control} client={client} patchTests={patchTests} />
        <Button label={strings.sets.editor.save} isLoading={isImportingPhotos} onPress={submitForm} />
      </Footer>
    </EditorScreen>
  );
}
