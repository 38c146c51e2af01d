import {StyleSheet, View} from 'react-native';
import {ThemeProvider} from 'react-native-paper';
import {Badge} from '../../../components/Badge';
import {Logo} from '../../../components/Logo';
import {Text} from '../../../components/Text';
import {getSetTypeLabel} from '../../../domain/setSummary';
import {EyeDetailView} from '../../../lashMap/EyeDetailView';
import {groupLengthsByCurlAndThickness} from '../../../lashMap/groupLengthsByCurlAndThickness';
import {EYES} from '../../../lashMap/zones';
import {strings} from '../../../strings';
import {LIGHT_THEME, SPACING} from '../../../theme';
import {ValueList} from './ValueList';

/**
 * The view that is captured for sharing, always in the light theme. It receives no text that the user typed, because
 * even a style name can identify the client.
 *
 * @param {{ref: import('react').Ref<View>, map: import('../../../lashMap/zones').LashMap, setType: string}} props
 */
export function SharedMapImage({ref, map, setType}) {
  return (
    <ThemeProvider theme={LIGHT_THEME}>
      <View ref={ref} collapsable={false} style={styles.image}>
        <View style={styles.header}>
          <Logo size={32} color="primary" />
          <Text variant="cardTitle" color="primary" style={styles.appName}>
            {strings.common.appName}
          </Text>
          <Badge label={getSetTypeLabel(setType)} />
        </View>
        {EYES.map(eye => (
          <EyeDetailView key={eye} map={map} eye={eye} />
        ))}
        {map.zones.length > 0 && (
          <View style={styles.lengthGroups}>
            <ValueList title={strings.setDetail.trays} rows={groupLengthsByCurlAndThickness(map.zones)} />
          </View>
        )}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  image: {gap: SPACING.sm, padding: SPACING.md, backgroundColor: LIGHT_THEME.colors.background},
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  appName: {flex: 1},
  lengthGroups: {padding: SPACING.xs},
});
