import Ajv from 'ajv';
import { cleanCode } from '../../rules/group.js';
import { Refusal } from '../refusal.js';
import { createGroupLimits } from './groupLimits.js';
import { CREATE_BODY, JOIN_BODY, PLAYER_ONLY, REOPEN_BODY, VOTE_BODY } from './groupSchemas.js';
import { attachSocket } from './groupSocket.js';

const DECK_BODY_LIMIT_BYTES = 64 * 1024;

export default async function groupsRoutes(app, { authority }) {
    // Fastify's own validator coerces, which suits query strings but would let a wrong type through in JSON.
    const ajv = new Ajv({ removeAdditional: true, useDefaults: true });
    app.setValidatorCompiler(({ schema }) => ajv.compile(schema));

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

    app.post('/sessions', { ...withDeck, schema: { body: CREATE_BODY } }, ({ body }) => authority.create(body));
    groupCall('reopen', REOPEN_BODY, { ...forAnyone, ...withDeck });
    groupCall('join', JOIN_BODY, forAnyone);
    groupCall('start', PLAYER_ONLY, forPlayers);
    groupCall('vote', VOTE_BODY, forPlayers);
    groupCall('leave', PLAYER_ONLY, forPlayers);

    app.get('/sessions/:code/events', {
        ...forPlayers,
        wsHandler: (socket, { params, query, socket: tcp }) =>
            attachSocket(socket, tcp, (link) => authority.connect(params.code, query.playerId, link)),
        handler() {
            throw new Refusal('invalid', 'Open this address as a WebSocket.');
        },
    });
}
