import {memo} from 'react';
import {FieldRow} from './FieldRow';
import {ProductWarning} from './ProductWarning';
import {SetTextField} from './SetTextField';
import {Suggestions} from './Suggestions';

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
      <SetTextField control={control} name="products" multiline />
      <Suggestions form={form} name="products" recentValues={recentValues} />
      <ProductWarning control={control} name="products" client={client} patchTests={patchTests} />
      <FieldRow widthRatios={[4, 3, 3]}>
        <SetTextField
          control={control}
          name="glueBatch"
          autoCapitalize="characters"
          autoCorrect={false}
          {...getNextKeyProps('humidityPercent')}
        />
        <SetTextField control={control} name="humidityPercent" {...getNextKeyProps('retentionPercent')} />
        <SetTextField control={control} name="retentionPercent" {...getNextKeyProps('notes')} />
      </FieldRow>
      <SetTextField control={control} name="notes" multiline />
    </>
  );
});
