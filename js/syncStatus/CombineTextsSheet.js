import {useEffect} from 'react';
import {useForm} from 'react-hook-form';
import {Button} from '../components/Button';
import {FormTextField} from '../components/FormTextField';
import {Notice} from '../components/Notice';
import {Sheet} from '../components/Sheet';
import {Text} from '../components/Text';
import {createMaxLengthRule, normalizeText} from '../domain/text';
import {strings} from '../strings';

// The error and Save stay in view above the keyboard.
const MAX_FIELD_HEIGHT = 160;

const {combine} = strings.syncStatus.supersededValues;

function CombineTextsForm({field, combinedText, errorMessage, onSave, onDismiss}) {
  const {control, handleSubmit, trigger} = useForm({defaultValues: {text: combinedText}, mode: 'onChange'});
  const validate = {
    hasText: text => normalizeText(text) !== null || combine.emptyError,
    fits: createMaxLengthRule(field.maxLength),
  };

  // The error says by how much the text is too long.
  useEffect(() => {
    trigger();
  }, [trigger]);

  return (
    <>
      <Text color="onSurfaceVariant">{combine.formatMessage(field.maxLength)}</Text>
      <FormTextField
        control={control}
        name="text"
        rules={{validate}}
        label={field.label}
        multiline
        maxHeight={MAX_FIELD_HEIGHT}
      />
      {errorMessage && <Notice message={errorMessage} />}
      <Button label={combine.save} onPress={handleSubmit(({text}) => onSave(normalizeText(text)))} />
      <Button label={combine.cancel} variant="tonal" onPress={onDismiss} />
    </>
  );
}

/**
 * Lets the user shorten two texts that together exceed their field's limit. Both stay stored until `onSave`.
 *
 * @param {object} props
 * @param {boolean} props.isVisible
 * @param {import('./supersededFields').ReviewField} props.field
 * @param {string} props.combinedText
 * @param {string | null} props.errorMessage
 * @param {(text: string) => void} props.onSave
 * @param {() => void} props.onDismiss
 */
export function CombineTextsSheet({isVisible, ...formProps}) {
  return (
    <Sheet isVisible={isVisible} title={combine.title} onDismiss={formProps.onDismiss}>
      {/* The key restarts the form when a sync changes either text, which the save would otherwise overwrite. */}
      <CombineTextsForm key={formProps.combinedText} {...formProps} />
    </Sheet>
  );
}
