import assert from 'node:assert/strict';
import { test } from 'node:test';
import { phoneOf } from '../../server/importer/osm/phone.js';
import { createMap, importTags, tagsOf } from '../support/osmMap.js';

const importCafe = async (tags, town) => (await importTags([{ amenity: 'cafe', ...tags }], town))[0];

test('an address is written in the order of its country', async () => {
    const cases = [
        ['GB', 'addr:street=Zed Road, addr:housenumber=12', '12 Zed Road, Testbury'],
        ['US', 'addr:street=Zed Road, addr:housenumber=11;13;15, addr:city=Zedville', '11–15 Zed Road, Zedville'],
        ['DE', 'addr:street=Zedweg, addr:housenumber=12', 'Zedweg 12, Testbury'],
        ['DE', 'addr:street=Rue Zed, addr:housenumber=12, addr:country=fr', '12 Rue Zed, Testbury'],
        ['RU', 'addr:street=улица Зет, addr:housenumber=12', 'улица Зет, 12, Testbury'],
        [
            'JP',
            'addr:city=甲区, addr:neighbourhood=乙二丁目, addr:block_number=3, addr:housenumber=4',
            '甲区乙二丁目3-4',
        ],
        ['JP', 'addr:quarter=乙, addr:neighbourhood=2, addr:block_number=3, addr:housenumber=4', '乙2-3-4'],
        ['JP', 'addr:full=甲区乙2-3-4', '甲区乙2-3-4'],
        ['AD', 'addr:street=Carrer Zed', 'Carrer Zed, Testbury'],
        ['AD', 'addr:housenumber=12', 'Near Testbury'],
    ];
    for (const [country, tags, address] of cases) {
        assert.equal((await importCafe(tagsOf(tags), { name: 'Testbury', country })).address, address);
    }
});

test('only http and https websites are kept', async () => {
    const cases = {
        'https://example.com/menu': 'https://example.com/menu',
        ' www.example.com ': 'http://www.example.com/',
        'HTTPS://Example.com/a b;https://example.org': 'https://example.com/a%20b',
        'https://c.example/shop;id=42': 'https://c.example/shop;id=42',
        'https://a.example https://b.example': 'https://a.example/',
        'a.example/menu b.example': 'http://a.example/menu',
        'a.example;b.example': 'http://a.example/',
        'https://a.example/lunch menu.pdf': 'https://a.example/lunch%20menu.pdf',
        'https://a.example/menu (in English)': 'https://a.example/menu',
        'javascript:alert(1)': undefined,
        'tel:5550100': undefined,
        'hello@example.com': undefined,
        'ask inside': undefined,
        none: undefined,
    };
    for (const [website, kept] of Object.entries(cases)) assert.equal((await importCafe({ website })).website, kept);
    assert.equal((await importCafe({ 'contact:website': 'example.org' })).website, 'http://example.org/');
});

test('one number that can be dialled is kept', async () => {
    const cases = [
        ['US', '(202) 555‐0100', '+12025550100'],
        ['US', '202.555.0100; 202.555.0101', '+12025550100'],
        ['US', '+1 202 5550100 / +1 202 5550101', '+12025550100'],
        ['US', 'Tel. +1 202 5550100, +1 202 5550101', '+12025550100'],
        ['US', '+1 202 5550100 ext. 12', '+12025550100'],
        ['GB', '\u202a+44 (0)20 7946 0000\u202c', '+442079460000'],
        ['GB', '(+44) 20 7946 0000/01', '+442079460000'],
        ['DE', '+49 341 / 5550101', '+493415550101'],
        ['DE', '0341/555 01-01', '+493415550101'],
        ['DE', '0341 5550101 0341 5550102', '+493415550101'],
        ['DE', '+49 341 55501 / 55502', '+4934155501'],
        ['DE', '0341 55501 0341 55502', '+4934155501'],
        ['RU', '+7 812 3131061-209', '+78123131061'],
        ['JP', '０３-５５５５-０１００', '+81355550100'],
        ['US', '555-0100', undefined],
        ['US', '*#06#', undefined],
        ['US', 'https://example.com/123456', undefined],
    ];
    for (const [country, phone, kept] of cases) {
        assert.equal((await importCafe({ phone }, { name: 'Testbury', country })).phone, kept, phone);
    }
});

test('near a border, a number gains no country code', () => {
    assert.equal(
        phoneOf('03 88 55 50 10', 'DE', () => true),
        '0388555010',
    );
});

test('a place has one name, in whichever language it was given', async () => {
    const cases = [
        [{ 'name:en': 'Moon Cafe' }, 'Moon Cafe'],
        [{ name: ' ', 'name:fr': 'Café Lune' }, 'Café Lune'],
        [{ name: 'Blue Door;Porte Bleue' }, 'Blue Door'],
    ];
    for (const [tags, name] of cases) {
        const map = createMap();
        map.node({ amenity: 'cafe', ...tags });
        assert.equal((await map.records())[0].name, name);
    }
});

test('a name in another script gets a Latin line where one can be made correctly', async () => {
    const cases = [
        ['name=Синий кит, name:en=Blue Whale', 'Blue Whale'],
        ['name=青い鯨, int_name=Aoi Kujira', 'Aoi Kujira'],
        ['name=青い鯨 (Blue Whale), name:en=Blue whale', undefined],
        ['name=Cá Voi Xanh, name:en=Blue Whale', undefined],
        ['name=Синий кит', 'Siniy kit'],
        ['name=ЩИ & Café', 'SHCHI & Café'],
        ['name=Φάλαινα', 'Falaina'],
        ['name=青い鯨, name:ja-Latn=Aoi Kujira', 'Aoi Kujira'],
        ['name=青い鯨;Blue Whale', 'Blue Whale'],
        ['name=青い鯨', undefined],
        ['name=الحوت', undefined],
    ];
    for (const [tags, nameEn] of cases) assert.equal((await importCafe(tagsOf(tags))).nameEn, nameEn);
});

test('a name is kept on one line, and hours as they were written', async () => {
    const { name, hours } = await importCafe({ name: ' Blue\n  Whale ', opening_hours: 'Mo-Fr 08:00-16:00' });
    assert.deepEqual([name, hours], ['Blue Whale', 'Mo-Fr 08:00-16:00']);
});
