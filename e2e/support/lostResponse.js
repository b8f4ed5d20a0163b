/** The server applies the next request to `pathname`, and `page` enters airplane mode before the response. */
export function dropNextResponse(page, pathname) {
  async function dropResponse(route) {
    await page.setAirplaneMode(true);
    await route.fetch();
    await route.abort();
  }
  return page.route((url) => url.pathname === pathname, dropResponse, { times: 1 });
}

export function getUnconfirmedNotice(page) {
  return page.getByText(/^Couldn’t confirm that this was saved/);
}
