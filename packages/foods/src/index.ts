export * from './food';
