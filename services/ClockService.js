import { AppState } from 'react-native';

/**
 * A clock that a change of the device's time cannot move while the app is in front. The steady clock may stand still
 * while a phone sleeps, so time away is the wall clock's gap whenever that is the longer one.
 */
export default function createClockService() {
    const resumeListeners = new Set();
    let sleptMs = 0;
    let left = null;

    const sleptSinceLeaving = () =>
        left ? Math.max(0, Date.now() - left.wall - (performance.now() - left.steady)) : 0;

    AppState.addEventListener('change', (state) => {
        if (state !== 'active') {
            left ??= { wall: Date.now(), steady: performance.now() };
            return;
        }
        sleptMs += sleptSinceLeaving();
        left = null;
        [...resumeListeners].forEach((listener) => listener());
    });

    return {
        now: () => performance.now() + sleptMs + sleptSinceLeaving(),

        /** Calls `listener` each time the app returns to the front, until the returned function is called. */
        onResume(listener) {
            resumeListeners.add(listener);
            return () => {
                resumeListeners.delete(listener);
            };
        },
    };
}
