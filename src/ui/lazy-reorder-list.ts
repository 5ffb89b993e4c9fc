import { onDemand } from './on-demand';

/** Dragging needs a megabyte of animation code, which is loaded only when a list is to be reordered. */
export const LazyReorderList = onDemand(async () => (await import('./reorder-list')).ReorderList);
