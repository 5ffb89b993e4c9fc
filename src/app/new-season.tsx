export { NewSeasonScreen as default } from '@/features/seasons/new-season-screen';
