import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollContent} from '../../components/ScrollContent';
import {Text} from '../../components/Text';
import {useClient} from '../../context';
import {normalizeClientFields, toClientFormValues} from '../../domain/clientFields';
import {FormPhotosCard} from '../../photos/FormPhotosCard';
import {strings} from '../../strings';
import {SPACING} from '../../theme';
import {ClientTextField} from '../partials/ClientTextField';
import {DeletedClientScreen} from '../partials/DeletedClientScreen';
import {SaveFooter} from '../partials/SaveFooter';
import {useLastKnownRecord} from '../useLastKnownRecord';
import {useRecordForm} from '../useRecordForm';
import {HealthConditionChips, OptionalChoiceField, PhotoConsentField} from './partials/ChoiceFields';
import {ConsultationDates} from './partials/ConsultationDates';

const {consultation} = strings.clients;

function Section({title, children}) {
  return (
    <Card style={styles.section}>
      <Text role="heading" variant="cardTitle">
        {title}
      </Text>
      {children}
    </Card>
  );
}

function ConsultationForm({client}) {
  const navigation = useNavigation();
  const {control, handleSubmit, writeError, saveChanges, writeAndClose} = useRecordForm({
    entity: 'client',
    record: client,
    toFormValues: toClientFormValues,
    toFields: normalizeClientFields,
  });
  const saveConsultation = handleSubmit(() => writeAndClose(saveChanges, () => navigation.goBack()));

  return (
    <Screen>
      <ScreenHeader isModal title={consultation.title} subtitle={client.name} />
      <ScrollContent>
        <Section title={consultation.health}>
          <HealthConditionChips control={control} />
          <ClientTextField
            control={control}
            name="healthDetails"
            multiline
            placeholder={consultation.healthDetailsPlaceholder}
          />
        </Section>
        <ConsultationDates control={control} client={client} />
        <PhotoConsentField control={control} />
        <FormPhotosCard clientId={client.id} />
        <Section title={consultation.eyesAndLashes}>
          <OptionalChoiceField control={control} name="eyeShape" />
          <OptionalChoiceField control={control} name="lashCondition" />
        </Section>
      </ScrollContent>
      <SaveFooter label={consultation.save} error={writeError} onSave={saveConsultation} />
    </Screen>
  );
}

/** The health, consent and signed forms of the client `route.params.clientId`. All of it is optional. */
export function ConsultationScreen({route}) {
  const client = useLastKnownRecord(useClient(route.params.clientId));
  return client ? <ConsultationForm client={client} /> : <DeletedClientScreen />;
}

const styles = StyleSheet.create({
  section: {gap: SPACING.sm, paddingBottom: SPACING.lg},
});
