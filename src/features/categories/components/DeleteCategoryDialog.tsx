import type { Category } from '../../../api/generated';
import { ConfirmRequestDialog } from '../../../components/ConfirmRequestDialog';
import { removeCategory } from '../mutations';

interface DeleteCategoryDialogProps {
  category: Category;
  onClose: () => void;
}

export function DeleteCategoryDialog({ category, onClose }: DeleteCategoryDialogProps) {
  return (
    <ConfirmRequestDialog
      title={`Delete “${category.name}”?`}
      message="Its shoots are kept and become Uncategorised."
      confirmLabel="Delete category"
      onConfirm={() => removeCategory(category.id)}
      onClose={onClose}
    />
  );
}
