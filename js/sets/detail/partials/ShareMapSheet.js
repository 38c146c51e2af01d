import {useRef, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {ThemeProvider} from 'react-native-paper';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Logo} from '../../../components/Logo';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {usePlatform, usePreference} from '../../../context';
import {getSetTypeLabel} from '../../../domain/setSummary';
import {MapDetailView} from '../../../lashMap/MapDetailView';
import {TraysCard} from '../../../lashMap/TraysCard';
import {strings} from '../../../strings';
import {LIGHT_THEME, SPACING} from '../../../theme';

const MAX_IMAGE_WIDTH = 342;

/** Always in the light theme. It receives no text of the set, because even a style name can identify the client. */
function SharedMapImage({ref, map, lashSetType}) {
  const [studioName] = usePreference('studioName');
  return (
    <ThemeProvider theme={LIGHT_THEME}>
      <View ref={ref} collapsable={false} style={styles.image}>
        <View style={styles.header}>
          <Logo size={32} color="primary" />
          <Text variant="cardTitle" color="primary" style={styles.studioName}>
            {studioName || strings.common.appName}
          </Text>
          <Badge label={getSetTypeLabel(lashSetType)} />
        </View>
        <MapDetailView map={map} />
        <TraysCard map={map} />
      </View>
    </ThemeProvider>
  );
}

/**
 * Previews the image of a map and passes it to the system's share sheet.
 *
 * @param {object} props
 * @param {boolean} props.isVisible
 * @param {import('../../../Types').LashMap} props.map
 * @param {string} props.lashSetType
 * @param {() => void} props.onDismiss
 */
export function ShareMapSheet({isVisible, map, lashSetType, onDismiss}) {
  const {viewCapture, share, logger} = usePlatform();
  // Wider than the sheet's text on a narrow phone, so that each tray keeps one line.
  const width = Math.min(MAX_IMAGE_WIDTH, useWindowDimensions().width - 2 * SPACING.sm);
  const imageRef = useRef(null);
  const [status, setStatus] = useState('idle');
  const {action, message, submit, fileName, failed} = strings.setDetail.share;

  function closeSheet() {
    setStatus('idle');
    onDismiss();
  }

  async function shareImage() {
    setStatus('sharing');
    try {
      const uri = await viewCapture.captureView(imageRef.current);
      await share.shareFile({uri, mimeType: 'image/png', fileName}).finally(() => viewCapture.deleteFile(uri));
      closeSheet();
    } catch (error) {
      logger.logError('share map image', error);
      setStatus('failed');
    }
  }

  return (
    <Sheet isVisible={isVisible} title={action} onDismiss={closeSheet}>
      <Text color="onSurfaceVariant">{message}</Text>
      {status === 'failed' && <Notice message={failed} />}
      <View style={styles.actions}>
        <Button variant="tonal" label={strings.common.cancel} onPress={closeSheet} style={styles.action} />
        <Button
          icon="share-variant-outline"
          label={submit}
          isLoading={status === 'sharing'}
          onPress={shareImage}
          style={styles.action}
        />
      </View>
      {/* Below the buttons, because it can be taller than the screen. */}
      <Card style={[styles.preview, {width}]}>
        <SharedMapImage ref={imageRef} map={map} lashSetType={lashSetType} />
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: {alignSelf: 'center', paddingHorizontal: 0, paddingVertical: 0},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  action: {flexGrow: 1},
  image: {gap: SPACING.sm, padding: SPACING.md, backgroundColor: LIGHT_THEME.colors.background},
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  studioName: {flex: 1},
});
