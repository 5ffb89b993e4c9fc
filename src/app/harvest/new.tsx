export { LogHarvestScreen as default } from '@/features/harvests/harvest-logger';
