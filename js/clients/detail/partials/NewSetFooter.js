import {StyleSheet} from 'react-native';
import {useFreeLimits} from '../../../billing/useFreeLimits';
import {Button} from '../../../components/Button';
import {Footer} from '../../../components/Footer';
import {useIsTablet} from '../../../components/Screen';
import {useLastSetSummary} from '../../../context';
import {useRepeatSet} from '../../../sets/useRepeatSet';
import {strings} from '../../../strings';
import {SPACING} from '../../../theme';

/** @param {{clientId: string}} props */
export function NewSetFooter({clientId}) {
  const {openNewSetEditor} = useFreeLimits();
  const repeatSet = useRepeatSet(clientId);
  const summary = useLastSetSummary(clientId);
  const isTablet = useIsTablet();
  const buttonStyle = [styles.button, isTablet && styles.tabletButton];
  return (
    <Footer style={styles.buttons}>
      <Button
        label={strings.clients.detail.newSet}
        icon="plus"
        variant={summary ? 'tonal' : 'primary'}
        onPress={() => openNewSetEditor({clientId})}
        style={buttonStyle}
      />
      {summary && (
        <Button
          label={strings.clients.detail.repeatLastSet}
          icon="repeat"
          onPress={() => repeatSet(summary.lashSetId)}
          style={[buttonStyle, !isTablet && styles.repeatButton]}
        />
      )}
    </Footer>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.sm},
  button: {flexGrow: 1, paddingHorizontal: SPACING.sm},
  repeatButton: {flexGrow: 2},
  tabletButton: {flexGrow: 0, minWidth: 220, paddingHorizontal: SPACING.lg},
});
