import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {useIsLargeText} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {formatLongDate} from '../../../domain/dates';
import {joinDetails} from '../../../sets/joinDetails';
import {strings} from '../../../strings';
import {SPACING} from '../../../theme';

const RESULT_TILES = {
  pending: {icon: 'timer-sand', tone: 'warning'},
  passed: {icon: 'check', tone: 'primary'},
  reacted: {icon: 'alert', tone: 'error'},
  declined: {icon: 'minus-circle-outline', tone: 'neutral'},
};
const UNKNOWN_RESULT_TILE = {icon: 'test-tube', tone: 'neutral'};

/** @param {{patchTest: import('../../../Types').PatchTest, onPress: () => void}} props */
export function PatchTestRow({patchTest, onPress}) {
  const {date, result, productName, notes} = patchTest;
  const isLargeText = useIsLargeText();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {!isLargeText && <IconTile {...(RESULT_TILES[result] ?? UNKNOWN_RESULT_TILE)} />}
      <View style={styles.text}>
        <Text variant="rowTitle">{strings.clients.patchTests.results[result] ?? result}</Text>
        <Text color="onSurfaceVariant">{joinDetails([formatLongDate(date), productName])}</Text>
        {notes ? (
          <Text variant="caption" color="onSurfaceVariant" numberOfLines={2}>
            {notes}
          </Text>
        ) : null}
      </View>
      <Icon name="chevron-right" color="onSurfaceVariant" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: {flex: 1, gap: 2},
});
