import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {LIMITS} from '../api/generated/constants';
import {Badge} from '../components/Badge';
import {Button} from '../components/Button';
import {ListCard} from '../components/ListCard';
import {ListRow} from '../components/ListRow';
import {useIsLargeText} from '../components/Screen';
import {Text} from '../components/Text';
import {useToast} from '../components/ToastProvider';
import {useClientCount, useUser} from '../context';
import {strings} from '../strings';
import {SPACING, useTheme} from '../theme';
import {OutcomeNotice} from './partials/OutcomeNotice';
import {UsageMeter} from './partials/UsageMeter';
import {useManageSubscription, usePaymentOutcome, usePurchaseActions} from './purchaseHooks';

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

function PlanSummary() {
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

function RestoreRow() {
  const {colors} = useTheme();
  const showToast = useToast();
  const [failure, setFailure] = useState(null);
  const {runningAction, runAction} = usePurchaseActions(outcome =>
    outcome === 'activated' ? showToast(strings.billing.activated) : setFailure(outcome),
  );
  const isRestoring = runningAction !== null;

  function restorePurchase() {
    setFailure(null);
    runAction('restore');
  }

  return (
    <>
      <ListRow
        icon="restore"
        title={strings.billing.restore}
        aria-busy={isRestoring}
        hasChevron={!isRestoring}
        trailing={isRestoring && <ActivityIndicator aria-hidden color={colors.primary} />}
        onPress={restorePurchase}
      />
      {failure && <OutcomeNotice outcome={failure} style={styles.notice} />}
    </>
  );
}

/** The card in Settings with the plan, its usage, Manage subscription and Restore. */
export function PlanCard() {
  const {isPro} = useUser();
  const manageSubscription = useManageSubscription();
  return (
    <ListCard>
      <PlanSummary />
      <ListRow icon="credit-card-outline" title={plan.manage} hasChevron onPress={manageSubscription} />
      {/* The key clears an earlier failure when the plan changes. */}
      <RestoreRow key={isPro ? 'pro' : 'free'} />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  summary: {gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
  heading: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  stackedHeading: {alignItems: 'flex-start', gap: SPACING.sm},
  title: {flexGrow: 1, flexShrink: 1},
  button: {paddingHorizontal: SPACING.lg},
  notice: {marginHorizontal: SPACING.lg, marginBottom: SPACING.md},
});
