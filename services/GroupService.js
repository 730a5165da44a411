import keepSocketOpen from './keepSocketOpen.js';

const pathOf = (code, action) => `/sessions/${encodeURIComponent(code)}/${action}`;

/** A `seat` is `{ code, playerId }`. */
export default function createGroupService(http) {
    const act = (action, { code, playerId }, body) => http.post(pathOf(code, action), { playerId, ...body });

    return {
        create: (table) => http.post('/sessions', table),
        reopen: (code, table) => http.post(pathOf(code, 'reopen'), table),
        join: (code, nickname) => http.post(pathOf(code, 'join'), { nickname }),
        start: (seat) => act('start', seat),
        vote: (seat, vote) => act('vote', seat, vote),
        leave: (seat) => act('leave', seat),
        listen: ({ code, playerId }, handlers) =>
            keepSocketOpen(() => http.openSocket(pathOf(code, 'events'), { playerId }), handlers),
    };
}
