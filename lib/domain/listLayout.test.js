import { createListLayout } from './listLayout';

const ITEMS = ['a', 'b', 'c'];

let layout;

beforeEach(() => {
  layout = createListLayout({ getItemKey: String, defaultItemHeight: 50 });
});

it('uses the default height before any item is measured', () => {
  expect(layout.getItemLayout(ITEMS, 2)).toEqual({ index: 2, offset: 100, length: 50 });
});

it('uses the least measured height for an unmeasured item', () => {
  layout.setItemHeight('a', 90);
  layout.setItemHeight('b', 70);

  expect(layout.getItemLayout(ITEMS, 2)).toEqual({ index: 2, offset: 160, length: 70 });
});

it('keeps the height of an item whose index changes', () => {
  layout.setItemHeight('a', 70);
  layout.setItemHeight('b', 90);
  layout.getItemLayout(ITEMS, 1);

  expect(layout.getItemLayout(['b', 'c'], 0)).toEqual({ index: 0, offset: 0, length: 90 });
});

it('updates the offsets when the height of an item changes', () => {
  layout.getItemLayout(ITEMS, 1);

  layout.setItemHeight('a', 90);

  expect(layout.getItemLayout(ITEMS, 1).offset).toBe(90);
});

it('updates the offsets when the height of the header changes', () => {
  layout.getItemLayout(ITEMS, 1);

  layout.setHeaderHeight(200);

  expect(layout.getItemLayout(ITEMS, 1).offset).toBe(250);
});
