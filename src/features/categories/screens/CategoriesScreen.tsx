import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { Category } from '../../../api/generated';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useLoadState } from '../../../hooks/useLoadState';
import type { ScreenProps } from '../../../types/routes';
import { CategoryEditor } from '../components/CategoryEditor';
import { DeleteCategoryDialog } from '../components/DeleteCategoryDialog';
import { categoriesQuery } from '../hooks/useCategories';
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
        <DeleteCategoryDialog
          category={categoryToDelete}
          onClose={() => setCategoryToDelete(undefined)}
        />
      )}
    </>
  );
}
