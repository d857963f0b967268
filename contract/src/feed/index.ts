export * from './comment';
export * from './endpoints';
export * from './errors';
export * from './post';
