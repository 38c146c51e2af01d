import {Children, Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {SPACING} from '../theme';
import {Card} from './Card';
import {Text} from './Text';

/**
 * A card of rows with a divider between them.
 *
 * @param {{title?: string, children: import('react').ReactNode}} props `title` is a section heading above the card.
 */
export function ListCard({title, children}) {
  return (
    <View>
      {title && (
        <Text role="heading" variant="label" color="onSurfaceVariant" style={styles.title}>
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, rowIndex) => (
          <Fragment key={row.key}>
            {rowIndex > 0 && <Divider bold style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  title: {marginVertical: SPACING.sm},
  card: {paddingHorizontal: 0, paddingVertical: 0},
  divider: {marginHorizontal: SPACING.lg},
});
