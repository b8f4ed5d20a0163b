import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '../../lib/hooks/ui/useKeyboardHeight';
import { SIZE, SPACING } from '../../lib/theme';
import { CardSegment } from './Card';
import { useRefreshControl } from './ScreenBody';

// The default follows the first visible row, which would scroll the list when a search changes the rows.
const SCROLL_ANCHORING = { disabled: true };

// Each row drawn beyond the viewport is rendered again on every search keystroke.
const DRAW_DISTANCE = 2 * SIZE.row;

function getItemId(item) {
  return item.id;
}

/**
 * A virtualized list drawn as one card. Rows re-render only when their item or `renderRow` changes.
 * A change of `scrollResetKey` scrolls to the top, and the last row can scroll above the keyboard.
 */
export function CardList({
  items,
  getItemKey = getItemId,
  renderRow,
  header,
  footer,
  refresh,
  scrollResetKey,
}) {
  const listRef = useRef(null);
  const bottomInset = Math.max(useKeyboardHeight(), useSafeAreaInsets().bottom);
  const refreshControl = useRefreshControl(refresh);
  const lastIndex = items.length - 1;
  const renderItem = useCallback(
    ({ item, index }) => (
      <CardSegment isFirst={index === 0} isLast={index === lastIndex}>
        {renderRow(item)}
      </CardSegment>
    ),
    [renderRow, lastIndex],
  );

  useEffect(() => {
    listRef.current.scrollToTop();
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      ListHeaderComponent={<View style={styles.section}>{header}</View>}
      ListFooterComponent={<View style={[styles.section, { marginBottom: bottomInset }]}>{footer}</View>}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      tabIndex={0}
    />
  );
}

const styles = StyleSheet.create({
  // The bottom padding lets the last row scroll above a toast.
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SIZE.button },
  section: { gap: SPACING.md, paddingVertical: SPACING.md },
});
