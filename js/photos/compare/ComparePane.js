import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {formatLongDate} from '../../domain/dates';
import {getSetTitle} from '../../domain/setSummary';
import {MIN_TOUCH_SIZE, RADII, SPACING, useTheme} from '../../theme';
import {FullPhoto} from '../partials/FullPhoto';

/** One of the two compared photos, under a heading with its set's date that selects the pane. */
export function ComparePane({candidate: {photo, lashSet}, label, isSelected, onSelect}) {
  const {colors} = useTheme();
  const [isZoomed, setIsZoomed] = useState(false);
  const borderColor = isSelected ? colors.primary : colors.surface;
  return (
    <View style={[styles.pane, {borderColor, backgroundColor: colors.surface}]}>
      <Touchable role="radio" aria-checked={isSelected} onPress={onSelect} style={styles.heading}>
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.5}>
          {formatLongDate(lashSet.date)}
        </Text>
        <Text color="onSurfaceVariant" numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.setTitle}>
          {getSetTitle(lashSet)}
        </Text>
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'primary' : 'onSurfaceVariant'}
        />
      </Touchable>
      <FullPhoto photo={photo} label={label} resizeMode="cover" isZoomed={isZoomed} onZoomChange={setIsZoomed} />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {flex: 1, borderWidth: 2, borderRadius: RADII.card, overflow: 'hidden'},
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
  },
  setTitle: {flex: 1},
});
