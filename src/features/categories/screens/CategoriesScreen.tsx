import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { getErrorMessage } from '../../../api/errors';
import type { Category } from '../../../api/generated';
import { ConfirmRequestDialog } from '../../../components/ConfirmRequestDialog';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { ScreenProps } from '../../../types/routes';
import { CategoryEditor } from '../components/CategoryEditor';
import { categoriesQuery } from '../hooks/useCategories';
import { removeCategory } from '../mutations';
import { CategoriesView } from './CategoriesScreen.view';

export function CategoriesScreen({ navigation }: ScreenProps<'Categories'>) {
  const { data: categories, error, refetch } = useQuery(categoriesQuery);
  const { limits } = useCurrentUser();
  const isOnline = useIsOnline();
  const [editor, setEditor] = useState<{ category?: Category }>();
  const [categoryToDelete, setCategoryToDelete] = useState<Category>();

  return (
    <>
      <CategoriesView
        categories={categories}
        categoryLimit={limits.categories}
        errorMessage={error ? getErrorMessage(error) : undefined}
        isOnline={isOnline}
        onCreate={() => setEditor({})}
        onEdit={category => setEditor({ category })}
        onDelete={setCategoryToDelete}
        onRetry={refetch}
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
