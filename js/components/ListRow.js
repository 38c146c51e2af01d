import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

/**
 * A row of a `ListCard` or a `MenuSheet`.
 *
 * @param {object} props Also takes the props of `Pressable` when `onPress` is set.
 * @param {string} props.title
 * @param {string} [props.description]
 * @param {string} [props.icon]
 * @param {import('react').ReactNode} [props.leading] Takes the position of the icon.
 * @param {import('react').ReactNode} [props.trailing]
 * @param {boolean} [props.hasChevron]
 * @param {boolean} [props.isDestructive]
 * @param {() => void} [props.onPress]
 */
export function ListRow({title, description, icon, leading, trailing, hasChevron, isDestructive, ...containerProps}) {
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...containerProps}>
      {icon ? <Icon name={icon} color={isDestructive ? 'error' : 'primary'} /> : leading}
      <View style={styles.text}>
        <Text variant="input" color={isDestructive ? 'error' : 'onSurface'}>
          {title}
        </Text>
        {description ? (
          <Text variant="caption" color="onSurfaceVariant">
            {description}
          </Text>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="onSurfaceVariant" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: {flex: 1},
});
