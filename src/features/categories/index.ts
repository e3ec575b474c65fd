export { categoriesQuery, useCategories } from './hooks/useCategories';
