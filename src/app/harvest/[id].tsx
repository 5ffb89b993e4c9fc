export { EditHarvestScreen as default } from '@/features/harvests/harvest-logger';
