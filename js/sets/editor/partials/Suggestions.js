import {useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {foldText} from '../../../domain/text';
import {SPACING} from '../../../theme';

/**
 * @param {string[]} recentValues
 * @param {string} typedText
 * @returns {string[]} The recent values that complete `typedText`, or none once it is one of them.
 */
export function listSuggestions(recentValues, typedText) {
  if (recentValues.includes(typedText.trim())) {
    return [];
  }
  const query = foldText(typedText.trim());
  return recentValues.filter(value => foldText(value).includes(query));
}

/** Chips that fill the field `name` with one of the recently used `values`. */
export function Suggestions({form, name, values, formatLabel = String}) {
  const suggestions = listSuggestions(values, useWatch({control: form.control, name}));
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <View style={styles.suggestions}>
      <ChipRow>
        {suggestions.map(suggestion => (
          <Chip
            key={suggestion}
            icon="history"
            label={formatLabel(suggestion)}
            onPress={() => form.setValue(name, suggestion, {shouldValidate: true})}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: {marginTop: -SPACING.sm, marginBottom: -SPACING.xs},
});
