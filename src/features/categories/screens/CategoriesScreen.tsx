import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { Category } from '../../../api/generated';
import { ConfirmRequestDialog } from '../../../components/ConfirmRequestDialog';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useLoadState } from '../../../hooks/useLoadState';
import type { ScreenProps } from '../../../types/routes';
import { CategoryEditor } from '../components/CategoryEditor';
import { categoriesQuery } from '../hooks/useCategories';
import { removeCategory } from '../mutations';
import { CategoriesView } from './CategoriesScreen.view';

export function CategoriesScreen({ navigation }: ScreenProps<'Categories'>) {
  const categoriesResult = useQuery(categoriesQuery);
  const loadState = useLoadState(categoriesResult);
  const { limits } = useCurrentUser();
  const [editor, setEditor] = useState<{ category?: Category }>();
  const [categoryToDelete, setCategoryToDelete] = useState<Category>();

  return (
    <>
      <CategoriesView
        {...loadState}
        categories={categoriesResult.data}
        categoryLimit={limits.categories}
        onCreate={() => setEditor({})}
        onEdit={category => setEditor({ category })}
        onDelete={setCategoryToDelete}
        onBack={navigation.goBack}
      />
      {editor && <CategoryEditor category={editor.category} onClose={() => setEditor(undefined)} />}
      {categoryToDelete && (
        <ConfirmRequestDialog
          title={`Delete “${categoryToDelete.name}”?`}
          message="Its shoots are kept and become Uncategorised."
          confirmLabel="Delete category"
          onConfirm={() => removeCategory(categoryToDelete.id)}
          onClose={() => setCategoryToDelete(undefined)}
        />
      )}
    </>
  );
}
