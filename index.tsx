import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from '@/App';
import { createNativeServices } from '@/nativeServices';

const services = createNativeServices(Constants.expoConfig?.extra?.apiUrl);

registerRootComponent(() => <App services={services} />);
