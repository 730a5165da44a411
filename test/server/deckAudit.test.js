import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { createPlayer } from '../../bench/decks/play.js';
import { summarise } from '../../bench/decks/summary.js';
import { readSettings } from '../../server/settings.js';
import { barePlace, dealOf, many } from '../support/deckPool.js';
import { FIXTURE_POINT, createPlacesDir } from '../support/placesDir.js';
import seededRandom from '../support/seededRandom.js';

const COMMAND = fileURLToPath(new URL('../../bench/deckAudit.js', import.meta.url));

test('the audit plays repeatable games through GET /places', async (t) => {
    const player = await createPlayer(readSettings({ PLACES_DIR: await createPlacesDir() }));
    t.after(player.close);
    const play = () => player.playTwice([FIXTURE_POINT], 'feed_me', seededRandom(1));

    const games = await play();
    const { figures, breaches } = summarise(games);
    assert.deepEqual([figures.decks, breaches], [2, []]);
    assert.deepEqual((await play())[1].cards, games[1].cards);
});

test('the audit names each promise that a bad deck breaks', () => {
    const dealt = [
        ...many(6, 'club', { name: 'Snack Club', types: ['nightclub'] }),
        barePlace('closed', { types: ['nightclub'], openSpans: [] }),
    ];
    const park = { types: ['park'], notable: true, metres: 2000, priceLevel: 0, setting: 'outdoor' };
    const passedOver = [...many(24, 'p'), barePlace('park', park)];
    const cards = dealt.map(({ id }, index) => ({
        placeId: id,
        teaser: index === 0 ? 'x'.repeat(71) : 'Snack roulette, anyone?',
        usuallyShut: index === 0,
    }));
    const previous = { placeIds: dealt.map(({ id }) => id), winnerPlaceId: 'club0' };

    const { breaches } = summarise([{ deal: dealOf([...dealt, ...passedOver], { previous }), cards }]);
    assert.deepEqual(
        breaches.map((breach) => breach.replace(/ \(.*/, '')),
        [
            'wrong number of cards',
            'name leak',
            'teaser over 70 characters',
            'equal teasers',
            'closed place',
            'two branches of a chain',
            'no well-known place',
            'one kind',
            'one distance band',
            'one price',
            'all indoor or all outdoor',
            'usually shut, and not marked',
            'usually shut, and not dealt last',
            'over two repeats',
            'last winner again',
            'over 5% generic teasers',
        ],
    );
});

test('the command fails on a region that was never imported, and names it', async () => {
    const env = { ...process.env, PLACES_DIR: await createPlacesDir() };
    const { status, stderr } = spawnSync(process.execPath, [COMMAND, 'atlantis'], { env, encoding: 'utf8' });
    assert.equal(status, 1);
    assert.match(stderr, /"atlantis" is neither a region/);
});
