import {useWatch} from 'react-hook-form';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollContent} from '../../components/ScrollContent';
import {useClient} from '../../context';
import {isLink} from '../../domain/socialProfiles';
import {strings} from '../../strings';
import {ClientTextField} from '../partials/ClientTextField';
import {DeletedClientScreen} from '../partials/DeletedClientScreen';
import {SaveFooter} from '../partials/SaveFooter';
import {useLastKnownRecord} from '../useLastKnownRecord';
import {AllergyFields} from './partials/AllergyFields';
import {DeleteClientButton} from './partials/DeleteClientButton';
import {DuplicateHint} from './partials/DuplicateHint';
import {useClientForm} from './useClientForm';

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
