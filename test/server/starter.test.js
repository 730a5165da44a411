import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { TRAITS } from '../../rules/traits.js';
import { isUsuallyShut } from '../../rules/usualHours.js';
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
            zone: 'Etc/GMT',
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
        zone: 'Etc/GMT',
        categories: ['get_weird', 'touch_grass'],
        types: ['park', 'rooftop'],
        setting: 'indoor',
        priceLevel: 2,
        notable: true,
    });
    assert.deepEqual([paid.priceLevel, paid.types], [null, ['park', 'ticketed']]);
});

test('a file reads the same as a spreadsheet or a hurried editor saves it', () => {
    const saved = '\ufeffKind,, Name ,Lat,Lng,Tags,\r\n\r\n,,,,,\r\n Park ,,"Fée Park", 56.50 ,3.0,,\n';
    assert.deepEqual(readFile(saved), read(PARK));
});

const FACTS = 'name,lat,lng,kind,address,year,maker,height_m,hectares';
const ELM = 'Elm,56.512,-3.25,park,"1 Elm Row, Dock",1959,Ada Fable,52.5,1.1';

test('the optional columns give a place its facts', () => {
    const [{ foundedYear, maker, heightM, areaM2 }] = readFile(`${FACTS}\n${ELM}`);
    assert.deepEqual([foundedYear, maker, heightM, areaM2], [1959, 'Ada Fable', 52.5, 11000]);
    assert.deepEqual(readFile(`${FACTS}\n${PARK},,,,,`), read(PARK));
});

test('four more say what a place is known for, and each may be blank', () => {
    const knownFor = (cells) => readFile(`name,lat,lng,kind,lead,emoji,topic,hook\n${PARK},${cells}`)[0].knownFor;
    assert.deepEqual(knownFor('Deer lawns,🦌,story,once a royal hunt'), {
        lead: 'Deer lawns',
        emoji: '🦌',
        topic: 'story',
        hook: 'once a royal hunt',
    });
    assert.deepEqual(knownFor(',,, once a  royal hunt '), { hook: 'once a royal hunt' });
    assert.equal(knownFor(',,,'), undefined);
    assert.throws(() => knownFor(`,,,${'long '.repeat(20)}`), /line 2: hook is too long for a card/);
});

for (const [name, separator] of Object.entries({ semicolons: ';', tabs: '\t' })) {
    test(`a file saved with ${name} and decimal commas reads the same`, () => {
        const rows = 'Elm|56,512|-3,25|park|1 Elm Row, Dock|1959|Ada Fable|52,5|1,1\r\nOak|56.5|-3|park||1901|||';
        const saved = `${FACTS.replaceAll(',', '|')}\r\n${rows}`.replaceAll('|', separator);
        assert.deepEqual(readFile(saved), readFile(`${FACTS}\n${ELM}\nOak,56.5,-3,park,,1901`));
    });
}

test('a fact that is no number, is out of range or can be read two ways is refused', () => {
    const causes = {
        'c. 1900,,,': /year must be a year such as 1959, not "c. 1900"/,
        '19590,,,': /year must be/,
        ',,52 m,': /height_m must be a number of metres/,
        ',,,-4': /hectares must be/,
        ',,,1.200': /hectares must be a number such as 1200 or 1.2, not "1.200"/,
        ',,,"1,200"': /hectares must be/,
    };
    for (const [cells, cause] of Object.entries(causes)) {
        assert.throws(() => readFile(`${FACTS}\n${PARK},,${cells}`), cause);
    }
});

test('every trait is a tag', () => {
    const records = read(...TRAITS.map((trait, at) => `Place ${at},56.5,3,park,${trait}`));
    assert.deepEqual(
        records.map(({ types }) => types[1]),
        TRAITS,
    );
});

test("four tags overrule the kind's usual hours", () => {
    const tags = ['', 'opens_early', 'open_late', 'daytime_only', 'evenings_only'];
    const places = read(...tags.map((tag) => `Elm ${tag},56.5,3,restaurant,${tag}`));
    const openAt = (hour) => tags.filter((_tag, at) => !isUsuallyShut(places[at], { hour }));
    assert.deepEqual([8.5, 13, 19.5, 23.5].map(openAt), [
        ['opens_early'],
        ['', 'opens_early', 'open_late', 'daytime_only'],
        ['', 'opens_early', 'open_late', 'evenings_only'],
        ['open_late'],
    ]);
    assert.ok(isUsuallyShut(read(`${PARK},daytime_only`)[0], { hour: 19.5 }));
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

test('a file with a missing, unknown or repeated column, or not in UTF-8, is refused with the cause', () => {
    const faults = {
        'name,lat,kind': 'lacks "lng"',
        [`${HEADER},acres`]: 'extra "acres"',
        [`${HEADER},lat`]: 'extra "lat"',
    };
    for (const [header, fault] of Object.entries(faults)) {
        assert.throws(() => readFile(`${header}\n${PARK}`), new RegExp(`line 1: The first line must name .*${fault}`));
    }
    assert.throws(() => readFile(Buffer.from(`${HEADER}\n${PARK}`, 'latin1')), /old-fableton.csv.*utf-8/);
});
