export { computePValue } from './association-test';
export { getShareDifference } from './associations';
export { computeDiscoveries } from './compute-discoveries';
export * from './discovery';
export { MIN_FACT_DAY_COUNT } from './facts';
export { readFactor } from './factors';
