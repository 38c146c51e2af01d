import {useMemo} from 'react';
import {useWatch} from 'react-hook-form';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollContent} from '../../components/ScrollContent';
import {useClient} from '../../context';
import {isLink} from '../../domain/socialProfiles';
import {strings} from '../../strings';
import {ClientTextField} from '../partials/ClientTextField';
import {DeletedClientScreen} from '../partials/DeletedClientScreen';
import {SaveFooter} from '../partials/SaveFooter';
import {useClientIndex} from '../useClientIndex';
import {useLastKnownRecord} from '../useLastKnownRecord';
import {findDuplicate} from './findDuplicate';
import {AllergyFields} from './partials/AllergyFields';
import {DeleteClientButton} from './partials/DeleteClientButton';
import {useClientForm} from './useClientForm';

/**
 * Points to a saved client with the same value in `fieldName`. It never blocks Save.
 *
 * @param {object} props
 * @param {import('react-hook-form').Control} props.control
 * @param {import('./findDuplicate').IdentifyingFieldName} props.fieldName
 * @param {(clientId: string, fieldName: string) => void} props.onOpen
 */
function DuplicateHint({control, fieldName, onOpen}) {
  const clientIndex = useClientIndex();
  const text = useWatch({control, name: fieldName});
  // Looked up only when the text changes, so that the client whom Save creates is not reported as a duplicate.
  const duplicate = useMemo(
    () => findDuplicate(clientIndex.getEntries(), fieldName, text),
    [clientIndex, fieldName, text],
  );
  if (!duplicate) {
    return null;
  }
  const {formatMessage, open} = strings.clients.duplicate;
  return (
    <Notice
      tone="primary"
      icon="account-multiple-outline"
      message={formatMessage[fieldName](duplicate.name)}
      action={{label: open, onPress: () => onOpen(duplicate.id, fieldName)}}
    />
  );
}

function ClientForm({client, initialValues}) {
  const {control, getValues, setFocus, writeError, saveClient, openDuplicate, deleteClient, archiveClient} =
    useClientForm({client, initialValues});
  const isHandleLink = useWatch({control, name: 'handle', compute: isLink});
  const {form} = strings.clients;
  const isNew = !client;

  return (
    <Screen>
      <ScreenHeader isModal title={isNew ? form.newTitle : form.editTitle} />
      <ScrollContent>
        <ClientTextField
          control={control}
          name="name"
          autoFocus={isNew}
          autoCapitalize="words"
          onSubmitEditing={() => setFocus('phone')}
        />
        {isNew && <DuplicateHint control={control} onOpen={openDuplicate} fieldName="name" />}
        <AllergyFields control={control} getValues={getValues} client={client} />
        <ClientTextField control={control} name="phone" inputMode="tel" onSubmitEditing={() => setFocus('email')} />
        {isNew && <DuplicateHint control={control} onOpen={openDuplicate} fieldName="phone" />}
        <ClientTextField
          control={control}
          name="email"
          inputMode="email"
          autoCapitalize="none"
          onSubmitEditing={() => setFocus('handle')}
        />
        {isNew && <DuplicateHint control={control} onOpen={openDuplicate} fieldName="email" />}
        <ClientTextField
          control={control}
          name="handle"
          savedClient={client}
          prefix={isHandleLink ? undefined : '@'}
          autoCapitalize="none"
          onSubmitEditing={() => setFocus('preferences')}
        />
        <ClientTextField control={control} name="preferences" multiline placeholder={form.preferencesPlaceholder} />
        <ClientTextField control={control} name="notes" multiline placeholder={form.notesPlaceholder} />
        {!isNew && <DeleteClientButton client={client} onDelete={deleteClient} onArchive={archiveClient} />}
      </ScrollContent>
      <SaveFooter label={form.save} error={writeError} onSave={saveClient} />
    </Screen>
  );
}

/** Edit client with `route.params.clientId`, and otherwise Quick add, prefilled with `route.params.initialValues`. */
export function ClientFormScreen({route}) {
  const {clientId, initialValues} = route.params ?? {};
  const client = useLastKnownRecord(useClient(clientId));
  return clientId && !client ? <DeletedClientScreen /> : <ClientForm client={client} initialValues={initialValues} />;
}
