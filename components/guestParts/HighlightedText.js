import { createContext, useContext } from 'react';
import { Text } from 'react-native';

import { splitByMatches } from '../../lib/domain/highlighting';
import { createStylesHook, FONTS } from '../../lib/theme';

/** The query of the enclosing search. A keystroke then renders the highlights, and not the rows around them. */
export const SearchQueryContext = createContext(null);

/** Marks the parts of `text` that match the search. It goes inside a Text, whose style it inherits. */
export function HighlightedText({ text }) {
  const query = useContext(SearchQueryContext);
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
