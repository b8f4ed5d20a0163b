import { FlashList } from '@shopify/flash-list';
import { createContext, memo, useCallback, useContext, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';

import { useContentInset } from '../../lib/hooks/ui/useContentInset';
import { useKeyboardHeight } from '../../lib/hooks/ui/useKeyboardHeight';
import { SIZE, SPACING } from '../../lib/theme';
import { CardSegment } from './Card';
import { useRefreshControl } from './ScreenBody';

const AnimatedFlashList = Animated.createAnimatedComponent(FlashList);

// The default follows the first visible row, which would scroll the list when a search changes the rows.
const SCROLL_ANCHORING = { disabled: true };

// Each row drawn beyond the viewport is rendered again on every search keystroke.
const DRAW_DISTANCE = 2 * SIZE.row;

// FlashList fills its first frame in batches, with a layout after each. The default batch has two rows.
const INITIAL_DRAW_OPTIONS = { initialDrawBatchSize: 12 };

const HasIndexContext = createContext(null);

/** A native layout event can arrive after the list has shrunk, and FlashList throws for its removed `index`. */
function Cell({ index, onLayout, ...viewProps }) {
  const hasIndex = useContext(HasIndexContext);

  function handleLayout(event) {
    if (hasIndex(index)) onLayout(event);
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}

function getItemId(item) {
  return item.id;
}

function getDefaultSectionKey() {
  return null;
}

const VirtualizedCards = memo(function VirtualizedCards({
  listRef,
  items,
  getItemKey = getItemId,
  getSectionKey = getDefaultSectionKey,
  renderRow,
  renderSectionHeader,
  header,
  footer,
  refresh,
  topInset = 0,
  onScroll,
}) {
  const bottomInset = Math.max(useKeyboardHeight(), useSafeAreaInsets().bottom);
  const paddingHorizontal = useContentInset();
  const refreshControl = useRefreshControl(refresh, topInset);
  const hasIndex = useLatestCallback((index) => index < items.length);

  const renderItem = useCallback(
    ({ item, index }) => {
      const isInSection = (other) => other !== undefined && getSectionKey(other) === getSectionKey(item);
      const isFirst = !isInSection(items[index - 1]);
      return (
        <>
          {isFirst && renderSectionHeader?.(item)}
          <CardSegment isFirst={isFirst} isLast={!isInSection(items[index + 1])}>
            {renderRow(item)}
          </CardSegment>
        </>
      );
    },
    [items, getSectionKey, renderRow, renderSectionHeader],
  );

  return (
    <HasIndexContext value={hasIndex}>
      <AnimatedFlashList
        ref={listRef}
        data={items}
        drawDistance={DRAW_DISTANCE}
        overrideProps={INITIAL_DRAW_OPTIONS}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        CellRendererComponent={Cell}
        ListHeaderComponent={
          <View style={[header ? styles.section : styles.emptyHeader, { marginTop: topInset }]}>
            {header}
          </View>
        }
        ListFooterComponent={<View style={[styles.section, { marginBottom: bottomInset }]}>{footer}</View>}
        // The bottom padding lets the last row scroll above a toast.
        contentContainerStyle={{ paddingHorizontal, paddingBottom: SIZE.button }}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        onScroll={onScroll}
        // Only a drag closes the keyboard. The scroll to the top after a keystroke must not.
        onScrollBeginDrag={Keyboard.dismiss}
      />
    </HasIndexContext>
  );
});

/**
 * A virtualized list drawn as cards. Consecutive items with the same `getSectionKey(item)` form one card,
 * under `renderSectionHeader(firstItem)`. A change of `scrollResetKey` scrolls to the top.
 * `topInset` is the height of a view that overlaps the top, and `onScroll` is a Reanimated scroll handler.
 */
export function CardList({ scrollResetKey, ...listProps }) {
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToTop();
  }, [scrollResetKey]);

  return <VirtualizedCards listRef={listRef} {...listProps} />;
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, paddingVertical: SPACING.md },
  emptyHeader: { height: SPACING.md },
});
