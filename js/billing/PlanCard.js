import {useState} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {ListCard} from '../components/ListCard';
import {ListRow} from '../components/ListRow';
import {useToast} from '../components/ToastProvider';
import {useUser} from '../context';
import {strings} from '../strings';
import {SPACING, useTheme} from '../theme';
import {OutcomeNotice} from './partials/OutcomeNotice';
import {PlanSummary} from './partials/PlanSummary';
import {useManageSubscription, usePurchaseActions} from './purchaseHooks';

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
      <ListRow icon="credit-card-outline" title={strings.billing.plan.manage} hasChevron onPress={manageSubscription} />
      {/* The key clears an earlier failure when the plan changes. */}
      <RestoreRow key={isPro ? 'pro' : 'free'} />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  notice: {marginHorizontal: SPACING.lg, marginBottom: SPACING.md},
});
