import {Image, StyleSheet, useWindowDimensions} from 'react-native';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {strings} from '../../strings';
import {RADII} from '../../theme';
import {usePhotoUri} from '../usePhotoUri';

const IMAGE_HEIGHT_RATIO = 0.42;

/** Shows one of the edited set's photos large enough to judge it, and offers to remove it. */
export function DraftPhotoSheet({photo, title, isVisible, onRemove, onDismiss}) {
  const full = usePhotoUri(photo, 'full');
  const thumbnail = usePhotoUri(photo, 'thumbnail');
  const uri = full.uri ?? thumbnail.uri;
  const height = useWindowDimensions().height * IMAGE_HEIGHT_RATIO;
  return (
    <Sheet isVisible={isVisible} title={title} onDismiss={onDismiss}>
      {uri && (
        <Image
          aria-hidden
          source={{uri}}
          style={[styles.image, {height, width: (height * photo.width) / photo.height}]}
        />
      )}
      <Button label={strings.photos.field.keep} variant="tonal" onPress={onDismiss} />
      <Button
        label={strings.photos.field.remove}
        icon="trash-can-outline"
        variant="destructiveText"
        onPress={onRemove}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  image: {alignSelf: 'center', maxWidth: '100%', borderRadius: RADII.photo},
});
