export { EditPlantScreen as default } from '@/features/plants/plant-editor';
