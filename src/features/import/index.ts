import { onDemand } from '@/ui/on-demand';

export const LazyImportScreen = onDemand(async () => (await import('./import-screen')).ImportScreen);
