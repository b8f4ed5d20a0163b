import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { createStylesHook, RADIUS, SPACING } from '../../lib/theme';

export function Card({ children }) {
  const styles = useStyles();
  return <View style={[styles.segment, styles.top, styles.bottom, styles.padded]}>{children}</View>;
}

/** A card whose children are rows, with a divider between them. */
export function RowGroup({ children }) {
  return (
    <CardSegment isFirst isLast>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </CardSegment>
  );
}

/** One row's part of a card, for virtualized lists, whose rows have no common parent to style. */
export function CardSegment({ isFirst, isLast, children }) {
  const styles = useStyles();
  return <View style={[styles.segment, isFirst && styles.top, isLast && styles.bottom]}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  segment: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  top: { overflow: 'hidden', borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  bottom: {
    overflow: 'hidden',
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  padded: { gap: SPACING.md, padding: SPACING.lg },
}));
