export { VarietyEditor as default } from '@/features/varieties/variety-editor';
