import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import WebSocket from 'ws';
import { hostingBody, receiptOf } from './groupDeck.js';

const WAIT_LIMIT_MS = 30_000;

/** A socket's events as they arrive. `next` gives the first unread one that has the fields of `shape`. */
function recordEvents(socket) {
    const events = [];
    let read = 0;
    socket.on('message', (data) => events.push(JSON.parse(data)));

    async function next(shape) {
        for (;;) {
            if (read === events.length) await once(socket, 'message', { signal: AbortSignal.timeout(WAIT_LIMIT_MS) });
            const event = events[read++];
            if (Object.entries(shape).every(([key, value]) => event[key] === value)) return event;
        }
    }
    return { socket, events, next, closed: new Promise((resolve) => socket.on('close', resolve)) };
}

/** Talks to a backend over real HTTP and sockets. `options` are Node's request options, such as `localAddress`. */
export function clientFor(url, options = {}) {
    async function send(method, path, payload, headers) {
        const transport = url.startsWith('https') ? https : http;
        const request = transport.request(url, {
            ...options,
            method,
            path,
            headers: { ...options.headers, ...headers },
        });
        const [response] = await once(request.end(payload), 'response');
        // A server that refuses a body early hangs up while the rest is still being written.
        request.on('error', () => {});
        const bytes = await buffer(response);
        const text = String(response.headers['content-encoding'] === 'gzip' ? gunzipSync(bytes) : bytes);
        return { status: response.statusCode, headers: response.headers, body: text && JSON.parse(text) };
    }

    const get = (path, headers) => send('GET', path, undefined, headers);
    const postText = (path, text) => send('POST', path, text, { 'content-type': 'application/json' });
    const post = (path, body) => postText(path, JSON.stringify(body));
    const socketTo = (path, more) => new WebSocket(url.replace('http', 'ws') + path, { ...options, ...more });

    async function accepted(path, request) {
        const { status, body } = await post(path, request);
        if (status !== 200) throw new Error(`${path} answered ${status}: ${body.error}`);
        return body;
    }

    async function connect(code, playerId, socketOptions) {
        const inbox = recordEvents(socketTo(`/sessions/${code}/events?playerId=${playerId}`, socketOptions));
        await once(inbox.socket, 'open');
        const call = (name, body) => post(`/sessions/${code}/${name}`, { playerId, ...body });
        return { ...inbox, playerId, call };
    }

    async function openLobby(playerCount, overrides) {
        const { code, playerId, reopenToken } = await accepted('/sessions', hostingBody(overrides));
        const players = [await connect(code, playerId)];
        while (players.length < playerCount) {
            const guest = await accepted(`/sessions/${code}/join`, { nickname: `Guest ${players.length}` });
            players.push(await connect(code, guest.playerId));
        }
        return { code, reopenToken, players, host: players[0], guests: players.slice(1) };
    }

    return { url, send, get, post, postText, accepted, socketTo, connect, openLobby };
}

/** The winner of an eight-card game in which everyone always votes for the second card. */
export const SECOND_CARDS_WINNER = 'p6';

/** Starts that game and plays it to the end. Resolves to each player's result. */
export async function playSecondCards({ host, players }) {
    await host.call('start');
    const play = async (player) => {
        for (let index = 0; index < 7; index += 1) {
            const { bId } = await player.next({ type: 'matchup', index });
            await player.call('vote', { cardId: bId, matchup: index });
        }
        return player.next({ type: 'result' });
    };
    return Promise.all(players.map(play));
}

/** The short life of one group: two players meet and start, then the host leaves. */
export async function comeAndGo(api, subscriber) {
    const { host, players } = await api.openLobby(2, { receipt: receiptOf(subscriber) });
    await host.call('start');
    await host.call('leave');
    await Promise.all(players.map(({ closed }) => closed));
}
