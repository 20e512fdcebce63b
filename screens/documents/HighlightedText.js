import { Text as NativeText, StyleSheet } from 'react-native';
import { Text } from '../../components/display/Text';
import { colors } from '../../constants/theme';
import { splitAtMatches } from '../../domain/documents/splitAtMatches';

// A native Text, because the kit's would not inherit the size of the text around it.
const renderSegment = ({ text, isMatch }, index) =>
  isMatch ? (
    <NativeText key={index} style={styles.match}>
      {text}
    </NativeText>
  ) : (
    text
  );

/** Shows `text` with the matches of the search `terms`, if any, highlighted. */
export function HighlightedText({ text, terms, ...textProps }) {
  return (
    <Text {...textProps}>{terms ? splitAtMatches(text, terms).map(renderSegment) : text}</Text>
  );
}

const styles = StyleSheet.create({
  match: { color: colors.accent, backgroundColor: colors.accentTint, fontWeight: '700' },
});
