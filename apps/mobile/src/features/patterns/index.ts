export { DiscoveriesScreen } from './discoveries/discoveries-screen';
export { InsightsScreen } from './insights/insights-screen';
export { PatternsScreen } from './patterns-screen';
