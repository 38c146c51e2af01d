import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {RADII, SPACING, useTheme} from '../../theme';
import {PHOTO_COLORS} from '../../theme/photoColors';

const ICONS = {pending: 'clock-outline', failed: 'alert-circle-outline'};
const SMALL_THUMBNAIL_SIZE = 60;

/** Marks the corner of a thumbnail whose photo is not uploaded. */
export function UploadBadge({uploadState, thumbnailSize}) {
  const {colors} = useTheme();
  if (!ICONS[uploadState]) {
    return null;
  }
  return (
    <View style={[styles.badge, uploadState === 'failed' && {backgroundColor: colors.allergy}]}>
      <Icon name={ICONS[uploadState]} size={thumbnailSize < SMALL_THUMBNAIL_SIZE ? 13 : 17} color="onBrand" />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: SPACING.xs,
    bottom: SPACING.xs,
    padding: 3,
    borderRadius: RADII.pill,
    backgroundColor: PHOTO_COLORS.scrim,
  },
});
