import {useState} from 'react';
import {useController} from 'react-hook-form';
import {SCHEMAS} from '../../api/generated/constants';
import {Button} from '../../components/Button';
import {DateField} from '../../components/DateField';
import {Field} from '../../components/Field';
import {FormTextField} from '../../components/FormTextField';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollContent} from '../../components/ScrollContent';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useClient, useClientCount} from '../../context';
import {createMaxLengthRule} from '../../domain/text';
import {strings} from '../../strings';
import {RejectionNotice} from '../../syncStatus/RejectionNotice';
import {ClientPickerSheet} from '../ClientPickerSheet';
import {ChildRecordLoader} from '../partials/ChildRecordLoader';
import {SaveFooter} from '../partials/SaveFooter';
import {usePatchTestForm} from './usePatchTestForm';

const {patchTests: patchTestStrings} = strings.clients;
const {properties} = SCHEMAS.PatchTestFields;

const RESULT_OPTIONS = properties.result.enum.map(result => ({value: result, label: patchTestStrings.results[result]}));
const PRODUCT_NAME_RULES = {validate: createMaxLengthRule(properties.productName.maxLength)};
const NOTES_RULES = {validate: createMaxLengthRule(properties.notes.maxLength)};

/** @param {{control: import('react-hook-form').Control, setFocus: (fieldName: string) => void}} props */
function PatchTestFields({control, setFocus}) {
  const dateField = useController({control, name: 'date'}).field;
  const resultField = useController({control, name: 'result'}).field;
  const {fields, productPlaceholder, notesPlaceholder} = patchTestStrings;

  return (
    <>
      <DateField label={fields.date} value={dateField.value} onChange={dateField.onChange} />
      <Field label={fields.result}>
        <SegmentedControl
          canWrap
          label={fields.result}
          options={RESULT_OPTIONS}
          value={resultField.value}
          onChange={resultField.onChange}
        />
      </Field>
      <FormTextField
        control={control}
        name="productName"
        label={fields.productName}
        placeholder={productPlaceholder}
        rules={PRODUCT_NAME_RULES}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('notes')}
      />
      <FormTextField
        control={control}
        name="notes"
        label={fields.notes}
        placeholder={notesPlaceholder}
        rules={NOTES_RULES}
        multiline
      />
    </>
  );
}

function PatchTestForm({clientId, patchTest}) {
  const {control, setFocus, writeError, savePatchTest, movePatchTest, deletePatchTest} = usePatchTestForm({
    clientId,
    patchTest,
  });
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const clientCount = useClientCount();
  return (
    <>
      <ScrollContent>
        {patchTest && <RejectionNotice recordId={patchTest.id} />}
        <PatchTestFields control={control} setFocus={setFocus} />
        {patchTest && clientCount > 1 && (
          <Button
            label={patchTestStrings.move}
            icon="account-arrow-right-outline"
            variant="text"
            onPress={() => setIsPickerVisible(true)}
          />
        )}
        {patchTest && (
          <Button
            label={patchTestStrings.delete}
            icon="trash-can-outline"
            variant="destructiveText"
            onPress={deletePatchTest}
          />
        )}
      </ScrollContent>
      <ClientPickerSheet
        isVisible={isPickerVisible}
        title={patchTestStrings.moveTitle}
        excludedClientId={clientId}
        onSelect={movePatchTest}
        onDismiss={() => setIsPickerVisible(false)}
      />
      <SaveFooter label={patchTestStrings.save} error={writeError} onSave={savePatchTest} />
    </>
  );
}

/** Edits the patch test `route.params.patchTestId`, or adds one to the client `route.params.clientId`. */
export function PatchTestFormScreen({route}) {
  const {clientId, patchTestId} = route.params;
  const client = useClient(clientId);
  return (
    <Screen>
      <ScreenHeader
        isModal
        title={patchTestId ? patchTestStrings.editTitle : patchTestStrings.newTitle}
        subtitle={client?.name}
      />
      {patchTestId ? (
        <ChildRecordLoader clientId={clientId} listName="patchTests" recordId={patchTestId}>
          {patchTest => <PatchTestForm clientId={clientId} patchTest={patchTest} />}
        </ChildRecordLoader>
      ) : (
        <PatchTestForm clientId={clientId} />
      )}
    </Screen>
  );
}
