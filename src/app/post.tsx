export { PostScreen as default } from '@/features/sharing/post-screen';
