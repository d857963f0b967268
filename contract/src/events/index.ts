export * from './endpoints';
export * from './errors';
export * from './event';
export * from './phase';
