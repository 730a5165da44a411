import { PNG } from 'pngjs';
import { expect, NOON, test } from './harness.js';
import { HARBOR } from './world.js';

const SUCCESS_VIBRATION = '40,100,40';

/** The share of the layer's pixels that are not the foil's strong blue-violet. */
async function clearedPixels(player) {
    const { data } = PNG.sync.read(await player.id('scratch-layer').screenshot());
    let foil = 0;
    for (let at = 0; at < data.length; at += 4) foil += data[at + 2] > 140 && data[at + 2] - data[at + 1] > 50;
    return 1 - foil / (data.length / 4);
}

test('check 5: the name stays hidden until 60% of the pixels are clear', async ({ atFirstPair }) => {
    const player = await atFirstPair({ at: HARBOR });
    await player.pickAll();
    await player.scratch([0.08, 0.24, 0.4]);

    let lastHidden;
    for (let height = 0.47; await player.id('scratch-layer').isVisible(); height += 0.01) {
        expect(await player.page.content()).not.toContain('Blue Harbor');
        expect(await player.vibrations()).not.toContain(SUCCESS_VIBRATION);
        lastHidden = await clearedPixels(player);
        await player.scratch([height]);
        await player.page.waitForTimeout(300);
    }

    expect(Math.abs(lastHidden - 0.6)).toBeLessThan(0.02);
    await expect(player.id('winner-name')).toHaveText('Blue Harbor Cafe');
    await player.wait(400);
    await expect(player.id('confetti').locator('div').last()).toBeInViewport();
    expect(await player.vibrations()).toContain(SUCCESS_VIBRATION);
});

test('rubbing one spot, or clicking, never reveals', async ({ atFirstPair }) => {
    const player = await atFirstPair();
    await player.pickAll();
    const { x, y } = await player.centreOf('scratch-layer');
    await player.page.mouse.click(x, y);
    await player.page.mouse.down();
    for (let rub = 0; rub < 150; rub += 1) await player.page.mouse.move(x + (rub % 2) * 40, y);
    await player.page.mouse.up();

    expect(await clearedPixels(player)).toBeLessThan(0.1);
    await expect(player.id('winner-name')).toHaveCount(0);
});

test('reduced motion and the haptics switch are respected', async ({ arrive }) => {
    const player = await arrive({ tier: 'pro', frozenAt: NOON, device: { reducedMotion: 'reduce' } });
    await player.press('open-settings');
    await player.page.getByRole('switch', { name: 'Haptics' }).click();
    await player.press('back');
    await player.start();
    await player.pickAll('a', 500);
    await player.scratch();

    await expect(player.id('winner-name')).toBeVisible();
    await expect(player.id('confetti')).toHaveCount(0);
    await player.wait(700);
    await player.press('reveal-next');
    await expect(player.id('gut-score')).toHaveText('100');
    expect(await player.vibrations()).toEqual([]);
});

test('two fingers each scratch their own stroke', async ({ atFirstPair }) => {
    const player = await atFirstPair();
    await player.pickAll();
    const { x, y, width, height } = await player.id('scratch-layer').boundingBox();
    const { down, move, lift } = await player.fingers();
    const bothAt = (across) => [0.2, 0.8].map((below, id) => ({ id, x: x + width * across, y: y + height * below }));

    await down(...bothAt(0.03));
    for (const across of [0.3, 0.6, 0.97]) await move(...bothAt(across));
    await lift();
    await expect.poll(() => clearedPixels(player)).toBeCloseTo(0.35, 1);
});

test('Reveal waits for the player, and a scratched winner no longer waits on Home', async ({ atFirstPair }) => {
    const player = await atFirstPair();
    const waiting = async () => (await player.records('progress'))[0].unrevealedGame;
    await player.pickAll();
    await expect.poll(waiting).not.toBeNull();
    await player.scratch();
    await expect.poll(waiting).toBeNull();

    await player.wait(60000);
    await expect(player.id('reveal-next')).toHaveText('See the details');
    await expect(player.id('play-again')).toHaveCount(0);
});
