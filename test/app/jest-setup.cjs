// Replaces the native side of third-party libraries with the mocks that they ship.
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// expo-router's testing library installs Reanimated's mock, which lacks this hook.
require('react-native-reanimated/mock').useReducedMotion = () => true;
require('expo-router/testing-library');

// A DOM component is a native WebView that loads its page from the development server.
jest.mock('@expo/dom-webview', () => ({ WebView: () => null }));
jest.mock('react-native/Libraries/Core/Devtools/getDevServer', () => ({
  default: () => ({ url: 'http://localhost:8081/' }),
}));

// FlashList renders no row until it has measured its container.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const screenLayout = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => screenLayout,
    measureFirstChildLayout: () => screenLayout,
    measureItemLayout: () => ({ ...screenLayout, height: 60 }),
  };
});

require('@testing-library/react-native').configure({ asyncUtilTimeout: 5000 });
