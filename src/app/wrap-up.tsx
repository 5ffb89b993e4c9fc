export { WrapUpScreen as default } from '@/features/seasons/wrap-up-screen';
