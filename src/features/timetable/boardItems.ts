import type { BoardRow } from '../../transit/board';

/** Each service day is a heading, which holds that day's first row, and then a card of rows. */
export interface BoardItem {
  kind: 'day' | 'train';
  row: BoardRow;
  first: boolean;
  last: boolean;
}

export function boardItems(rows: BoardRow[]): BoardItem[] {
  const items: BoardItem[] = [];
  rows.forEach((row, i) => {
    const first = rows[i - 1]?.serviceDay !== row.serviceDay;
    const last = rows[i + 1]?.serviceDay !== row.serviceDay;
    if (first) items.push({ kind: 'day', row, first, last });
    items.push({ kind: 'train', row, first, last });
  });
  return items;
}
