export { ViewerScreen as default } from '@/features/photos/viewer-screen';
