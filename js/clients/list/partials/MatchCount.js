import {StyleSheet} from 'react-native';
import {Text} from '../../../components/Text';
import {useAnnouncement} from '../../../components/useAnnouncement';
import {strings} from '../../../strings';
import {SPACING} from '../../../theme';

/** @param {{matchCount: number}} props */
export function MatchCount({matchCount}) {
  const message = strings.clients.search.formatMatchCount(matchCount);
  useAnnouncement(message);
  return (
    <Text variant="label" color="onSurfaceVariant" style={styles.text}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: {marginTop: SPACING.sm},
});
