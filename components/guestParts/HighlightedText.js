import { Text } from 'react-native';

import { buildTerm, splitByMatches } from '../../lib/domain/textMatching';
import { createStylesHook, FONTS } from '../../lib/theme';

/** Marks the parts of `text` that match `query`. It goes inside a Text, whose style it inherits. */
export function HighlightedText({ text, query }) {
  const styles = useStyles();
  if (!query) return text;

  const terms = [...query.terms, query.compactTerm];
  if (query.phoneDigits) terms.push(buildTerm(query.phoneDigits));

  return splitByMatches(text, terms).map((segment, index) =>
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
