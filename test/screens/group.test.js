import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import * as Location from 'expo-location';
import { Linking } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { metresBetween } from '../../rules/geo.js';
import createFakeGroups from '../support/fakeGroups.js';
import { hostingBody } from '../support/groupDeck.js';
import { billingWith } from '../support/standIns.js';
import { lastOpenedLink, launch, press, skipReveal, startFirstGame, tapCard, wait } from './phone.js';

/** A friend on another phone, who always votes for the second card. */
function playAlong(groups, seat) {
    groups.listen(seat, {
        onEvent: ({ type, index, bId }) => type === 'matchup' && groups.vote(seat, { cardId: bId, matchup: index }),
    });
}

test('a host opens a lobby, starts, votes and sees the ranking', async () => {
    const groups = createFakeGroups();
    await launch({ groups, billing: billingWith('pro') });
    for (const step of ['host', 'choose-big_brain', 'create-group', 'use-location']) await press(step);
    const code = screen.getByTestId('group-code').props.children;
    expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(`whimbout://join/${code}`);
    await press(/^Copy$/);
    expect(Clipboard.setStringAsync).toHaveBeenCalledWith(code);

    await act(async () => playAlong(groups, { code, ...(await groups.join(code, 'Friend')) }));
    await press('start-group');
    expect(screen.getByText('1/2 voted')).toBeTruthy();
    for (let vote = 0; vote < 6; vote += 1) await tapCard('b', 1500);
    await wait(6500);
    await skipReveal();

    const [first, second] = screen.getAllByTestId('ranked-player');
    expect(first).toHaveTextContent(/Friend/);
    expect(second).toHaveTextContent('2Host (you)67');
});

test('an invite link opens Join with its code, and the game lands in History', async () => {
    const groups = createFakeGroups();
    const host = await groups.create(hostingBody());
    playAlong(groups, host);
    Linking.getInitialURL.mockResolvedValueOnce(`whimbout://join/${host.code.toLowerCase()}`);
    await launch({ groups });

    fireEvent.changeText(screen.getByTestId('nickname-input'), 'Guest');
    await press('join-group');
    await act(() => groups.start(host));
    for (let vote = 0; vote < 7; vote += 1) await tapCard('b', 500);
    await skipReveal();
    for (const step of ['back', 'open-history']) await press(step);

    expect(screen.getByTestId('history-row')).toHaveTextContent(/Fixture Diner 6/);
});

test('an invite accepted during a solo game leads to the lobby, and closing the app hangs up', async () => {
    const groups = createFakeGroups();
    const host = await groups.create(hostingBody());
    const onEvent = jest.fn();
    groups.listen(host, { onEvent });
    const isGuestConnected = () => onEvent.mock.lastCall[0].players[1].connected;
    await launch({ groups });
    await startFirstGame();

    await act(async () => Linking.addEventListener.mock.lastCall[1]({ url: `whimbout://join/${host.code}` }));
    fireEvent.changeText(screen.getByTestId('nickname-input'), 'Guest');
    await press('join-group');
    expect(screen.getByText('Waiting for the host')).toBeTruthy();
    expect(isGuestConnected()).toBe(true);

    screen.unmount();
    await wait();
    expect(isGuestConnected()).toBe(false);
});

test('the distances that a host sends do not give away their exact position', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 56.50043, longitude: 3.00041 } });
    const groups = createFakeGroups();
    const create = jest.spyOn(groups, 'create');
    await launch({ groups, billing: billingWith('pro') });
    for (const step of ['host', 'create-group', 'use-location']) await press(step);

    const [{ cards, places }] = create.mock.lastCall;
    const fromRoundedPoint = (place) => Math.round(metresBetween({ lat: 56.5, lng: 3 }, place));
    expect(cards.map((card) => card.distanceM)).toEqual(places.map(fromRoundedPoint));
});

test('a Start that fails names the cause, offers Support and can be tried again', async () => {
    const groups = createFakeGroups();
    jest.spyOn(groups, 'start').mockRejectedValueOnce(new Error('No signal.'));
    await launch({ groups, billing: billingWith('pro') });
    for (const step of ['host', 'create-group', 'use-location']) await press(step);
    const code = screen.getByTestId('group-code').props.children;
    await act(async () => playAlong(groups, { code, ...(await groups.join(code, 'Friend')) }));

    for (const step of ['start-group', 'contact-support']) await press(step);
    expect(lastOpenedLink().searchParams.get('body')).toContain('Starting a group. No signal.');
    for (const step of [/Done/, 'start-group']) await press(step);
    expect(screen.getByTestId('card-a')).toBeTruthy();
});
