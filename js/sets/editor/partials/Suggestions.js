import {useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {SPACING} from '../../../theme';
import {listSuggestions} from '../listSuggestions';

/** Chips that fill the field `name` with a recently used value. */
export function Suggestions({form, name, recentValues}) {
  const suggestions = listSuggestions(recentValues[name], useWatch({control: form.control, name}));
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
            label={suggestion}
            onPress={() => form.setValue(name, suggestion, {shouldDirty: true, shouldValidate: true})}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: {marginTop: -SPACING.sm, marginBottom: -SPACING.xs},
});
