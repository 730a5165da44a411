import { inspect, inspectOnce, onEachPhone } from '../../support/inspect.js';
import { findBrokenWords, setTextScale } from '../../support/largeText.js';
import { KNOWN_MURAL, detailedGame, guestGame, storedGame, storedOldGames } from '../../support/playedGames.js';
import { expect, test } from '../harness.js';
import { LONG_NAMES } from '../world.js';

onEachPhone((viewport) => {
    test('winner', async ({ arrive }) => {
        const player = await arrive({ tier: 'pro', device: { viewport, at: LONG_NAMES, locale: 'en-US' } });
        await player.playGame();
        await inspectOnce(player, 'Play again', 'winner');
        await player.tap(player.button('Hours'));
        await player.id('gut-score').scrollIntoViewIfNeeded();
        await inspect(player, 'winner-score');
        await player.id('other-place').last().scrollIntoViewIfNeeded();
        await inspect(player, 'winner-others');

        await player.press('report-place');
        await player.wait(300);
        await inspectOnce(player, 'Wrong hours', 'reasons');
        await player.press('reason-hours');
        await inspectOnce(player, 'Tell Support', 'next-best');
        await player.press('tell-support');
        await inspectOnce(player, 'Write to us', 'report');
        await player.tap(player.button('Done'));
        await player.press('see-next-best');
        await inspectOnce(player, 'Its card said', 'place');
        await player.press('back');
        await player.id('unhide').scrollIntoViewIfNeeded();
        await inspect(player, 'winner-hidden');

        for (const step of ['back', 'open-settings', 'open-hidden']) await player.press(step);
        await inspectOnce(player, 'Bring back', 'hidden');
        await player.press('unhide');
        await inspectOnce(player, 'Nothing is hidden', 'hidden-empty');
    });

    test('a sight that is known for something', async ({ arrive }) => {
        const player = await arrive({ device: { viewport } });
        await player.install(storedGame(detailedGame(KNOWN_MURAL)));
        for (const step of ['open-history', 'history-row']) await player.press(step);
        await inspectOnce(player, 'painted across six floors', 'winner-known-for');
    });

    test('rows at twice the text size break no word', async ({ arrive }) => {
        const player = await arrive({ device: { viewport } });
        await player.install(storedGame(detailedGame({ name: 'Sunflower Canteen' })));
        await setTextScale(player, 2);
        await player.page.addStyleTag({ content: '[data-testid$=-row] [dir=auto] { zoom: 2 }' });

        await player.press('open-history');
        await expect(player.id('history-row')).toContainText(/Gut Score \d+/);
        expect(await player.id('history-row').evaluateAll(findBrokenWords)).toEqual([]);

        for (const step of ['back', 'open-settings']) await player.press(step);
        await expect(player.id('unit-row')).toContainText('Distance');
        expect(await player.id('unit-row').evaluateAll(findBrokenWords)).toEqual([]);
    });

    test('records', async ({ arrive }) => {
        const player = await arrive({ device: { viewport } });
        await player.press('open-history');
        await inspectOnce(player, 'No games yet', 'history-empty');
        await player.install({
            ...storedGame(guestGame(14)),
            ...storedGame(detailedGame({}, 13)),
            'whimbout:game:2026-01-01T09:30': '{',
            ...storedOldGames(12),
        });
        await player.press('open-history');
        await inspectOnce(player, 'Fixture Diner', 'history');

        await player.press('history-row');
        await inspectOnce(player, 'Played on', 'past-group');
        await player.id('group-vote').last().scrollIntoViewIfNeeded();
        await inspect(player, 'past-group-votes');
        await player.press('back');
        await player.tap(player.id('history-row').nth(2));
        await player.tap(player.id('other-place').last());
        await inspectOnce(player, "weren't kept", 'old-place');

        for (const step of ['back', 'back', 'back', 'open-settings']) await player.press(step);
        await inspectOnce(player, 'Haptics', 'settings');
        await player.tap(player.button('What do the must-haves do?'));
        await player.id('erase').scrollIntoViewIfNeeded();
        await inspect(player, 'settings-help');
    });
});
