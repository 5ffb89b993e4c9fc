export { ManyPlantsScreen as default } from '@/features/plants/many-plants-screen';
