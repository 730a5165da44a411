import { storedRow } from '../support/playedGames.js';
import { expect, NOON, STAGES, test, todayAt } from './harness.js';

const DAY_MS = 24 * 60 * 60 * 1000;

const expectPicks = (player, count) => expect(player.id('stage')).toHaveText(STAGES[count]);

async function fingersOn(player) {
    const [a, b] = [await player.centreOf('card-a'), await player.centreOf('card-b')];
    return { a: { ...a, id: 0 }, b: { ...b, id: 1 }, ...(await player.fingers()) };
}

const setVisibility = (player, state) =>
    player.page.evaluate((value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
    }, state);

test('a card follows the finger, and springs back from a short, sideways or downward drag', async ({ atFirstPair }) => {
    const player = await atFirstPair();
    const home = await player.centreOf('card-a');
    await player.wait(300);

    for (const [right, down] of [
        [0, -25],
        [150, -90],
        [0, 120],
    ]) {
        await player.drag('a', [right, down]);
        await expect.poll(async () => (await player.centreOf('card-a')).y).toBeCloseTo(home.y + down, 0);
        await player.page.mouse.up();
        await player.wait(1500);
        await expect.poll(() => player.centreOf('card-a')).toEqual(home);
        await expectPicks(player, 0);
    }
});

test('a swipe, a tap and a slow press each pick, by touch', async ({ atFirstPair }) => {
    const player = await atFirstPair();
    const { a, b, down, move, lift } = await fingersOn(player);
    const [, swiped] = await player.teasers();

    await player.wait(300);
    await down(b);
    for (const rise of [20, 50, 80, 120]) await move({ ...b, y: b.y - rise });
    await lift();
    await expectPicks(player, 1);

    await player.wait(200);
    await down(a);
    await lift();
    await expectPicks(player, 2);

    await player.wait(300);
    await down(a);
    await player.wait(2500);
    await lift();
    await player.pick();
    await expectPicks(player, 4);
    expect((await player.teasers())[0]).toBe(swiped);
});

test('a tap that drifts 16 pt any way picks, and so does a slow 55 pt swipe', async ({ atFirstPair }) => {
    const player = await atFirstPair();
    const { a, down, move, lift } = await fingersOn(player);
    const ends = [
        [16, 0],
        [0, 16],
        [-16, -16],
        [0, -55],
    ];

    for (const [picks, [right, below]] of ends.entries()) {
        await player.wait(400);
        await down(a);
        for (const share of [0.3, 0.6, 0.98, 1]) {
            await player.wait(150);
            await move({ ...a, x: a.x + right * share, y: a.y + below * share });
        }
        await lift();
        await expectPicks(player, picks + 1);
    }
});

test('a card that is lifted and put back is not picked', async ({ atFirstPair }) => {
    const player = await atFirstPair();
    const { x, y } = await player.centreOf('card-b');
    await player.wait(400);
    await player.drag('b', [0, -90]);
    await player.page.mouse.move(x, y, { steps: 6 });
    await player.page.mouse.up();
    await player.pick();
    await expectPicks(player, 1);
});

test('a touch within 200 ms of a new pair is ignored, however long it is held', async ({ atFirstPair }) => {
    const player = await atFirstPair();
    await player.pick('a');
    await player.wait(199);
    await player.drag('b', [0, 0]);
    await player.wait(900);
    await player.page.mouse.up();
    await player.wait(50);
    await expectPicks(player, 1);

    await player.pick('a', 1);
    await player.pick('b', 200);
    await expectPicks(player, 3);
});

test('a finger held down across a change of pair neither moves nor picks the new card', async ({ atFirstPair }) => {
    const player = await atFirstPair();
    const { a, b, down, move, lift } = await fingersOn(player);

    for (const [picks, rise] of [0, 120].entries()) {
        await player.wait(400);
        await down(a);
        await down(a, b);
        await lift(a);
        await expectPicks(player, picks + 1);
        await player.wait(800);
        for (const share of [0.5, 1]) await move({ ...b, y: b.y - rise * share });
        await player.wait(50);
        expect((await player.centreOf('card-b')).y).toBe(b.y);
        await lift();
        await player.wait(50);
        await expectPicks(player, picks + 1);
    }
});

test("the deadline ignores the device's clock, and counts time away", async ({ atFirstPair }) => {
    const player = await atFirstPair();
    const timer = player.page.getByRole('timer');
    const spendAway = async (until) => {
        await setVisibility(player, 'hidden');
        await player.page.clock.setSystemTime(until);
        await setVisibility(player, 'visible');
    };

    await player.page.clock.setSystemTime(todayAt('15:00'));
    await player.wait(1000);
    await expect(timer).toHaveText('49');

    await spendAway(todayAt('09:00'));
    await player.wait(1000);
    await expect(timer).toHaveText('48');

    await spendAway(Date.parse(todayAt('09:00')) + 21000);
    await player.wait(1000);
    await expect(timer).toHaveText('27');

    await spendAway(todayAt('09:05'));
    await expect(player.text('The clock chose')).toBeVisible();
});

test('the bar drains with the clock, and the last ten seconds turn urgent', async ({ atFirstPair }) => {
    const player = await atFirstPair();
    const barWidth = async () => (await player.id('time-bar').boundingBox()).width;
    const timer = player.page.getByRole('timer');
    const full = await barWidth();

    await player.wait(39500);
    await expect.poll(async () => (await barWidth()) / full).toBeCloseTo(0.21, 2);
    await expect(timer).toHaveCSS('color', 'rgb(255, 255, 255)');
    await player.wait(500);
    await expect(timer).toHaveCSS('color', 'rgb(255, 135, 135)');
    await expect.poll(player.vibrations).toHaveLength(1);
});

test('a game that times out in the background ended at its deadline, and keeps the streak', async ({ arrive }) => {
    const dayAt = (days) => new Date(Date.parse(NOON) + days * DAY_MS).toISOString();
    const player = await arrive({ tier: 'pro', frozenAt: todayAt('23:00') });
    const streak = { current: 4, best: 4, lastPlayedDate: dayAt(-1).slice(0, 10) };
    await player.install(storedRow('progress', { streak }));
    await player.start();

    await setVisibility(player, 'hidden');
    await player.page.clock.setSystemTime(dayAt(1));
    await setVisibility(player, 'visible');
    await expect(player.text('The clock chose')).toBeVisible();

    await expect.poll(async () => (await player.records('progress'))[0].streak.current).toBe(5);
    const [{ startedAt, endedAt }] = await player.records('game');
    expect(Date.parse(endedAt) - Date.parse(startedAt)).toBe(50000);
});
