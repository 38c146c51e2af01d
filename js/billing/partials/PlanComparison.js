import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {LIMITS} from '../../api/generated/constants';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {strings} from '../../strings';
import {SPACING} from '../../theme';

const {paywall} = strings.billing;

// At a larger scale "Unlimited" would break inside its column.
const MAX_CELL_FONT_SCALE = 1.3;

function Cell(textProps) {
  return <Text isCentered maxFontSizeMultiplier={MAX_CELL_FONT_SCALE} {...textProps} />;
}

function FeatureRow({feature, freeLimit}) {
  return (
    <>
      <Divider bold />
      <View accessible role="group" aria-label={paywall.formatComparison(feature, freeLimit)} style={styles.row}>
        <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE} style={styles.featureColumn}>
          {feature}
        </Text>
        <Cell color="onSurfaceVariant" style={styles.freeColumn}>
          {freeLimit}
        </Cell>
        <Cell variant="bodyStrong" color="primary" style={styles.proColumn}>
          {paywall.unlimited}
        </Cell>
      </View>
    </>
  );
}

export function PlanComparison() {
  return (
    <View style={styles.comparison}>
      <Card style={styles.card}>
        <View aria-hidden style={styles.row}>
          <Cell variant="caption" color="onSurfaceVariant" style={styles.freeColumn}>
            {paywall.free}
          </Cell>
          <Cell variant="label" color="primary" style={styles.proColumn}>
            {paywall.pro}
          </Cell>
        </View>
        <FeatureRow feature={paywall.clients} freeLimit={LIMITS.freeClientCount} />
        <FeatureRow feature={paywall.setsPerClient} freeLimit={LIMITS.freeSetCountPerClient} />
      </Card>
      <View style={styles.guarantee}>
        <Icon name="shield-check-outline" size={20} color="primary" />
        <Text variant="caption" color="onSurfaceVariant" style={styles.guaranteeText}>
          {paywall.guarantee}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  comparison: {gap: SPACING.md},
  card: {paddingVertical: 0},
  row: {flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', paddingVertical: SPACING.md},
  featureColumn: {flex: 1},
  freeColumn: {width: '18%', minWidth: 40},
  proColumn: {width: '28%', minWidth: 92},
  guarantee: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm},
  guaranteeText: {flexShrink: 1},
});
