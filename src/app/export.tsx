export { ExportScreen as default } from '@/features/shell/rare-screens';
