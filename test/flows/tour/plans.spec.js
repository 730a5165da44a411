import { DAY_MS } from '../../../rules/calendar.js';
import { inspectOnce, onEachPhone } from '../../support/inspect.js';
import { expect, NOON, test } from '../harness.js';

onEachPhone((viewport) => {
    test('plans', async ({ arrive }) => {
        const player = await arrive({ device: { viewport } });
        await player.press('host');
        await inspectOnce(player, 'Yearly', 'paywall');
        await expect(player.id('buy-year')).toBeInViewport({ ratio: 1 });
        await player.press('restore');
        await inspectOnce(player, 'Nothing to restore', 'paywall-message');
        await player.press('back');
        await player.press('open-settings');
        await player.tap(player.text('Privacy and data sources'));
        await inspectOnce(player, 'No account', 'privacy');
    });

    test('a lapsed plan', async ({ arrive }) => {
        const player = await arrive({ tier: 'pro', device: { viewport } });
        await expect(player.id('games-left')).toHaveText('Unlimited');
        await player.page.clock.setSystemTime(Date.parse(NOON) + 9 * DAY_MS);
        await player.open({ store: 'unreachable' });
        await inspectOnce(player, 'Pro is paused', 'lapsed');
    });
});
