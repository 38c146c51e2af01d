import {useNavigation} from '@react-navigation/native';
import {useAllergyPrompts} from '../../allergies/useAllergyPrompts';
import {useConfirmation} from '../../components/ConfirmationProvider';
import {useToast} from '../../components/ToastProvider';
import {useAccount} from '../../context';
import {getToday} from '../../domain/dates';
import {normalizeText} from '../../domain/text';
import {strings} from '../../strings';
import {useRecordForm} from '../useRecordForm';

function toFormValues({date = getToday(), result = 'pending', productName, notes}) {
  return {date, result, productName: productName ?? '', notes: notes ?? ''};
}

function toStoredFields({date, result, productName, notes}) {
  return {date, result, productName: normalizeText(productName), notes: normalizeText(notes)};
}

/** @param {{clientId: string, patchTest?: import('../../Types').PatchTest}} options Without `patchTest`, Save creates one. */
export function usePatchTestForm({clientId, patchTest}) {
  const navigation = useNavigation();
  const {store} = useAccount();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const {offerAllergyFlag, offerWarningReview} = useAllergyPrompts();
  const {control, handleSubmit, setFocus, writeError, saveChanges, writeAndClose} = useRecordForm({
    entity: 'patchTest',
    record: patchTest ?? {},
    toFormValues,
    toFields: toStoredFields,
  });

  function writePatchTest(fields) {
    return patchTest ? saveChanges() : store.createRecord('patchTest', {clientId, ...fields});
  }

  /** Closes the form after a write that leaves the client without this test's reaction. */
  async function closeWithoutReaction() {
    navigation.goBack();
    if (patchTest?.result === 'reacted') {
      await offerWarningReview(clientId);
    }
  }

  async function closeAfterSave({result, productName}) {
    if (result === 'reacted') {
      await offerAllergyFlag(clientId, productName);
      navigation.goBack();
    } else {
      await closeWithoutReaction();
    }
  }

  async function deletePatchTest() {
    const {deletion} = strings.clients.patchTests;
    if (await requestConfirmation({...deletion, icon: 'trash-can-outline', isDestructive: true})) {
      await writeAndClose(() => store.deleteRecord('patchTest', patchTest.id), closeWithoutReaction);
    }
  }

  /** A reaction goes with its test, so both clients' warnings may need to change. */
  async function closeAfterMove(client, {result, productName}) {
    showToast(strings.clients.patchTests.formatMoved(client.name));
    if (result === 'reacted') {
      await offerAllergyFlag(client.id, productName);
    }
    await closeWithoutReaction();
  }

  async function saveAndMove(client) {
    await saveChanges();
    return store.moveRecord('patchTest', patchTest.id, client.id);
  }

  function movePatchTest(client) {
    return handleSubmit(values =>
      writeAndClose(
        () => saveAndMove(client),
        () => closeAfterMove(client, toStoredFields(values)),
      ),
    )();
  }

  const savePatchTest = handleSubmit(values =>
    writeAndClose(() => writePatchTest(toStoredFields(values)), closeAfterSave),
  );

  return {control, setFocus, writeError, savePatchTest, movePatchTest, deletePatchTest};
}
