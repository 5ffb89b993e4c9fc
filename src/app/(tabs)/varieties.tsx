export { VarietiesScreen as default } from '@/features/varieties/varieties-screen';
