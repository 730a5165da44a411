import { CATEGORY_HOOKS } from '../../rules/teasers/fallbacks.js';
import { FIXTURE_PLACES } from '../support/placesDir.js';
import { expect, NOON, STAGES, test, todayAt } from './harness.js';
import { HARBOR, QUIET_HARBOR } from './world.js';

test('a newcomer goes from Feed Me to a winner and the bracket as played', async ({ arrive }) => {
    const player = await arrive({ frozenAt: NOON });
    await player.press('category-feed_me');
    await player.press('use-location');
    await player.press('ad-continue');
    await expect(player.text('Trust your gut')).toBeVisible();
    expect(await player.records('game')).toEqual([]);
    await player.wait(4000);

    await expect(player.page.getByRole('timer')).toHaveText('50');
    for (const stage of STAGES) {
        await expect(player.id('stage')).toHaveText(stage);
        await player.pick('b', 2000);
    }
    await player.reveal();

    await expect(player.id('other-place')).toHaveCount(7);
    expect(FIXTURE_PLACES.map((place) => place.name)).toContain(await player.id('winner-name').textContent());
    await expect(player.id('pick-time')).toHaveText(Array(7).fill('2.0'));
    await expect(player.id('gut-score')).toHaveText('67');
    await expect(player.text('New best')).toBeVisible();
});

test('check 2: Night Moves is locked at 15:30, and playable once the clock is set to 16:00', async ({ arrive }) => {
    const player = await arrive({ frozenAt: todayAt('15:30') });
    await expect(player.id('category-night_moves')).toBeDisabled();
    await expect(player.id('category-night_moves')).toContainText('Unlocks at 16:00');

    await player.page.clock.setSystemTime(todayAt('16:00'));
    await player.wait(1000);
    await player.start('night_moves');
    await expect(player.id('card-a')).toContainText('🍸');
});

test('check 3: with no picks, the bracket goes to seed 1 at 50 s and scores 0', async ({ atFirstPair }) => {
    const player = await atFirstPair({ at: HARBOR });
    await player.wait(49990);
    await expect(player.id('card-a')).toBeVisible();
    await player.wait(10);

    await expect(player.text('The clock chose')).toBeVisible();
    await player.reveal();
    await expect(player.id('winner-name')).toHaveText('Blue Harbor Cafe');
    await expect(player.id('gut-score')).toHaveText('0');
});

test('check 4: three picks at 800 ms read LIGHTNING, LIGHTNING, ZERO HESITATION', async ({ atFirstPair }) => {
    const player = await atFirstPair();
    const badge = player.id('reaction-badge');
    await player.wait(600);

    for (const name of ['LIGHTNING', 'LIGHTNING', 'ZERO HESITATION']) {
        await player.pick('a', 200);
        await expect(badge).toHaveText(name);
        await player.wait(590);
        await expect(badge).toBeVisible();
        await player.wait(10);
        await expect(badge).toHaveCount(0);
    }
});

test('check 6: a teaser that would give the name away falls back', async ({ atFirstPair }) => {
    const [harmless] = await (await atFirstPair({ at: QUIET_HARBOR })).teasers();
    const [revealing] = await (await atFirstPair({ at: HARBOR })).teasers();

    expect(harmless).toMatch(/harbor/i);
    expect(revealing).not.toMatch(/harbor/i);
    expect(CATEGORY_HOOKS.feed_me.filter((hook) => revealing.endsWith(hook))).toHaveLength(1);
});

test('Back asks first, and leaving or being killed abandons the game and counts it', async ({ arrive }) => {
    const player = await arrive({ frozenAt: NOON });
    await player.start();
    await player.press('back');
    await player.press('cancel');
    await player.pick();
    await expect(player.id('stage')).toHaveText(STAGES[1]);
    await player.press('back');
    await player.press('confirm');
    await expect(player.id('games-left')).toHaveText('2 of 3 left');

    await player.start();
    await player.page.reload();
    await expect(player.id('games-left')).toHaveText('1 of 3 left');
    await expect
        .poll(async () => (await player.records('game')).map((game) => game.state))
        .toEqual(['abandoned', 'abandoned']);
    await expect(player.id('streak')).toHaveText('0 days');
});

test('a whole game can be played by keyboard, and a held key picks once', async ({ atFirstPair }) => {
    const player = await atFirstPair();
    const { keyboard } = player.page;
    const tabTo = async (testId) => {
        for (
            let tabs = 0;
            tabs < 6 && !(await player.id(testId).evaluate((node) => node === document.activeElement));
            tabs += 1
        ) {
            await keyboard.press('Tab');
        }
        await expect(player.id(testId)).toBeFocused();
    };

    await tabTo('card-b');
    for (let repeat = 0; repeat < 3; repeat += 1) {
        await player.wait(300);
        await keyboard.down('Enter');
    }
    await keyboard.up('Enter');
    for (const stage of STAGES.slice(1)) {
        await expect(player.id('stage')).toHaveText(stage);
        await player.wait(300);
        await keyboard.press('Space');
    }

    await tabTo('scratch-layer');
    await keyboard.press('Enter');
    await expect(player.id('winner-name')).toBeVisible();
});
