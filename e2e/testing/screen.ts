import {expect} from '@playwright/test';

/** What a person does on one browser page. */
export function screenOf(page) {
  // Screens under the top one stay in the page, as do texts for screen readers.
  const text = words =>
    page
      .getByText(words, {exact: typeof words === 'string'})
      .and(page.locator(':not([aria-live=assertive], [aria-hidden=true] *)'))
      .filter({visible: true});
  const control = (role, name) =>
    page.getByRole(role, {name, exact: typeof name === 'string'});
  const fetching = new Set();
  let calendarAskedFor = false;
  page.on('request', request => {
    if (request.url().includes('/app/')) {
      fetching.add(request);
    }
    calendarAskedFor ||= request.url().includes('/app/calendar.');
  });
  page.on('requestfinished', request => fetching.delete(request));
  page.on('requestfailed', request => fetching.delete(request));
  return {
    page,
    text,
    /** Until Home has fetched ahead. The calendar is in its last batch. */
    fetchedAhead: () =>
      expect.poll(() => calendarAskedFor && fetching.size === 0).toBe(true),
    button: name => control('button', name),
    /** The last match, which is the sheet's when one is open. */
    tap: name => control('button', name).last().click(),
    pick: name => control('radio', name).click(),
    tick: name => control('checkbox', name).click(),
    tab: name => control('tab', name).click(),
    field: label => control('textbox', label),
    async fill(fields) {
      for (const [label, value] of Object.entries(fields)) {
        await control('textbox', label).fill(value);
      }
    },
    /** Opens a sheet with one button, and answers it with another. */
    async confirm(opener, answer = opener) {
      await control('button', opener).first().click();
      await page
        .getByRole('dialog')
        .getByRole('button', {name: answer, exact: true})
        .click();
    },
    async sees(...texts) {
      for (const words of texts) {
        await expect(text(words).first()).toBeVisible();
      }
    },
    passCard: page.getByTestId('pass-card'),
  };
}
