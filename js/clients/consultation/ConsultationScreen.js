import {useNavigation} from '@react-navigation/native';
import {xor} from 'es-toolkit';
import {useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {ChipRow} from '../../components/ChipRow';
import {Field} from '../../components/Field';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollContent} from '../../components/ScrollContent';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Text} from '../../components/Text';
import {useClient} from '../../context';
import {CLIENT_FIELDS, normalizeClientFields, toClientFormValues} from '../../domain/clientFields';
import {FormPhotosCard} from '../../photos/FormPhotosCard';
import {strings} from '../../strings';
import {SPACING} from '../../theme';
import {ClientTextField} from '../partials/ClientTextField';
import {DeletedClientScreen} from '../partials/DeletedClientScreen';
import {SaveFooter} from '../partials/SaveFooter';
import {useLastKnownRecord} from '../useLastKnownRecord';
import {useRecordForm} from '../useRecordForm';
import {ConsultationDates} from './partials/ConsultationDates';

const {consultation} = strings.clients;

/** @typedef {import('react-hook-form').Control} Control */

/** @param {{control: Control}} props */
function HealthConditionChips({control}) {
  const {field} = useController({control, name: 'healthConditions'});
  const {label, optionLabels} = CLIENT_FIELDS.healthConditions;
  return (
    <ChipRow isWrapped role="group" aria-label={label}>
      {Object.entries(optionLabels).map(([condition, conditionLabel]) => (
        <Chip
          key={condition}
          role="checkbox"
          label={conditionLabel}
          isSelected={field.value.includes(condition)}
          onPress={() => field.onChange(xor(field.value, [condition]))}
        />
      ))}
    </ChipRow>
  );
}

/** @param {{control: Control, name: keyof typeof CLIENT_FIELDS}} props Pressing the selected chip clears the field. */
function OptionalChoiceField({control, name}) {
  const {field} = useController({control, name});
  const {label, optionLabels} = CLIENT_FIELDS[name];
  return (
    <Field label={label}>
      <ChipRow isWrapped role="radiogroup" aria-label={label}>
        {Object.entries(optionLabels).map(([option, optionLabel]) => (
          <Chip
            key={option}
            label={optionLabel}
            isSelected={option === field.value}
            onPress={() => field.onChange(option === field.value ? null : option)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

/** @param {{control: Control}} props */
function PhotoConsentField({control}) {
  const {field} = useController({control, name: 'hasPhotoConsent'});
  const {label, format} = CLIENT_FIELDS.hasPhotoConsent;
  const options = [true, false, null].map(value => ({value, label: format(value)}));
  return (
    <Field label={label}>
      <SegmentedControl canWrap label={label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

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
