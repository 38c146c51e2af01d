import {Button} from '../../components/Button';
import {Footer} from '../../components/Footer';
import {Notice} from '../../components/Notice';

/** @param {{label: string, error: string | null, onSave: () => void}} props `error` is why the last write failed. */
export function SaveFooter({label, error, onSave}) {
  return (
    <Footer>
      {error && <Notice message={error} />}
      <Button label={label} onPress={onSave} />
    </Footer>
  );
}
