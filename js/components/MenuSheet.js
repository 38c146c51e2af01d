import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme';
import {ListRow} from './ListRow';
import {Sheet} from './Sheet';

/**
 * A sheet of actions, which closes when one is chosen.
 *
 * @param {object} props Also takes the props of `Sheet`.
 * @param {{title: string, icon: string, onPress: () => void, isDestructive?: boolean}[]} props.items
 */
export function MenuSheet({items, onDismiss, ...sheetProps}) {
  function selectItem(item) {
    onDismiss();
    item.onPress();
  }

  return (
    <Sheet onDismiss={onDismiss} {...sheetProps}>
      <View style={styles.items}>
        {items.map(item => (
          <ListRow key={item.title} {...item} onPress={() => selectItem(item)} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  items: {marginHorizontal: -SPACING.lg},
});
