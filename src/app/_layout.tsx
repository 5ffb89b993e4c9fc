export { AppRoot as default } from '@/features/shell/app-root';
export { ErrorScreen as ErrorBoundary } from '@/features/shell/error-screen';
