import {useNavigation} from '@react-navigation/native';
import {Notice} from '../components/Notice';
import {formatLongDate} from '../domain/dates';
import {strings} from '../strings';
import {listSupersededValues} from './supersededFields';

const {title, recordFormatters} = strings.syncStatus.supersededValues;

/**
 * Leads from a client's page to the newest set, or else patch test, that has superseded values.
 *
 * @param {{clientId: string, records: import('../Types').ClientRecords}} props
 */
export function SupersededRecordNotice({clientId, records}) {
  const navigation = useNavigation();
  const lashSet = records.lashSets.find(record => listSupersededValues('lashSet', record).length > 0);
  const patchTest = records.patchTests.find(record => listSupersededValues('patchTest', record).length > 0);
  if (!lashSet && !patchTest) {
    return null;
  }

  const formatRecord = lashSet ? recordFormatters.lashSet : recordFormatters.patchTest;
  const openRecord = () =>
    lashSet
      ? navigation.navigate('SetDetail', {clientId, lashSetId: lashSet.id})
      : navigation.navigate('PatchTests', {clientId});
  return (
    <Notice
      tone="warning"
      icon="tablet-cellphone"
      title={title}
      message={formatRecord(formatLongDate((lashSet ?? patchTest).date))}
      action={{label: strings.syncStatus.recoveryActions.review, onPress: openRecord}}
    />
  );
}
