const PAGE_ROWS = 100;

interface Query<Row> {
  limit(count: number): { offset(count: number): PromiseLike<Row[]> };
}

/** Editors read only the first few pages, so a cursor is simply an offset. */
export async function pageOf<Row>(query: Query<Row>, offset: number) {
  const rows = await query.limit(PAGE_ROWS + 1).offset(offset);
  return {
    items: rows.slice(0, PAGE_ROWS),
    nextCursor: rows.length > PAGE_ROWS ? String(offset + PAGE_ROWS) : null,
  };
}
