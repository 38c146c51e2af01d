import {useForm} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {SCHEMAS} from '../../api/generated/constants';
import {Button} from '../../components/Button';
import {FormTextField} from '../../components/FormTextField';
import {Notice} from '../../components/Notice';
import {Sheet} from '../../components/Sheet';
import {useSingleWrite} from '../../components/useSingleWrite';
import {createMaxLengthRule, foldText, normalizeText} from '../../domain/text';
import {strings} from '../../strings';
import {SPACING} from '../../theme';

const NAME_SCHEMA = SCHEMAS.SavedMapFields.properties.name;
const NAME_PATTERN = new RegExp(NAME_SCHEMA.pattern, 'u');

function createNameRules(otherSavedMaps) {
  const {nameRequired, nameTaken} = strings.lashMap.savedMaps;
  const otherNames = otherSavedMaps.map(savedMap => foldText(savedMap.name));
  return {
    validate: {
      required: name => NAME_PATTERN.test(name) || nameRequired,
      maxLength: createMaxLengthRule(NAME_SCHEMA.maxLength),
      unique: name => !otherNames.includes(foldText(name.trim())) || nameTaken,
    },
  };
}

function MapNameForm({initialName = '', otherSavedMaps, onSave, onDismiss}) {
  const {control, handleSubmit} = useForm({defaultValues: {name: initialName}});
  const {runWrite, writeError} = useSingleWrite();
  const submitName = handleSubmit(({name}) => runWrite(() => onSave(normalizeText(name)), onDismiss));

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
        onSubmitEditing={submitName}
      />
      {writeError && <Notice message={writeError} />}
      <View style={styles.actions}>
        <Button variant="tonal" label={strings.common.cancel} onPress={onDismiss} style={styles.action} />
        <Button label={strings.lashMap.savedMaps.submit} onPress={submitName} style={styles.action} />
      </View>
    </>
  );
}

/**
 * Asks for the name of a saved map. It closes when `onSave` resolves, and shows the error when it rejects.
 *
 * @param {object} props
 * @param {boolean} props.isVisible
 * @param {string} props.title
 * @param {string} [props.initialName]
 * @param {{name: string}[]} props.otherSavedMaps Their names are refused.
 * @param {(name: string) => Promise<unknown>} props.onSave
 * @param {() => void} props.onDismiss
 */
export function MapNameSheet({isVisible, title, onDismiss, ...formProps}) {
  return (
    <Sheet isVisible={isVisible} title={title} onDismiss={onDismiss}>
      <MapNameForm onDismiss={onDismiss} {...formProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // One row keeps Save above the keyboard on a small phone.
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  action: {flexGrow: 1},
});
