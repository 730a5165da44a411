import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CATEGORY_IDS } from '../../rules/categories.js';
import { readStarterRecords } from '../../server/places/starter.js';
import { breachesOf } from '../../server/playtest/breaches.js';
import { figuresOf } from '../../server/playtest/figures.js';
import { openPlaytest } from '../../server/playtest/player.js';
import { saysClosed } from '../../server/playtest/rawHours.js';
import { readSettings } from '../../server/settings.js';
import { operatorFolder } from '../support/commands.js';
import { hoursAfterNoon, many, NOON_MS } from '../support/deckPool.js';
import seededRandom from '../support/seededRandom.js';

const LONDON_AT_DINNER = ['--near=51.512, -0.128', '--category', 'Feed Me', '--at=2027-03-05T19:30Z'];

test('places:deal prints games in a row, with their must-haves and memory', async (t) => {
    const { run } = await operatorFolder(t);
    const { status, stdout } = await run('places:deal', ...LONDON_AT_DINNER, '--games=2', '--need=Indoors', '--json');
    const [first, second, ...more] = stdout.trim().split('\n').map(JSON.parse);

    assert.deepEqual([status, more, Object.keys(first)], [0, [], ['cards', 'places', 'winnerPlaceId']]);
    assert.ok(
        first.cards.every(({ teaser, lead, emoji, fact }) => teaser.startsWith(lead) && emoji && fact !== undefined),
    );
    assert.ok(first.places.every(({ setting }) => setting === 'indoor'));
    assert.ok(second.cards.every(({ placeId }) => placeId !== first.winnerPlaceId));
});

test('places:deal and places:audit explain themselves, and refuse with a sentence', async (t) => {
    const { run } = await operatorFolder(t);
    const cases = [
        [['places:deal', '--help'], 0, /--need/],
        [['places:deal', '--near=-40,-30', '--category=feed_me'], 1, /Not enough spots nearby/],
        [['places:deal', ...LONDON_AT_DINNER, '--at=5/3/27'], 1, /ISO 8601/],
        [['places:audit', 'atlantis'], 1, /"atlantis" is neither/],
    ];
    for (const [args, expectedStatus, sentence] of cases) {
        const { status, stdout, stderr } = await run(...args);
        assert.equal(status, expectedStatus);
        assert.match(stdout + stderr, sentence);
    }
});

test('places:audit finds no breach in a starter city', async (t) => {
    const { status, stdout } = await (await operatorFolder(t)).run('places:audit', '-33.87,151.21');
    assert.match(stdout, /Pairs whose leads differ +\d+\.\d%[^]*No breaches/);
    assert.equal(status, 0);
});

test('the audit names each promise that a bad deck breaks, and each figure that it misses', () => {
    const places = many(5, 'p', { name: 'Snack Club', types: ['cafe', 'world_chain'], utcOffsetMinutes: 0 });
    const words = {
        teaser: 'Snacks for one and all and then some more',
        lead: 'A bite',
        fact: 'wifi',
        distanceM: 2000,
    };
    const game = {
        places,
        cards: places.map((_, at) => ({ ...words, usuallyShut: at === 0 })),
        nowMs: NOON_MS,
        winnerPlaceId: 'p0',
    };

    assert.equal(breachesOf(game, () => 'Mo 09:00-12:15').length, 8);
    const figures = figuresOf([{ category: 'feed_me', hour: 19.5, games: [game, game] }]);
    const held = figures.filter(({ holds }) => holds).map(({ name }) => name);
    assert.deepEqual([figures.length, held], [10, ['Hooks that state a fact']]);
});

test('raw hours count as closed only beyond doubt, and quietly', (t) => {
    const complaints = t.mock.method(console, 'error').mock;
    const onMondayAt = (hour, text) => saysClosed(text, hoursAfterNoon(hour - 14), 120);
    assert.equal(onMondayAt(18, 'Mo-Fr 09:00-17:00'), true);
    assert.equal(onMondayAt(12, '09:00-17:00; Mo off'), true);
    assert.equal(onMondayAt(1, 'Su 18:00-02:00; Mo 18:00-22:00'), false);
    assert.equal(onMondayAt(18, 'whenever'), false);
    assert.equal(onMondayAt(14, 'Mo off; SH Mo 13:00-18:00'), false);
    assert.equal(complaints.callCount(), 0);
});

test('every starter city can start a game in every category at every hour', async (t) => {
    const playtest = await openPlaytest(
        readSettings({ PLACES_DIR: (await operatorFolder(t)).placesDir }),
        seededRandom(1),
    );
    t.after(playtest.close);
    const records = readStarterRecords();

    for (const town of new Set(records.map((record) => record.town))) {
        const own = records.filter((record) => record.town === town);
        const middle = (axis) => own.map((record) => record[axis]).sort((a, b) => a - b)[own.length >> 1];
        const origin = { lat: middle('lat'), lng: middle('lng') };
        for (const category of CATEGORY_IDS) {
            for (let hour = 0; hour < 24; hour += 1) {
                const { value: game } = await playtest
                    .playRun({ origin, category, nowMs: hoursAfterNoon(hour), length: 1 })
                    .next();
                assert.ok(game.winnerPlaceId, `${town} ${category} ${hour}`);
            }
        }
    }
});
