export { WrapScreen as default } from '@/features/sharing/wrap-screen';
