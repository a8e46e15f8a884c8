export * from './health-readings';
export * from './health-sample';
export * from './reconcile-samples';
export * from './sleep';
