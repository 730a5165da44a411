import assert from 'node:assert/strict';
import { test } from 'node:test';
import layOutCard from '../../components/game/cardLayout.js';
import { createMatchups } from '../../rules/bracket.js';
import { bandOf, DISTANCE_BANDS } from '../../rules/distance.js';
import { cardTint } from '../../styles/palette.js';
import { cardChips, distanceBand, spokenCard } from '../../utils/cardWords.js';
import { stageName } from '../../utils/stageNames.js';
import { fitText } from '../../utils/textSize.js';

const bandsOf = (distances, measure) => distances.map((metres) => distanceBand(metres, measure));
const seeded = (size) => Array.from({ length: size }, (_, at) => ({ seed: at + 1, placeId: `p${at + 1}` }));

test('distance bands are finest on foot, in both units', () => {
    const distances = [499, 500, 999, 1000, 3000, 8000];
    assert.deepEqual(bandsOf(distances, { unit: 'km' }), [
        'under 500 m',
        'under 1 km',
        'under 1 km',
        '1–3 km',
        '3–8 km',
        '8+ km',
    ]);
    assert.deepEqual(bandsOf(distances, { unit: 'mi' }), [
        'under 0.4 mi',
        'under 0.7 mi',
        'under 0.7 mi',
        'under 2 mi',
        '2–5 mi',
        '5+ mi',
    ]);
    for (const band of DISTANCE_BANDS) assert.equal(bandOf(band.typicalM), band);
});

test('a distance says where it runs from, and an approximate position claims no fine band', () => {
    const from = (measuredFrom) => bandsOf([200, 5000], { unit: 'km', measuredFrom });
    assert.deepEqual(from('player'), ['under 500 m', '3–8 km']);
    assert.deepEqual(from('town'), ['under 500 m from the centre', '3–8 km from the centre']);
    assert.deepEqual(from('host'), ['under 500 m from the host', '3–8 km from the host']);
    assert.deepEqual(from('approximate'), ['in the area', 'roughly 3–8 km']);
});

test('a card is read out with its price and its warning', () => {
    const card = { teaser: 'Fossils, since 1881', distanceM: 900, priceBand: 'free', usuallyShut: true };
    assert.equal(spokenCard(card, { unit: 'km' }), 'Fossils, since 1881. under 1 km. Free. Usually shut now');
});

test('a short bracket has qualifiers in place of quarter-finals', () => {
    const openers = [4, 5, 6, 7, 8].map((size) => stageName(createMatchups(seeded(size)), 8 - size));
    assert.deepEqual(openers, [
        'Semi-final 1 of 2',
        'Qualifier',
        'Qualifier 1 of 2',
        'Qualifier 1 of 3',
        'Quarter-final 1 of 4',
    ]);
});

test('the sooner two cards can meet, the further apart their hues are', () => {
    function hueOf(seed) {
        const [red, green, blue] = cardTint({ seed })
            .match(/\w\w/g)
            .map((byte) => parseInt(byte, 16));
        return (Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) * 180) / Math.PI;
    }
    const isInTopHalf = (seed) => [1, 8, 4, 5].includes(seed);

    for (let a = 1; a <= 8; a += 1) {
        for (let b = a + 1; b <= 8; b += 1) {
            const apart = 180 - Math.abs(180 - Math.abs(hueOf(a) - hueOf(b)));
            const later = isInTopHalf(a) === isInTopHalf(b) ? 60 : 30;
            assert.ok(apart >= (a + b === 9 ? 150 : later), `Seeds ${a} and ${b} are ${apart}° apart`);
        }
    }
});

test('large text enlarges the words of a card, and the picture gives way', () => {
    const words = {
        lead: 'Ramen',
        hook: 'slurped until midnight',
        chips: cardChips({ distanceM: 900, priceBand: '$$' }, { unit: 'km' }),
    };
    const [usual, large] = [1, 2].map((fontScale) => layOutCard(words, { width: 350, height: 300, fontScale }));

    for (const type of ['leadType', 'hookType', 'chipType'])
        assert.ok(large[type].fontSize >= 1.4 * usual[type].fontSize, type);
    assert.ok(usual.pictureSize >= 96 && large.pictureSize < usual.pictureSize);
});

test('one long word shrinks to stay whole, but a Japanese name wraps', () => {
    const sizeOf = (name) => fitText(name, 32, { width: 314, height: 120 }).fontSize;
    assert.ok(sizeOf('Kunstgewerbemuseumscafe') <= 21);
    assert.equal(sizeOf('東京都江戸東京博物館ミュージアム'), 32);
});
