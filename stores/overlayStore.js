import { createStore } from 'zustand/vanilla';

const TOAST_MS = 3000;

/** What shows above whichever screen is open: a passing line, and the Support details. */
export default function createOverlayStore() {
    const store = createStore(() => ({ toast: null, supportMail: null, isMidGame: false }));
    let timer;

    return {
        ...store,

        toast(text) {
            clearTimeout(timer);
            timer = setTimeout(() => store.setState({ toast: null }), TOAST_MS);
            store.setState({ toast: text });
        },

        setMidGame: (isMidGame) => store.setState(({ toast }) => ({ isMidGame, toast: isMidGame ? null : toast })),
        showSupport: (supportMail) => store.setState({ supportMail }),
        hideSupport: () => store.setState({ supportMail: null }),
    };
}
