import {chunk, partition} from 'es-toolkit';
import {Fragment, memo, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {listSectionFields} from '../../../domain/lashSetFields';
import {strings} from '../../../strings';
import {SPACING} from '../../../theme';
import {FieldRow} from './FieldRow';
import {SetTextField} from './SetTextField';
import {Suggestions} from './Suggestions';

const COLUMN_RATIOS = [1, 1];

function getNextKeyProps(form, nextFieldName) {
  return {enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(nextFieldName)};
}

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
