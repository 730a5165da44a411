import assert from 'node:assert/strict';
import { test } from 'node:test';
import { metresBetween } from '../../rules/geo.js';
import { loadTowns } from '../../server/towns/gazetteer.js';
import { geocode } from '../../server/towns/geocode.js';
import seededRandom from '../support/seededRandom.js';
import { largeTowns, mistype } from '../support/typos.js';

const towns = loadTowns();
const namesFor = (text, isCovered) => towns.suggest(text, isCovered).map(({ name }) => name);
const coveredAround = (name) => (point) => metresBetween(point, towns.suggest(name)[0]) < 20000;

// What is typed, and how the first row's label starts.
const SAYINGS = {
    'a typo': {
        Lodnon: 'London, England',
        Seatle: 'Seattle',
        Chicgo: 'Chicago',
        'New Yrok': 'New York City',
        Huston: 'Houston, Texas',
        Cincinatti: 'Cincinnati',
        Millwakee: 'Milwaukee',
        Мосвка: 'Moscow, Russia',
        'San Fransi': 'San Francisco, California',
        'Portland Oregan': 'Portland, Oregon',
        'Prtland Mane': 'Portland, Maine',
        'Sidney Australia': 'Sydney',
        'Brixton Lodnon': 'Brixton, London',
    },
    'a district with its city': {
        'Brixton London': 'Brixton, London',
        'Brooklyn NYC': 'Brooklyn, New York City',
        'Mission District San Francisco': 'Mission District, San Francisco',
        'Venice, Los Angeles': 'Venice, Los Angeles',
        'Camden, London': 'Camden Town, London',
        'Camden London': 'Camden Town, London',
        'Berlin-Kreuzberg': 'Kreuzberg, Berlin',
        'Richmond, Melbourne': 'Richmond, Melbourne',
        'Cambridge Boston': 'Cambridge, Massachusetts',
    },
    'a district that is not listed': {
        'Soho, London': 'London, England',
        'Hoxton London': 'London, England',
        'Little Italy, San Diego': 'San Diego, California',
        'Manchester, Pittsburgh': 'Pittsburgh',
        'Georgetown DC': 'Washington, District of Columbia',
        'Lapa, Lisboa': 'Lisbon',
        'Roma Norte, CDMX': 'Mexico City',
    },
    'a postcode with the town': {
        '04109 Leipzig': 'Leipzig',
        '75011 Paris, France': 'Paris, Île',
        'London N1': 'London, England',
        'Toronto ON M5V 2T6': 'Toronto, Ontario',
        '1012 LA Amsterdam': 'Amsterdam, North Holland',
        'SE-114 55 Stockholm': 'Stockholm',
        '9000 St. Gallen': 'Sankt Gallen',
        '〒100-0001 東京': 'Tokyo',
        '20121 Milano MI': 'Milan, Lombardy',
    },
    'an address, or other words': {
        '221B Baker Street, London NW1 6XE, UK': 'London, England',
        'Oxford Street, Bath': 'Bath, England',
        '12 Oak Ave, Tacoma, Washington': 'Tacoma',
        '3 Elm St, Rochester, New York': 'Rochester, New York',
        'downtown Portland Maine': 'Portland, Maine',
        'Bath city centre': 'Bath, England',
        'Edinburgh Old Town': 'Edinburgh, Scotland',
        'Kinsale Co Cork': 'Kinsale',
    },
    "a region's local name, its code or a county": {
        'München Bayern': 'Munich',
        'Frankfurt Brandenburg': 'Frankfurt (Oder)',
        'Canterbury Kent': 'Canterbury, England',
        'Campinas SP': 'Campinas, São Paulo',
        'Santa Maria RS': 'Santa Maria, Rio Grande do Sul',
        'Baden AG': 'Baden, Aargau',
        'Plymouth Devon': 'Plymouth, England',
        'Stratford Warwickshire': 'Stratford-upon-Avon',
        Bavaria: 'Munich',
    },
    'a famous name': {
        Ghent: 'Gent',
        Westminster: 'City of Westminster',
        NY: 'New York City',
        Geneva: 'Genève',
        Bruges: 'Brugge',
        Gothenburg: 'Göteborg',
        Valencia: 'Valencia, Spain',
        Newcastle: 'Newcastle upon Tyne',
        Salem: 'Salem',
    },
};

for (const [kind, firstRows] of Object.entries(SAYINGS)) {
    test(`${kind} finds the town that was meant`, () => {
        const firstFor = ([text, start]) => [text, geocode(towns, text).towns[0]?.label.slice(0, start.length)];
        assert.deepEqual(Object.fromEntries(Object.entries(firstRows).map(firstFor)), firstRows);
    });
}

test('nine in ten slips in the name of a large town still put it first', () => {
    const random = seededRandom('slips');
    const names = largeTowns(towns, 800000).map(({ name }) => name);
    const missed = names.filter((name) => namesFor(mistype(name, random))[0] !== name);
    assert.ok(missed.length < names.length / 10, missed.join());
});

test('an exact match beats a corrected one, however large and covered that is', () => {
    for (const [exact, corrected] of Object.entries({ Loudon: 'London', Merlin: 'Berlin' })) {
        const names = namesFor(exact, coveredAround(corrected));
        assert.ok(names.indexOf(corrected) > Math.max(0, names.lastIndexOf(exact)), names.join());
    }
});

test('a covered town comes first among near equals, and only among those', () => {
    const firstArea = (text, covered) => towns.suggest(text, coveredAround(covered))[0].area;
    assert.match(firstArea('Cambridge', 'Oslo'), /^England/);
    assert.match(firstArea('Cambridge', 'Boston'), /^Massachusetts/);
    assert.match(firstArea('Venice', 'Santa Monica'), /^Veneto/);
});
