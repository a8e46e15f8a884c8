import { createBrowserConfig } from './support/browser-config';

export default await createBrowserConfig();
