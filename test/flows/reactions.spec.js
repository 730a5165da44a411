import { expect, NOON, test } from './harness.js';
import { SEAFRONT } from './world.js';

const styles = (player, testId, name) =>
    player.id(testId).evaluateAll((nodes, key) => nodes.map((node) => getComputedStyle(node)[key]), name);
const rimOf = (player, side) =>
    player.id(`card-${side}`).evaluate((card) => getComputedStyle(card.firstChild).borderTopColor);

test('a band gives the time and counts the run, between the cards, and its mark keeps its colour', async ({
    atFirstPair,
}) => {
    const player = await atFirstPair();
    const [a, b] = [await player.id('card-a').boundingBox(), await player.id('card-b').boundingBox()];
    const bands = [];
    await player.wait(300);

    for (const [ms, words, pips] of [
        [1700, 'GUT INSTINCT1.70 s', 0],
        [710, 'LIGHTNING0.71 s', 1],
        [1200, 'GUT INSTINCT1.20 s', 2],
        [580, 'ZERO HESITATION0.58 s', 3],
    ]) {
        await player.pick('a', ms - 300);
        await expect(player.id('reaction-band')).toHaveText(words);
        await expect(player.id('lit-pip')).toHaveCount(pips);
        await player.wait(300);
        const { y, height } = await player.id('reaction-band').boundingBox();
        expect([y >= a.y + a.height, y + height <= b.y]).toEqual([true, true]);
        bands.push({ height, color: (await styles(player, 'reaction-band', 'backgroundColor'))[0] });
    }

    expect(bands[3].height).toBeGreaterThan(Math.max(bands[0].height, bands[1].height));
    const marks = await styles(player, 'progress-mark', 'backgroundColor');
    expect(marks.slice(0, 4)).toEqual(bands.map(({ color }) => color));
});

for (const paceMs of [210, 320, 400]) {
    test(`picks ${paceMs} ms apart light the edge at most three times a second`, async ({ atFirstPair }) => {
        const player = await atFirstPair();
        await player.page.evaluate(() => {
            window.flashes = [];
            let before = 0;
            new MutationObserver(() => {
                const now = Number(document.querySelector('[data-testid=reaction-glow]')?.style.opacity ?? 0);
                if (now > before) window.flashes.push(performance.now());
                before = now;
            }).observe(document, { subtree: true, childList: true, attributes: true });
        });
        for (const side of 'ababab') await player.pick(side, paceMs);
        await expect(player.id('stage')).toHaveText('The final');

        const flashes = await player.page.evaluate(() => window.flashes);
        expect(flashes.length).toBeGreaterThan(0);
        expect(flashes.filter((at, flash) => at - flashes[flash - 1] < 1000 / 3)).toEqual([]);
    });
}

test('reduced motion keeps the words of a reaction, and nothing moves or glows', async ({ atFirstPair }) => {
    const player = await atFirstPair({ reducedMotion: 'reduce' });
    const boxes = () => Promise.all(['reaction-badge', 'card-a'].map((id) => player.id(id).boundingBox()));
    await player.pick('a', 500);
    await expect(player.id('reaction-band')).toHaveText('LIGHTNING0.50 s');
    await expect(player.id('reaction-glow')).toHaveCount(0);

    const atFirst = await boxes();
    await player.wait(400);
    expect(await boxes()).toEqual(atFirst);
});

test('each card holds its whole teaser, and keeps a tint of its own to the final', async ({ atFirstPair }) => {
    const player = await atFirstPair();
    const seen = [];
    for (const side of 'babbaba') {
        await player.wait(400);
        const [a, b] = await player.teasers();
        seen.push([a, await rimOf(player, 'a')], [b, await rimOf(player, 'b')]);
        await player.pick(side);
    }

    const [{ cards }] = await player.records('game');
    expect(new Set(seen.map(([teaser]) => teaser))).toEqual(new Set(cards.map(({ teaser }) => teaser)));
    expect([new Set(seen.map(String)).size, new Set(seen.map(([, rim]) => rim)).size]).toEqual([8, 8]);
});

test('a bracket of five opens with a qualifier, and has four marks', async ({ arrive }) => {
    const player = await arrive({ tier: 'pro', frozenAt: NOON, device: { at: SEAFRONT } });
    await player.start('touch_grass');
    await expect(player.id('stage')).toHaveText('Qualifier');
    await expect(player.id('progress-mark')).toHaveCount(4);
});
