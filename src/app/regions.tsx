export { RegionsScreen as default } from '@/features/garden/regions-screen';
