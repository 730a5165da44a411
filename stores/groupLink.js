import { SESSION_MS } from '../rules/group.js';

const ASK_AGAIN_MS = 2000;
const REOPENABLE_CAUSES = ['host-left', 'not-found'];

const NOT_FOUND = 404;
const LOCKED = 423;
const TOO_MANY = 429;

/** Whether a join was refused only because the code is being held for its host. */
export const isHostAway = ({ status }) => status === LOCKED;

/** Whether a call failed by the server's word, so that trying it again would change nothing. */
export const isRefusal = ({ status }) => status >= 400 && status < 500 && status !== TOO_MANY;

/** Only a lobby can be had again, and only while its cards are fresh and its code cannot be a stranger's. */
function canAskAgain({ table, nickname, takenAt, startedAt }) {
    return Boolean(table ?? nickname) && !startedAt && Date.now() - Date.parse(takenAt) < SESSION_MS;
}

/**
 * Keeps this phone linked to its group. When the server no longer knows a seat in a lobby, `askAgain` asks for it anew,
 * for as long as the code is held. `onLink` hears 'live', 'reconnecting', 'host-away' and, last of all, 'unreachable'.
 * `onEnd` hears only the server's last word, as `{ cause, reason }`. Returns a function that stops.
 */
export default function keepLinked({ groups, network }, { getSeat, askAgain, onEvent, onLink, onEnd }) {
    let isStopped = false;
    let stopStep;

    function later(step) {
        const timer = setTimeout(step, ASK_AGAIN_MS);
        stopStep = () => clearTimeout(timer);
    }

    function handleFailure(error, cause) {
        if (isHostAway(error)) {
            onLink('host-away');
            later(() => recover('host-left'));
        } else if (isRefusal(error)) {
            onEnd(error.status === NOT_FOUND ? { cause } : { cause: 'refused', reason: error.message });
        } else {
            onLink('reconnecting');
            later(listen);
        }
    }

    function recover(cause) {
        stopStep();
        if (!REOPENABLE_CAUSES.includes(cause) || !canAskAgain(getSeat())) return onEnd({ cause });
        askAgain(getSeat()).then(
            () => isStopped || listen(),
            (error) => isStopped || handleFailure(error, cause),
        );
    }

    /** Friends may be waiting at a host's code, so a host who is only offline keeps trying. */
    async function handleUnreachable() {
        const seat = getSeat();
        const keepsTrying = seat.isHost && canAskAgain(seat) && (await network.isOffline());
        if (isStopped) return;
        if (keepsTrying) listen();
        else onLink('unreachable');
    }

    function listen() {
        stopStep = groups.listen(getSeat(), {
            onEvent: (event) => (event.type === 'closed' ? recover(event.cause) : onEvent(event)),
            onLink: (link) => (link === 'unreachable' ? handleUnreachable() : onLink(link)),
        });
    }

    listen();
    return () => {
        isStopped = true;
        stopStep();
    };
}
