import { inspectOnce, onEachPhone } from '../../support/inspect.js';
import { test } from '../harness.js';

onEachPhone((viewport) => {
    test('plans', async ({ arrive }) => {
        const player = await arrive({ device: { viewport } });
        await player.press('open-settings');
        await player.press('plan');
        await inspectOnce(player, 'Yearly', 'paywall');
        await player.press('restore');
        await inspectOnce(player, 'Nothing to restore', 'paywall-message');
        await player.button('Privacy').click();
        await inspectOnce(player, 'No account', 'privacy');
    });
});
