import {useRef} from 'react';
import {StyleSheet, TextInput, useWindowDimensions, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {strings} from '../../strings';
import {RADII, SPACING, TEXT_VARIANTS, useTheme} from '../../theme';

// Longer than any searchable field.
const MAX_QUERY_LENGTH = 300;
const MIN_FULL_PLACEHOLDER_WINDOW_WIDTH = 340;

/** @param {{query: string, onChange: (query: string) => void}} props Also takes the props of `TextInput`. */
export function SearchField({query, onChange, ...inputProps}) {
  const {colors} = useTheme();
  const inputRef = useRef(null);
  const {width, fontScale} = useWindowDimensions();
  const {label, placeholder, clear} = strings.clients.search;

  function clearQuery() {
    onChange('');
    inputRef.current.focus();
  }

  return (
    <View style={[styles.field, {backgroundColor: colors.surfaceVariant}]}>
      <Icon name="magnify" color="onSurfaceVariant" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        placeholder={width / fontScale < MIN_FULL_PLACEHOLDER_WINDOW_WIDTH ? label : placeholder}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        value={query}
        onChangeText={onChange}
        style={[styles.input, {color: colors.onSurface}]}
        {...inputProps}
      />
      {query !== '' && <IconButton icon="close-circle" label={clear} color="onSurfaceVariant" onPress={clearQuery} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.md, borderRadius: RADII.button},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingLeft: SPACING.sm,
    paddingRight: 0,
    fontFamily: TEXT_VARIANTS.input.fontFamily,
    fontSize: TEXT_VARIANTS.input.fontSize,
  },
});
