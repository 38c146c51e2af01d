import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {getReactionProductName} from '../../allergies/getReactionFields';
import {useAllergyPrompts} from '../../allergies/useAllergyPrompts';
import {SCHEMAS} from '../../api/generated/constants';
import {Button} from '../../components/Button';
import {useConfirmation} from '../../components/ConfirmationProvider';
import {FormTextField} from '../../components/FormTextField';
import {IconCaption} from '../../components/IconCaption';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollContent} from '../../components/ScrollContent';
import {useClient} from '../../context';
import {formatLongDate} from '../../domain/dates';
import {getSetTitle} from '../../domain/setSummary';
import {createMaxLengthRule, normalizeText} from '../../domain/text';
import {joinDetails} from '../../sets/joinDetails';
import {strings} from '../../strings';
import {ChildRecordLoader} from '../partials/ChildRecordLoader';
import {SaveFooter} from '../partials/SaveFooter';
import {useRecordForm} from '../useRecordForm';

const {reactionForm: formStrings} = strings.allergies;

const DETAILS_RULES = {
  validate: {
    isFilled: text => normalizeText(text) !== null || formStrings.required,
    isWithinLimit: createMaxLengthRule(SCHEMAS.LashSetFields.properties.reactionDetails.maxLength),
  },
};

const toFormValues = ({reactionDetails}) => ({reactionDetails: reactionDetails ?? ''});
const toFields = ({reactionDetails}) => ({reactionDetails: normalizeText(reactionDetails)});

function ReactionForm({lashSet}) {
  const {clientId, date, glue, glueBatch} = lashSet;
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const {offerAllergyFlag, offerWarningReview} = useAllergyPrompts();
  const [isNew] = useState(!lashSet.reactionDetails);
  const {control, handleSubmit, writeError, saveChanges, writeAndClose} = useRecordForm({
    entity: 'lashSet',
    record: lashSet,
    toFormValues,
    toFields,
  });

  /** A new reaction continues to the other clients who had the same bottle. */
  async function closeAfterSave() {
    await offerAllergyFlag(clientId, getReactionProductName(lashSet));
    const query = glueBatch ?? glue;
    if (isNew && query) {
      navigation.replace('RecordSearch', {query});
    } else {
      navigation.goBack();
    }
  }

  async function removeReaction() {
    if (await requestConfirmation({...formStrings.removal, icon: 'trash-can-outline', isDestructive: true})) {
      await writeAndClose(
        () => saveChanges({reactionDetails: null}),
        () => {
          navigation.goBack();
          return offerWarningReview(clientId);
        },
      );
    }
  }

  return (
    <>
      <ScrollContent>
        <ListCard>
          <ListRow
            icon="eye-outline"
            title={getSetTitle(lashSet)}
            description={joinDetails([formatLongDate(date), glue, glueBatch && formStrings.formatBatch(glueBatch)])}
          />
        </ListCard>
        <FormTextField
          control={control}
          name="reactionDetails"
          label={formStrings.label}
          placeholder={formStrings.placeholder}
          rules={DETAILS_RULES}
          autoFocus={isNew}
          multiline
        />
        <IconCaption icon="information-outline" text={formStrings.hint} />
        {!isNew && (
          <Button
            label={formStrings.remove}
            icon="trash-can-outline"
            variant="destructiveText"
            onPress={removeReaction}
          />
        )}
      </ScrollContent>
      <SaveFooter
        label={formStrings.save}
        error={writeError}
        onSave={handleSubmit(() => writeAndClose(saveChanges, closeAfterSave))}
      />
    </>
  );
}

/** Records or edits the reaction to the set `route.params.lashSetId`. */
export function ReactionFormScreen({route}) {
  const {clientId, lashSetId} = route.params;
  const client = useClient(clientId);
  return (
    <Screen>
      <ScreenHeader isModal title={formStrings.title} subtitle={client?.name} />
      <ChildRecordLoader clientId={clientId} listName="lashSets" recordId={lashSetId}>
        {lashSet => <ReactionForm lashSet={lashSet} />}
      </ChildRecordLoader>
    </Screen>
  );
}
