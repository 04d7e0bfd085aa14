import { getButton } from './app';

/** Returns the row of Search or of the alignment sheet for the object `name`. */
export function getObjectRow(page, name) {
  return page.getByRole('button', { name: new RegExp(`^${name}, (?!show details)`) });
}

export async function typeSearchQuery(page, query) {
  await page.getByRole('textbox', { name: 'Search the sky' }).fill(query);
}

export async function openSearch(page) {
  await getButton(page, 'Search').click();
}

export async function chooseSearchResult(page, query, name) {
  await openSearch(page);
  await typeSearchQuery(page, query);
  await getObjectRow(page, name).click();
}
