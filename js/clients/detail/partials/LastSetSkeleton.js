import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {strings} from '../../../strings';
import {RADII, SPACING, useTheme} from '../../../theme';

const BLOCK_NAMES = ['heading', 'title', 'map', 'summary'];

/** The shape of the last set's card. The read takes a few frames, in which a spinner would only flicker. */
export function LastSetSkeleton() {
  const {colors} = useTheme();
  return (
    <Card accessible role="progressbar" aria-label={strings.common.loading} style={styles.card}>
      {BLOCK_NAMES.map(blockName => (
        <View key={blockName} style={[styles.block, styles[blockName], {backgroundColor: colors.surfaceVariant}]} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm, height: 234, paddingVertical: SPACING.lg},
  block: {borderRadius: RADII.photo},
  heading: {width: '55%', height: 12},
  title: {width: '35%', height: 20},
  map: {flex: 1},
  summary: {width: '50%', height: 16},
});
