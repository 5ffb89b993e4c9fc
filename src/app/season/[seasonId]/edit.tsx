export { EditSeasonScreen as default } from '@/features/seasons/season-editor';
