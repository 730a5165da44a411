import { verifyDevReceipt } from '../../dev/devReceipt.js';
import { REFUSAL_STATUS } from '../../server/errors.js';
import { createAuthority } from '../../server/groups/authority.js';
import createGroupService from '../../services/GroupService.js';

/** What the group service asks of HTTP, over a line to `authority` that a test can cut or slow down. */
function createLine(authority) {
    const connections = new Map();
    let isCut = false;
    let delayMs = 0;
    const travel = () => (delayMs > 0 ? new Promise((arrive) => setTimeout(arrive, delayMs)) : Promise.resolve());

    async function post(path, body) {
        const [code, action] = path.split('/').slice(2);
        const request = JSON.parse(JSON.stringify(body));
        await travel();
        if (isCut) throw new Error('No signal.');
        try {
            return await (code ? authority[action](code, request) : authority.create(request));
        } catch (refusal) {
            throw Object.assign(refusal, { status: REFUSAL_STATUS[refusal.kind] });
        } finally {
            await travel();
        }
    }

    function openSocket(path, { playerId }) {
        const socket = { send: () => link.send({ type: 'pong' }), close: () => link.close() };
        const link = {
            send(event) {
                const data = JSON.stringify(event);
                travel().then(() => socket.onmessage?.({ data }));
            },
            async close() {
                connections.delete(socket);
                await travel();
                connection?.disconnect();
                socket.onclose?.();
            },
        };
        const connection = isCut ? null : authority.connect(path.split('/')[2], playerId, link);
        if (connection) connections.set(socket, connection);
        else socket.close();
        return socket;
    }

    return {
        post,
        openSocket,
        cut() {
            isCut = true;
            connections.forEach((_, socket) => socket.close());
        },
        /** The server loses the sockets at once, and the phone only when the returned function wakes it. */
        suspend() {
            connections.forEach((connection) => connection.disconnect());
            return () => connections.forEach((_, socket) => socket.close());
        },
        mend: () => void (isCut = false),
        delayEachWay: (ms) => void (delayMs = ms),
    };
}

/** The app's group service on the server's own authority, in this process. `anotherPhone` has a `line` of its own. */
export default function createFakeGroups(authority = createAuthority({ verifyReceipt: verifyDevReceipt })) {
    const line = createLine(authority);
    return { ...createGroupService(line), line, anotherPhone: () => createFakeGroups(authority) };
}
