import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Button} from '../components/Button';
import {Footer} from '../components/Footer';
import {LegalLinks} from '../components/LegalLinks';
import {Screen} from '../components/Screen';
import {ScreenHeader} from '../components/ScreenHeader';
import {ScrollContent} from '../components/ScrollContent';
import {Text} from '../components/Text';
import {strings} from '../strings';
import {SPACING} from '../theme';
import {BuyButton} from './partials/BuyButton';
import {OutcomeNotice} from './partials/OutcomeNotice';
import {PaywallHero} from './partials/PaywallHero';
import {PlanComparison} from './partials/PlanComparison';
import {useCloseOnActivation} from './useCloseOnActivation';
import {useProduct} from './useProduct';
import {usePurchaseActions} from './usePurchaseActions';

// In a shorter window, or with text enlarged in proportion, the terms scroll with the content and the logo is omitted.
const MIN_FULL_LAYOUT_HEIGHT = 740;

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
  const [outcome, setOutcome] = useState(null);
  const {runningAction, runAction} = usePurchaseActions(setOutcome);
  const product = useProduct();
  useCloseOnActivation(nextRoute);

  const isCompact = height / fontScale < MIN_FULL_LAYOUT_HEIGHT;
  const notice = outcome ?? product.failure;
  const isNoticeVisible = notice && notice !== 'activated' && !runningAction;

  return (
    <Screen>
      <ScreenHeader isModal />
      <ScrollContent contentContainerStyle={styles.content}>
        <PaywallHero limit={limit} isCompact={isCompact} />
        <PlanComparison />
        {isCompact && <SubscriptionTerms />}
      </ScrollContent>
      <Footer style={styles.footer}>
        {isNoticeVisible && <OutcomeNotice outcome={notice} style={styles.notice} />}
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
  content: {justifyContent: 'center', gap: SPACING.lg, paddingTop: 0},
  footer: {gap: SPACING.xs},
  notice: {marginBottom: SPACING.sm},
});
