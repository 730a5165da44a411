import { Platform } from 'react-native';
import { APP_VERSION, SUPPORT_EMAIL } from '../config.js';
import { tierAt } from '../rules/access.js';
import { supportMail } from '../utils/supportMail.js';
import { phoneTime } from '../utils/time.js';
import useServices from './useServices.js';
import useStores from './useStores.js';

const PLATFORM = Platform.select({
    ios: `iOS ${Platform.Version}`,
    android: `Android (API ${Platform.Version})`,
    default: 'Web',
});
const PLAN_NAMES = { free: 'Free', pro: 'Pro' };

/**
 * The one way to Support. The returned function takes what the mail is about (utils/supportMail.js), or nothing. The
 * mail's details then show above the screen, unless `onComposed` takes them.
 */
export default function useSupport(onComposed) {
    const { handoff } = useServices();
    const { entitlement, overlay } = useStores();

    return (about = {}) => {
        const plan = PLAN_NAMES[tierAt(entitlement.getState(), phoneTime())];
        const mail = supportMail(about, { address: SUPPORT_EMAIL, version: APP_VERSION, platform: PLATFORM, plan });
        (onComposed ?? overlay.showSupport)(mail);
        handoff.open(mail.url);
    };
}
