export { HighlightsScreen as default } from '@/features/highlights/highlights-screen';
