const HEARTBEAT_MS = 2000;
const SILENT_BEATS_BEFORE_REDIAL = 2;
const FIRST_RETRY_MS = 250;
const LONGEST_RETRY_MS = 2000;

// Longer than the 20 s that a host may be away.
const GIVE_UP_MS = 22000;

/**
 * Passes a socket's events to `onEvent`, and dials again when it closes or goes silent. `onLink` hears 'live',
 * 'reconnecting' and, last of all, 'unreachable'. Returns a function that hangs up.
 */
export default function keepSocketOpen(openSocket, { onEvent, onLink }) {
    let socket;
    let timer;
    // A sum of our own waits and not a clock reading, so that time spent suspended uses up no patience.
    let waitedMs = 0;

    function hangUp() {
        clearTimeout(timer);
        socket.onmessage = null;
        socket.onclose = null;
        socket.close();
    }

    function redial() {
        hangUp();
        if (waitedMs >= GIVE_UP_MS) return onLink('unreachable');

        const delayMs = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS + waitedMs);
        waitedMs += delayMs;
        timer = setTimeout(dial, delayMs);
        onLink('reconnecting');
    }

    function beat(silentBeats) {
        if (silentBeats > 0) {
            waitedMs += HEARTBEAT_MS;
            onLink('reconnecting');
        }
        if (silentBeats === SILENT_BEATS_BEFORE_REDIAL) return redial();
        if (silentBeats === 0) socket.send('ping');
        timer = setTimeout(beat, HEARTBEAT_MS, silentBeats + 1);
    }

    function handleMessage({ data }) {
        waitedMs = 0;
        clearTimeout(timer);
        timer = setTimeout(beat, HEARTBEAT_MS, 0);
        onLink('live');
        onEvent(JSON.parse(data));
    }

    function dial() {
        socket = openSocket();
        socket.onmessage = handleMessage;
        socket.onclose = redial;
        // The server speaks first, so a new socket already owes us a message.
        timer = setTimeout(beat, HEARTBEAT_MS, 1);
    }

    dial();
    return hangUp;
}
