export { VarietyScreen as default } from '@/features/varieties/variety-screen';
