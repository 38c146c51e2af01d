import {useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {usePlatform} from '../../../context';
import {strings} from '../../../strings';
import {SharedMapImage} from './SharedMapImage';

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
        <SharedMapImage ref={imageRef} map={map} setType={setType} />
      </Card>
      {status === 'failed' && <Notice message={failed} />}
      <Button icon="export-variant" label={submit} isLoading={status === 'sharing'} onPress={shareImage} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: {alignSelf: 'center', width: '100%', maxWidth: 360, paddingHorizontal: 0, paddingVertical: 0},
});
