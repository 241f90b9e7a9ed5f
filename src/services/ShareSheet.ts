export type ShareSheet = object;
