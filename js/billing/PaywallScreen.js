import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Button} from '../components/Button';
import {Footer} from '../components/Footer';
import {LegalLinks} from '../components/LegalLinks';
import {Logo} from '../components/Logo';
import {Screen} from '../components/Screen';
import {ScreenHeader} from '../components/ScreenHeader';
import {ScrollContent} from '../components/ScrollContent';
import {Text} from '../components/Text';
import {useToast} from '../components/ToastProvider';
import {usePlatform, useUser} from '../context';
import {strings} from '../strings';
import {MAX_PINNED_WARNING_FONT_SCALE, SPACING, useTheme} from '../theme';
import {OutcomeNotice} from './partials/OutcomeNotice';
import {PlanComparison} from './partials/PlanComparison';
import {usePaywallState} from './usePaywallState';

// In a shorter window, or with text enlarged in proportion, the terms scroll with the content and the logo is omitted.
const MIN_FULL_LAYOUT_HEIGHT = 740;
const TOP_ALIGNED_LAYOUT_HEIGHT = 844;
const MAX_COLUMN_WIDTH = 480;

const {paywall} = strings.billing;

/** @typedef {{name: string, params?: import('../Types').RouteParams}} BlockedRoute */

/**
 * Leaves the Paywall once the account has Pro, whether from a purchase, a late approval or another device.
 *
 * @param {BlockedRoute} [nextRoute] Without one the Paywall only closes.
 */
function useCloseOnActivation(nextRoute) {
  const navigation = useNavigation();
  const {haptics} = usePlatform();
  const {isPro} = useUser();
  const showToast = useToast();

  useEffect(() => {
    if (!isPro || !navigation.isFocused()) {
      return;
    }
    haptics.triggerSuccess();
    showToast(strings.billing.activated);
    if (nextRoute) {
      navigation.replace(nextRoute.name, nextRoute.params);
    } else {
      navigation.goBack();
    }
  }, [haptics, isPro, navigation, nextRoute, showToast]);
}

/** @param {{limit?: 'clients' | 'sets', isCompact: boolean}} props `isCompact` omits the logo on a short screen. */
function PaywallHero({limit = 'none', isCompact}) {
  const {colors} = useTheme();
  const {title, reason} = paywall.headings[limit];
  return (
    <View style={styles.hero}>
      {!isCompact && (
        <View style={[styles.logoTile, {backgroundColor: colors.brand}]}>
          <Logo size={84} />
        </View>
      )}
      <Text role="heading" variant={isCompact ? 'headline' : 'screenTitle'} isCentered maxFontSizeMultiplier={1.5}>
        {title}
      </Text>
      <Text variant={isCompact ? 'caption' : 'input'} color="onSurfaceVariant" isCentered style={styles.message}>
        {reason} {paywall.benefit}
      </Text>
    </View>
  );
}

/** Has the font scale limit of the footer's notice, at which the price fits on one line. */
function FooterButton(props) {
  return <Button maxFontScale={MAX_PINNED_WARNING_FONT_SCALE} {...props} />;
}

/**
 * The Paywall's main button. After an unverified payment it repeats the verification, not the payment.
 *
 * @param {object} props
 * @param {import('./usePaywallState').ProductState} props.product
 * @param {import('./purchases').PurchaseOutcome} [props.outcome]
 * @param {import('./purchaseHooks').ActionName | null} props.runningAction
 * @param {(actionName: 'buy' | 'verify') => void} props.onAction
 */
function BuyButton({product, outcome, runningAction, onAction}) {
  const isRestoring = runningAction === 'restore';

  if (runningAction && !isRestoring) {
    return <FooterButton label={paywall.buying} isLoading />;
  }
  if (outcome === 'pending') {
    return <FooterButton label={paywall.awaitingApproval} isDisabled />;
  }
  if (outcome === 'unverified') {
    return (
      <FooterButton label={paywall.retryVerification} isDisabled={isRestoring} onPress={() => onAction('verify')} />
    );
  }
  if (product.isLoading) {
    return <FooterButton label={paywall.loadingPrice} isLoading />;
  }
  if (!product.displayPrice) {
    return <FooterButton label={strings.common.retry} icon="refresh" onPress={product.reloadProduct} />;
  }
  return (
    <FooterButton
      label={paywall.formatBuyLabel(product.displayPrice)}
      isDisabled={isRestoring}
      onPress={() => onAction('buy')}
    />
  );
}

function SubscriptionTerms() {
  return (
    <View>
      <Text variant="caption" color="onSurfaceVariant" isCentered>
        {paywall.renewalTerms}
      </Text>
      <LegalLinks />
    </View>
  );
}

/** @param {{route: {params?: {limit?: 'clients' | 'sets', nextRoute?: BlockedRoute}}}} props */
export function PaywallScreen({route}) {
  const {limit, nextRoute} = route.params ?? {};
  const {height, fontScale} = useWindowDimensions();
  const {product, outcome, runningAction, runAction} = usePaywallState();
  useCloseOnActivation(nextRoute);

  const isCompact = height / fontScale < MIN_FULL_LAYOUT_HEIGHT;
  // Padding instead of flex centering, so that the content stays still when a notice enlarges the footer.
  const paddingTop = Math.max(height - TOP_ALIGNED_LAYOUT_HEIGHT, 0) / 2;

  return (
    <Screen>
      <ScreenHeader isModal />
      <ScrollContent contentContainerStyle={[styles.content, {paddingTop}]}>
        <PaywallHero limit={limit} isCompact={isCompact} />
        <PlanComparison />
        {isCompact && <SubscriptionTerms />}
      </ScrollContent>
      <Footer style={styles.footer}>
        {outcome && !runningAction && <OutcomeNotice isPinned outcome={outcome} style={styles.notice} />}
        <BuyButton product={product} outcome={outcome} runningAction={runningAction} onAction={runAction} />
        <FooterButton
          isCompact
          variant="text"
          label={strings.billing.restore}
          isLoading={runningAction === 'restore'}
          isDisabled={runningAction !== null && runningAction !== 'restore'}
          onPress={() => runAction('restore')}
        />
        {!isCompact && <SubscriptionTerms />}
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {alignItems: 'center', gap: SPACING.md},
  logoTile: {marginBottom: SPACING.xs, padding: SPACING.sm, borderRadius: 28},
  message: {maxWidth: 330},
  content: {gap: SPACING.lg, maxWidth: MAX_COLUMN_WIDTH},
  footer: {gap: SPACING.xs, maxWidth: MAX_COLUMN_WIDTH},
  notice: {marginBottom: SPACING.sm},
});
