import {
  createContext,
  memo,
  useCallback,
  useContext,
  useDeferredValue,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createListLayout } from '../../lib/domain/listLayout';
import { useContentInset } from '../../lib/hooks/ui/useContentInset';
import { useKeyboardHeight } from '../../lib/hooks/ui/useKeyboardHeight';
import { useWindowSize } from '../../lib/hooks/ui/useWindowSize';
import { SIZE, SPACING } from '../../lib/theme';
import { CardSegment } from './Card';
import { useRefreshControl } from './ScreenBody';

// Reanimated's own Animated.FlatList makes every cell an animated view.
const AnimatedFlatList = Animated.createAnimatedComponent(FlatList);

// Rows stay mounted for one viewport height above and below the viewport.
const WINDOW_SIZE = 3;
const MIN_INITIAL_ROW_COUNT = 5;

const ListLayoutContext = createContext(null);

function MeasuredCell({ cellKey, onFocusCapture, children }) {
  const { setItemHeight } = useContext(ListLayoutContext);
  return (
    <View
      onFocusCapture={onFocusCapture}
      onLayout={(event) => setItemHeight(cellKey, event.nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}

function getItemId(item) {
  return item.id;
}

function getDefaultSectionKey() {
  return null;
}

const CardRow = memo(function CardRow({ item, isFirst, isLast, renderRow }) {
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      {renderRow(item)}
    </CardSegment>
  );
});

const VirtualizedCards = memo(function VirtualizedCards({
  listRef,
  items,
  initialRowCount,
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
  // FlatList's own measurements are offsets. Those of unmounted rows become stale when a row or the header
  // changes above the viewport, and the visible rows then jump at every scroll.
  const [listLayout] = useState(() => createListLayout({ getItemKey, defaultItemHeight: SIZE.row }));

  function handleHeaderLayout(event) {
    listLayout.setHeaderHeight(topInset + event.nativeEvent.layout.height);
  }

  const renderItem = useCallback(
    ({ item, index }) => {
      const isInSection = (other) => other !== undefined && getSectionKey(other) === getSectionKey(item);
      const isFirst = !isInSection(items[index - 1]);
      return (
        <>
          {isFirst && renderSectionHeader?.(item)}
          <CardRow
            item={item}
            isFirst={isFirst}
            isLast={!isInSection(items[index + 1])}
            renderRow={renderRow}
          />
        </>
      );
    },
    [items, getSectionKey, renderRow, renderSectionHeader],
  );

  return (
    <ListLayoutContext value={listLayout}>
      <AnimatedFlatList
        ref={listRef}
        style={styles.list}
        data={items}
        initialNumToRender={initialRowCount}
        windowSize={WINDOW_SIZE}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        getItemLayout={listLayout.getItemLayout}
        CellRendererComponent={MeasuredCell}
        ListHeaderComponent={
          <View
            onLayout={handleHeaderLayout}
            style={[header ? styles.section : styles.emptyHeader, { marginTop: topInset }]}
          >
            {header}
          </View>
        }
        ListFooterComponent={<>{footer}</>}
        ListFooterComponentStyle={[styles.section, { marginBottom: bottomInset }]}
        // The bottom padding lets the last row scroll above a toast.
        contentContainerStyle={{ paddingHorizontal, paddingBottom: SIZE.button }}
        // Android's default detaches views outside the viewport, which React Native documents as unreliable.
        removeClippedSubviews={false}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        scrollEventThrottle={16}
        onScroll={onScroll}
        // Only a drag closes the keyboard. The scroll to the top after a keystroke must not.
        onScrollBeginDrag={Keyboard.dismiss}
      />
    </ListLayoutContext>
  );
});

/**
 * A virtualized list drawn as cards. Consecutive items with the same `getSectionKey(item)` form one card,
 * under `renderSectionHeader(firstItem)`. A change of `scrollResetKey` scrolls to the top.
 * `topInset` is the height of a view that overlaps the top, and `onScroll` is a Reanimated scroll handler.
 * `reservedHeight` is a lower bound of the window's height that shows no row while the list is at its top.
 */
export function CardList({ items, scrollResetKey, reservedHeight = 0, ...listProps }) {
  const listRef = useRef(null);
  const visibleHeight = useWindowSize().height - useKeyboardHeight() - reservedHeight;
  const initialRowCount = Math.max(Math.ceil(visibleHeight / SIZE.row), MIN_INITIAL_ROW_COUNT);
  // As at the mount, the first frame after a reset has only the rows in view.
  const isResetting = useDeferredValue(scrollResetKey) !== scrollResetKey;
  const isTruncated = isResetting && items.length > initialRowCount;

  useLayoutEffect(() => {
    if (isResetting) listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [isResetting]);

  return (
    <VirtualizedCards
      listRef={listRef}
      items={isTruncated ? items.slice(0, initialRowCount) : items}
      initialRowCount={initialRowCount}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  // With the default flexBasis, the content's height would shrink the list's siblings.
  list: { flex: 1 },
  section: { gap: SPACING.md, paddingVertical: SPACING.md },
  emptyHeader: { height: SPACING.md },
});
