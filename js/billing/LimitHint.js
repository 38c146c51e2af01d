import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {LIMITS} from '../api/generated/constants';
import {Text} from '../components/Text';
import {Touchable} from '../components/Touchable';
import {useClientCount, useLastSetSummary, useUser} from '../context';
import {countRemainingClients, countRemainingSets} from '../domain/freeLimits';
import {strings} from '../strings';
import {MIN_TOUCH_SIZE, RADII, SPACING} from '../theme';
import {UsageMeter} from './partials/UsageMeter';

const REMAINING_CLIENTS_THRESHOLD = 1;
const REMAINING_SETS_THRESHOLD = 2;

function LimitHint({usageText, usedCount, limitCount}) {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Paywall')} style={styles.hint}>
      <UsageMeter
        usedCount={usedCount}
        limitCount={limitCount}
        style={[styles.meter, {width: limitCount * SPACING.sm}]}
      />
      <Text variant="caption" color="onSurfaceVariant" style={styles.usage}>
        {usageText}
      </Text>
      <Text variant="label" color="primary">
        {strings.billing.getPro}
      </Text>
    </Touchable>
  );
}

/** Shows "4 of 5 clients" near or past the free limit, and nothing otherwise. */
export function ClientLimitHint() {
  const {isPro} = useUser();
  const clientCount = useClientCount();
  if (countRemainingClients({isPro, clientCount}) > REMAINING_CLIENTS_THRESHOLD) {
    return null;
  }
  const usageText = strings.billing.usage.formatClients(clientCount);
  return <LimitHint usageText={usageText} usedCount={clientCount} limitCount={LIMITS.freeClientCount} />;
}

/**
 * Shows "8 of 10 sets" near or past the free limit, and nothing otherwise.
 *
 * @param {{clientId: string}} props
 */
export function SetLimitHint({clientId}) {
  const {isPro} = useUser();
  const setCount = useLastSetSummary(clientId)?.setCount ?? 0;
  if (countRemainingSets({isPro, setCount}) > REMAINING_SETS_THRESHOLD) {
    return null;
  }
  const usageText = strings.billing.usage.formatSets(setCount);
  return <LimitHint usageText={usageText} usedCount={setCount} limitCount={LIMITS.freeSetCountPerClient} />;
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'center',
    columnGap: SPACING.sm,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
  },
  meter: {gap: 2},
  usage: {flexShrink: 1},
});
