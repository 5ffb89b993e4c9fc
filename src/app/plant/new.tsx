export { NewPlantScreen as default } from '@/features/plants/plant-editor';
