import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AVATAR_COLORS, RADII} from '../theme';
import {Text} from './Text';

function getInitials(name) {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

function selectColor(id) {
  const checksum = Array.from(id).reduce((sum, character) => sum + character.codePointAt(0), 0);
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length];
}

/**
 * Initials on a circle whose color is stable for `id`.
 *
 * @param {{id: string, name: string, size?: number}} props
 */
export const Avatar = memo(function Avatar({id, name, size = 46}) {
  return (
    <View aria-hidden style={[styles.avatar, {width: size, height: size, backgroundColor: selectColor(id)}]}>
      <Text variant="cardTitle" color="onAvatar" allowFontScaling={false} style={{fontSize: Math.round(size * 0.37)}}>
        {getInitials(name)}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  avatar: {alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill},
});
