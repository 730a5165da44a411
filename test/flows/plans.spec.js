import { DAY_MS } from '../../rules/calendar.js';
import { expect, NOON, test, todayAt } from './harness.js';

test('check 1: the fourth game of a day opens the Paywall, until midnight', async ({ arrive }) => {
    const player = await arrive({ frozenAt: todayAt('23:50') });
    for (const left of [2, 1]) {
        await player.playGame();
        await player.press('back');
        await expect(player.id('games-left')).toHaveText(`${left} of 3 left`);
    }
    await player.playGame();
    await player.press('play-again');
    await expect(player.id('paywall')).toBeVisible();
    await player.press('back');
    await player.press('back');
    await player.press('category-feed_me');
    await expect(player.id('paywall')).toBeVisible();

    await player.page.clock.fastForward('10:00');
    await player.press('play-free');
    await expect(player.id('ad-continue')).toBeVisible();
    await player.press('back');
    await expect(player.id('games-left')).toHaveText('3 of 3 left');
    await expect(player.id('category-night_moves')).toBeEnabled();
    await player.page.clock.fastForward('04:00:00');
    await expect(player.id('category-night_moves')).toBeDisabled();
});

test('check 7: a free player who taps Host meets the Paywall, and buying carries on', async ({ arrive }) => {
    const player = await arrive({ frozenAt: NOON });
    await player.press('host');
    await expect(player.id('buy-year')).toContainText(/\$19\.99.*a year/);
    await expect(player.id('buy-month')).toContainText('Renews every month');

    await player.press('buy-year');
    await player.press('play-when-ready');
    await expect(player.id('create-group')).toBeVisible();
    await player.press('back');
    await expect(player.id('games-left')).toHaveText('Unlimited');

    await player.press('category-feed_me');
    await player.press('use-location');
    await player.press('intro-start');
    await expect(player.id('card-a')).toBeVisible();
});

for (const [store, control, message] of [
    ['cancels', 'buy-month', 'Purchase cancelled'],
    ['declines', 'buy-month', 'The purchase failed'],
    ['defers', 'buy-month', 'Waiting for approval'],
    ['works', 'restore', 'Nothing to restore'],
    ['unreachable', 'restore', 'Restore failed'],
]) {
    test(`the Paywall says "${message}"`, async ({ arrive }) => {
        const player = await arrive({ store });
        await player.press('host');
        await player.press(control);
        await expect(player.text(message)).toBeVisible();
    });
}

test('Terms and Privacy stay when the plans fail to load', async ({ arrive }) => {
    const player = await arrive({ store: 'unreachable' });
    await player.press('host');
    await expect(player.text("The plans didn't load")).toBeVisible();

    const terms = await player.linkOpenedBy(() => player.text('Terms').click());
    expect(terms.href).toBe('https://example.com/terms');
    const privacy = await player.linkOpenedBy(() => player.text('Privacy').click());
    expect(privacy.href).toBe('https://example.com/privacy');
});

test('Pro holds for seven days without the store, and any answer overrides it', async ({ arrive }) => {
    const player = await arrive({ tier: 'pro', frozenAt: NOON });
    const expectAfter = async (days, query, gamesLeft) => {
        await player.page.clock.setSystemTime(Date.parse(NOON) + days * DAY_MS);
        await player.open(query);
        await expect(player.id('games-left')).toHaveText(gamesLeft);
    };

    await expectAfter(6.9, { store: 'unreachable' }, 'Unlimited');
    await expectAfter(7.1, { store: 'unreachable' }, '3 of 3 left');
    await expect(player.text('Pro is paused')).toBeVisible();
    await expectAfter(1, { store: 'unreachable' }, '3 of 3 left');
    await expectAfter(8, { tier: 'pro' }, 'Unlimited');
    await expectAfter(9, { tier: 'free' }, '3 of 3 left');
});

test('a yearly plan from the test store is there in a new tab', async ({ arrive }) => {
    const player = await arrive();
    await player.press('host');
    await player.press('buy-year');
    await expect(player.id('play-when-ready')).toBeVisible();

    const address = player.page.url().replace(/tier=\w+/, '');
    await player.page.close();
    player.page = await player.context.newPage();
    await player.page.goto(address);
    await expect(player.id('games-left')).toHaveText('Unlimited');
    expect(await player.records('entitlement')).toMatchObject([{ tier: 'pro', productId: 'whimbout_pro_yearly' }]);
});
