/**
 * Calculates the offsets of a list's items from their measured heights, which stay valid when an item or the
 * header changes. An item that was never mounted has the least measured height, or else `defaultItemHeight`.
 */
export function createListLayout({ getItemKey, defaultItemHeight }) {
  const heightsByKey = new Map();
  let headerHeight = 0;
  let cache = null;

  function calculateLayouts(items) {
    const estimatedHeight = heightsByKey.size > 0 ? Math.min(...heightsByKey.values()) : defaultItemHeight;
    let endOffset = headerHeight;
    return items.map((item, index) => {
      const offset = endOffset;
      const length = heightsByKey.get(getItemKey(item)) ?? estimatedHeight;
      endOffset += length;
      return { index, offset, length };
    });
  }

  function getItemLayout(items, index) {
    if (cache?.items !== items) cache = { items, layouts: calculateLayouts(items) };
    return cache.layouts[index];
  }

  function setItemHeight(key, height) {
    heightsByKey.set(key, height);
    cache = null;
  }

  function setHeaderHeight(height) {
    headerHeight = height;
    cache = null;
  }

  return { getItemLayout, setItemHeight, setHeaderHeight };
}
