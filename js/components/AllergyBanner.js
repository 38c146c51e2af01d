import {useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {strings} from '../strings';
import {CONTENT_COLUMN_STYLE, RADII, SPACING, useTheme} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const COLLAPSED_LINE_COUNT = 2;
const MAX_WINDOW_HEIGHT_RATIO = 0.4;

/**
 * Goes between a screen's header and its scrolling content. Renders nothing unless `client` is flagged.
 *
 * @param {{client: {hasAllergy?: boolean, allergyDetails?: string | null}}} props
 */
export function AllergyBanner({client}) {
  const {colors} = useTheme();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO;
  const [isExpanded, setIsExpanded] = useState(false);
  if (!client.hasAllergy) {
    return null;
  }

  const {title, noDetails} = strings.common.allergy;
  const details = client.allergyDetails ?? noDetails;
  return (
    <View style={styles.container}>
      <ScrollView alwaysBounceVertical={false} style={[styles.banner, {maxHeight, backgroundColor: colors.allergy}]}>
        <Touchable
          aria-label={`${title}: ${details}`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.content}>
          <Icon name="alert" size={26} color="onAllergy" />
          <View style={styles.text}>
            <Text variant="label" color="onAllergy">
              {title}
            </Text>
            <Text variant="rowTitle" color="onAllergy" numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>
              {details}
            </Text>
          </View>
        </Touchable>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {...CONTENT_COLUMN_STYLE, paddingBottom: SPACING.xs},
  banner: {flexGrow: 0, borderRadius: RADII.button},
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: {flex: 1},
});
