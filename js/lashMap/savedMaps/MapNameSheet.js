import {useRef} from 'react';
import {useForm} from 'react-hook-form';
import {SCHEMAS} from '../../api/generated/constants';
import {Button} from '../../components/Button';
import {FormTextField} from '../../components/FormTextField';
import {getSaveErrorMessage} from '../../components/getSaveErrorMessage';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {createMaxLengthRule, foldText, normalizeText} from '../../domain/text';
import {strings} from '../../strings';

function createNameRules(otherSavedMaps) {
  const {nameRequired, nameTaken} = strings.lashMap.savedMaps;
  const otherNames = otherSavedMaps.map(savedMap => foldText(savedMap.name));
  return {
    validate: {
      required: name => normalizeText(name) !== null || nameRequired,
      maxLength: createMaxLengthRule(SCHEMAS.SavedMapFields.properties.name.maxLength),
      unique: name => !otherNames.includes(foldText(name.trim())) || nameTaken,
    },
  };
}

function MapNameForm({initialName = '', otherSavedMaps, onSave, onDismiss}) {
  const {control, handleSubmit, setError} = useForm({defaultValues: {name: initialName}});
  // Stays true after a successful save, because the button can still be pressed while the sheet closes.
  const isSubmittedRef = useRef(false);

  async function saveName({name}) {
    if (isSubmittedRef.current) {
      return;
    }
    isSubmittedRef.current = true;
    try {
      await onSave(normalizeText(name));
      onDismiss();
    } catch (error) {
      isSubmittedRef.current = false;
      setError('name', {message: getSaveErrorMessage(error)});
    }
  }

  return (
    <>
      <FormTextField
        autoFocus
        control={control}
        name="name"
        rules={createNameRules(otherSavedMaps)}
        label={strings.lashMap.savedMaps.name}
        placeholder={strings.lashMap.savedMaps.namePlaceholder}
        returnKeyType="done"
        onSubmitEditing={handleSubmit(saveName)}
      />
      <Button label={strings.lashMap.savedMaps.submit} onPress={handleSubmit(saveName)} />
      <Button variant="tonal" label={strings.common.cancel} onPress={onDismiss} />
    </>
  );
}

/**
 * Asks for the name of a saved map. It closes when `onSave` resolves, and shows the error when it rejects.
 *
 * @param {object} props
 * @param {boolean} props.isVisible
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {string} [props.initialName]
 * @param {{name: string}[]} props.otherSavedMaps Their names are refused.
 * @param {(name: string) => Promise<unknown>} props.onSave
 * @param {() => void} props.onDismiss
 */
export function MapNameSheet({isVisible, title, message, onDismiss, ...formProps}) {
  return (
    <Sheet isVisible={isVisible} title={title} onDismiss={onDismiss}>
      {message && <Text color="onSurfaceVariant">{message}</Text>}
      <MapNameForm onDismiss={onDismiss} {...formProps} />
    </Sheet>
  );
}
