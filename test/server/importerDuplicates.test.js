import assert from 'node:assert/strict';
import { test } from 'node:test';
import { areTwins } from '../../server/places/twins.js';
import { createMap, importTags, square, tagsOf } from '../support/osmMap.js';

const importRestaurants = (...texts) => importTags(texts.map((text) => ({ amenity: 'restaurant', ...tagsOf(text) })));

test('a node and its building are one place, with the facts of both', async () => {
    const map = createMap();
    map.node(tagsOf('tourism=gallery, name=Zed Gallery, wikidata=Q1, addr:street=Zed Road'), [5, 5]);
    map.way(
        tagsOf('tourism=gallery, name=Zed Gallery, opening_hours=24/7, website=example.com, phone=020 7946 0000'),
        square(30),
    );
    const [gallery, ...others] = await map.records();
    assert.deepEqual(others, []);
    assert.deepEqual([gallery.notable, gallery.address, gallery.hours], [true, 'Zed Road, Testbury', '24/7']);
});

test('a place mapped as a pub and as a restaurant is one place', async () => {
    const map = createMap();
    map.node({ amenity: 'pub', name: 'The Zed & Anchor' });
    map.node({ amenity: 'restaurant', name: 'Zed and Anchor' }, [25, 0]);
    assert.deepEqual(
        (await map.records()).map(({ chain }) => chain),
        [undefined],
    );
});

test('a café and a gallery of one name are each in their category, and no chain', async () => {
    const map = createMap();
    map.node({ amenity: 'cafe', name: 'Zed' });
    map.node({ tourism: 'gallery', name: 'Zed', website: 'example.com' }, [20, 0]);
    map.node({ shop: 'books', name: 'Zed' }, [0, 20]);
    const records = await map.records();
    assert.deepEqual([...new Set(records.flatMap(({ categories }) => categories))].sort(), ['big_brain', 'feed_me']);
    assert.ok(records.every(({ chain }) => !chain));
});

test("a duplicate across a tile's edge leaves its id and its category with the one that is kept", async () => {
    const map = createMap();
    const kept = map.node({ amenity: 'bar', name: 'Zed', website: 'example.com' }, [-10, -10]);
    const duplicate = map.node({ amenity: 'cafe', name: 'Zed' }, [10, 10]);
    assert.deepEqual(
        (await map.records()).map(({ providerId, formerIds, categories }) => [providerId, formerIds, categories]),
        [[kept.providerId, [duplicate.providerId], ['night_moves', 'feed_me']]],
    );
});

test('thousands of names on one spot, and of namesakes far apart, all stay places of their own', async () => {
    const map = createMap({ lat: 0, lng: 0 });
    for (let at = 0; at < 2000; at++) {
        map.node({ amenity: 'cafe', name: `Stall ${at}` }, [500, 500]);
        map.node({ amenity: 'cafe', name: 'Bella Zed' }, [(at % 100) * 30000, Math.floor(at / 100) * 30000]);
    }
    assert.equal((await map.records()).filter(({ chain }) => !chain).length, 4000);
});

test('two names with one article are one place', async () => {
    const map = createMap();
    map.node({ tourism: 'museum', name: 'Old Cars', wikidata: 'Q1' });
    map.node({ tourism: 'museum', name: 'Motor Collection', wikidata: 'Q1' }, [90, 0]);
    assert.equal((await map.records()).length, 1);
});

test('two branches on one street stay two places', async () => {
    const map = createMap();
    for (const east of [0, 70]) map.node({ amenity: 'cafe', name: 'Zedbucks', brand: 'Zedbucks' }, [east, 0]);
    assert.equal((await map.records()).length, 2);
});

const CHAINS = {
    'a brand': ['name=Zed North, brand=Zed', 'name=Zed South, brand=ZED Restaurant'],
    'a brand on one branch only': ["name=Zed's, brand:wikidata=Q1", 'name=Zeds'],
    'a brand that leads the name': ['name=Pasta Zed, brand=Pasta Zed', 'name=Pasta Zed Riverside'],
    'a name known in its country': ['name=PIZZA EXPRESS'],
    'a repeated name': ['name=Café Zéd', 'name=cafe zed'],
    'a website': ['name=Zed Soho, website=zed.example/soho', 'name=Zed Bank, website=www.zed.example/bank'],
    'a branch name': ['name=ゼット 新宿店', 'name=ゼット 渋谷店'],
    "a lone branch's web page": ['name=Zed, website=https://example.com/locations/testbury'],
};
for (const [sign, branches] of Object.entries(CHAINS)) {
    test(`a chain is known by ${sign}, and is no Date Night`, async () => {
        const records = await importRestaurants(...branches);
        assert.ok(records[0].chain);
        for (const { chain, categories } of records)
            assert.deepEqual([chain, categories], [records[0].chain, ['feed_me']]);
    });
}

test('a shared first word, host or plain "Restaurant" makes no chain', async () => {
    const [, ...others] = await importRestaurants(
        'name=Zed, brand=Zed',
        "name=Zed's Place, website=social.example/one",
        'name=Quill, website=social.example/two',
        'name=Restaurant',
        'name=Restaurant',
    );
    for (const { chain, categories } of others)
        assert.deepEqual([chain, categories], [undefined, ['feed_me', 'date_night']]);
});

test('namesakes in distant towns are no chain', async () => {
    const map = createMap();
    for (const east of [0, 90000]) map.node({ amenity: 'restaurant', name: 'Bella Zed' }, [east, 0]);
    assert.deepEqual(
        (await map.records()).map(({ chain }) => chain),
        [undefined, undefined],
    );
});

const PAIRS = [
    [true, 80, 'osm cafe Café Zéd', 'osm restaurant cafe zed'],
    [false, 150, 'osm cafe Zed', 'osm cafe Zed'],
    [false, 10, 'osm cafe Cafe', 'osm cafe Cafe Zed'],
    [false, 10, 'osm bar 🍺', 'osm bar 🍷'],
    [false, 60, 'osm pub Zed Green', 'osm park Zed Green'],
    [false, 10, 'osm museum Zed Museum', 'osm cafe Zed Museum Cafe'],
    [false, 300, 'osm park Zed Heath', 'osm park Zed Heath Extension'],
    [true, 450, 'starter bakery Zed', 'osm cafe Zed Bakery'],
    [true, 450, 'starter museum Ada Zed Museum', 'osm museum The Zed Museum'],
    [true, 450, 'starter theatre Saint Zed’s Theater', 'osm theatre St. Zeds Theatre'],
    [true, 450, 'starter temple Blue Temple', 'osm shrine 青寺/Blue Temple'],
    [true, 20, 'starter museum Zed Museum of Archaeology', 'osm gallery Zed Archeology Rooms'],
    [true, 5, 'starter music_venue Zed Music Hall', 'osm theatre Zed Music Hall'],
    [true, 60, 'starter comedy_club The Zed', 'osm theatre Zed'],
    [false, 20, 'starter cafe Zed Cafe', 'osm cafe Quill Cafe'],
    [true, 20, 'starter garden Zed Square Gardens', 'osm park Ada Quill Park'],
    [false, 90, 'starter garden Zed Square Gardens', 'osm park Ada Quill Park'],
    [true, 1200, 'starter park Zed Park', 'osm park Zed Park'],
    [false, 1200, 'starter bar Zed', 'osm bar Zed'],
];
for (const [expected, apartM, ...texts] of PAIRS) {
    test(`${texts.join(' and ')}, ${apartM} m apart, are ${expected ? 'twins' : 'two places'}`, () => {
        const [a, b] = texts.map((text, at) => {
            const [source, kind, ...words] = text.split(' ');
            const [name, nameEn] = words.join(' ').split('/');
            return {
                providerId: `${source}:${at}`,
                types: [kind],
                name,
                nameEn,
                ...createMap().pointAt([at * apartM, 0]),
            };
        });
        assert.deepEqual([areTwins(a, b), areTwins(b, a)], [expected, expected]);
    });
}
