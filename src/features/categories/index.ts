export { CategoryEditor } from './components/CategoryEditor';
export { categoriesQuery, useCategories } from './hooks/useCategories';
export { CategoriesScreen } from './screens/CategoriesScreen';
