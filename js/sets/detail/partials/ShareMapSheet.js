import {useRef, useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {usePlatform} from '../../../context';
import {strings} from '../../../strings';
import {SPACING} from '../../../theme';
import {SharedMapImage} from './SharedMapImage';

// The height that the sheet needs for its text and buttons. A preview that does not fit in the rest scrolls.
const RESERVED_HEIGHT = 280;

/**
 * Previews the image of a map and passes it to the system's share sheet.
 *
 * @param {object} props
 * @param {boolean} props.isVisible
 * @param {import('../../../lashMap/zones').LashMap} props.map
 * @param {string} props.setType
 * @param {() => void} props.onDismiss
 */
export function ShareMapSheet({isVisible, map, setType, onDismiss}) {
  const {viewCapture, share} = usePlatform();
  const maxPreviewHeight = useWindowDimensions().height - RESERVED_HEIGHT;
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
    } catch {
      setStatus('failed');
    }
  }

  return (
    <Sheet isVisible={isVisible} title={action} onDismiss={closeSheet}>
      <Text color="onSurfaceVariant">{message}</Text>
      <Card style={styles.preview}>
        <ScrollView nestedScrollEnabled tabIndex={0} alwaysBounceVertical={false} style={{maxHeight: maxPreviewHeight}}>
          <SharedMapImage ref={imageRef} map={map} setType={setType} />
        </ScrollView>
      </Card>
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
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: {alignSelf: 'center', width: '100%', maxWidth: 360, paddingHorizontal: 0, paddingVertical: 0},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  action: {flexGrow: 1},
});
