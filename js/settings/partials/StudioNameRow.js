import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {Button} from '../../components/Button';
import {FormTextField} from '../../components/FormTextField';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {useSingleWrite} from '../../components/useSingleWrite';
import {usePreference} from '../../context';
import {createMaxLengthRule, normalizeText} from '../../domain/text';
import {strings} from '../../strings';

const MAX_NAME_LENGTH = 60;
const NAME_RULES = {validate: createMaxLengthRule(MAX_NAME_LENGTH)};

const nameStrings = strings.settings.studioName;

function StudioNameForm({initialName, onSave, onDismiss}) {
  const {control, handleSubmit} = useForm({defaultValues: {name: initialName}, mode: 'onChange'});
  const {runWrite, writeError} = useSingleWrite();
  const submitName = handleSubmit(({name}) => runWrite(() => onSave(normalizeText(name)), onDismiss));
  return (
    <>
      <Text color="onSurfaceVariant">{nameStrings.explanation}</Text>
      <FormTextField
        control={control}
        name="name"
        rules={NAME_RULES}
        label={nameStrings.label}
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submitName}
      />
      {writeError && <Notice message={writeError} />}
      <Button label={nameStrings.save} onPress={submitName} />
      <Button label={strings.common.cancel} variant="tonal" onPress={onDismiss} />
    </>
  );
}

export function StudioNameRow() {
  const [studioName, saveStudioName] = usePreference('studioName');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);
  return (
    <>
      <ListRow
        icon="storefront-outline"
        title={nameStrings.title}
        description={studioName ?? nameStrings.emptyDescription}
        hasChevron
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet isVisible={isSheetVisible} title={nameStrings.title} onDismiss={closeSheet}>
        <StudioNameForm initialName={studioName ?? ''} onSave={saveStudioName} onDismiss={closeSheet} />
      </Sheet>
    </>
  );
}
