import { Text } from 'react-native';

import { splitByMatches } from '../../lib/domain/highlighting';
import { createStylesHook, FONTS } from '../../lib/theme';

/** Marks the parts of `text` that match `query`. It goes inside a Text, whose style it inherits. */
export function HighlightedText({ text, query }) {
  const styles = useStyles();
  if (!query) return text;

  return splitByMatches(text, query).map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} style={styles.match}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}

const useStyles = createStylesHook((colors) => ({
  match: { color: colors.primary, fontFamily: FONTS.extraBold },
}));
