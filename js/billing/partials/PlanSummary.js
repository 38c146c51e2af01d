import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {LIMITS} from '../../api/generated/constants';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {useIsLargeText} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useClientCount, useUser} from '../../context';
import {strings} from '../../strings';
import {SPACING} from '../../theme';
import {usePaymentOutcome} from '../purchaseHooks';
import {OutcomeNotice} from './OutcomeNotice';
import {UsageMeter} from './UsageMeter';

const {plan, usage} = strings.billing;

function PlanHeading({name, usageText, children}) {
  return (
    <View style={useIsLargeText() ? styles.stackedHeading : styles.heading}>
      <View style={styles.title}>
        <Text role="heading" variant="cardTitle">
          {name}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {usageText}
        </Text>
      </View>
      {children}
    </View>
  );
}

export function PlanSummary() {
  const navigation = useNavigation();
  const {isPro} = useUser();
  const clientCount = useClientCount();
  const paymentOutcome = usePaymentOutcome();

  if (isPro) {
    return (
      <View style={styles.summary}>
        <PlanHeading name={plan.pro} usageText={plan.formatProUsage(clientCount)}>
          <Badge icon="check" label={plan.active} />
        </PlanHeading>
      </View>
    );
  }
  return (
    <View style={styles.summary}>
      <PlanHeading name={plan.free} usageText={usage.formatClients(clientCount)}>
        <Button
          isCompact
          label={strings.billing.getPro}
          onPress={() => navigation.navigate('Paywall')}
          style={styles.button}
        />
      </PlanHeading>
      <UsageMeter usedCount={clientCount} limitCount={LIMITS.freeClientCount} />
      {paymentOutcome && <OutcomeNotice outcome={paymentOutcome} />}
      {clientCount > LIMITS.freeClientCount && (
        <Text variant="caption" color="onSurfaceVariant">
          {plan.overLimit}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
  heading: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  stackedHeading: {alignItems: 'flex-start', gap: SPACING.sm},
  title: {flexGrow: 1, flexShrink: 1},
  button: {paddingHorizontal: SPACING.lg},
});
