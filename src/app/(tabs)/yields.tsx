export { YieldsScreen as default } from '@/features/yields/yields-screen';
