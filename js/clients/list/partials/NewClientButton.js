import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useFreeLimits} from '../../../billing/useFreeLimits';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import {strings} from '../../../strings';
import {CONTENT_COLUMN_STYLE, SHADOWS, SPACING, useTheme} from '../../../theme';

const BUTTON_SIZE = 60;

/** The space that scrolling content leaves above the bottom safe area, so that it can clear the button. */
export const NEW_CLIENT_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * SPACING.lg;

export const NewClientButton = memo(function NewClientButton() {
  const {openNewClientForm} = useFreeLimits();
  const {colors} = useTheme();
  const bottom = useSafeAreaInsets().bottom + SPACING.lg;
  return (
    <View style={[styles.overlay, {bottom}]}>
      <View style={styles.shadow}>
        <Touchable
          aria-label={strings.clients.list.newClient}
          onPress={() => openNewClientForm()}
          style={[styles.button, {backgroundColor: colors.primary}]}>
          <Icon name="plus" size={28} color="onPrimary" />
        </Touchable>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  overlay: {...CONTENT_COLUMN_STYLE, position: 'absolute', alignItems: 'flex-end', pointerEvents: 'box-none'},
  shadow: {borderRadius: BUTTON_SIZE / 3, boxShadow: SHADOWS.high},
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: BUTTON_SIZE / 3,
  },
});
