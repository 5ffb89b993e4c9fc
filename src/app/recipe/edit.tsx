export { RecipeEditor as default } from '@/features/recipes/recipe-editor';
