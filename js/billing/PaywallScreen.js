import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Button} from '../components/Button';
import {Footer} from '../components/Footer';
import {LegalLinks} from '../components/LegalLinks';
import {Screen} from '../components/Screen';
import {ScreenHeader} from '../components/ScreenHeader';
import {ScrollContent} from '../components/ScrollContent';
import {Text} from '../components/Text';
import {useToast} from '../components/ToastProvider';
import {usePlatform, useUser} from '../context';
import {strings} from '../strings';
import {SPACING} from '../theme';
import {BuyButton} from './partials/BuyButton';
import {OutcomeNotice} from './partials/OutcomeNotice';
import {PaywallHero} from './partials/PaywallHero';
import {PlanComparison} from './partials/PlanComparison';
import {usePaywallState} from './usePaywallState';

// In a shorter window, or with text enlarged in proportion, the terms scroll with the content and the logo is omitted.
const MIN_FULL_LAYOUT_HEIGHT = 740;
const TOP_ALIGNED_LAYOUT_HEIGHT = 844;
const MAX_COLUMN_WIDTH = 480;

/**
 * Leaves the Paywall once the account has Pro, whether from a purchase, a late approval or another device.
 *
 * @param {{name: string, params?: object}} [nextRoute] The blocked route. Without one the Paywall only closes.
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

function SubscriptionTerms() {
  return (
    <View>
      <Text variant="caption" color="onSurfaceVariant" isCentered>
        {strings.billing.paywall.renewalTerms}
      </Text>
      <LegalLinks />
    </View>
  );
}

/** @param {{route: {params?: {limit?: 'clients' | 'sets', nextRoute?: {name: string, params?: object}}}}} props */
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
        <Button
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
  content: {gap: SPACING.lg, maxWidth: MAX_COLUMN_WIDTH},
  footer: {gap: SPACING.xs, maxWidth: MAX_COLUMN_WIDTH},
  notice: {marginBottom: SPACING.sm},
});
