import { itemsOf } from '../../../store/api';

/** How long a paged list is, as far as is known: 7, or '20+'. */
export function countOf(query) {
  const { length } = itemsOf(query);
  return query.hasNextPage ? `${length}+` : length;
}
