import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {strings} from '../strings';
import {SPACING, useTheme} from '../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

const COLLAPSED_LINE_COUNT = 3;
const MAX_SHORT_TEXT_LENGTH = 100;

/**
 * A labeled note beside a bar. A long text collapses to three lines, and a tap expands it.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {string} props.text
 * @param {string} [props.color] The color token of the bar and the label.
 */
export function NoteQuote({label, text, color = 'primary'}) {
  const {colors} = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = text.length > MAX_SHORT_TEXT_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;
  const Container = isLong ? Touchable : View;
  const buttonProps = isLong ? {'aria-expanded': isExpanded, onPress: () => setIsExpanded(!isExpanded)} : {};
  return (
    <Container style={[styles.quote, {borderColor: colors[color]}]} {...buttonProps}>
      <View style={styles.header}>
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
        {isLong && (
          <Text variant="label" color="onSurfaceVariant">
            {isExpanded ? strings.common.showLess : strings.common.showAll}
          </Text>
        )}
      </View>
      <Text numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>{text}</Text>
    </Container>
  );
}

const styles = StyleSheet.create({
  quote: {gap: 2, paddingLeft: SPACING.md - 2, borderLeftWidth: 3},
  header: {flexDirection: 'row', gap: SPACING.sm},
  label: {flex: 1},
});
