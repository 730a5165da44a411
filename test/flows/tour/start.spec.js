import { inspect, inspectOnce, onEachPhone } from '../../support/inspect.js';
import { expect, test, todayAt } from '../harness.js';
import { MUSEUM_MILE, OFF_THE_KENT_COAST, SEAFRONT, UNLIT_PARKS } from '../world.js';

onEachPhone((viewport) => {
    async function arriveAt(arrive, time, device) {
        const player = await arrive({ device: { viewport, ...device } });
        await player.page.clock.setSystemTime(todayAt(time));
        return player;
    }

    test('first game', async ({ arrive }) => {
        const player = await arriveAt(arrive, '15:00', { locale: 'en-US' });
        await inspectOnce(player, 'Unlocks at 4 PM', 'home');
        await expect(player.id('category-date_night')).toBeInViewport({ ratio: 1 });
        await player.press('category-feed_me');
        await inspectOnce(player, 'Where are you?', 'location');
        await player.press('use-location');
        await inspectOnce(player, 'Continue', 'ad');
        await player.press('ad-continue');
        await inspectOnce(player, 'Trust your gut', 'lesson');
        await player.carryOnTo();
        await player.pickAll();
        await player.page.reload();
        await player.press('must-have-walkable');
        await player.press('must-have-veggie');
        await inspectOnce(player, 'Your winner is waiting', 'waiting-winner');
        await player.press('host');
        await player.press('buy-year');
        await inspectOnce(player, 'Thank you', 'thanks');
        await player.press('play-when-ready');
        await inspectOnce(player, 'Must-haves for', 'host');
    });

    test('finding the player', async ({ arrive }) => {
        const lost = await arrive({ device: { viewport, permissions: [] } });
        await lost.press('origin');
        await lost.press('use-location');
        await inspectOnce(lost, 'Location was not allowed', 'denied');
        await lost.context.setGeolocation(null);
        await lost.context.grantPermissions(['geolocation']);
        await lost.press('use-location');
        await inspectOnce(lost, 'Still looking', 'cold-fix');
        await lost.context.setGeolocation({ latitude: 56.5, longitude: 3, accuracy: 3000 });
        await inspectOnce(lost, 'Your position is approximate', 'approximate');
        await lost.press('without-precision');
        await inspectOnce(lost, "What's the mood?", 'home-approximate');

        await lost.press('origin');
        await lost.id('town-input').fill('san f');
        await inspectOnce(lost, 'San Francisco', 'towns');
        await lost.fillStorage(true);
        await lost.press('town-suggestion');
        await inspectOnce(lost, "Couldn't save", 'save-failed');
        await lost.button('Dismiss').click();
        await inspect(lost, 'home-town');
        const search = new Promise((resolve) => lost.page.route('**/places?*', resolve));
        await lost.press('category-date_night');
        await inspect(lost, 'loading');
        await (await search).abort();
        await inspectOnce(lost, "You're offline", 'offline');
    });

    test('parks after dark', async ({ arrive }) => {
        const player = await arriveAt(arrive, '00:30', { at: UNLIT_PARKS });
        await player.start('touch_grass', player.text('dark or shut'));
        await inspect(player, 'dark');
        await player.press('play-anyway');
        await player.carryOnTo();
        await inspectOnce(player, 'May be unlit', 'dark-anyway');
    });

    test('dead ends', async ({ arrive }) => {
        for (const [at, category, landmark, name] of [
            [SEAFRONT, 'feed_me', 'Not enough spots', 'too-few'],
            [OFF_THE_KENT_COAST, 'feed_me', 'not covered', 'uncovered'],
            [MUSEUM_MILE, 'big_brain', 'Most places are shut', 'shut'],
            [MUSEUM_MILE, 'feed_me', 'Walkable is in the way', 'must-have'],
        ]) {
            const player = await arriveAt(arrive, '23:00', { at });
            if (name === 'must-have') await player.press('must-have-walkable');
            await player.start(category, player.text(landmark));
            await inspect(player, name);
        }

        const late = await arriveAt(arrive, '03:30');
        await late.context.setOffline(true);
        await late.start('night_moves', late.id('retry'));
        await late.page.clock.setSystemTime(todayAt('04:00'));
        await late.press('retry');
        await inspectOnce(late, "That's it for tonight", 'locked');
    });
});
