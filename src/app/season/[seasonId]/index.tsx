export { SeasonScreen as default } from '@/features/seasons/season-screen';
