export type Places = object;
