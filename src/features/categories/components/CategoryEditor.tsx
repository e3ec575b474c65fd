import type { Category, NewCategory } from '../../../api/generated';
import { usePaywall } from '../../../hooks/usePaywall';
import { useSubmission } from '../../../hooks/useSubmission';
import { CATEGORY_COLORS } from '../../../theme/categoryColors';
import { useCategories } from '../hooks/useCategories';
import { saveCategory } from '../mutations';
import { CategorySheet } from './CategorySheet';

interface CategoryEditorProps {
  /** Omit it to create a category. */
  category?: Category;
  onSaved?: (category: Category) => void;
  onClose: () => void;
}

function findUnusedColor(categories: Category[]): string {
  const usedColors = categories.map(({ color }) => color.toUpperCase());
  const unusedColor = CATEGORY_COLORS.find(({ value }) => !usedColors.includes(value));
  return (unusedColor ?? CATEGORY_COLORS[0]).value;
}

/** A sheet that creates or changes a category. It is open for as long as it is mounted. */
export function CategoryEditor({ category, onSaved, onClose }: CategoryEditorProps) {
  const categories = useCategories();
  const { runWithPaywall } = usePaywall();
  const submission = useSubmission(async (values: NewCategory) => {
    const savedCategory = await runWithPaywall(() => saveCategory(values, category?.id));
    if (savedCategory) {
      onSaved?.(savedCategory);
      onClose();
    }
  });

  return (
    <CategorySheet
      title={category ? 'Edit category' : 'New category'}
      initialValues={category ?? { name: '', color: findUnusedColor(categories) }}
      submission={submission}
      onClose={onClose}
    />
  );
}
