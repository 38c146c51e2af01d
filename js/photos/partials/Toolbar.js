import {useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useConfirmation} from '../../components/ConfirmationProvider';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {useToast} from '../../components/ToastProvider';
import {Touchable} from '../../components/Touchable';
import {useExclusiveAction} from '../../components/useExclusiveAction';
import {useClient, usePlatform} from '../../context';
import {strings} from '../../strings';
import {CONTENT_COLUMN_STYLE, RADII, SPACING, useTheme} from '../../theme';

/**
 * @typedef {(handleFile: (uri: string) => Promise<void>) => Promise<void>} RunWithImage Calls `handleFile` with a JPEG
 *   file, or shows why there is none.
 */

const ICON_SIZE = 24;

/** The row of actions under a photo. */
export function Toolbar({children}) {
  return <View style={styles.toolbar}>{children}</View>;
}

export function ToolbarButton({icon, label, isLoading = false, isDisabled = false, onPress}) {
  const {colors} = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading || isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled]}>
      <View style={styles.icon}>
        {isLoading ? <ActivityIndicator aria-hidden color={colors.onSurface} /> : <Icon name={icon} size={ICON_SIZE} />}
      </View>
      <Text variant="caption" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

/**
 * Copies an image to the phone's library once, and then reads "Saved". The caller changes `key` with the image.
 *
 * @param {{runWithImage: RunWithImage, isDisabled?: boolean}} props
 */
export function SaveButton({runWithImage, isDisabled}) {
  const {haptics, linking, logger, photoLibrary} = usePlatform();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const {runExclusive, isRunning} = useExclusiveAction();
  const [isSaved, setIsSaved] = useState(false);
  const {viewer} = strings.photos;

  async function saveFile(uri) {
    await photoLibrary.savePhoto(uri);
    setIsSaved(true);
    haptics.triggerSuccess();
    showToast(viewer.saved);
  }

  async function saveImage() {
    try {
      if (await photoLibrary.requestSavePermission()) {
        await runWithImage(saveFile);
      } else if (await requestConfirmation({...viewer.saveDenied, icon: 'image-lock-outline'})) {
        await linking.openSettings();
      }
    } catch (error) {
      logger.logError('save photo', error);
      showToast(viewer.saveFailed);
    }
  }

  return (
    <ToolbarButton
      icon={isSaved ? 'check' : 'tray-arrow-down'}
      label={isSaved ? viewer.savedLabel : viewer.save}
      isLoading={isRunning}
      isDisabled={isDisabled || isSaved}
      onPress={() => runExclusive(saveImage)}
    />
  );
}

/**
 * Shares an image, after a confirmation when the client has refused to have photos posted.
 *
 * @param {{clientId: string, fileName: string, runWithImage: RunWithImage, isDisabled?: boolean}} props
 */
export function ShareButton({clientId, fileName, runWithImage, isDisabled}) {
  const {logger, share} = usePlatform();
  const client = useClient(clientId);
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const {runExclusive, isRunning} = useExclusiveAction();
  const {viewer} = strings.photos;

  function confirmWithoutConsent() {
    return requestConfirmation({
      ...viewer.formatConsentWarning(client.name),
      icon: 'eye-off-outline',
      isDestructive: true,
    });
  }

  async function shareImage() {
    if (client?.hasPhotoConsent === false && !(await confirmWithoutConsent())) {
      return;
    }
    try {
      await runWithImage(uri => share.shareFile({uri, mimeType: 'image/jpeg', fileName}));
    } catch (error) {
      logger.logError('share photo', error);
      showToast(viewer.shareFailed);
    }
  }

  return (
    <ToolbarButton
      icon="share-variant-outline"
      label={viewer.share}
      isLoading={isRunning}
      isDisabled={isDisabled}
      onPress={() => runExclusive(shareImage)}
    />
  );
}

const styles = StyleSheet.create({
  toolbar: {...CONTENT_COLUMN_STYLE, flexDirection: 'row', paddingHorizontal: SPACING.xs},
  button: {flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm, borderRadius: RADII.button},
  disabled: {opacity: 0.6},
  icon: {justifyContent: 'center', height: ICON_SIZE},
});
