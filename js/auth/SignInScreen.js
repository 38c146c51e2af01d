import {useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {isConnectionError} from '../api/ApiError';
import {Badge} from '../components/Badge';
import {Card} from '../components/Card';
import {LegalLinks} from '../components/LegalLinks';
import {Logo} from '../components/Logo';
import {Notice} from '../components/Notice';
import {Screen} from '../components/Screen';
import {useLightStatusBar} from '../components/StatusBarProvider';
import {Text} from '../components/Text';
import {usePlatform, useSession, useSessionManager} from '../context';
import {getSetTypeLabel} from '../domain/setSummary';
import {formatMapSummary} from '../lashMap/formatMapSummary';
import {LashMapView} from '../lashMap/LashMapView';
import {applyPreset} from '../lashMap/presets';
import {strings} from '../strings';
import {CONTENT_COLUMN_STYLE, RADII, SHADOWS, SPACING, useTheme} from '../theme';
import {GoogleButton} from './partials/GoogleButton';
import {KeptStoreNotice} from './partials/KeptStoreNotice';

const MIN_HEIGHT_FOR_ILLUSTRATION = 740;
const SAMPLE_SET_TYPE = 'hybrid';
const SAMPLE_MAP = applyPreset(null, 'cat', SAMPLE_SET_TYPE);

function useSignIn() {
  const {googleSignIn, logger} = usePlatform();
  const sessionManager = useSessionManager();
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  async function signIn() {
    setIsSigningIn(true);
    setErrorMessage(null);
    try {
      const idToken = await googleSignIn.requestIdToken();
      if (idToken) {
        await sessionManager.signIn(idToken);
      }
    } catch (error) {
      logger.logError('sign in', error);
      setErrorMessage(isConnectionError(error) ? strings.auth.connectionFailed : strings.auth.signInFailed);
    } finally {
      setIsSigningIn(false);
    }
  }

  return {signIn, isSigningIn, errorMessage};
}

function SampleSetCard() {
  return (
    <Card aria-hidden style={styles.sampleCard}>
      <View style={styles.sampleHeader}>
        <Text variant="cardTitle" allowFontScaling={false}>
          {strings.auth.sampleStyleName}
        </Text>
        <Badge label={getSetTypeLabel(SAMPLE_SET_TYPE)} />
      </View>
      <LashMapView map={SAMPLE_MAP} variant="card" />
      <Text variant="caption" color="onSurfaceVariant" allowFontScaling={false}>
        {formatMapSummary(SAMPLE_MAP)}
      </Text>
    </Card>
  );
}

export function SignInScreen() {
  const {colors} = useTheme();
  const {height, fontScale} = useWindowDimensions();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.sm);
  const {keptStores, signOutReason} = useSession();
  const {signIn, isSigningIn, errorMessage} = useSignIn();
  const isTall = height / fontScale >= MIN_HEIGHT_FOR_ILLUSTRATION;
  const hasKeptStores = keptStores.length > 0;
  useLightStatusBar();

  return (
    <Screen color="brand">
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          <View style={styles.title}>
            {(isTall || !hasKeptStores) && <Logo size={96} />}
            <Text role="heading" variant="display" color="onBrand" maxFontSizeMultiplier={1.2}>
              {strings.common.appName}
            </Text>
            <Text variant="input" color="onBrandVariant" isCentered>
              {strings.auth.tagline}
            </Text>
          </View>
          {isTall && !hasKeptStores && <SampleSetCard />}
        </View>
        <View style={[styles.panel, {paddingBottom, backgroundColor: colors.surface}]}>
          {errorMessage && <Notice message={errorMessage} action={{label: strings.common.retry, onPress: signIn}} />}
          {signOutReason && !errorMessage && (
            <Notice tone="primary" icon="information-outline" message={strings.auth.signOutReasons[signOutReason]} />
          )}
          {keptStores.map(keptStore => (
            <KeptStoreNotice key={keptStore.accountId} keptStore={keptStore} />
          ))}
          <GoogleButton isLoading={isSigningIn} onPress={signIn} />
          <View>
            <Text variant="caption" color="onSurfaceVariant" isCentered>
              {strings.auth.privacyLine}
            </Text>
            <LegalLinks />
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  introduction: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 40, padding: SPACING.xl},
  title: {alignItems: 'center', gap: SPACING.xs},
  sampleCard: {gap: SPACING.sm, width: '100%', maxWidth: 440, boxShadow: SHADOWS.high, transform: [{rotate: '-3deg'}]},
  sampleHeader: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
  panel: {
    ...CONTENT_COLUMN_STYLE,
    gap: SPACING.lg,
    paddingTop: SPACING.xl,
    paddingHorizontal: SPACING.xl,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
});
