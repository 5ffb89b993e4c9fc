export { ImportScreen } from '../import/import-screen';
export { ExportScreen } from '../sharing/export-screen';
