export { DiscoveriesScreen as default } from '../../../features/patterns';
