export { GrowAgainScreen as default } from '@/features/grow-again/grow-again-screen';
