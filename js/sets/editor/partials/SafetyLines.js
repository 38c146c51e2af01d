import {StyleSheet, View} from 'react-native';
import {AllergyCheckLine} from '../../../components/AllergyCheckLine';
import {IconCaption} from '../../../components/IconCaption';
import {formatPatchTest} from '../../../domain/setSummary';
import {SPACING} from '../../../theme';
import {joinDetails} from '../../joinDetails';

const RESULT_COLORS = {pending: 'warning', reacted: 'error'};

/** @param {{client: object, patchTest?: object}} props `patchTest` is the client's latest. */
export function SafetyLines({client, patchTest}) {
  if (client.hasAllergy && !patchTest) {
    return null;
  }
  return (
    <View style={styles.lines}>
      <AllergyCheckLine client={client} />
      {patchTest && (
        <IconCaption
          icon="test-tube"
          color={RESULT_COLORS[patchTest.result]}
          text={joinDetails([formatPatchTest(patchTest), patchTest.productName])}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: {gap: SPACING.sm},
});
