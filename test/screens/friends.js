import { act, fireEvent, screen } from '@testing-library/react-native';
import { hostingBody } from '../support/groupDeck.js';
import { press } from './phone.js';

/** Someone on another phone, who always votes for the second card. */
function playAlong(phone, seat) {
    const events = [];
    phone.listen(seat, {
        onLink() {},
        onEvent(event) {
            events.push(event);
            if (event.type === 'matchup') phone.vote(seat, { cardId: event.bId, matchup: event.index });
        },
    });
    return {
        code: seat.code,
        start: () => act(() => phone.start(seat)),
        last: (type) => events.findLast((event) => event.type === type),
    };
}

export async function friendHosts(groups) {
    const phone = groups.anotherPhone();
    return playAlong(phone, await phone.create(hostingBody()));
}

export function friendJoins(groups, code) {
    const phone = groups.anotherPhone();
    return act(async () => playAlong(phone, { code, ...(await phone.join({ code }, 'Friend')) }));
}

/** Goes on from a Join screen that has its code. */
export async function joinAs(nickname) {
    fireEvent.changeText(screen.getByTestId('nickname-input'), nickname);
    await press('join-group');
}

export async function joinByCode(code) {
    await press('join');
    fireEvent.changeText(screen.getByTestId('code-input'), code);
    await joinAs('Guest');
}
