import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { readStarterRecords } from '../../server/places/starter.js';

const directory = mkdtempSync(join(tmpdir(), 'whimbout-starter-'));
after(() => rmSync(directory, { recursive: true }));

const HEADER = 'name,lat,lng,kind,tags,address,name_en';
const PARK = 'Fée Park,56.5,3,park';

function readFile(content) {
    writeFileSync(join(directory, 'old-fableton.csv'), content);
    return readStarterRecords(directory);
}

const read = (...lines) => readFile([HEADER, ...lines].join('\n'));

test('a kind settles the categories, setting and price', () => {
    assert.deepEqual(read(PARK), [
        {
            providerId: 'starter:old-fableton/fee-park',
            name: 'Fée Park',
            lat: 56.5,
            lng: 3,
            address: 'Near Old Fableton',
            town: 'Old Fableton',
            categories: ['touch_grass'],
            types: ['park'],
            setting: 'outdoor',
            priceLevel: 0,
        },
    ]);
});

test('tags add traits and categories, and overrule the kind', () => {
    const [garden, paid] = read(
        'おとぎ園,56.5,3,park,rooftop get_weird notable indoor $$,"1 Elm Row, Dock",Otogi\'s',
        `${PARK},paid`,
    );
    assert.deepEqual(garden, {
        providerId: 'starter:old-fableton/otogis',
        name: 'おとぎ園',
        nameEn: "Otogi's",
        lat: 56.5,
        lng: 3,
        address: '1 Elm Row, Dock, Old Fableton',
        town: 'Old Fableton',
        categories: ['get_weird', 'touch_grass'],
        types: ['park', 'rooftop'],
        setting: 'indoor',
        priceLevel: 2,
        notable: true,
    });
    assert.equal(paid.priceLevel, null);
});

test('a file reads the same as a spreadsheet or a hurried editor saves it', () => {
    const saved = '\ufeffKind,, Name ,Lat,Lng,Tags,\r\n\r\n,,,,,\r\n Park ,,"Fée Park", 56.50 ,3.0,,\n';
    assert.deepEqual(readFile(saved), read(PARK));
});

const MISTAKES = {
    ',56.5,3,park': 'no name',
    'Elm,,3,park': 'lat must be a number',
    'Elm,56.5,183,park': 'lng must be a number from -180 to 180, not "183"',
    'Elm,56.5,3,prak': '"prak" is not a kind',
    'Elm,56.5,3,constructor': '"constructor" is not a kind',
    'Elm,56.5,3,park,fabled': '"fabled" is not a category',
    'Elm,56.5,-3,park': '"Elm" is 368 km from "Fée Park"',
    'FEE PARK,56.5,3,park': 'listed twice',
    'Elm,56.5,3,park,,1 Elm Row,Dock,East': 'Record Length',
    '"Elm,56.5,3,park': 'Quote Not Closed',
};

for (const [line, cause] of Object.entries(MISTAKES)) {
    test(`the line ${line} is refused with its file, number and cause`, () => {
        assert.throws(() => read(PARK, '', line), new RegExp(`old-fableton.csv, line 4: .*${cause}`));
    });
}

test('a file with semicolons, or not in UTF-8, is refused with the cause', () => {
    assert.throws(() => readFile('name;lat;lng;kind\nElm;56,5;3;park'), /line 1: .*with commas/);
    assert.throws(() => readFile(Buffer.from(`${HEADER}\n${PARK}`, 'latin1')), /old-fableton.csv.*utf-8/);
});
