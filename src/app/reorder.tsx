export { ReorderScreen as default } from '@/features/garden/reorder-screen';
