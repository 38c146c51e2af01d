import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {IconCaption} from '../../components/IconCaption';
import {Text} from '../../components/Text';
import {joinDetails} from '../../sets/joinDetails';
import {strings} from '../../strings';
import {SPACING} from '../../theme';
import {listEntryRemarks} from '../listEntryRemarks';

function Caption({text, color = 'onSurfaceVariant'}) {
  return text ? (
    <Text variant="caption" color={color} numberOfLines={2}>
      {text}
    </Text>
  ) : null;
}

/** A row or a card of the file. It is a checkbox when `onToggle` is given. */
export function EntryRow({entry, formatLabel, isSelected, onToggle}) {
  const {name, phone, email, handle, hasAllergy, allergyDetails} = entry.fields;
  const checkboxProps = onToggle && {role: 'checkbox', 'aria-checked': isSelected, onPress: onToggle};
  return (
    <Card style={styles.row} {...checkboxProps}>
      {onToggle && (
        <Icon
          name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={24}
          color={isSelected ? 'primary' : 'outline'}
        />
      )}
      <View style={styles.text}>
        <View style={styles.title}>
          <Text variant="rowTitle" numberOfLines={2} style={styles.name}>
            {entry.errorCode ? joinDetails([formatLabel(entry.number), name]) : name}
          </Text>
          {hasAllergy && <Badge tone="allergy" icon="alert" label={strings.common.allergy.title} />}
        </View>
        <Caption text={joinDetails([phone, email, handle && `@${handle}`])} />
        {hasAllergy && <Caption text={allergyDetails} color="error" />}
        {listEntryRemarks(entry, formatLabel).map((remark, remarkIndex) => (
          <IconCaption key={remarkIndex} {...remark} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.md},
  text: {flex: 1, gap: SPACING.xs},
  title: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: 24},
  name: {flexShrink: 1, minWidth: 0},
});
