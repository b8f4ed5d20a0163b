import { checkInGuest, getButton } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { LONG_GUEST_NAME } from '../support/longNames';
import { createNumberedTour } from '../support/numberedTour';

let api, guests, page;

test.beforeEach(async ({ partner, openApp }) => {
  ({ api } = partner.supervisor);
  ({ guests } = await createNumberedTour(api, 30));
  page = await openApp({ user: partner.supervisor, path: `/tours/${guests[0].tour_id}` });
  await getRow('Guest 01').waitFor();
});

function getRow(guestName) {
  return page.getByRole('button', { name: new RegExp(`^${guestName}`) });
}

async function measureRowDistance(upperName, lowerName) {
  return (await getRow(lowerName).boundingBox()).y - (await getRow(upperName).boundingBox()).y;
}

/** Scrolls the list until the row of `guestName` is directly under the collapsed header. */
async function scrollRowToTop(guestName) {
  await getRow(guestName).evaluate((row) => row.scrollIntoView());
  await expect(page.getByText('09:30 · 0 of 30 people · 0%')).toBeVisible();
}

for (const { viewport, rowCount } of [
  { viewport: { width: 390, height: 844 }, rowCount: 8 },
  { viewport: { width: 320, height: 640 }, rowCount: 5 },
]) {
  test.describe(`at ${viewport.width} × ${viewport.height}`, () => {
    test.beforeEach(() => page.setViewportSize(viewport));

    /** Counts the rows whose top and bottom edges are both uncovered. */
    function countWholeRows() {
      return getRow('Guest').evaluateAll(
        (rows) =>
          rows.filter((row) => {
            const { left, top, bottom } = row.getBoundingClientRect();
            return [top + 1, bottom - 1].every((y) => row.contains(document.elementFromPoint(left + 20, y)));
          }).length,
      );
    }

    test(`scrolling shows ${rowCount} whole rows`, async () => {
      await scrollRowToTop('Guest 02');

      await expect.poll(countWholeRows).toBe(rowCount);
    });

    test(`searching shows ${rowCount} whole rows`, async () => {
      await page.getByRole('searchbox').fill('guest');

      await expect.poll(countWholeRows).toBe(rowCount);
    });

    test('a row keeps its height when it shows Undo', async () => {
      await api.updateGuest(guests[0].id, { full_name: 'Catherine Nielsen' });
      const { height } = await getRow('Catherine Nielsen').boundingBox();

      await checkInGuest(page, 'Catherine Nielsen');

      await expect(getButton(page, 'Undo')).toBeVisible();
      expect(await getRow('Catherine Nielsen').boundingBox()).toMatchObject({ height });
    });
  });
}

test('a booked row opens the status sheet with one tap at 320 wide', async () => {
  await page.setViewportSize({ width: 320, height: 640 });

  await getButton(page, '1 person. Options for Guest 01').tap();

  await expect(getButton(page, 'No-show')).toBeInViewport();
});

test('the pressed state covers the row and its controls', async () => {
  const rowBox = await getRow('Guest 01').locator('..').boundingBox();

  await getRow('Guest 01').hover();
  await page.mouse.down();

  expect(await page.getByTestId('press-highlight').boundingBox()).toEqual(rowBox);
});

test('the focus stays on the control of a guest who is checked in', async () => {
  await getButton(page, 'Check in Guest 01').press('Enter');

  await expect(getButton(page, 'Checked-in. Change status of Guest 01')).toBeFocused();
});

test('the longest reference does not hide a matched phone number', async () => {
  await api.updateGuest(guests[0].id, { booking_ref: 'W'.repeat(32), phone: '+351912345678' });

  await page.getByRole('searchbox').fill('345678');

  await expect(page.getByText('345678', { exact: true })).toBeInViewport({ ratio: 1 });
});

test('a row shows the longest name whole', async () => {
  const surname = LONG_GUEST_NAME.split(' ').at(-1);
  await api.updateGuest(guests[0].id, { full_name: LONG_GUEST_NAME });

  await page.getByRole('searchbox').fill(surname);

  await expect(page.getByText(surname, { exact: true })).toBeInViewport({ ratio: 1 });
});

test('an active filter stays in view after scrolling', async () => {
  await page.getByRole('checkbox', { name: /^Booked/ }).tap();

  await scrollRowToTop('Guest 05');

  await expect(getButton(page, 'Filter: Booked')).toBeInViewport();
});

test('every letter arrives in the search field of a scrolled list', async () => {
  await page.getByRole('searchbox').tap();
  await scrollRowToTop('Guest 05');
  await page.getByRole('searchbox').tap();

  await page.keyboard.type('guest', { delay: 100 });

  await expect(page.getByRole('searchbox')).toHaveValue('guest');
});

test('the list returns after its only search result is deleted', async () => {
  await page.getByRole('searchbox').fill(guests[16].booking_ref);
  await getRow('Guest 17').tap();
  await getButton(page, 'More actions').tap();
  await getButton(page, 'Delete guest').tap();
  await getButton(page.getByRole('alertdialog'), 'Delete guest').tap();

  await getButton(page, 'Clear search').tap();

  await expect(getRow('Guest 01')).toBeInViewport();
  await expect(getRow('Guest 07')).toBeInViewport();
});

test('the list keeps its scroll position behind Guest detail', async () => {
  await scrollRowToTop('Guest 05');
  await scrollRowToTop('Guest 12');
  const initialBox = await getRow('Guest 15').boundingBox();

  await getRow('Guest 15').tap();
  await getButton(page, 'Back').tap();

  await expect.poll(() => getRow('Guest 15').boundingBox()).toEqual(initialBox);
});

test('a guest who is added far above the viewport moves the rows by one row', async () => {
  await page.setViewportSize({ width: 320, height: 640 });
  await getRow('Guest 01').hover();
  await page.mouse.wheel(0, 10_000);
  await expect(getRow('Guest 30')).toBeInViewport();
  const rowHeight = await measureRowDistance('Guest 29', 'Guest 30');

  await api.createGuest({ id: guests[0].tour_id }, { full_name: 'Guest 10b' });

  await page.getByText('All 31 bookings').waitFor();
  expect(await measureRowDistance('Guest 01', 'Guest 30')).toBe(30 * rowHeight);
});
