import { HEARTBEAT_MS } from '../rules/group.js';

const SLOW_AFTER_BEATS = 3;
const DEAD_AFTER_BEATS = 5;
const FIRST_RETRY_MS = 250;
const LONGEST_RETRY_MS = 2000;

// Longer than the 20 s that a host may be away.
const GIVE_UP_MS = 22000;

/**
 * Passes a socket's JSON to `onMessage`, and dials again when it closes or goes silent. `onLink` hears 'live',
 * 'reconnecting' and, last of all, 'unreachable'. Returns a function that hangs up.
 */
export default function keepSocketOpen(openSocket, { onMessage, onLink }) {
    let socket;
    let timer;
    let silentBeats;
    let retryMs = FIRST_RETRY_MS;
    // A sum of our own waits and not a clock reading, so that time spent suspended uses up no patience.
    let waitedMs = 0;

    function hangUp() {
        clearTimeout(timer);
        socket.onmessage = null;
        socket.onclose = null;
        // Android ignores a close while the socket is still connecting.
        socket.onopen = ({ target }) => target.close();
        socket.close();
    }

    function redial() {
        hangUp();
        if (waitedMs >= GIVE_UP_MS) return onLink('unreachable');

        timer = setTimeout(dial, retryMs);
        waitedMs += retryMs;
        retryMs = Math.min(LONGEST_RETRY_MS, retryMs * 2);
        onLink('reconnecting');
    }

    function beat() {
        silentBeats += 1;
        waitedMs += HEARTBEAT_MS;
        if (silentBeats === DEAD_AFTER_BEATS) return redial();
        if (silentBeats === SLOW_AFTER_BEATS) onLink('reconnecting');
        if (socket.readyState === socket.OPEN) socket.send('ping');
        timer = setTimeout(beat, HEARTBEAT_MS);
    }

    function handleMessage({ data }) {
        silentBeats = 0;
        waitedMs = 0;
        retryMs = FIRST_RETRY_MS;
        onLink('live');
        onMessage(JSON.parse(data));
    }

    function dial() {
        silentBeats = 0;
        socket = openSocket();
        // Until the first ping, the server would count a phone whose app is away as present.
        socket.onopen = () => socket.send('ping');
        socket.onmessage = handleMessage;
        socket.onclose = redial;
        timer = setTimeout(beat, HEARTBEAT_MS);
    }

    dial();
    return hangUp;
}
