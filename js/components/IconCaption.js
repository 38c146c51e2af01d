import {StyleSheet, View} from 'react-native';
import {Icon} from './Icon';
import {Text} from './Text';

/** @param {{icon: string, text: string, color?: string}} props `color` is a token of the theme. */
export function IconCaption({icon, text, color = 'onSurfaceVariant'}) {
  return (
    <View style={styles.caption}>
      <Icon name={icon} size={17} color={color} />
      <Text variant="caption" color={color} numberOfLines={2} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {flexDirection: 'row', gap: 6},
  text: {flex: 1},
});
