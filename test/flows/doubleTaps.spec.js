import { storedGames, storedRow } from '../support/playedGames.js';
import { expect, NOON, STAGES, test } from './harness.js';

/** The second tap lands a little off the first, once `landmark` has shown or gone. */
async function doubleTap(player, { x, y }, landmark, gapMs = 150) {
    await player.wait(400);
    await player.page.touchscreen.tap(x, y);
    await landmark();
    await player.wait(gapMs);
    await player.page.touchscreen.tap(x + 4, y - 3);
    await player.wait(400);
}

const testIdAt = (player, point) =>
    player.page.evaluate(({ x, y }) => document.elementFromPoint(x, y).closest('button')?.dataset.testid, point);

test('a double tap on the bin does not confirm the delete', async ({ arrive }) => {
    const player = await arrive({ frozenAt: NOON });
    await player.install(storedGames(8));
    await player.press('open-history');
    await player.wait(400);
    const bins = player.id('delete-game');
    await player.tap(bins.first());
    const confirm = await player.id('confirm').boundingBox();
    await player.press('cancel');
    const boxes = await Promise.all((await bins.all()).map((bin) => bin.boundingBox()));
    const [bin] = boxes.sort((a, b) => Math.abs(a.y - confirm.y) - Math.abs(b.y - confirm.y));
    const spot = { x: bin.x + 10, y: (bin.y + confirm.y + bin.height) / 2 };

    await doubleTap(player, spot, () => expect.poll(() => testIdAt(player, spot)).toBe('confirm'));
    await expect(player.id('confirm')).toBeVisible();
    expect(await player.records('game')).toHaveLength(8);
});

test('a double tap on a tile with no games left buys nothing', async ({ arrive }) => {
    const player = await arrive({ frozenAt: NOON });
    await player.install(storedRow('progress', { usage: { localDate: NOON.slice(0, 10), gamesStarted: 3 } }));

    for (const category of ['feed_me', 'touch_grass', 'date_night']) {
        await doubleTap(player, await player.centreOf(`category-${category}`), () => player.text('Yearly').waitFor());
        await player.press('back');
        await expect(player.id('games-left')).toHaveText('0 of 3 left');
    }
});

test('a double tap opens a sheet, and takes one step in it', async ({ arrive }) => {
    const player = await arrive({ frozenAt: NOON });
    await player.install(storedGames(1));
    await player.press('open-history');
    await player.wait(400);
    await player.press('history-row');

    await doubleTap(player, await player.centreOf('report-place'), () => player.id('reason-card').waitFor());
    await doubleTap(player, await player.centreOf('reason-card'), () => player.id('tell-support').waitFor());
    await expect(player.id('tell-support')).toBeVisible();
    expect((await player.records('hidden'))[0].places).toHaveLength(1);
});

test('a double tap flips a switch once', async ({ arrive }) => {
    const player = await arrive({ frozenAt: NOON });
    await player.press('open-settings');
    const haptics = player.page.getByRole('switch', { name: 'Haptics' });
    const { x, y } = await haptics.boundingBox();
    await doubleTap(player, { x: x + 99, y: y + 20 }, () => expect(haptics).not.toBeChecked());
    await expect(haptics).not.toBeChecked();
});

test('two taps 220 ms apart on a card make one pick, and the next is timed from its pair', async ({ atFirstPair }) => {
    const player = await atFirstPair();
    const atSecondPair = () => expect(player.id('stage')).toHaveText(STAGES[1]);
    await doubleTap(player, await player.centreOf('card-a'), atSecondPair, 220);
    await atSecondPair();

    await player.pick('a', 100);
    await expect(player.id('reaction-band')).toContainText('0.72 s');
});

test('a second tap counts for nothing however long it is held', async ({ atFirstPair }) => {
    const player = await atFirstPair();
    await player.pickAll();
    await player.press('reveal-next');
    await player.wait(150);
    await player.page.mouse.down();
    await player.wait(400);
    await player.page.mouse.up();
    await player.wait(400);
    await expect(player.id('reveal-next')).toHaveText('See the details');
});

test('a double tap on a dialog, or on the final, never reaches what lies beneath', async ({ atFirstPair }) => {
    const player = await atFirstPair();
    await player.press('back');
    await doubleTap(player, await player.centreOf('cancel'), () => expect(player.id('cancel')).toHaveCount(0));
    await expect(player.id('stage')).toHaveText(STAGES[0]);

    for (let pick = 0; pick < 6; pick += 1) await player.pick();
    const spot = { x: 195, y: 800 };
    await doubleTap(player, spot, () => expect.poll(() => testIdAt(player, spot)).toBe('reveal-next'));
    await expect(player.id('reveal-next')).toHaveText('Reveal it for me');
});
