import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { loadTowns } from '../../server/towns/gazetteer.js';
import { MAX_SUGGESTIONS } from '../../server/towns/Shortlist.js';
import { startBackend } from '../support/backend.js';

const towns = loadTowns();
const labelsFor = (query) => towns.suggest(query).map((town) => town.label);
const anyTown = fc.nat(towns.count - 1).map(towns.townAt);

const FIRST_ROWS = {
    'Łódź, Łódź Voivodeship, Poland': ['lodz', 'ŁÓDŹ', 'Łódź'.normalize('NFD')],
    'Munich, Bavaria, Germany': ['München', 'munich', 'muenchen', 'München, Deutschland', 'München, Bayern', 'Мюнхен'],
    'Tokyo, Japan': ['東京', '東京都', '東京、日本', 'Ｔｏｋｙｏ', 'Tōkyō'],
    'St. Louis, Missouri, United States': ['st louis', 'Saint Louis', 'St.Louis', 'st lou', 'st louis mo'],
    'Paris, Île-de-France, France': ['Paris', '  paris  ', 'paris,', 'paris france', 'pari', 'Paris 🇫🇷'],
    'Paris, Texas, United States': [
        'Paris, TX',
        'paris texas',
        'paris tex',
        'paris,tx',
        'Paris, TX 75460',
        'paris usa',
    ],
    'New York City, New York, United States': ['NYC', 'new york', 'New York, NY', 'new york new york', 'newyork'],
    'Washington, District of Columbia, United States': ['Washington DC', 'Washington, D.C.', 'dc'],
    'Los Angeles, California, United States': ['LA', 'L.A.', 'los'],
    'San Francisco, California, United States': ['SF', 'san fr', 'san fran, ca'],
    'London, England, United Kingdom': ['London UK', 'London, U.K.', 'london england', 'Londres'],
    'London, Ontario, Canada': ['London, ON', 'london canada', 'London, Ont.'],
    'Portland, Oregon, United States': ['Portland, OR, USA', 'Portland OR, US', 'portland, oregon, uni', 'PDX'],
    'Portland, Maine, United States': ['portland me', 'portland, mai'],
    'Sankt Pölten, Lower Austria, Austria': ['st polten', 'Sankt Pölten', 'St. Poelten'],
    'Port Saint Lucie, Florida, United States': ['port st lucie', 'port st'],
    'Fort Worth, Texas, United States': ['Ft. Worth'],
    'Mount Vernon, Washington, United States': ['mt vernon wa'],
    "O'Fallon, Missouri, United States": ['O’Fallon', 'ofallon', 'o fallon'],
    'Winston-Salem, North Carolina, United States': ['winston salem', 'Winston–Salem'],
    'Las Vegas, Nevada, United States': ['vegas'],
    'Seoul, South Korea': ['서울'],
    'Moscow, Russia': ['москва', 'Москва, Россия'],
    'Cairo, Egypt': ['القاهرة'],
    'Athens, Attica, Greece': ['Αθήνα', 'ΑΘΗΝΑ'],
    'Rome, Lazio, Italy': ['Roma'],
    'Köln, North Rhine-Westphalia, Germany': ['Cologne'],
    'Bend, Oregon, United States': ['bend or'],
    'Richmond, California, United States': ['Richmond, CA'],
    'Springfield, Michigan, United States': ['Springfield, MI'],
    'Canterbury, England, United Kingdom': ['Canterbury, Kent'],
};

for (const [label, queries] of Object.entries(FIRST_ROWS)) {
    test(`${label} comes first for ${queries.join(' | ')}`, () => {
        for (const query of queries) assert.equal(labelsFor(query)[0], label, `"${query}" gave ${labelsFor(query)[0]}`);
    });
}

test('St and Saint give the same rows', () => {
    assert.deepEqual(labelsFor('st louis'), labelsFor('Saint Louis'));
});

test('an exact name comes before a larger town that only starts with it', () => {
    const names = towns.suggest('bari').map((town) => town.name);
    assert.equal(names[0], 'Bari');
    assert.ok(names.lastIndexOf('Bari') < names.indexOf('Barinas'));
});

test('a nickname, former name or airport code does not outrank the town being typed', () => {
    const expected = {
        salisbury: 'Salisbury',
        batavia: 'Batavia',
        'new amsterdam': 'New Amsterdam',
        chi: 'Chicago',
        dort: 'Dortmund',
        minn: 'Minneapolis',
    };
    for (const [query, name] of Object.entries(expected)) assert.equal(towns.suggest(query)[0].name, name);
    assert.ok(
        towns
            .suggest('can')
            .slice(0, 3)
            .every((town) => town.name !== 'Guangzhou'),
    );
});

test('text that names no town finds nothing', () => {
    for (const query of ['zzzzqqq', ' ', ',', '...', '🌮', '__proto__ zzz', '.*'])
        assert.deepEqual(labelsFor(query), []);
});

test('a pasted label finds its town', () => {
    fc.assert(
        fc.property(anyTown, ({ label }) => labelsFor(label).includes(label)),
        { seed: 1, numRuns: 1000 },
    );
});

test('case, spacing and Unicode form change nothing', () => {
    const property = fc.property(anyTown, ({ name }) => {
        const sloppy = ` ${name.toUpperCase().normalize('NFD').replaceAll(' ', '\u00a0 ')}\t`;
        assert.deepEqual(labelsFor(sloppy), labelsFor(name));
    });
    fc.assert(property, { seed: 2, numRuns: 500 });
});

test('any text gets a short list of rows that all differ', () => {
    const typed = fc.tuple(anyTown, fc.nat(8)).map(([{ name }, length]) => name.slice(0, length));
    const property = fc.property(fc.oneof(typed, fc.string({ unit: 'binary' })), (query) => {
        const labels = labelsFor(query);
        assert.ok(labels.length <= MAX_SUGGESTIONS);
        assert.equal(new Set(labels).size, labels.length);
    });
    fc.assert(property, { seed: 3, numRuns: 500 });
});

test('GET /geocode gives each row its area, and marks the towns that have places', async (t) => {
    const { url } = await startBackend(t);
    const { towns: rows } = await (await fetch(`${url}/geocode?q=portland`)).json();
    assert.deepEqual(rows[0], {
        label: 'Portland, Oregon, United States',
        name: 'Portland',
        area: 'Oregon, United States',
        lat: 45.5234,
        lng: -122.6762,
        covered: true,
    });
    assert.deepEqual([rows[1].area, rows[1].covered], ['Maine, United States', false]);
});

test('GET /geocode refuses a missing, empty, repeated or overlong q by name', async (t) => {
    const { url } = await startBackend(t);
    for (const query of ['', 'q=', 'q=a&q=b', `q=${'a'.repeat(101)}`]) {
        const response = await fetch(`${url}/geocode?${query}`);
        assert.equal(response.status, 400);
        assert.match((await response.json()).error, /parameter q /);
    }
});
