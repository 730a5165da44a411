import { inspect, inspectOnce, onEachPhone } from '../../support/inspect.js';
import { test, todayAt } from '../harness.js';
import { LONG_NAMES, OFF_THE_KENT_COAST, PARKS_ONLY } from '../world.js';

onEachPhone((viewport) => {
    test('first game', async ({ arrive }) => {
        const player = await arrive({ device: { viewport, at: LONG_NAMES, locale: 'en-US' } });
        await player.page.clock.setSystemTime(todayAt('12:00'));
        await inspectOnce(player, 'Unlocks at 4 PM', 'home');
        await player.press('category-feed_me');
        await inspectOnce(player, 'Where are you?', 'location');
        await player.press('use-location');
        await inspectOnce(player, 'Continue', 'ad');
        await player.press('ad-continue');
        await inspectOnce(player, 'Trust your gut', 'lesson');
    });

    test('dead ends', async ({ arrive }) => {
        const lost = await arrive({ device: { viewport, permissions: [] } });
        await lost.press('origin');
        await lost.press('use-location');
        await inspectOnce(lost, 'Location was not allowed', 'denied');
        await lost.id('town-input').fill('san f');
        await inspectOnce(lost, 'San Francisco', 'towns');
        await lost.fillStorage(true);
        await lost.press('town-suggestion');
        await inspectOnce(lost, "Couldn't save", 'save-failed');
        await lost.button('Dismiss').click();
        await lost.page.route('**/places?*', () => {});
        await lost.press('category-date_night');
        await inspect(lost, 'loading');
        await inspectOnce(lost, "You're offline", 'offline');

        for (const [at, landmark, name] of [
            [PARKS_ONLY, 'Not enough spots', 'too-few'],
            [OFF_THE_KENT_COAST, 'not covered', 'uncovered'],
        ]) {
            const player = await arrive({ device: { viewport, at } });
            await player.start('feed_me', player.text(landmark));
            await inspect(player, name);
        }
    });
});
