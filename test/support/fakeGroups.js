import { verifyDevReceipt } from '../../dev/devReceipt.js';
import { REFUSAL_STATUS } from '../../server/errors.js';
import { createAuthority } from '../../server/groups/authority.js';

const overTheWire = (value) => value && JSON.parse(JSON.stringify(value));

/** The app's group service on the server's own authority, in this process. Phones that share one can play together. */
export default function createFakeGroups() {
    const authority = createAuthority({ verifyReceipt: verifyDevReceipt });

    async function call(action, ...request) {
        try {
            return await authority[action](...overTheWire(request));
        } catch (refusal) {
            throw Object.assign(refusal, { status: REFUSAL_STATUS[refusal.kind] });
        }
    }
    const act =
        (action) =>
        ({ code, playerId }, body) =>
            call(action, code, { playerId, ...body });

    return {
        create: (table) => call('create', table),
        reopen: (code, table) => call('reopen', code, table),
        join: (code, nickname) => call('join', code, { nickname }),
        start: act('start'),
        vote: act('vote'),
        leave: act('leave'),

        listen({ code, playerId }, { onEvent }) {
            let isListening = true;
            const send = (event) => Promise.resolve(overTheWire(event)).then((sent) => isListening && onEvent(sent));
            const link = authority.connect(code, playerId, { send, close() {} });
            return () => {
                isListening = false;
                link.disconnect();
            };
        },
    };
}
