export { GardenScreen as default } from '@/features/garden/garden-screen';
