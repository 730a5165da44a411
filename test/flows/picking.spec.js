import { expect, STAGES, test, todayAt } from './harness.js';

const expectPicks = (player, count) => expect(player.id('stage')).toHaveText(STAGES[count]);

async function fingersOn(player) {
    const session = await player.context.newCDPSession(player.page);
    const [a, b] = [
        { ...(await player.centreOf('card-a')), id: 0 },
        { ...(await player.centreOf('card-b')), id: 1 },
    ];
    const send =
        (type) =>
        (...touchPoints) =>
            session.send('Input.dispatchTouchEvent', { type, touchPoints });
    return { a, b, down: send('touchStart'), move: send('touchMove'), lift: send('touchEnd') };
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

test('a touch within 200 ms of a new pair is ignored, however long it is held', async ({ atFirstPair }) => {
    const player = await atFirstPair();
    await player.pick();
    await player.pick('a', 120);
    await player.wait(79);
    await player.page.mouse.down();
    await player.wait(900);
    await player.page.mouse.up();
    await player.wait(50);
    await expectPicks(player, 1);

    await player.pick('a', 1);
    await player.pick('a', 200);
    await expectPicks(player, 3);
});

test('two fingers on both cards make one pick', async ({ atFirstPair }) => {
    const player = await atFirstPair();
    const { a, b, down, lift } = await fingersOn(player);
    await player.wait(300);
    await down(a);
    await down(a, b);
    await lift(a);
    await player.wait(800);
    await lift();
    await player.wait(50);
    await expectPicks(player, 1);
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

test('a double tap on a dialog, or on the final, never reaches what lies beneath', async ({ atFirstPair }) => {
    const player = await atFirstPair();
    const doubleTap = async ({ x, y }, landmark) => {
        await player.page.touchscreen.tap(x, y);
        await landmark();
        await player.wait(120);
        await player.page.touchscreen.tap(x, y);
        await player.wait(50);
    };
    await player.wait(300);
    await player.press('back');
    await doubleTap(await player.centreOf('cancel'), () => expect(player.id('cancel')).toHaveCount(0));
    await expectPicks(player, 0);

    for (let pick = 0; pick < 6; pick += 1) await player.pick();
    await player.wait(300);
    await doubleTap({ x: 195, y: 695 }, () => player.id('scratch-layer').waitFor());
    await player.wait(1000);
    await expect(player.id('reveal-next')).toHaveText('Reveal it for me');
});
