import {zipObject} from 'es-toolkit';
import {memo} from 'react';
import {useWatch} from 'react-hook-form';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {AllergyBanner} from '../../../allergies/AllergyBanner';
import {PatchTestLine} from '../../../allergies/PatchTestStatus';
import {ReactionNotices} from '../../../allergies/ReactionNotices';
import {FirstUseNotice, SetWarnings, SetWarningSummary} from '../../../allergies/SetWarnings';
import {AllergyCheckLine} from '../../../components/AllergyCheckLine';
import {Button} from '../../../components/Button';
import {Footer} from '../../../components/Footer';
import {IconButton} from '../../../components/IconButton';
import {NoteQuote} from '../../../components/NoteQuote';
import {Notice} from '../../../components/Notice';
import {useIsLargeText} from '../../../components/Screen';
import {ScrollContent} from '../../../components/ScrollContent';
import {useToday} from '../../../components/useToday';
import {useRecentValues} from '../../../context';
import {listHealthLabels} from '../../../domain/consultation';
import {LASH_SET_FIELDS} from '../../../domain/lashSetFields';
import {formatSetAge, isLift} from '../../../domain/setSummary';
import {SetPhotosField} from '../../../photos/SetPhotosField';
import {strings} from '../../../strings';
import {FirstSyncNotice} from '../../../syncStatus/FirstSyncProgress';
import {joinDetails} from '../../joinDetails';
import {useDeleteLashSet} from '../../useDeleteLashSet';
import {createFieldsToSave, isFieldKept, listDroppedFields} from '../formValues';
import {useSetForm} from '../useSetForm';
import {EditorScreen} from './EditorScreen';
import {LiftCard, TintCard} from './LiftFields';
import {MapCard} from './MapCard';
import {DetailFields, GlueFields, SetTextField, StyleFields} from './SetTextFields';
import {TypeFields} from './TypeFields';

const WARNING_FIELD_NAMES = ['type', 'visitType', 'styleName', 'glue', 'products', 'map', 'lift', 'tint'];

/** What to know before starting: safety first, then the note of `lastSet` and the client's preferences. */
const ClientReminders = memo(({client, records, lastSet}) => {
  const today = useToday();
  const healthText = joinDetails(listHealthLabels(client, today));
  const {formatLastTime, preferences} = strings.sets.editor;
  return (
    <>
      <ReactionNotices records={records} />
      <AllergyCheckLine client={client} records={records} />
      {healthText !== '' && <Notice tone="neutral" icon="clipboard-pulse-outline" message={healthText} />}
      <PatchTestLine records={records} />
      {lastSet?.notes && <NoteQuote label={formatLastTime(formatSetAge(lastSet.date, today))} text={lastSet.notes} />}
      {client.preferences && <NoteQuote label={preferences} text={client.preferences} />}
    </>
  );
});

/** Renders `Warning` for the values that a save would keep, as they are typed, without rendering the rest of the form. */
function LiveWarning({Warning, control, savedSet, ...warningProps}) {
  const formValues = zipObject(WARNING_FIELD_NAMES, useWatch({control, name: WARNING_FIELD_NAMES}));
  const lashSet = {id: savedSet?.id, ...createFieldsToSave(formValues, savedSet)};
  return <Warning lashSet={lashSet} {...warningProps} />;
}

/** Hidden while the user types with large text, when it would cover the focused field. */
function FooterWarning(warningProps) {
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const isLargeText = useIsLargeText();
  return isKeyboardVisible && isLargeText ? null : <LiveWarning Warning={SetWarningSummary} {...warningProps} />;
}

/** Names the values that the selected type or visit type hides, and that a save therefore removes. */
function DroppedFieldsNotice({control, savedSet}) {
  // The visit type is left out, because every new set has one by default.
  const labels = useWatch({
    control,
    compute: formValues =>
      listDroppedFields(formValues, savedSet)
        .filter(field => field.name !== 'visitType')
        .map(field => field.label),
  });
  return labels.length > 0 && <Notice tone="warning" message={strings.sets.editor.formatDroppedFields(labels)} />;
}

/**
 * @param {object} props
 * @param {import('../../../Types').Client} props.client
 * @param {import('../../../Types').ClientRecords} props.records
 * @param {Partial<import('../../../Types').LashSet>} props.baseSet The saved set, or the initial fields of a new one.
 * @param {string} [props.repeatSetId] The set that a new set repeats.
 */
export function SetForm({client, records, baseSet, repeatSetId}) {
  const {
    form,
    isImportingPhotos,
    setIsImportingPhotos,
    writeError,
    getDraftValues,
    saveDraft,
    submitForm,
    closeEditor,
  } = useSetForm({clientId: client.id, baseSet, repeatSetId});
  const recentValues = useRecentValues();
  const deleteLashSet = useDeleteLashSet();
  const {control} = form;
  const [type, visitType] = useWatch({control, name: ['type', 'visitType']});
  const savedSet = baseSet.id ? baseSet : null;
  const savedPhotos = records.photosBySetId.get(baseSet.id) ?? [];
  const isShown = field => isFieldKept(field, {type, visitType}, savedSet);
  const warningProps = {control, client, records, savedSet};

  const deleteButton = savedSet && (
    <IconButton
      icon="trash-can-outline"
      label={strings.sets.editor.delete}
      onPress={() => deleteLashSet(savedSet, savedPhotos.length, closeEditor)}
    />
  );
  const glueFields = (
    <>
      <GlueFields form={form} recentValues={recentValues} />
      <LiveWarning Warning={SetWarnings} placement="glue" {...warningProps} />
      <LiveWarning Warning={FirstUseNotice} {...warningProps} />
    </>
  );
  return (
    <EditorScreen client={client} isNew={!savedSet} actions={deleteButton}>
      <AllergyBanner client={client} />
      <ScrollContent>
        <FirstSyncNotice />
        <ClientReminders client={client} records={records} lastSet={savedSet ? null : records.lashSets[0]} />
        <StyleFields form={form} recentValues={recentValues} savedDate={savedSet?.date} />
        <TypeFields form={form} earlierSets={repeatSetId ? records.lashSets : null} />
        <LiveWarning Warning={SetWarnings} placement="treatment" {...warningProps} />
        <DroppedFieldsNotice control={control} savedSet={savedSet} />
        {isShown(LASH_SET_FIELDS.lift) && <LiftCard control={control} isRemovable={!isLift({type})} />}
        {isShown(LASH_SET_FIELDS.tint) && <TintCard control={control} />}
        {isShown(LASH_SET_FIELDS.map) && <MapCard control={control} getDraftValues={getDraftValues} />}
        {!isLift({type}) && glueFields}
        <SetTextField control={control} name="notes" />
        <SetPhotosField savedPhotos={savedPhotos} ensureDraft={saveDraft} onImportingChange={setIsImportingPhotos} />
        {isLift({type}) && glueFields}
        <DetailFields form={form} recentValues={recentValues} isShown={isShown}>
          <LiveWarning Warning={SetWarnings} placement="products" {...warningProps} />
        </DetailFields>
      </ScrollContent>
      <Footer>
        {writeError && <Notice message={writeError} />}
        <FooterWarning {...warningProps} />
        <Button label={strings.sets.editor.save} isLoading={isImportingPhotos} onPress={submitForm} />
      </Footer>
    </EditorScreen>
  );
}
