import { storedRow } from '../support/playedGames.js';
import recordSearches from '../support/recordSearches.js';
import { expect, hostGroup, NOON, test, todayAt } from './harness.js';
import { MUSEUM_MILE, OFF_THE_KENT_COAST, SEAFRONT } from './world.js';

const mailFrom = async (player, testId) =>
    (await player.linkOpenedBy(() => player.press(testId))).searchParams.get('body');

test('Feed Me names the meal as the day goes on', async ({ arrive }) => {
    const player = await arrive({ frozenAt: todayAt('08:30') });
    await expect(player.id('category-feed_me')).toContainText('Breakfast');
    await player.page.clock.fastForward('11:00:00');
    await expect(player.id('category-feed_me')).toContainText('Dinner');
});

test('must-haves start off and are remembered, and the one in the way is named and dropped', async ({ arrive }) => {
    const player = await arrive({ frozenAt: NOON, device: { at: MUSEUM_MILE } });
    const switchedOn = player.id(/^must-have-/).and(player.page.locator('[aria-checked=true]'));
    await expect(switchedOn).toHaveCount(0);
    await player.press('must-have-indoors');
    await player.press('must-have-walkable');
    await player.page.reload();
    await expect(switchedOn).toHaveText(['Walkable', 'Indoors']);

    await player.start('feed_me', player.text('Walkable is in the way'));
    await expect(player.id('games-left')).toHaveText('3 of 3 left');
    const searches = recordSearches(player);
    await player.press('drop-must-have');
    await player.carryOnTo();
    expect(searches[0].need).toBe('indoors');
    await expect(switchedOn).toHaveText(['Indoors']);
});

test("a host's must-haves show on Host, and choose the group's cards", async ({ arrive }) => {
    const host = await arrive({ tier: 'pro', device: { at: MUSEUM_MILE } });
    const searches = recordSearches(host);
    await host.press('must-have-indoors');
    await host.press('host');
    await expect(host.text('Must-haves for the whole group')).toBeVisible();
    await expect(host.page.getByRole('checkbox', { checked: true })).toHaveText('Indoors');
    await host.press('back');

    await hostGroup(host);
    expect(searches[0].need).toBe('indoors');
});

test('at 23:00 Big Brain warns before a game is spent, offers what is open, and asks once', async ({ arrive }) => {
    const player = await arrive({ frozenAt: todayAt('23:00'), device: { at: MUSEUM_MILE } });
    await player.start('big_brain', player.text('Most places are shut'));
    await expect(player.id(/^try-/)).toHaveText([/Feed Me/]);
    await expect(player.id('games-left')).toHaveText('3 of 3 left');

    await player.press('play-anyway');
    await player.carryOnTo();
    await expect(player.id('card-a')).toContainText('Usually shut');
    await player.pickAll();
    await player.reveal();
    await player.press('play-again');
    await expect(player.id('ad-continue')).toBeVisible();

    await player.page.reload();
    await player.press('category-big_brain');
    await expect(player.id('play-anyway')).toBeVisible();
});

test('a Night Moves load that crosses 04:00 says so, at no cost, and offers the rest', async ({ arrive }) => {
    const player = await arrive({ frozenAt: todayAt('03:58'), device: { at: SEAFRONT } });
    await player.press('category-night_moves');
    await player.press('use-location');
    await player.id('ad-continue').waitFor();
    await player.page.clock.fastForward('15:00');
    await player.press('ad-continue');

    await expect(player.text('Night Moves closes at')).toBeVisible();
    await expect(player.id(/^try-/)).toHaveCount(5);
    await expect(player.id('games-left')).toHaveText('3 of 3 left');
});

test("a Play again that fails tells Support why, and goes back to the winner's page", async ({ arrive }) => {
    const player = await arrive({ tier: 'pro', frozenAt: NOON });
    await player.playGame();
    const winner = await player.id('winner-name').textContent();
    await player.context.setGeolocation({ latitude: SEAFRONT.lat, longitude: SEAFRONT.lng });
    await player.page.route('**/places?*', (route) => route.fulfill({ status: 503, json: { error: 'Too busy.' } }));
    await player.press('play-again');

    expect(await mailFrom(player, 'contact-support')).toMatch(/Loading places.*Too busy\..*HTTP 503/s);
    await player.page.keyboard.press('Escape');
    await player.press('back');
    await expect(player.id('winner-name').filter({ visible: true })).toHaveText(winner);
});

test('an uncovered area shows the town that it will ask for, and the mail holds no position', async ({ arrive }) => {
    const player = await arrive({ device: { at: OFF_THE_KENT_COAST } });
    await player.start('feed_me', player.id('ask-for-town'));
    const town = (await player.id('ask-for-town').textContent()).replace('Ask for my town', '');
    expect(town).toMatch(/^\w.*United Kingdom$/);

    const mail = await mailFrom(player, 'ask-for-town');
    expect(mail).toContain(`Town: ${town}`);
    expect(mail).not.toContain(String(OFF_THE_KENT_COAST.lat));
});

test("buying from a tile's Paywall says thanks, and starts no clock until the player is ready", async ({ arrive }) => {
    const player = await arrive({ frozenAt: NOON });
    await player.install(storedRow('progress', { usage: { localDate: NOON.slice(0, 10), gamesStarted: 3 } }));
    await player.press('category-feed_me');
    await player.press('buy-month');
    await expect(player.text('Thank you')).toBeVisible();
    await player.page.clock.fastForward('02:00');

    await player.tap(player.button('Play Feed Me'));
    await player.carryOnTo();
    await expect(player.page.getByRole('timer')).toHaveText('50');
});

test('after a relaunch in mid-scratch, Home offers the winner without naming it, once', async ({ atFirstPair }) => {
    const player = await atFirstPair();
    await player.pickAll();
    await player.scratch([0.3]);
    await player.page.reload();
    await expect(player.id('waiting-winner')).toContainText('Feed Me');
    const home = await player.page.content();

    await player.press('waiting-winner');
    await player.reveal();
    expect(home).not.toContain(await player.id('winner-name').textContent());
    await player.page.reload();
    await expect(player.id('category-feed_me')).toBeVisible();
    await expect(player.id('waiting-winner')).toHaveCount(0);
});
