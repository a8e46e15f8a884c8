export * from './health-sample';
