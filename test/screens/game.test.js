import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { AccessibilityInfo, Platform, Share } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import * as cardWords from '../../utils/cardWords.js';
import PLACES from '../fixtures/places.json';
import { launch, playToWinner, press, setAppState, skipReveal, startFirstGame, tapCard, touch, wait } from './phone.js';

const stage = () => screen.getByTestId('stage');
const drag = (side, rise, velocityY) =>
    touch(`card-${side}-swipe`, [{ absoluteY: 500 }, { absoluteY: 500 - rise, velocityY }]);
const strokeAt = (y) =>
    act(async () => {
        const { onTouchesDown, onTouchesMove } = getByGestureTestId('scratch').handlers;
        onTouchesDown({ changedTouches: [{ id: 0, x: 0, y }] });
        onTouchesMove({ changedTouches: [{ id: 0, x: 300, y }] });
    });
const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));
const shownWinner = () => PLACES.find(({ name }) => name === screen.getByTestId('winner-name').props.children);

test('a whole game, from a tile to directions', async () => {
    await launch();
    await startFirstGame();
    for (const badge of 'LLZLLZL') {
        await tapCard('b', 800);
        expect(screen.getByTestId('reaction-badge')).toHaveTextContent(badge === 'L' ? 'LIGHTNING' : 'ZERO HESITATION');
    }

    for (const y of [24, 72, 120]) await strokeAt(y);
    expect(screen.queryByTestId('winner-name', { includeHiddenElements: true })).toBeNull();
    await strokeAt(168);
    expect(Haptics.notificationAsync.mock.calls).toEqual([['success']]);
    await press('reveal-next');
    await wait(800);

    expect(screen.getByTestId('gut-score')).toHaveTextContent('93');
    expect(screen.getByTestId('tally-LIGHTNING')).toHaveTextContent(/×5/);
    const { lat, lng } = shownWinner();
    await press('directions');
    expect(Linking.openURL.mock.lastCall[0]).toContain(
        Platform.select({
            ios: `https://maps.apple.com/?daddr=${lat},${lng}`,
            android: `geo:${lat},${lng}?q=${lat},${lng}(`,
        }),
    );
});

test("Share uses the phone's sheet, and Play again leaves out the last winner", async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    await launch();
    await playToWinner();
    const { name } = shownWinner();
    await press('share');
    expect(share.mock.lastCall[0].message).toContain(`${name}. My Gut Score: 100.`);

    await press('play-again');
    await wait(50000);
    await skipReveal();
    expect(screen.getAllByTestId('other-place')).toHaveLength(7);
    expect(screen.queryByText(name)).toBeNull();
});

test('a flick picks from less distance than a slow drag needs', async () => {
    await launch();
    await startFirstGame();
    await wait(300);
    await drag('a', 30, -100);
    expect(stage()).toHaveTextContent('Quarter-final 1 of 4');
    await drag('a', 30, -900);
    expect(stage()).toHaveTextContent('Quarter-final 2 of 4');
});

test('each reaction has its own haptic pattern', async () => {
    await launch();
    await startFirstGame();
    const patterns = [];
    for (const ms of [500, 900, 200, 2500]) {
        await tapCard('a', ms);
        await wait(300);
        patterns.push(Haptics.impactAsync.mock.calls.join(' '));
        Haptics.impactAsync.mockClear();
    }
    expect(patterns).toEqual(['rigid rigid', 'heavy soft', 'light medium heavy heavy', 'soft']);
});

test('the countdown re-renders no card', async () => {
    const describeCard = jest.spyOn(cardWords, 'spokenCard');
    await launch();
    await startFirstGame();
    expect(describeCard).toHaveBeenCalled();
    describeCard.mockClear();
    await wait(45000);

    expect(screen.getByLabelText('5 seconds left')).toBeTruthy();
    expect(describeCard).not.toHaveBeenCalled();
});

test('the deadline passes while the phone sleeps with its timers stopped', async () => {
    await launch();
    await startFirstGame();
    await setAppState('background');
    jest.setSystemTime(Date.now() + 50000);
    await setAppState('active');
    expect(screen.getByText('The clock chose')).toBeTruthy();
});

test('a screen reader hears the lesson out, hears each pair, and reveals the winner', async () => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
    const activate = (node) => fireEvent(node, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
    await launch();
    await press('category-feed_me');
    await press('use-location');
    await wait(20000);
    await press('intro-start');

    for (let pick = 0; pick < 7; pick += 1) {
        await wait(3000);
        const [a, b] = screen.getAllByTestId('teaser').map(textOf);
        expect(AccessibilityInfo.announceForAccessibility.mock.lastCall[0]).toContain(`${a}, or ${b}`);
        expect(screen.getByTestId('card-b')).toHaveAccessibleName(b, { exact: false });
        activate(screen.getByTestId('card-b'));
    }
    activate(screen.getByRole('button', { name: 'Scratch to reveal the winner' }));
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(shownWinner().name);
});
