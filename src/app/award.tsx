export { AwardEditor as default } from '@/features/highlights/award-editor';
