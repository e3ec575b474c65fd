import {
  createCategory,
  deleteCategory,
  updateCategory,
  type Category,
  type NewCategory,
} from '../../api/generated';
import { queryClient } from '../../api/queryClient';
import { SHOOTS_QUERY_KEY } from '../../api/shootsQueryKey';
import { upsertById } from '../../utils/upsertById';
import { categoriesQuery } from './hooks/useCategories';

function updateCachedCategories(update: (categories: Category[]) => Category[]): void {
  queryClient.setQueryData(categoriesQuery.queryKey, (categories = []) => update(categories));
  void queryClient.invalidateQueries(categoriesQuery);
  void queryClient.invalidateQueries({ queryKey: SHOOTS_QUERY_KEY });
}

/** Updates the category with `categoryId`, or creates one without it. */
export async function saveCategory(values: NewCategory, categoryId?: string): Promise<Category> {
  const category = await (categoryId ? updateCategory(categoryId, values) : createCategory(values));
  updateCachedCategories(categories => upsertById(categories, category));
  return category;
}

export async function removeCategory(categoryId: string): Promise<void> {
  await deleteCategory(categoryId);
  updateCachedCategories(categories => categories.filter(({ id }) => id !== categoryId));
}
