export { computePValue } from './mantel-haenszel';
export { getShareDifference } from './associations';
export { computeDiscoveries } from './compute-discoveries';
export * from './discovery';
export { readFactor } from './factors';
