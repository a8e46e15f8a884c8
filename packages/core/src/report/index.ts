export * from './report-options';
export * from './summarise-report';
