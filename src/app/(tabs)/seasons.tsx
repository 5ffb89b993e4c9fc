export { SeasonsScreen as default } from '@/features/seasons/seasons-screen';
