import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { inviteLink, SESSION_MS } from '../../rules/group.js';
import createFakeGroups from '../support/fakeGroups.js';
import { friendHosts, joinAs, joinByCode } from './friends.js';
import { launch, press, skipReveal, startFirstGame, tapCard, wait } from './phone.js';

let groups;
let host;

beforeEach(async () => {
    groups = createFakeGroups();
    host = await friendHosts(groups);
});

function launchBy(url) {
    Linking.getInitialURL.mockResolvedValueOnce(url);
    return launch({ groups });
}

const tapLink = (url) => act(async () => Linking.addEventListener.mock.lastCall[1]({ url }));

test('at a cold start, an invite opens Join with its code, and the game lands in History', async () => {
    await launchBy(inviteLink(host.code.toLowerCase()));
    await joinAs('Guest');
    await host.start();
    for (let vote = 0; vote < 7; vote += 1) await tapCard('b', 500);
    await skipReveal();
    for (const step of ['back', 'open-history']) await press(step);

    expect(screen.getByTestId('history-row')).toHaveTextContent(/Fixture Diner 6/);
});

test.each([
    [
        'it was used',
        async () => {
            await joinAs('Guest');
            for (const step of ['back', 'confirm']) await press(step);
        },
    ],
    ['its group must be over', () => jest.setSystemTime(Date.now() + SESSION_MS)],
])('a later start ignores the launch link once %s, but a tap on it still opens Join', async (_, spendInvite) => {
    await launchBy(inviteLink(host.code));
    await spendInvite();
    screen.unmount();

    await launchBy(inviteLink(host.code));
    expect(screen.queryByTestId('code-input')).toBeNull();
    await tapLink(inviteLink(host.code));
    expect(screen.getByTestId('code-input')).toHaveDisplayValue(host.code);
});

test('while the app runs, a second invite replaces the code, and a mangled one is explained', async () => {
    await launch({ groups });
    await tapLink(inviteLink('W'.repeat(50000)));
    await joinAs('Guest');
    expect(screen.getByText(/A code has 5 characters/)).toBeTruthy();

    await tapLink(`${inviteLink(host.code)}/?from=chat`);
    await joinAs('Guest');
    expect(screen.getByText('Waiting for the host')).toBeTruthy();
});

test('an invite accepted during a solo game leads to the lobby, and closing the app hangs up', async () => {
    const isGuestConnected = () => host.last('lobby').players[1].connected;
    await launch({ groups });
    await startFirstGame();

    await tapLink(inviteLink(host.code));
    await joinAs('Guest');
    expect(screen.getByText('Waiting for the host')).toBeTruthy();
    expect(isGuestConnected()).toBe(true);

    screen.unmount();
    await wait();
    expect(isGuestConnected()).toBe(false);
});

test("during a group game, its own invite changes nothing, and another group's says what joining costs", async () => {
    const other = await friendHosts(groups);
    await launch({ groups });
    await joinByCode(host.code);
    await host.start();
    await tapLink(inviteLink(host.code));
    expect(screen.queryByTestId('code-input')).toBeNull();

    await tapLink(inviteLink(other.code));
    expect(screen.getByText(`Joining another group takes you out of ${host.code}.`)).toBeTruthy();
    await joinAs('Guest');
    expect(screen.getByText(`Group ${other.code}`)).toBeTruthy();
    expect(host.last('lobby').players).toHaveLength(1);
});
