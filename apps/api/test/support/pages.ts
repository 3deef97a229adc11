/** Every item of a paged list. The first call of `pageAfter` gets no cursor. */
export async function itemsOfPages(pageAfter) {
  const items = [];
  let cursor;
  do {
    const page = await pageAfter(cursor);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

/** Every item of a route's list, read in small pages so that paging is tested too. */
export const readAll = (member, path: string, limit = 3) =>
  itemsOfPages(async (cursor) => (await member.get(path).query({ limit, cursor }).expect(200)).body);
