import {useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Icon} from '../components/Icon';
import {useColumnStyle} from '../components/Screen';
import {Text} from '../components/Text';
import {Touchable} from '../components/Touchable';
import {isFlagged, listAllergyDetails} from '../domain/allergies';
import {strings} from '../strings';
import {MAX_PINNED_WARNING_FONT_SCALE, RADII, SPACING, useTheme} from '../theme';

const MAX_WINDOW_HEIGHT_RATIO = 0.4;
const TEXT_PROPS = {color: 'onAllergy', maxFontSizeMultiplier: MAX_PINNED_WARNING_FONT_SCALE};
const MAX_LARGE_TEXT_LENGTH = 56;
const MAX_COLLAPSED_LENGTH = 130;
const COLLAPSED_PART_LENGTH = 55;

function isLong(details) {
  return details.length > MAX_COLLAPSED_LENGTH;
}

/** Keeps the whole words at both ends of long `details`, because a new allergen is added at one of them. */
function collapseDetails(details) {
  const characters = Array.from(details);
  const start = characters
    .slice(0, COLLAPSED_PART_LENGTH)
    .join('')
    .replace(/\s+\S*$/, '');
  const end = characters
    .slice(-COLLAPSED_PART_LENGTH)
    .join('')
    .replace(/^\S*\s+/, '');
  return (isLong(details) ? `${start} … ${end}` : details).replace(/\.?\s*\n\s*/g, ' · ');
}

/**
 * Goes between a screen's header and its scrolling content. Renders nothing unless `client` is flagged.
 *
 * @param {{client: import('../Types').Client}} props
 */
export function AllergyBanner({client}) {
  const {colors} = useTheme();
  const columnStyle = useColumnStyle();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO;
  const {title, noDetails} = strings.common.allergy;
  const {showAll, showLess} = strings.common;
  const detailsList = listAllergyDetails(client);
  const fullText = detailsList.join('\n') || noDetails;
  // Null while the user has expanded the banner.
  const [collapsedFullText, setCollapsedFullText] = useState(fullText);
  if (!isFlagged(client)) {
    return null;
  }

  const isExpandable = detailsList.some(isLong);
  // An edit may be in the hidden middle, so it expands the banner. Appended text shows in the collapsed one.
  const isExpanded = collapsedFullText === null || !fullText.startsWith(collapsedFullText);
  const Container = isExpandable ? Touchable : View;
  const containerProps = isExpandable
    ? {'aria-expanded': isExpanded, onPress: () => setCollapsedFullText(isExpanded ? fullText : null)}
    : {accessible: true, role: 'note'};
  return (
    <View style={[columnStyle, styles.container]}>
      <ScrollView alwaysBounceVertical={false} style={[styles.banner, {maxHeight, backgroundColor: colors.allergy}]}>
        <Container aria-label={`${title}: ${fullText}`} style={styles.content} {...containerProps}>
          <Icon name="alert" size={26} color="onAllergy" />
          <View style={styles.text}>
            <View style={styles.titleRow}>
              <Text variant="label" {...TEXT_PROPS} style={styles.text}>
                {title}
              </Text>
              {isExpandable && (
                <>
                  <Text variant="label" {...TEXT_PROPS}>
                    {isExpanded ? showLess : showAll}
                  </Text>
                  <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="onAllergy" />
                </>
              )}
            </View>
            <Text variant={fullText.length > MAX_LARGE_TEXT_LENGTH ? 'bodyStrong' : 'rowTitle'} {...TEXT_PROPS}>
              {isExpandable && isExpanded ? fullText : detailsList.map(collapseDetails).join('\n') || noDetails}
            </Text>
          </View>
        </Container>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {paddingBottom: SPACING.xs},
  banner: {flexGrow: 0, borderRadius: RADII.button},
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: 2},
  text: {flex: 1},
});
