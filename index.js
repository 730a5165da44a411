import { registerRootComponent } from 'expo';
import App from './App.js';
import NativeMap from './components/winner/NativeMap.js';
import { API_URL, CAN_SHOW_MAP } from './config.js';
import createDeviceServices from './services/createDeviceServices.js';
import NotifierService from './services/NotifierService.js';

const services = {
    ...createDeviceServices(API_URL),
    notifier: NotifierService,
    billing: null,
    AdSlot: null,
    PlaceMap: CAN_SHOW_MAP ? NativeMap : null,
};

registerRootComponent(() => <App services={services} />);
