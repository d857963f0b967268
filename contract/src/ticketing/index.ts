export * from './door';
export * from './endpoints';
export * from './errors';
export * from './money';
export * from './order';
export * from './ticketType';
