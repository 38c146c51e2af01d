import {Button} from '../../components/Button';
import {strings} from '../../strings';

const {paywall} = strings.billing;

/**
 * The Paywall's main button. After an unverified payment it repeats the verification, not the payment.
 *
 * @param {object} props
 * @param {import('../usePaywallState').ProductState} props.product
 * @param {import('../purchases').PurchaseOutcome} [props.outcome]
 * @param {'buy' | 'restore' | 'verify' | null} props.runningAction
 * @param {(actionName: 'buy' | 'verify') => void} props.onAction
 */
export function BuyButton({product, outcome, runningAction, onAction}) {
  const isRestoring = runningAction === 'restore';

  if (runningAction && !isRestoring) {
    return <Button label={paywall.buying} isLoading />;
  }
  if (outcome === 'pending') {
    return <Button label={paywall.awaitingApproval} isDisabled />;
  }
  if (outcome === 'unverified') {
    return <Button label={paywall.retryVerification} isDisabled={isRestoring} onPress={() => onAction('verify')} />;
  }
  if (product.isLoading) {
    return <Button label={paywall.loadingPrice} isLoading />;
  }
  if (!product.displayPrice) {
    return <Button label={strings.common.retry} icon="refresh" onPress={product.reloadProduct} />;
  }
  return (
    <Button
      label={paywall.formatBuyLabel(product.displayPrice)}
      isDisabled={isRestoring}
      onPress={() => onAction('buy')}
    />
  );
}
