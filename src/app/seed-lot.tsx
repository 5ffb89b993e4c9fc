export { SeedLotEditor as default } from '@/features/seeds/seed-lot-editor';
