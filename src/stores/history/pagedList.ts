import type { StoreContext, Topic } from '../storeContext';
import { createLiveQuery, type LiveQuery } from './liveQuery';

export const PAGE_SIZE = 30;

interface Pages<Row> {
  readonly rows: readonly Row[];
  readonly pageCount: number;
}

/** A list that is read one page at a time. A commit reloads the pages that are already loaded. */
export interface PagedList<Row> extends LiveQuery<Pages<Row>> {
  /** Does nothing after the last page. */
  loadNextPage: () => void;
}

export function createPagedList<Row>(
  context: StoreContext,
  topic: Topic,
  loadRows: (limit: number, offset: number) => Row[],
): PagedList<Row> {
  const { state, open, update } = createLiveQuery<Pages<Row>>(context, [topic], (previous) => {
    const pageCount = previous?.pageCount ?? 1;
    return { rows: loadRows(pageCount * PAGE_SIZE, 0), pageCount };
  });

  function appendPage(pages: Pages<Row>): Pages<Row> {
    const { rows, pageCount } = pages;
    if (rows.length < pageCount * PAGE_SIZE) return pages;
    return { rows: [...rows, ...loadRows(PAGE_SIZE, rows.length)], pageCount: pageCount + 1 };
  }

  return { state, open, loadNextPage: () => update(appendPage) };
}
