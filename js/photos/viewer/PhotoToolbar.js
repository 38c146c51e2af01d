import {useNavigation} from '@react-navigation/native';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {strings} from '../../strings';
import {CONTENT_COLUMN_STYLE, RADII, SPACING, useTheme} from '../../theme';
import {usePhotoActions} from './usePhotoActions';

const ICON_SIZE = 24;

function ToolbarButton({icon, label, isLoading = false, onPress}) {
  const {colors} = useTheme();
  return (
    <Touchable aria-label={label} aria-busy={isLoading} disabled={isLoading} onPress={onPress} style={styles.button}>
      <View style={styles.icon}>
        {isLoading ? <ActivityIndicator aria-hidden color={colors.onSurface} /> : <Icon name={icon} size={ICON_SIZE} />}
      </View>
      <Text variant="caption" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

export function PhotoToolbar({lashSet, photo}) {
  const navigation = useNavigation();
  const {runningAction, savePhoto, sharePhoto, deletePhoto} = usePhotoActions(lashSet, photo);
  const {viewer} = strings.photos;

  function openCompare() {
    navigation.navigate('PhotoCompare', {clientId: lashSet.clientId, photoId: photo.id});
  }

  return (
    <View style={styles.toolbar}>
      <ToolbarButton
        icon="tray-arrow-down"
        label={viewer.save}
        isLoading={runningAction === 'save'}
        onPress={savePhoto}
      />
      <ToolbarButton icon="compare" label={viewer.compare} onPress={openCompare} />
      <ToolbarButton
        icon="share-variant-outline"
        label={viewer.share}
        isLoading={runningAction === 'share'}
        onPress={sharePhoto}
      />
      <ToolbarButton icon="trash-can-outline" label={viewer.delete} onPress={deletePhoto} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {...CONTENT_COLUMN_STYLE, flexDirection: 'row', paddingHorizontal: SPACING.xs},
  button: {flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm, borderRadius: RADII.button},
  icon: {justifyContent: 'center', height: ICON_SIZE},
});
