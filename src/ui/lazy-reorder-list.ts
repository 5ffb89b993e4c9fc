import { lazy } from 'react';

/** Dragging needs a megabyte of animation code, which is loaded only when a list is to be reordered. */
export const LazyReorderList = lazy(async () => ({ default: (await import('./reorder-list')).ReorderList }));
