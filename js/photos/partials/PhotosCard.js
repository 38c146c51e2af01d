import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {SPACING} from '../../theme';
import {useLayoutSize} from '../useLayoutSize';

const TILE_GAP = SPACING.sm;

/**
 * Square tiles of at least `minTileSize` that fill each row.
 *
 * @param {{minTileSize: number, children: (tileSize: number) => import('react').ReactNode}} props
 */
export function TileGrid({minTileSize, children}) {
  const [{width}, handleLayout] = useLayoutSize();
  const columnCount = Math.floor((width + TILE_GAP) / (minTileSize + TILE_GAP));
  const tileSize = columnCount > 0 ? Math.floor((width + TILE_GAP) / columnCount) - TILE_GAP : minTileSize;
  return (
    <View style={styles.grid} onLayout={handleLayout}>
      {children(tileSize)}
    </View>
  );
}

/** @param {{title: string, caption?: string, children: import('react').ReactNode}} props */
export function PhotosCard({title, caption, children}) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="cardTitle" style={styles.title}>
          {title}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {caption}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm, paddingBottom: SPACING.lg},
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  title: {flex: 1},
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP},
});
