import { FIXTURE_POINT } from '../support/placesDir.js';
import recordSearches from '../support/recordSearches.js';
import { expect, NOON, test } from './harness.js';
import { OFF_THE_KENT_COAST, SEAFRONT, SPREAD_OUT } from './world.js';

async function leaveGame(player) {
    await player.press('back');
    await player.press('confirm');
}

test('the search widens to 20 km, sends a blurred position, and a short deck gets byes', async ({ arrive }) => {
    const at = { lat: SPREAD_OUT.lat + 0.000123, lng: SPREAD_OUT.lng + 0.001456 };
    const player = await arrive({ tier: 'pro', frozenAt: NOON, device: { at } });
    const searches = recordSearches(player);
    await player.start();

    expect(searches).toEqual(
        ['3000', '8000', '20000'].map((radius) => ({ lat: '57.5', lng: '3.001', radius, category: 'feed_me' })),
    );
    await expect(player.id('stage')).toHaveText('Qualifier 1 of 2');
    await player.pickAll('a', 2000, 5);
    await player.reveal();
    await expect(player.id('gut-score')).toHaveText('67');
});

test('too few spots offers only what can be played now, at no cost', async ({ arrive }) => {
    const player = await arrive({ frozenAt: NOON, device: { at: SEAFRONT } });
    await player.start('feed_me', player.text('Not enough spots nearby'));

    await expect(player.id(/^try-/)).toHaveText([/Touch Grass/, /Date Night/]);
    await expect(player.id('games-left')).toHaveText('3 of 3 left');
    await player.press('try-touch_grass');
    await player.carryOnTo();
    await expect(player.id('card-a')).toContainText('🌿');
});

test('an area with no data is one tap from a game in the nearest covered town', async ({ arrive }) => {
    const player = await arrive({ tier: 'pro', frozenAt: NOON, device: { at: OFF_THE_KENT_COAST } });
    await player.start('big_brain', player.text('not covered yet'));
    await expect(player.id('covered-town').first()).toContainText('London');
    await player.press('covered-town');
    await player.carryOnTo();
    await player.pickAll();
    await player.reveal();

    await expect(player.text('Model-written starter set')).toBeVisible();
    const directions = await player.linkOpenedBy(() => player.press('directions'));
    expect(directions.searchParams.get('query')).toContain(await player.id('winner-name').textContent());
});

test('offline, a fetch is reused only for its category, within 1 km and 24 hours', async ({ atFirstPair }) => {
    const player = await atFirstPair();
    const moveNorth = (km) =>
        player.context.setGeolocation({ latitude: FIXTURE_POINT.lat + km / 111.2, longitude: FIXTURE_POINT.lng });
    const expectOffline = async (category) => {
        await player.press(`category-${category}`);
        await expect(player.text("You're offline")).toBeVisible();
    };
    await leaveGame(player);
    await player.context.setOffline(true);

    await expectOffline('big_brain');
    await player.press('back');
    await moveNorth(1.1);
    await expectOffline('feed_me');
    await player.press('back');

    await moveNorth(0.9);
    await player.start();
    await leaveGame(player);

    await player.page.clock.fastForward('24:00:01');
    await expectOffline('feed_me');
    await player.context.setOffline(false);
    await player.press('retry');
    await expect(player.id('card-a')).toBeVisible();
});

const BAD_SERVERS = {
    hangs: () => {},
    'answers with a sign-in page': (route) => route.fulfill({ contentType: 'text/html', body: '<h1>Sign in</h1>' }),
    fails: (route) => route.fulfill({ status: 502 }),
};
for (const [fault, handle] of Object.entries(BAD_SERVERS)) {
    test(`a server that ${fault} costs no game`, async ({ arrive }) => {
        const player = await arrive();
        await player.page.route('**/places?*', handle);
        await player.press('category-feed_me');
        await player.press('use-location');

        await expect(player.text("You're offline")).toBeVisible({ timeout: 60000 });
        await expect(player.text("Whimbout's server can't be reached.")).toBeVisible();
        await expect(player.id('games-left')).toHaveText('3 of 3 left');
    });
}
