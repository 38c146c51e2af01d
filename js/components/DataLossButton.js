import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {strings} from '../strings';
import {MIN_TOUCH_SIZE, RADII, SPACING} from '../theme';
import {Button} from './Button';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

/**
 * A destructive button that a checkbox enables, for a loss that cannot be undone.
 *
 * @param {{label: string, isLoading?: boolean, onPress: () => void}} props
 */
export function DataLossButton({label, isLoading, onPress}) {
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  return (
    <>
      <Touchable
        role="checkbox"
        aria-checked={isAcknowledged}
        disabled={isLoading}
        onPress={() => setIsAcknowledged(!isAcknowledged)}
        style={styles.checkbox}>
        <Icon
          name={isAcknowledged ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isAcknowledged ? 'error' : 'onSurfaceVariant'}
          size={24}
        />
        <Text style={styles.label}>{strings.common.acknowledgeDataLoss}</Text>
      </Touchable>
      <Button
        label={label}
        variant="destructive"
        isDisabled={!isAcknowledged}
        isLoading={isLoading}
        onPress={onPress}
      />
    </>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADII.input,
  },
  label: {flex: 1},
});
