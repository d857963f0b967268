export type Storage = object;
