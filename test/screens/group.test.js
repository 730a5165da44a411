import { act, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { useKeepAwake } from 'expo-keep-awake';
import { Text } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import createFakeGroups from '../support/fakeGroups.js';
import { billingWith } from '../support/standIns.js';
import { friendHosts, friendJoins, joinByCode } from './friends.js';
import { lastOpenedLink, launch, press, setAppState, skipReveal, tapCard, wait } from './phone.js';

jest.mock('expo-keep-awake');

async function hostWithFriend() {
    const groups = createFakeGroups();
    await launch({ groups, billing: billingWith('pro') });
    for (const step of ['host', 'choose-big_brain', 'create-group', 'use-location']) await press(step);
    const code = screen.getByTestId('group-code').props.children;
    return { groups, code, friend: await friendJoins(groups, code) };
}

async function joinFriend(services) {
    const groups = createFakeGroups();
    const host = await friendHosts(groups);
    await launch({ groups, ...services });
    await joinByCode(host.code);
    return { groups, host };
}

/** A phone that is locked, or in another app, loses its socket and hears of that only when it is back. */
async function stayAway({ line }, ms) {
    for (const state of ['inactive', 'background']) await setAppState(state);
    const wake = line.suspend();
    await wait(ms);
    wake();
    await setAppState('active');
    await wait(500);
}

test('a host opens a lobby, starts, votes and sees the ranking', async () => {
    const { code } = await hostWithFriend();
    expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(`whimbout://join/${code}`);
    await press(/^Copy$/);
    expect(Clipboard.setStringAsync).toHaveBeenCalledWith(code);

    await press('start-group');
    expect(screen.getByText('1/2 voted')).toBeTruthy();
    for (let vote = 0; vote < 6; vote += 1) await tapCard('b', 1500);
    await wait(6500);
    await skipReveal();

    const [first, second] = screen.getAllByTestId('ranked-player');
    expect(first).toHaveTextContent(/Friend/);
    expect(second).toHaveTextContent('2Host (you)67');
});

test('a Start that fails names the cause, offers Support and can be tried again', async () => {
    const { groups } = await hostWithFriend();
    jest.spyOn(groups, 'start').mockRejectedValueOnce(new Error('No signal.'));

    for (const step of ['start-group', 'contact-support']) await press(step);
    expect(lastOpenedLink().searchParams.get('body')).toMatch(/Starting a group.*No signal/s);
    for (const step of [/Done/, 'start-group']) await press(step);
    expect(screen.getByTestId('card-a')).toBeTruthy();
});

test('the screen is kept awake once there is a lobby', async () => {
    const groups = createFakeGroups();
    await launch({ groups });
    expect(useKeepAwake).not.toHaveBeenCalled();
    await joinByCode((await friendHosts(groups)).code);
    expect(useKeepAwake).toHaveBeenCalled();
});

test('a host who spends 25 s in a chat app is missed, and comes back to the same code', async () => {
    const { groups, code, friend } = await hostWithFriend();
    await stayAway(groups, 25000);

    expect(friend.last('closed')).toBeTruthy();
    expect(screen.getByText(/The code is the same/)).toBeTruthy();
    expect(screen.getByTestId('group-code')).toHaveTextContent(code);
});

test('a guest whose phone is locked comes back to their seat, or to the result', async () => {
    const { groups, host } = await joinFriend();
    await stayAway(groups, 60 * 1000);
    expect(host.last('lobby').players.map(({ connected }) => connected)).toEqual([true, true]);

    await host.start();
    await stayAway(groups, 10 * 60 * 1000);
    await skipReveal();
    expect(screen.getByTestId('winner-name')).toHaveTextContent('Fixture Diner 6');
});

test('an ad that is still open makes way for the first pair, and its late end disturbs nothing', async () => {
    const AdSlot = jest.fn(() => <Text>An ad</Text>);
    const { host } = await joinFriend({ AdSlot });
    expect(screen.getByText('An ad')).toBeTruthy();

    await host.start();
    expect(screen.queryByText('An ad')).toBeNull();
    await act(async () => AdSlot.mock.lastCall[0].onDone());
    await tapCard('a', 500);
    expect(host.last('matchup').index).toBe(1);
});
