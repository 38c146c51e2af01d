import {chunk, partition} from 'es-toolkit';
import {Fragment, memo, useState} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {DateField} from '../../../components/DateField';
import {FormTextField} from '../../../components/FormTextField';
import {LASH_SET_FIELDS, listSectionFields} from '../../../domain/lashSetFields';
import {strings} from '../../../strings';
import {SPACING} from '../../../theme';
import {createDateRules, createFieldRules, isIntegerField} from '../formValues';
import {FieldRow} from './FieldRow';
import {Suggestions} from './Suggestions';

const COLUMN_RATIOS = [1, 1];

/** The text or integer field `name` of a set, as its definition describes it. Takes the props of `FormTextField`. */
export function SetTextField({name, ...fieldProps}) {
  const field = LASH_SET_FIELDS[name];
  return (
    <FormTextField
      name={name}
      label={field.label}
      placeholder={field.placeholder}
      suffix={field.unit}
      multiline={field.isMultiline}
      inputMode={isIntegerField(field) ? 'numeric' : 'text'}
      enterKeyHint={field.isMultiline ? undefined : 'done'}
      autoComplete="off"
      rules={createFieldRules(name)}
      {...field.inputProps}
      {...fieldProps}
    />
  );
}

function getNextKeyProps(form, nextFieldName) {
  return {enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(nextFieldName)};
}

export const StyleFields = memo(({form, recentValues, savedDate}) => {
  const {control} = form;
  const {field, fieldState} = useController({control, name: 'date', rules: createDateRules(savedDate)});
  return (
    <>
      <FieldRow widthRatios={[0, 1]}>
        <DateField
          label={LASH_SET_FIELDS.date.label}
          value={field.value}
          error={fieldState.error?.message}
          onChange={field.onChange}
        />
        <SetTextField control={control} name="styleName" />
      </FieldRow>
      <Suggestions form={form} name="styleName" values={recentValues.styleName} />
    </>
  );
});

function BatchOffer({form, batchesByGlue}) {
  const glue = useWatch({control: form.control, name: 'glue'}).trim();
  const batches = Object.hasOwn(batchesByGlue, glue) ? [batchesByGlue[glue]] : [];
  return (
    <Suggestions form={form} name="glueBatch" values={batches} formatLabel={strings.sets.editor.formatBatchOffer} />
  );
}

export const GlueFields = memo(({form, recentValues}) => (
  <>
    <FieldRow widthRatios={[3, 2]}>
      <SetTextField control={form.control} name="glue" {...getNextKeyProps(form, 'glueBatch')} />
      <SetTextField control={form.control} name="glueBatch" />
    </FieldRow>
    <Suggestions form={form} name="glue" values={recentValues.glue} />
    <BatchOffer form={form} batchesByGlue={recentValues.batchesByGlue} />
  </>
));

/** Single-line fields in pairs, then the multiline ones. */
function FieldList({form, fields, recentValues}) {
  const [paragraphFields, lineFields] = partition(fields, field => field.isMultiline);
  const orderedFields = [...lineFields, ...paragraphFields];

  function renderLineField(field) {
    const nextField = orderedFields[orderedFields.indexOf(field) + 1];
    const nextKeyProps = nextField && getNextKeyProps(form, nextField.name);
    return <SetTextField key={field.name} control={form.control} name={field.name} {...nextKeyProps} />;
  }

  return (
    <>
      {chunk(lineFields, COLUMN_RATIOS.length).map(rowFields => (
        <FieldRow key={rowFields[0].name} widthRatios={COLUMN_RATIOS}>
          {rowFields.map(renderLineField)}
        </FieldRow>
      ))}
      {paragraphFields.map(({name}) => (
        <Fragment key={name}>
          <SetTextField control={form.control} name={name} />
          <Suggestions form={form} name={name} values={recentValues[name] ?? []} />
        </Fragment>
      ))}
    </>
  );
}

/** The section `details`, then `children`, then the section `extras`, which is collapsed while it is empty. */
export function DetailFields({form, recentValues, isShown, children}) {
  const extraFields = listSectionFields('extras').filter(isShown);
  const hasExtraValue = useWatch({
    control: form.control,
    compute: values => extraFields.some(({name}) => values[name]),
  });
  const [isExpanded, setIsExpanded] = useState(false);
  // It stays expanded when the user empties the last value.
  if (hasExtraValue && !isExpanded) {
    setIsExpanded(true);
  }

  return (
    <>
      <FieldList form={form} fields={listSectionFields('details').filter(isShown)} recentValues={recentValues} />
      {children}
      {isExpanded ? (
        <FieldList form={form} fields={extraFields} recentValues={recentValues} />
      ) : (
        <Button
          isCompact
          variant="text"
          icon="plus"
          label={strings.sets.editor.formatAddFields(extraFields.map(field => field.label))}
          onPress={() => setIsExpanded(true)}
          style={styles.expandButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  expandButton: {alignSelf: 'flex-start', marginLeft: -SPACING.md},
});
