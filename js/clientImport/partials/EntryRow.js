import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {IconCaption} from '../../components/IconCaption';
import {Switch} from '../../components/Switch';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {formatHandle} from '../../domain/socialProfiles';
import {joinDetails} from '../../sets/joinDetails';
import {strings} from '../../strings';
import {SPACING} from '../../theme';
import {listEntryRemarks} from '../listEntryRemarks';

const {entries: entryStrings} = strings.clientImport;

function SwitchRow({label, clientName, description, isOn, isAllergy, onPress}) {
  const color = isAllergy && isOn ? 'error' : 'onSurface';
  return (
    <>
      <Divider bold />
      <Touchable
        role="switch"
        aria-label={`${label}: ${clientName}`}
        accessibilityHint={description}
        aria-checked={isOn}
        onPress={onPress}
        style={[styles.section, styles.switchRow]}>
        <View style={styles.text}>
          <Text variant="chip" color={color}>
            {label}
          </Text>
          {description ? (
            <Text variant="caption" color={color}>
              {description}
            </Text>
          ) : null}
        </View>
        <Switch isOn={isOn} color={isAllergy ? 'allergy' : 'primary'} />
      </Touchable>
    </>
  );
}

/** A row or a card of the file. It is a checkbox when `onToggle` is given. */
export function EntryRow({entry, formatLabel, choices, isSelected, onToggle}) {
  const {number, errorCode, duplicate} = entry;
  const {name, phone, email, handle, hasAllergy, allergyDetails} = entry.fields;
  const contactLine = joinDetails([phone, email, handle && formatHandle(handle)]);
  const allergyText = allergyDetails ?? strings.common.allergy.noDetails;
  const Container = onToggle ? Touchable : View;
  const checkboxProps = onToggle && {role: 'checkbox', 'aria-checked': isSelected, onPress: onToggle};
  return (
    <Card style={styles.card}>
      <Container style={styles.section} {...checkboxProps}>
        {onToggle && (
          <Icon
            name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={24}
            color={isSelected ? 'primary' : 'outline'}
          />
        )}
        <View style={styles.text}>
          <Text variant="rowTitle" numberOfLines={2}>
            {errorCode ? joinDetails([formatLabel(number), name]) : name}
          </Text>
          {contactLine ? (
            <Text variant="caption" color="onSurfaceVariant" numberOfLines={2}>
              {contactLine}
            </Text>
          ) : null}
          {hasAllergy && !onToggle && <IconCaption icon="alert" color="error" text={allergyText} />}
          {listEntryRemarks(entry, formatLabel).map((remark, remarkIndex) => (
            <IconCaption key={remarkIndex} {...remark} />
          ))}
        </View>
      </Container>
      {hasAllergy && onToggle && (
        <SwitchRow
          isAllergy
          label={entryStrings.allergyFlag}
          clientName={name}
          description={allergyText}
          isOn={!choices.unflaggedNumbers.has(number)}
          onPress={() => choices.toggleFlag(number)}
        />
      )}
      {duplicate && (
        <SwitchRow
          label={entryStrings.keepSeparate}
          clientName={name}
          isOn={choices.separateNumbers.has(number)}
          onPress={() => choices.toggleSeparate(number)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingHorizontal: 0, paddingVertical: 0},
  section: {flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
  switchRow: {alignItems: 'center', paddingVertical: SPACING.sm},
  text: {flex: 1, gap: SPACING.xs},
});
