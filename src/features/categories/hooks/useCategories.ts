import { queryOptions, useQuery } from '@tanstack/react-query';
import { listCategories, type Category } from '../../../api/generated';

const NO_CATEGORIES: Category[] = [];

export const categoriesQuery = queryOptions({
  queryKey: ['categories'],
  queryFn: ({ signal }) => listCategories({ signal }),
});

/** Returns the user's categories, oldest first, and none until they have loaded. */
export function useCategories(): Category[] {
  return useQuery(categoriesQuery).data ?? NO_CATEGORIES;
}
