import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useFreeLimits} from '../../billing/useFreeLimits';
import {useConfirmation} from '../../components/ConfirmationProvider';
import {useToast} from '../../components/ToastProvider';
import {useAccount, usePlatform} from '../../context';
import {normalizeClientFields, toClientFormValues} from '../../domain/clientFields';
import {strings} from '../../strings';
import {useRecordForm} from '../useRecordForm';

function createDeleteConfirmation(client, {lashSets, patchTests, photosBySetId}) {
  const {deletion} = strings.clients;
  return {
    icon: 'trash-can-outline',
    title: deletion.formatTitle(client.name),
    message: deletion.formatMessage({
      setCount: lashSets.length,
      photoCount: [...photosBySetId.values()].flat().length,
      patchTestCount: patchTests.length,
    }),
    confirmLabel: deletion.action,
    cancelLabel: deletion.cancel,
    isDestructive: true,
  };
}

/** @typedef {import('../../Types').Client} Client */

/** @param {{client?: Client, initialValues?: Partial<Client>}} options Without `client`, Save creates one. */
export function useClientForm({client, initialValues}) {
  const navigation = useNavigation();
  const {store} = useAccount();
  const {logger} = usePlatform();
  const {checkClientLimit} = useFreeLimits();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const {
    control,
    handleSubmit,
    setFocus,
    setValue,
    getChanges,
    skipDiscardConfirmation,
    writeError,
    saveChanges,
    writeAndClose,
  } = useRecordForm({
    entity: 'client',
    record: client ?? initialValues ?? {},
    toFormValues: toClientFormValues,
    toFields: normalizeClientFields,
  });

  // The user turned the flag off for the details on screen, so details that arrive later turn it on again.
  useEffect(() => {
    if (client?.hasAllergy) {
      setValue('hasAllergy', true);
    }
  }, [client?.hasAllergy, client?.allergyDetails, setValue]);

  async function createClient(values) {
    // A tap on the closing form must not count the client that it just created against the limit.
    if (navigation.isFocused() && checkClientLimit()) {
      await writeAndClose(
        () => store.createRecord('client', normalizeClientFields(values)),
        createdClient => navigation.replace('ClientDetail', {clientId: createdClient.id}),
      );
    }
  }

  async function updateClient({hasAllergy}) {
    // A "No known allergies" answer predates the flag, so the client has to be asked again.
    const extraFields = client.hasAllergy && !hasAllergy ? {allergyCheckedDate: null} : {};
    await writeAndClose(
      () => saveChanges(extraFields),
      () => navigation.goBack(),
    );
  }

  /** Leaves the form, so that no half-filled copy of the client stays under the client's page. */
  function openDuplicate(clientId, matchedFieldName) {
    if (Object.keys(getChanges().changedValues).every(fieldName => fieldName === matchedFieldName)) {
      skipDiscardConfirmation();
    }
    navigation.replace('ClientDetail', {clientId});
  }

  async function deleteClient() {
    let clientRecords;
    try {
      clientRecords = await store.readClientRecords(client.id);
    } catch (error) {
      logger.logError('count records before deleting a client', error);
      showToast(strings.clients.detail.readFailed);
      return;
    }
    if (await requestConfirmation(createDeleteConfirmation(client, clientRecords))) {
      await writeAndClose(
        () => store.deleteRecord('client', client.id),
        () => navigation.popTo('ClientList'),
      );
    }
  }

  return {
    control,
    setFocus,
    writeError,
    saveClient: handleSubmit(client ? updateClient : createClient),
    openDuplicate,
    deleteClient,
  };
}
