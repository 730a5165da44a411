import { inspect, inspectOnce, onEachPhone } from '../../support/inspect.js';
import { storedGames } from '../../support/playedGames.js';
import { test } from '../harness.js';
import { LONG_NAMES } from '../world.js';

onEachPhone((viewport) => {
    test('winner', async ({ arrive }) => {
        const player = await arrive({ tier: 'pro', device: { viewport, at: LONG_NAMES, locale: 'en-US' } });
        await player.playGame();
        await inspectOnce(player, 'Play again', 'winner');
        await player.id('report-place').scrollIntoViewIfNeeded();
        await inspect(player, 'winner-score');
        await player.id('bracket-name').nth(7).scrollIntoViewIfNeeded();
        await inspect(player, 'winner-bracket');
        await player.press('report-place');
        await inspectOnce(player, 'Write to us', 'report');
    });

    test('records', async ({ arrive }) => {
        const player = await arrive({ device: { viewport } });
        await player.press('open-history');
        await inspectOnce(player, 'No games yet', 'history-empty');
        await player.install({ ...storedGames(12), 'whimbout:game:2026-01-01T09:30': '{' });
        await player.press('open-history');
        await inspectOnce(player, 'Fixture Diner', 'history');
        await player.press('back');
        await player.press('open-settings');
        await inspectOnce(player, 'Haptics', 'settings');
        await player.button('How do I earn a reaction?').click();
        await player.id('erase').scrollIntoViewIfNeeded();
        await inspect(player, 'settings-help');
    });
});
