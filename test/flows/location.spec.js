import { FIXTURE_POINT } from '../support/placesDir.js';
import recordSearches from '../support/recordSearches.js';
import { expect, NOON, test } from './harness.js';

const NO_LOCATION = { permissions: [] };
const fixWithin = (accuracy) => ({ latitude: FIXTURE_POINT.lat, longitude: FIXTURE_POINT.lng, accuracy });

test('check 11: with location denied, a typed town loads a game around it', async ({ arrive }) => {
    const player = await arrive({ device: NO_LOCATION });
    const searches = recordSearches(player);
    await player.press('category-feed_me');
    await player.press('use-location');
    await expect(player.text('Location was not allowed')).toBeVisible();

    await player.id('town-input').pressSequentially('  LISBOA');
    await expect(player.id('town-suggestion').first()).toContainText('Portugal');
    await player.press('town-suggestion');
    await player.carryOnTo();
    expect(Number(searches[0].lat)).toBeCloseTo(38.72, 1);

    await player.page.reload();
    await expect(player.id('origin')).toHaveText('Lisbon');
});

test('a slow town reply never replaces a newer one, and a failure is not "no results"', async ({ arrive }) => {
    const player = await arrive();
    const held = new Promise((resolve) => player.page.route('**/geocode?q=paris', resolve));
    await player.press('origin');
    await player.id('town-input').fill('paris');
    const slowRoute = await held;
    await player.id('town-input').fill('lodz');
    await expect(player.id('town-suggestion').first()).toContainText(/Łódź.*No places yet/);
    await slowRoute.continue();
    await player.wait(500);
    await expect(player.id('town-suggestion').first()).toContainText('Łódź');

    await player.id('town-input').fill('qqqzzz');
    await expect(player.text('No towns found')).toBeVisible();
    await player.context.setOffline(true);
    await player.id('town-input').fill('oslo');
    await expect(player.text('Town search failed')).toBeVisible();
    await player.context.setOffline(false);
    await player.button('Retry').click();
    await expect(player.id('town-suggestion').first()).toContainText('Norway');
});

test('the crosshair keeps the town through a refusal, and each press is answered', async ({ arrive }) => {
    const player = await arrive({ device: NO_LOCATION });
    await player.press('origin');
    await player.id('town-input').fill('lisbon');
    await player.press('town-suggestion');
    await player.press('use-device');
    await expect(player.text('Location was not allowed')).toBeVisible();

    await player.id('town-input').fill('osl');
    await player.press('use-location');
    await expect(player.text('Still not allowed')).toBeVisible();
    await expect(player.text('Location was not allowed')).toBeVisible();
    await player.page.reload();
    await expect(player.id('origin')).toHaveText('Lisbon');

    await player.context.grantPermissions(['geolocation']);
    await player.press('use-device');
    await expect(player.id('origin')).toHaveText('Near you');
});

test('with no fix yet the town search is offered, and the game goes on when one arrives', async ({ arrive }) => {
    const player = await arrive({ frozenAt: NOON });
    await player.context.setGeolocation(null);
    for (const isLastTry of [false, true]) {
        await player.press('category-feed_me');
        await player.press('use-location');
        await expect(player.text('Still looking for you')).toBeVisible();
        if (!isLastTry) await player.press('back');
    }
    await expect(player.id('town-input')).toBeEditable();

    await player.wait(30000);
    await player.context.setGeolocation(fixWithin(20));
    await expect(player.id('ad-continue')).toBeVisible();
});

test('an approximate position claims no Walkable, and a precise one then does', async ({ arrive }) => {
    const player = await arrive({ frozenAt: NOON, device: { geolocation: fixWithin(3000) } });
    const searches = recordSearches(player);
    await player.press('must-have-walkable');
    await player.press('category-feed_me');
    await player.press('use-location');
    await expect(player.text('Your position is approximate')).toBeVisible();
    await player.tap(player.button('Use precise location'));
    await expect(player.text('Still approximate')).toBeVisible();
    expect(searches).toEqual([]);

    await player.context.setGeolocation(fixWithin(20));
    await player.tap(player.button('Use precise location'));
    await expect.poll(() => searches[0]).toMatchObject({ radius: '1500', need: 'walkable' });
});

test('a game from an approximate position claims no short distance, and Home says why', async ({ arrive }) => {
    const player = await arrive({ tier: 'pro', frozenAt: NOON, device: { geolocation: fixWithin(3000) } });
    await player.start();
    await expect(player.id('card-a')).toContainText('in the area');
    await expect.poll(async () => (await player.records('game'))[0]?.measuredFrom).toBe('approximate');

    await player.press('back');
    await player.press('confirm');
    await expect(player.id('origin')).toHaveText('Approximate');
    await player.press('origin');
    await expect(player.button('Use precise location')).toBeVisible();
});

test('a postcode alone asks for a town, and pasted coordinates are played from that very point', async ({ arrive }) => {
    const player = await arrive({ tier: 'pro', device: NO_LOCATION });
    const searches = recordSearches(player);
    await player.press('category-feed_me');
    await player.id('town-input').fill('SW1A 1AA');
    await expect(player.text('Type a town name')).toBeVisible();

    await player.id('town-input').fill('51.5136, -0.1365');
    await expect(player.id('town-suggestion')).toHaveText([/Your pin.*United Kingdom/]);
    await player.id('town-input').press('Enter');
    await expect.poll(() => searches[0]).toMatchObject({ lat: '51.514', lng: '-0.137' });

    await player.page.reload();
    await player.start('touch_grass');
    await expect(player.id('card-a')).toContainText('from the pin');
});
