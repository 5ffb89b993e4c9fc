export { SelectScreen as default } from '@/features/garden/select-screen';
