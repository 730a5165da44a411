import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import App from '../App.js';
import { API_URL, CAN_SHOW_MAP } from '../config.js';
import createDeviceServices from '../services/createDeviceServices.js';
import createLocalBilling from './createLocalBilling.js';
import createLocalNotifier from './createLocalNotifier.js';
import LocalAdSlot from './LocalAdSlot.js';
import storeControls from './storeControls.js';
import Workbench from './Workbench.js';

const query = new URLSearchParams(globalThis.location?.search);

// A phone reaches the backend on the machine that serves it the app.
const devHost = Constants.expoConfig.hostUri?.split(':')[0] ?? 'localhost';

for (const [name, options] of Object.entries(storeControls.options)) {
    if (options.includes(query.get(name))) storeControls.setState({ [name]: query.get(name) });
}

const services = {
    ...createDeviceServices(query.get('api') ?? API_URL.replace('//localhost', `//${devHost}`)),
    notifier: createLocalNotifier(console.info),
    billing: createLocalBilling(storeControls),
    AdSlot: LocalAdSlot,
    // react-native-maps blanks a web page as soon as it is evaluated.
    PlaceMap: CAN_SHOW_MAP ? require('../components/winner/NativeMap.js').default : null,
};

registerRootComponent(() => (
    <Workbench>
        <App services={services} />
    </Workbench>
));
