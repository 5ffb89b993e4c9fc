export { CompareScreen as default } from '@/features/seasons/compare-screen';
