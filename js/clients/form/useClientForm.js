import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useFreeLimits} from '../../billing/useFreeLimits';
import {useToast} from '../../components/ToastProvider';
import {useAccount} from '../../context';
import {normalizeClientFields, toClientFormValues} from '../../domain/clientFields';
import {strings} from '../../strings';
import {useRecordForm} from '../useRecordForm';

/** @typedef {import('../../Types').Client} Client */

/** @param {{client?: Client, initialValues?: Partial<Client>}} options Without `client`, Save creates one. */
export function useClientForm({client, initialValues}) {
  const navigation = useNavigation();
  const {store} = useAccount();
  const {checkClientLimit} = useFreeLimits();
  const showToast = useToast();
  const form = useRecordForm({
    entity: 'client',
    record: client ?? initialValues ?? {},
    toFormValues: toClientFormValues,
    toFields: normalizeClientFields,
  });
  const {handleSubmit, setValue, getChanges, skipDiscardConfirmation, saveChanges, writeAndClose} = form;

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

  function saveEdit({hasAllergy}, extraFields) {
    // A "No known allergies" answer predates the flag, so the client has to be asked again.
    return saveChanges({...(client.hasAllergy && !hasAllergy && {allergyCheckedDate: null}), ...extraFields});
  }

  function updateClient(values) {
    return writeAndClose(
      () => saveEdit(values),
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

  function deleteClient() {
    return writeAndClose(
      () => store.deleteRecord('client', client.id),
      () => navigation.popTo('ClientList'),
    );
  }

  function archiveClient(values) {
    return writeAndClose(
      () => saveEdit(values, {isArchived: true}),
      archivedClient => {
        showToast(strings.clients.archive.formatArchived(archivedClient.name));
        navigation.popTo('ClientList');
      },
    );
  }

  return {
    ...form,
    openDuplicate,
    deleteClient,
    saveClient: handleSubmit(client ? updateClient : createClient),
    archiveClient: handleSubmit(archiveClient),
  };
}
