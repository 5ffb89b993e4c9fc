export { Composer as default } from '@/features/journal/composer';
