export { useDebounced } from './useDebounced';
export { useNow } from './useNow';
export { useOnline } from './useOnline';
export { usePagedQuery, type PagedQuery } from './usePagedQuery';
export { useQueuedToggle } from './useQueuedToggle';
