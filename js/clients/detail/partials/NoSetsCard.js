import {StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {EyeIllustration} from '../../../lashMap/EyeIllustration';
import {strings} from '../../../strings';
import {SPACING} from '../../../theme';

export function NoSetsCard() {
  return (
    <Card style={styles.card}>
      <EyeIllustration width={180} />
      <Text role="heading" variant="cardTitle" isCentered>
        {strings.clients.detail.noSetsTitle}
      </Text>
      <Text color="onSurfaceVariant" isCentered style={styles.message}>
        {strings.clients.detail.noSetsMessage}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xl},
  message: {maxWidth: 280},
});
