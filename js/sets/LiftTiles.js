import {isNotNil} from 'es-toolkit';
import {StyleSheet, View} from 'react-native';
import {Text} from '../components/Text';
import {formatTint} from '../domain/formatLift';
import {LASH_SET_FIELDS} from '../domain/lashSetFields';
import {strings} from '../strings';
import {RADII, SPACING, useTheme} from '../theme';

function formatMinutes(minutes) {
  return isNotNil(minutes) ? strings.sets.formatMinutes(minutes) : null;
}

function Tile({label, value, isWide}) {
  const {colors} = useTheme();
  if (!value) {
    return null;
  }
  return (
    <View accessible style={[styles.tile, isWide && styles.wideTile, {backgroundColor: colors.surfaceVariant}]}>
      <Text variant="caption" color="onSurfaceVariant">
        {label}
      </Text>
      <Text variant="rowTitle">{value}</Text>
    </View>
  );
}

/**
 * The recipe of a lift, in the position that an extension set gives to its map.
 *
 * @param {Pick<import('../Types').LashSet, 'lift' | 'tint'>} props
 */
export function LiftTiles({lift, tint}) {
  const {shield, lifting, setting} = strings.sets.lift;
  return (
    <View style={styles.tiles}>
      <Tile label={shield} value={lift?.shieldSize} />
      <Tile label={lifting} value={formatMinutes(lift?.liftingDurationMin)} />
      <Tile label={setting} value={formatMinutes(lift?.settingDurationMin)} />
      <Tile isWide label={LASH_SET_FIELDS.tint.label} value={tint && formatTint(tint)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.input,
  },
  wideTile: {width: '100%'},
});
