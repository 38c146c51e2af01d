import {StyleSheet, View} from 'react-native';
import {useConfig} from '../context';
import {strings} from '../strings';
import {MIN_TOUCH_SIZE, RADII, SPACING} from '../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useOpenUrl} from './useOpenUrl';

function LegalLink({label, path}) {
  const {apiUrl} = useConfig();
  const openUrl = useOpenUrl();
  return (
    <Touchable role="link" onPress={() => openUrl(apiUrl + path)} style={styles.link}>
      <Text variant="label" color="primary">
        {label}
      </Text>
    </Touchable>
  );
}

export function LegalLinks() {
  return (
    <View style={styles.links}>
      <LegalLink label={strings.common.privacyPolicy} path="/privacy" />
      <Text aria-hidden variant="label" color="onSurfaceVariant">
        ·
      </Text>
      <LegalLink label={strings.common.terms} path="/terms" />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center'},
  link: {justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.sm, borderRadius: RADII.input},
});
