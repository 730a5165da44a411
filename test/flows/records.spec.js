import { storedOldGames, storedRow } from '../support/playedGames.js';
import { expect, NOON, test } from './harness.js';

test("check 10: a streak of 4 becomes 5 across Berlin's 23-hour day, and stays 5", async ({ arrive }) => {
    const player = await arrive({ frozenAt: '2027-03-28T22:10:00Z', device: { timezoneId: 'Europe/Berlin' } });
    await player.install(
        storedRow('progress', {
            usage: { localDate: '2027-03-28', gamesStarted: 3 },
            streak: { current: 4, best: 4, lastPlayedDate: '2027-03-28' },
        }),
    );
    await expect(player.id('streak')).toContainText('4 days');

    for (let game = 0; game < 2; game += 1) {
        await player.start();
        await player.wait(50000);
        await player.reveal();
        await player.press('back');
        await expect(player.id('streak')).toContainText('5 days');
    }
    await player.page.clock.fastForward('48:00:00');
    await expect(player.id('streak')).toHaveText('0 days');
});

test('check 12: History starts empty, keeps a game killed on Reveal, and empties again', async ({ arrive }) => {
    const player = await arrive({ frozenAt: NOON });
    await player.press('open-history');
    await expect(player.text('No games yet')).toBeVisible();
    await player.press('back');
    await player.start();
    await player.pickAll('a', 2000);
    await player.page.reload();

    await player.press('open-history');
    await player.context.setOffline(true);
    await expect(player.id('history-row')).toContainText(/Your winner is waiting.*Feed Me.*67/);
    await player.press('history-row');
    await player.wait(400);
    await player.reveal();
    await expect(player.id('pick-time')).toHaveCount(7);
    for (const step of ['back', 'open-history', 'delete-game']) await player.press(step);
    await player.press('confirm');

    await expect(player.text('No games yet')).toBeVisible();
    await expect(player.id('games-left')).toHaveText('2 of 3 left');
    await expect(player.id('best-score')).toHaveText('67');
});

test('a History of 3,000 games scrolls past its first page, and clears', async ({ arrive }) => {
    const player = await arrive();
    await player.install(storedOldGames(3000));
    await player.press('open-history');
    await expect(player.text('3000 games')).toBeVisible();
    await expect(player.text('Fixture Diner 2999')).toBeInViewport();

    await player.page.mouse.move(200, 400);
    await expect(async () => {
        await player.page.mouse.wheel(0, 600);
        await expect(player.text(/Fixture Diner 28\d\d/).first()).toBeVisible({ timeout: 100 });
    }).toPass({ intervals: [50] });

    await player.press('clear-history');
    await player.press('confirm');
    await expect(player.text('No games yet')).toBeVisible();
    expect(await player.records('game')).toEqual([]);
});

test('a failed save is shown, and Retry keeps the game', async ({ atFirstPair }) => {
    const player = await atFirstPair();
    await player.fillStorage(true);
    await player.pickAll();
    await player.reveal();
    await expect(player.text("Couldn't save to this phone")).toBeVisible();

    await player.fillStorage(false);
    await player.press('retry-save');
    await expect(player.id('retry-save')).toHaveCount(0);
    expect(await player.records('game')).toMatchObject([{ state: 'done' }]);
});

test('distances start from the locale, and "Delete all local data" makes a fresh install', async ({ arrive }) => {
    const player = await arrive({ frozenAt: NOON, device: { locale: 'en-US' } });
    const reminder = player.page.getByRole('switch', { name: 'Streak reminder' });
    await player.press('open-settings');
    await expect(player.page.getByRole('radio', { name: 'mi' })).toBeChecked();
    await player.page.getByRole('radio', { name: 'km' }).click();
    await reminder.click();
    await expect(reminder).toBeChecked();
    await player.page.reload();
    await player.start();
    await expect(player.id('card-a')).toContainText(/\d k?m(?!i)/);
    await player.pickAll();
    await player.page.reload();

    await player.press('open-settings');
    await player.press('erase');
    const cancelled = player.page.waitForEvent('console', (message) => message.text() === 'Streak reminder cancelled');
    await player.press('confirm');
    await cancelled;
    await expect(player.id('games-left')).toHaveText('3 of 3 left');
    await expect.poll(() => player.records('')).toMatchObject([{ tier: 'free' }]);
    await player.press('category-feed_me');
    await expect(player.id('use-location')).toBeVisible();
});

test('Support opens a mail with a short footer, and shows the same to copy, offline', async ({ arrive }) => {
    const player = await arrive();
    await player.context.setOffline(true);
    await player.press('open-settings');
    const mail = await player.linkOpenedBy(() => player.press('support'));

    expect(mail.href).toMatch(/^mailto:support@example\.com\?subject=Whimbout%3A%20Support&/);
    expect(mail.searchParams.get('body')).toMatch(
        /^(\r\n){3}---\r\nApp: Whimbout [\d.]+\r\nPlatform: Web\r\nPlan: Free$/,
    );
    await player.button('Copy address').click();
    await expect.poll(player.clipboard).toBe('support@example.com');
    await player.button('Copy details').click();
    await expect.poll(player.clipboard).toContain('Plan: Free');
});
