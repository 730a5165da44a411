import assert from 'node:assert/strict';
import { test } from 'node:test';
import { importTags, tagsOf } from '../support/osmMap.js';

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
    const cases = {
        '+1 202 555 0100': '+1 202 555 0100',
        '(202) 555‐0100': '(202) 555-0100',
        '202.555.0100; 202.555.0101': '202.555.0100',
        '+1 202 5550100 / +1 202 5550101': '+1 202 5550100',
        '+1 202 5550100, +1 202 5550101': '+1 202 5550100',
        '+1 202 5550100 ext. 12': '+1 202 5550100',
        '０３-５５５５-０１００': '03-5555-0100',
        '*#06#': undefined,
        'https://example.com/123456': undefined,
    };
    for (const [phone, kept] of Object.entries(cases)) assert.equal((await importCafe({ phone })).phone, kept);
});

test('an English name stands only beside a name in another script', async () => {
    const cases = [
        ['name=Синий кит, name:en=Blue Whale', 'Blue Whale'],
        ['name=青い鯨, int_name=Aoi Kujira', 'Aoi Kujira'],
        ['name=青い鯨 (Blue Whale), name:en=Blue whale', undefined],
        ['name=Cá Voi Xanh, name:en=Blue Whale', undefined],
        ['name=Синий кит', undefined],
    ];
    for (const [tags, nameEn] of cases) assert.equal((await importCafe(tagsOf(tags))).nameEn, nameEn);
});

test('a name is kept on one line, and hours as they were written', async () => {
    const { name, hours } = await importCafe({ name: ' Blue\n  Whale ', opening_hours: 'Mo-Fr 08:00-16:00' });
    assert.deepEqual([name, hours], ['Blue Whale', 'Mo-Fr 08:00-16:00']);
});
