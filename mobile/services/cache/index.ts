export { findEntity, patchEntity, removeEntity, type EntityRef } from './entities';
export { queryClient } from './queryClient';
