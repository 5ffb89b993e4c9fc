export { SeedBoxScreen as default } from '@/features/seeds/seed-box-screen';
