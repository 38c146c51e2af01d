import {useCallback, useEffect, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {Button} from '../components/Button';
import {FormTextField} from '../components/FormTextField';
import {Notice} from '../components/Notice';
import {Sheet} from '../components/Sheet';
import {Text} from '../components/Text';
import {useDiscardRequest} from '../components/useDiscardConfirmation';
import {useSyncedForm} from '../components/useSyncedForm';
import {useAccount} from '../context';
import {createMaxLengthRule, normalizeText} from '../domain/text';
import {strings} from '../strings';
import {combineTexts, getCombinedMaxLength, getReviewedFields, REVIEW_FIELDS} from './supersededFields';
import {useValueReview} from './useValueReview';

// The error and Save stay in view above the keyboard.
const MAX_FIELD_HEIGHT = 160;

const {combine} = strings.syncStatus.supersededValues;

/** Follows `initialRecord` by its id while `isEnabled`. After a delete or a failed read, it keeps the last value. */
function useLatestRecord(entity, initialRecord, isEnabled) {
  const {store} = useAccount();
  const [record, setRecord] = useState(initialRecord);

  useEffect(() => {
    async function refreshRecord() {
      // The store logs a failed read.
      const storedRecord = await store.readRecord(entity, initialRecord.id).catch(() => undefined);
      setRecord(previousRecord => storedRecord ?? previousRecord);
    }

    return isEnabled ? store.subscribe(event => event.changedTableNames.has(entity) && refreshRecord()) : undefined;
  }, [store, entity, initialRecord.id, isEnabled]);

  return record;
}

function CombinedTextField({form: {control, trigger}, fieldName, label, maxLength}) {
  const combinedText = useWatch({control, name: fieldName});
  const validate = {
    hasText: text => normalizeText(text) !== null || combine.emptyError,
    fits: createMaxLengthRule(maxLength),
  };

  // The error says by how much the text is too long, whether it was typed or synced.
  useEffect(() => {
    trigger();
  }, [combinedText, trigger]);

  return (
    <FormTextField
      control={control}
      name={fieldName}
      rules={{validate}}
      label={label}
      multiline
      maxHeight={MAX_FIELD_HEIGHT}
    />
  );
}

/**
 * Lets the user shorten two texts that together exceed their field's limit. Both stay stored until Save. The sheet
 * opens when this component mounts, and asks before it closes with an edited text.
 *
 * @param {object} props
 * @param {import('../Types').Entity} props.entity
 * @param {import('../Types').StoredRecord} props.initialRecord
 * @param {{id: string, field: string, value: string}} props.supersededValue
 */
export function CombineTextsSheet({entity, initialRecord, supersededValue}) {
  const {id, field: fieldName, value} = supersededValue;
  const {label} = REVIEW_FIELDS[entity][fieldName];
  const maxLength = getCombinedMaxLength(entity, fieldName);
  const [isVisible, setIsVisible] = useState(true);
  const record = useLatestRecord(entity, initialRecord, isVisible);
  const toFormValues = useCallback(
    fields => ({[fieldName]: combineTexts(fields[fieldName] ?? '', value)}),
    [fieldName, value],
  );
  const {form, getChanges, isDirty} = useSyncedForm({record, toFormValues});
  const {saveReview, errorMessage} = useValueReview(entity, record.id, id);
  const requestDiscard = useDiscardRequest();

  async function saveText(formValues) {
    const fields = getReviewedFields(fieldName, normalizeText(formValues[fieldName]));
    if (await saveReview(fields, {...record, ...getChanges().previousValues})) {
      setIsVisible(false);
    }
  }

  async function closeSheet() {
    // The confirmation is a sheet too, so this one closes first.
    setIsVisible(false);
    if (isDirty && !(await requestDiscard(combine.discardMessage))) {
      setIsVisible(true);
    }
  }

  return (
    <Sheet isVisible={isVisible} title={combine.title} onDismiss={closeSheet}>
      <Text color="onSurfaceVariant">{combine.formatMessage(maxLength)}</Text>
      <CombinedTextField form={form} fieldName={fieldName} label={label} maxLength={maxLength} />
      {errorMessage && <Notice message={errorMessage} />}
      <Button label={combine.save} onPress={form.handleSubmit(saveText)} />
      <Button label={strings.common.cancel} variant="tonal" onPress={closeSheet} />
    </Sheet>
  );
}
