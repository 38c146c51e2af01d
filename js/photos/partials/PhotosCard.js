import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {strings} from '../../strings';
import {SPACING} from '../../theme';
import {useLayoutSize} from '../useLayoutSize';

const TILE_GAP = SPACING.sm;

function getTileSize(gridWidth, minTileSize) {
  const columnCount = Math.floor((gridWidth + TILE_GAP) / (minTileSize + TILE_GAP));
  return columnCount > 0 ? Math.floor((gridWidth + TILE_GAP) / columnCount) - TILE_GAP : minTileSize;
}

/**
 * A titled card whose square tiles fill each row.
 *
 * @param {{caption: string, minTileSize: number, children: (tileSize: number) => import('react').ReactNode}} props
 */
export function PhotosCard({caption, minTileSize, children}) {
  const [{width: gridWidth}, handleLayout] = useLayoutSize();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="cardTitle">
          {strings.photos.title}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {caption}
        </Text>
      </View>
      <View style={styles.grid} onLayout={handleLayout}>
        {children(getTileSize(gridWidth, minTileSize))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm, paddingBottom: SPACING.lg},
  header: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between'},
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP},
});
