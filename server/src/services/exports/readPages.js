/** Small enough that other requests wait only a few milliseconds while a page is converted. */
const PAGE_SIZE = 50;

/** Yields every record of `query` in pages, ordered by the unique `keyProperty`. No connection is held between pages. */
export async function* readPages(query, { keyProperty = "id", pageSize = PAGE_SIZE } = {}) {
  const orderedQuery = query.orderBy(`record.${keyProperty}`).limit(pageSize);
  let page = await orderedQuery.getMany();
  orderedQuery.andWhere(`record.${keyProperty} > :lastKey`);
  while (page.length > 0) {
    yield page;
    if (page.length < pageSize) return;
    page = await orderedQuery.setParameter("lastKey", page.at(-1)[keyProperty]).getMany();
  }
}
