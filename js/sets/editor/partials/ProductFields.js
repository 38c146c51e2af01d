import {chunk} from 'es-toolkit';
import {memo} from 'react';
import {listSectionFields} from '../../lashSetFields';
import {FieldRow} from './FieldRow';
import {ProductWarning} from './ProductWarning';
import {SetTextField} from './SetTextField';
import {Suggestions} from './Suggestions';

const FIGURE_NAMES = listSectionFields('figures').map(field => field.name);
const FIGURE_WIDTH_RATIOS = [4, 3, 3];

export const ProductFields = memo(({form, recentValues, client, patchTests}) => {
  const {control, setFocus} = form;

  function getNextKeyProps(nextFieldName) {
    return {enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => setFocus(nextFieldName)};
  }

  return (
    <>
      <FieldRow widthRatios={[2, 1]}>
        <SetTextField control={control} name="glue" {...getNextKeyProps('durationMin')} />
        <SetTextField control={control} name="durationMin" {...getNextKeyProps('products')} />
      </FieldRow>
      <Suggestions form={form} name="glue" recentValues={recentValues} />
      <ProductWarning control={control} name="glue" client={client} patchTests={patchTests} />
      <SetTextField control={control} name="products" />
      <Suggestions form={form} name="products" recentValues={recentValues} />
      <ProductWarning control={control} name="products" client={client} patchTests={patchTests} />
      {chunk(FIGURE_NAMES, FIGURE_WIDTH_RATIOS.length).map(names => (
        <FieldRow key={names[0]} widthRatios={FIGURE_WIDTH_RATIOS}>
          {names.map(name => (
            <SetTextField
              key={name}
              control={control}
              name={name}
              {...getNextKeyProps(FIGURE_NAMES[FIGURE_NAMES.indexOf(name) + 1] ?? 'notes')}
            />
          ))}
        </FieldRow>
      ))}
      <SetTextField control={control} name="notes" />
    </>
  );
});
