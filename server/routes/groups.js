import { cleanCode } from '../../rules/group.js';
import { Refusal } from '../refusal.js';
import { createGroupLimits } from './groupLimits.js';
import { CreateBody, JoinBody, PlayerBody, ReopenBody, VoteBody } from './groupBodies.js';
import { attachSocket } from './groupSocket.js';

const DECK_BODY_LIMIT_BYTES = 64 * 1024;

export default async function groupsRoutes(app, { authority }) {
    app.addHook('onRequest', ({ params }, _reply, done) => {
        params.code &&= cleanCode(params.code);
        done();
    });

    const { forAnyone, forPlayers } = createGroupLimits(app, authority);
    const withDeck = { bodyLimit: DECK_BODY_LIMIT_BYTES };

    const groupCall = (name, body, options) =>
        app.post(`/sessions/:code/${name}`, { ...options, schema: { body } }, (request) =>
            authority[name](request.params.code, request.body),
        );

    app.post('/sessions', { ...withDeck, schema: { body: CreateBody } }, ({ body }) => authority.create(body));
    groupCall('reopen', ReopenBody, { ...forAnyone, ...withDeck });
    groupCall('join', JoinBody, forAnyone);
    groupCall('start', PlayerBody, forPlayers);
    groupCall('vote', VoteBody, forPlayers);
    groupCall('leave', PlayerBody, forPlayers);

    app.get('/sessions/:code/events', {
        ...forPlayers,
        wsHandler: (socket, { params, query, socket: tcp }) =>
            attachSocket(socket, tcp, (link) => authority.connect(params.code, query.playerId, link)),
        handler() {
            throw new Refusal('invalid', 'Open this address as a WebSocket.');
        },
    });
}
