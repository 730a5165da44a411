import useServices from './useServices.js';
import useStores from './useStores.js';

/** Hands things to other apps, and tells the player when nothing took them. */
export default function useHandoff() {
    const { handoff } = useServices();
    const { overlay } = useStores();

    async function copy(text, confirmation = 'Copied') {
        overlay.toast((await handoff.copy(text)) ? confirmation : "That didn't work on this phone.");
    }

    return {
        copy,
        async open(url) {
            if (!(await handoff.open(url))) await copy(url, 'No app opened that link, so it was copied.');
        },
        async share(message) {
            if (!(await handoff.share(message))) await copy(message, 'Copied, ready to paste');
        },
        async openAppSettings() {
            if (!(await handoff.openAppSettings())) overlay.toast("Look for Whimbout in your phone's settings.");
        },
    };
}
