import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../theme';

/**
 * The root of a screen, inside the top and side safe areas. `Footer` and `ScrollContent` apply the bottom one.
 *
 * @param {{color?: string, children: import('react').ReactNode}} props `color` is the token of the background.
 */
export function Screen({color = 'background', children}) {
  const {colors} = useTheme();
  const {top, left, right} = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        {paddingTop: top, paddingLeft: left, paddingRight: right, backgroundColor: colors[color]},
      ]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
});
