import {Text as NestedText} from 'react-native';
import {Text} from '../../components/Text';
import {useTheme} from '../../theme';

/** @param {{segments: import('./highlightMatches').TextSegment[]}} props Also takes the props of `Text`. */
export function HighlightedText({segments, ...textProps}) {
  const {colors} = useTheme();
  const matchStyle = {color: colors.onPrimaryContainer, backgroundColor: colors.primaryContainer};
  return (
    <Text {...textProps}>
      {segments.map(({text, isMatch}, segmentIndex) =>
        isMatch ? (
          <NestedText key={segmentIndex} style={matchStyle}>
            {text}
          </NestedText>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
