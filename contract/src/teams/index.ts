export * from './endpoints';
export * from './errors';
export * from './promoter';
export * from './team';
