export * from './lab-result';
