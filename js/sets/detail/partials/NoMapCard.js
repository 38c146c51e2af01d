import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {LashMapView} from '../../../lashMap/LashMapView';
import {strings} from '../../../strings';
import {SPACING} from '../../../theme';

/** @param {{onAddMap: () => void}} props */
export function NoMapCard({onAddMap}) {
  const {title, message, action} = strings.setDetail.noMap;
  return (
    <Card style={styles.card}>
      <LashMapView map={null} variant="thumbnail" />
      <Text role="heading" variant="cardTitle" isCentered style={styles.spaced}>
        {title}
      </Text>
      <Text color="onSurfaceVariant" isCentered>
        {message}
      </Text>
      <Button isCompact variant="tonal" icon="plus" label={action} onPress={onAddMap} style={styles.spaced} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.xs, paddingVertical: SPACING.lg},
  spaced: {marginTop: SPACING.sm},
});
