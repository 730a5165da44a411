import { runScript } from '../support/commands.js';
import { createPlacesDir, placeRecords } from '../support/placesDir.js';
import { expect, NOON, test } from './harness.js';
import { ALWAYS_OPEN, ODD_NAME, ODD_NAMES } from './world.js';

test('a long walk is also offered as a ride', async ({ atFirstPair }) => {
    const player = await atFirstPair({ at: { ...ALWAYS_OPEN, lng: ALWAYS_OPEN.lng + 0.021 } });
    await player.pickAll('a', 500);
    await player.reveal();
    await expect(player.id('place-chips')).toContainText(/^2\d min walk, [78] by bike/);
});

test('Directions, Share and a report carry an awkward name intact, and every place opens', async ({ atFirstPair }) => {
    const player = await atFirstPair({ at: ODD_NAMES });
    await player.pickAll('a', 500);
    await player.reveal();
    await expect(player.id('place-chips')).toHaveText('1 min walkOpen 24 hours');
    await expect(player.id('place-plot')).toContainText('You');

    const directions = await player.linkOpenedBy(() => player.press('directions'));
    expect(directions.searchParams.get('destination')).toBe('56,5');
    await player.press('share');
    await expect(player.text('Copied, ready to paste')).toBeVisible();
    expect((await player.clipboard()).split('\n')).toEqual([
        `Whimbout picked ${ODD_NAME}. My Gut Score: 100.`,
        'Near Fableton',
        'https://www.google.com/maps/search/?api=1&query=56%2C5',
    ]);

    await expect(player.id('other-place')).toHaveCount(7);
    for (const row of await player.id('other-place').all()) {
        await player.tap(row);
        const other = await player.linkOpenedBy(() => player.press('directions'));
        expect(other.searchParams.get('destination')).toMatch(/^56\.0089\d*,5$/);
        await player.press('back');
    }

    await player.press('report-place');
    await player.press('reason-hours');
    const mail = await player.linkOpenedBy(() => player.press('tell-support'));
    expect([...mail.searchParams.keys()]).toEqual(['subject', 'body']);
    expect(mail.searchParams.get('body')).toContain(`Place: ${ODD_NAME}\r\nSource: osm:way/77`);
});

test('a place is hidden offline, and its runner-up costs no game', async ({ arrive }) => {
    const player = await arrive({ frozenAt: NOON });
    await player.playGame();
    const runnerUp = await player.id('other-place').first().textContent();
    await player.context.setOffline(true);

    await player.press('report-place');
    await player.press('reason-taste');
    await player.press('see-next-best');
    expect(runnerUp).toContain(await player.id('winner-name').filter({ visible: true }).textContent());
    expect(await player.records('hidden')).toMatchObject([{ places: [{ reason: 'taste' }] }]);

    await player.press('back');
    await player.press('back');
    await expect(player.id('games-left')).toHaveText('2 of 3 left');
});

test('a reported place is never dealt to its reporter again, nor to anyone once the operator hides it', async ({
    arrive,
    runBackend,
}) => {
    // With only eight places, a deck holds every one that can be dealt.
    const env = { PLACES_DIR: await createPlacesDir(placeRecords(8, { hours: '24/7' })) };
    const phone = { api: (await runBackend(env)).url, tier: 'pro', frozenAt: NOON };
    const [reporter, stranger] = [await arrive(phone), await arrive(phone)];

    async function idsDealtTo(player) {
        await player.page.reload();
        await player.wait(1000);
        await player.start();
        const games = await player.records('game');
        return games.at(-1).places.map(({ providerId }) => providerId);
    }

    await reporter.playGame();
    await reporter.press('report-place');
    await reporter.press('reason-closed');
    const mail = await reporter.linkOpenedBy(() => reporter.press('tell-support'));
    const [, id] = /Source: (\S+)/.exec(mail.searchParams.get('body'));

    const all = await idsDealtTo(stranger);
    const rest = all.filter((each) => each !== id).sort();
    expect([all.length, rest.length]).toEqual([8, 7]);
    expect((await idsDealtTo(reporter)).sort()).toEqual(rest);

    expect(await runScript('places:fix', [id, '--hide'], { env })).toMatchObject({ status: 0 });
    await expect.poll(async () => (await idsDealtTo(stranger)).sort(), { timeout: 60000 }).toEqual(rest);
});
