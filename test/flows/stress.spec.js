import seededRandom from '../support/seededRandom.js';
import { expect, NOON, test } from './harness.js';

const STEPS = 250;
const HOUR_MS = 60 * 60 * 1000;

// These destroy records on purpose, or hand over to another app.
const OFF_LIMITS =
    /delete|clear all|support|report|directions|website|call|terms|manage|copyright|geonames|look it up|privacy$|policy|openstreetmap/i;

/** Runs in the page: the middle of each control that a finger could reach right now. */
function reachableControls() {
    return [...document.querySelectorAll('button:enabled, [role=switch], [role=radio]')].flatMap((control) => {
        const { left, top, width, height } = control.getBoundingClientRect();
        const [x, y] = [left + width / 2, top + height / 2];
        const name = control.dataset.testid?.startsWith('card')
            ? 'card'
            : `${control.ariaLabel} ${control.textContent}`;
        return width > 0 && control.contains(document.elementFromPoint(x, y)) ? [{ x, y, name }] : [];
    });
}

function mischiefFor(player, random) {
    const { page, context } = player;
    const oneOf = (list) => list[Math.floor(random() * list.length)];

    async function tap(isWanted = () => true) {
        const controls = (await page.evaluate(reachableControls)).filter(
            ({ name }) => !OFF_LIMITS.test(name) && isWanted(name),
        );
        const control = oneOf(controls);
        if (control) await page.mouse.click(control.x, control.y);
    }

    async function pickInARush() {
        for (let pick = 0; pick < 4; pick += 1) {
            await player.wait(Math.floor(random() * 600));
            await tap((name) => name === 'card');
        }
    }

    async function swipe() {
        if (await player.id('scratch-layer').isVisible()) return player.scratch([random(), random(), random()]);
        if (!(await player.id('card-a').isVisible())) return undefined;
        await player.drag(oneOf(['a', 'b']), [random() * 200 - 100, random() * 250 - 200]);
        return page.mouse.up();
    }

    async function reload() {
        await context.setOffline(false);
        await page.reload();
    }

    const goBack = () => tap((name) => /^(Back|Close|Leave)/.test(name));
    const jumpClock = async () =>
        page.clock.setSystemTime((await page.evaluate(() => Date.now())) + Math.round((random() * 40 - 12) * HOUR_MS));
    const letTimePass = () => page.clock.fastForward(Math.floor(random() * 30000));
    const flipNetwork = () => context.setOffline(random() < 0.4);

    const weighted = [
        ...Array(10).fill(tap),
        ...Array(4).fill(pickInARush),
        ...Array(4).fill(swipe),
        goBack,
        reload,
        jumpClock,
        letTimePass,
        flipNetwork,
    ];
    return () => oneOf(weighted)();
}

for (const [seed, tier] of [
    [1, 'free'],
    [2, 'pro'],
]) {
    test(`random use as a ${tier} player never blanks, sticks or loses a finished game`, async ({ arrive, urls }) => {
        const player = await arrive({ tier, frozenAt: NOON });
        const act = mischiefFor(player, seededRandom(seed));
        const origins = new Set();
        player.page.on('request', (request) => origins.add(new URL(request.url()).origin));
        const finishedGames = async () => (await player.records('game')).filter((game) => game.state === 'done').length;
        let reveals = 0;
        let wasPlaying = false;

        for (let step = 0; step < STEPS; step += 1) {
            await act();
            await player.wait(250);
            await expect
                .poll(
                    () => player.wait(50).then(() => player.page.evaluate(reachableControls)),
                    `a way on at step ${step}`,
                )
                .not.toEqual([]);
            await expect(player.text('Something broke')).toHaveCount(0);

            // Home can reopen a waiting winner, and that is no new game.
            if (wasPlaying && (await player.id('scratch-layer').isVisible())) reveals += 1;
            wasPlaying = await player.id('card-a').isVisible();
            expect(await finishedGames(), `games kept at step ${step}`).toBeGreaterThanOrEqual(reveals);
        }

        expect(reveals).toBeGreaterThan(0);
        expect([...origins].sort()).toEqual([urls.api, urls.app].sort());
    });
}
