export { SubscribeScreen as default } from '@/features/subscription/subscribe-screen';
