import {useNavigation} from '@react-navigation/native';
import {Notice} from '../../components/Notice';
import {strings} from '../../strings';

const NAME_FIELDS = ['name', 'firstName', 'lastName'];

function LimitNotice({additionCount, remainingClientCount}) {
  const navigation = useNavigation();
  const {limit} = strings.clientImport;
  const canSelect = remainingClientCount > 0;
  return (
    <Notice
      tone="primary"
      icon="star-four-points-outline"
      title={limit.formatRemaining(remainingClientCount)}
      message={canSelect ? limit.formatChoice(additionCount) : limit.formatUpgrade(additionCount)}
      action={canSelect ? {label: limit.getPro, onPress: () => navigation.navigate('Paywall', {})} : undefined}
    />
  );
}

/** What the user has to decide or fix before confirming. */
export function PlanNotices({plan, columns, selection}) {
  const isNameColumnMissing = columns.length > 0 && columns.every(column => !NAME_FIELDS.includes(column.field));
  const unrecordedAllergyCount = plan.duplicates.filter(entry => entry.duplicate.hasUnrecordedAllergy).length;
  return (
    <>
      {isNameColumnMissing && <Notice tone="warning" message={strings.clientImport.columns.missingName} />}
      {unrecordedAllergyCount > 0 && (
        <Notice icon="alert" message={strings.clientImport.entries.formatUnrecordedAllergies(unrecordedAllergyCount)} />
      )}
      {selection.isLimited && (
        <LimitNotice additionCount={plan.additions.length} remainingClientCount={selection.remainingClientCount} />
      )}
    </>
  );
}
