import * as v from 'valibot';
import { CreateReply, GroupEvent, JoinReply } from '../rules/groupShapes.js';
import salvage from '../rules/salvage.js';
import keepSocketOpen from './keepSocketOpen.js';

// Short enough for a second try within the same matchup.
const VOTE_TIMEOUT_MS = 3000;

const pathOf = (code, action) => `/sessions/${encodeURIComponent(code)}/${action}`;

/** A `seat` is `{ code, playerId }`. */
export default function createGroupService(http) {
    const act = (action, { code, playerId }, body, timeoutMs) =>
        http.post(pathOf(code, action), { playerId, ...body }, timeoutMs);

    return {
        create: (table) => http.post('/sessions', table).then(v.parser(CreateReply)),
        reopen: (seat, table) => act('reopen', seat, table).then(v.parser(CreateReply)),
        join: (seat, nickname) => act('join', seat, { nickname }).then(v.parser(JoinReply)),
        start: (seat) => act('start', seat),
        vote: (seat, vote) => act('vote', seat, vote, VOTE_TIMEOUT_MS),
        leave: (seat) => act('leave', seat),

        /** Events that this release does not know are passed over. Returns a function that hangs up. */
        listen: ({ code, playerId }, { onEvent, onLink }) =>
            keepSocketOpen(() => http.openSocket(pathOf(code, 'events'), { playerId }), {
                onLink,
                onMessage(message) {
                    const event = salvage(GroupEvent, message);
                    if (event) onEvent(event);
                },
            }),
    };
}
