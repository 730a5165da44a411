import { logFailure } from '../log.js';

// The host's 20 s run from the first unanswered ping, so the host is asked often enough to make that exact.
const HOST_BEAT_MS = 500;
const GUEST_BEAT_MS = 2000;
const SILENCE_LIMIT_MS = 4000;
const FRAMES_PER_SECOND = 40;
const UNREAD_LIMIT_BYTES = 256 * 1024;

export const SOCKET_OPTIONS = {
    options: { maxPayload: 128, closeTimeout: 1000 },
    errorHandler(error, socket) {
        // Errors with a code are the peer's doing: a broken frame, an oversized one or a lost connection.
        if (!error.code) logFailure('A group socket', error);
        socket.terminate();
    },
};

function linkTo(socket, tcp) {
    const flush = () => tcp.uncork();
    return {
        send(event) {
            if (socket.bufferedAmount > UNREAD_LIMIT_BYTES) return socket.terminate();
            // Writes are most of a vote's cost, so the events of one turn of the loop share a write.
            if (!tcp.writableCorked) {
                tcp.cork();
                setImmediate(flush);
            }
            socket.send(JSON.stringify(event));
        },
        close: () => socket.close(1000),
    };
}

/**
 * Carries one player's events over a WebSocket, and drops a peer that goes silent, floods or never reads.
 * `tcp` is the connection under the socket.
 */
export function attachSocket(socket, tcp, connect) {
    const link = linkTo(socket, tcp);
    const { isHost, disconnect } = connect(link);
    const beatMs = isHost ? HOST_BEAT_MS : GUEST_BEAT_MS;
    const framesPerBeat = (FRAMES_PER_SECOND * beatMs) / 1000;
    let frames = 0;
    let hasOwnHeartbeat = false;
    // Silence is counted in beats, not read from a clock, so that a pause of our own drops nobody.
    let unansweredBeats = 0;
    const silentMs = () => Math.max(0, unansweredBeats - 1) * beatMs;

    const heartbeat = setInterval(() => {
        frames = 0;
        unansweredBeats += 1;
        if (silentMs() >= SILENCE_LIMIT_MS) socket.terminate();
        else if (!hasOwnHeartbeat) socket.ping();
    }, beatMs);

    function handleFrame() {
        unansweredBeats = 0;
        frames += 1;
        if (frames > framesPerBeat) socket.terminate();
    }

    socket.on('ping', handleFrame).on('pong', handleFrame);
    socket.on('message', (data) => {
        handleFrame();
        if (String(data) !== 'ping') return;
        // A phone answers protocol pings even while the app is away, so from now on only the app's own count.
        hasOwnHeartbeat = true;
        link.send({ type: 'pong' });
    });
    socket.on('close', () => {
        clearInterval(heartbeat);
        disconnect(silentMs());
    });
}
