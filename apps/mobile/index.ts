import { createNativeServices } from './src/native/create-native-services';
import { registerApp } from './src/register-app';

registerApp(createNativeServices());
