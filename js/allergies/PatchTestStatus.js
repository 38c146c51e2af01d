import {useNavigation} from '@react-navigation/native';
import {Chip} from '../components/Chip';
import {IconCaption} from '../components/IconCaption';
import {Notice} from '../components/Notice';
import {useToday} from '../components/useToday';
import {isRetestDue} from '../domain/allergies';
import {formatShortDate} from '../domain/dates';
import {formatPatchTest} from '../domain/setSummary';
import {strings} from '../strings';

/** @typedef {import('../domain/allergies/clientHistory').History} History */

const RESULT_APPEARANCES = {
  pending: {icon: 'timer-sand', tone: 'warning'},
  passed: {icon: 'check'},
  reacted: {icon: 'alert', tone: 'error'},
  declined: {icon: 'minus-circle-outline'},
};

/** A pending test is the retest, and a reaction matters more than one. */
function isRetestShown(records, today) {
  return isRetestDue(records, today) && !['pending', 'reacted'].includes(records.patchTests[0].result);
}

function getChipProps(records, today) {
  const {patchTestChip, retestDue} = strings.allergies;
  const [{result, date} = {}] = records.patchTests;
  if (isRetestShown(records, today)) {
    return {label: retestDue, icon: 'test-tube', tone: 'warning'};
  }
  return result in RESULT_APPEARANCES
    ? {label: patchTestChip[result](formatShortDate(date, today)), ...RESULT_APPEARANCES[result]}
    : {label: patchTestChip.none, icon: 'test-tube'};
}

/**
 * The client's latest patch test. It opens the history.
 *
 * @param {{clientId: string, records: History, isCompact?: boolean}} props
 */
export function PatchTestChip({clientId, records, isCompact}) {
  const navigation = useNavigation();
  const today = useToday();
  return (
    <Chip
      {...getChipProps(records, today)}
      isCompact={isCompact}
      onPress={() => navigation.navigate('PatchTests', {clientId})}
    />
  );
}

/**
 * The client's latest patch test in the Set editor. `ReactionNotices` shows one that the client reacted to.
 *
 * @param {{records: History}} props
 */
export function PatchTestLine({records}) {
  const today = useToday();
  const [patchTest] = records.patchTests;
  if (isRetestShown(records, today)) {
    const {retestDue, retestMessage} = strings.allergies;
    return <Notice tone="warning" icon="test-tube" title={retestDue} message={retestMessage} />;
  }
  if (!patchTest || patchTest.result === 'reacted') {
    return null;
  }
  const text = [formatPatchTest(patchTest), patchTest.productName].filter(Boolean).join(' · ');
  return <IconCaption icon="test-tube" color={RESULT_APPEARANCES[patchTest.result]?.tone} text={text} />;
}
