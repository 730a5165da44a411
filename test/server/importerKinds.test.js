import assert from 'node:assert/strict';
import { test } from 'node:test';
import { KINDS } from '../../rules/kinds.js';
import { createMap, importOne, importTags, square, tagsOf } from '../support/osmMap.js';

const namesIn = async (map) => (await map.records()).map(({ name }) => name).sort();

const KEPT = [
    ['amenity=restaurant', 'restaurant', 'feed_me date_night', 'indoor', null],
    ['amenity=restaurant, cuisine=burger', 'casual_restaurant', 'feed_me', 'indoor', null],
    ['amenity=restaurant, name=Zed Kebab', 'casual_restaurant', 'feed_me', 'indoor', null],
    ['amenity=restaurant, takeaway=only', 'fast_food', 'feed_me', 'indoor', 1],
    ['amenity=fast_food, cuisine=sushi', 'fast_food', 'feed_me', 'indoor', 1],
    ['amenity=Cafe; bar', 'cafe', 'feed_me', 'indoor', null],
    ['amenity=bar, fee=no', 'bar', 'night_moves', 'indoor', null],
    ['amenity=bar, cocktails=yes', 'cocktail_bar', 'night_moves date_night', 'indoor', null],
    ['amenity=bar, cocktails=no', 'bar', 'night_moves', 'indoor', null],
    ['amenity=bar, name=Винный бар Зет', 'wine_bar', 'night_moves date_night', 'indoor', null],
    ['amenity=bar, name=The Swineherd', 'bar', 'night_moves', 'indoor', null],
    ['amenity=bar, name=Zed Speakeasy', 'speakeasy', 'night_moves date_night get_weird', 'indoor', null],
    ['amenity=bar, location=roof', 'rooftop_bar', 'night_moves date_night', 'outdoor', null],
    ['amenity=pub, name=Brauhaus Zed', 'brewery', 'night_moves', 'indoor', null],
    ['historic=monument, tourism=attraction', 'monument', 'big_brain', 'outdoor', 0],
    ['amenity=marketplace, building=yes', 'market', 'feed_me', 'indoor', null],
    ['amenity=theatre', 'theatre', 'date_night', 'indoor', null],
    ['amenity=theatre, theatre:type=open_air', 'theatre', 'date_night', 'outdoor', null],
    ['leisure=park', 'park', 'touch_grass', 'outdoor', 0],
    ["leisure=park, name=Parc de l'Hôtel de Ville", 'park', 'touch_grass', 'outdoor', 0],
    ['leisure=park, name=Parc communal', 'park', 'touch_grass', 'outdoor', 0],
    ['leisure=park, name=Parc de la Jeunesse', 'park', 'touch_grass', 'outdoor', 0],
    ['leisure=park, name=Jardín Botánico', 'botanical_garden', 'touch_grass date_night big_brain', 'outdoor', null],
    ['shop=books, name=Young Adult Books', 'bookshop', 'big_brain', 'indoor', null],
    ['leisure=sports_centre, sport=axe_throwing', 'axe_throwing', 'get_weird date_night', 'indoor', null],
    ['place=square, wikidata=Q1', 'square', 'touch_grass', 'outdoor', 0],
    ['highway=pedestrian, tourism=attraction', 'street', 'touch_grass', 'outdoor', 0],
    ['leisure=garden, fee=yes', 'garden', 'touch_grass date_night', 'outdoor', null],
    ['tourism=viewpoint', 'viewpoint', 'touch_grass date_night', 'outdoor', 0],
    ['tourism=viewpoint, name=Zed Tower', 'tower', 'big_brain date_night', 'outdoor', null],
    ['tourism=museum, fee=no', 'museum', 'big_brain', 'indoor', 0],
    ['tourism=museum, name=Hall of Illusions', 'odd_museum', 'get_weird', 'indoor', null],
    ['tourism=artwork, artwork_type=mural', 'mural', 'get_weird', 'outdoor', 0],
    ['amenity=library, operator=Testbury Council, wikidata=Q1', 'library', 'big_brain', 'indoor', 0],
];
for (const [tags, ...expected] of KEPT) {
    test(`${tags} is a ${expected[0]}`, async () => {
        const { types, categories, setting, priceLevel } = await importOne(tags);
        assert.deepEqual([types[0], categories.join(' '), setting, priceLevel], expected);
    });
}

const LEFT_OUT = [
    'amenity=restaurant, name= ',
    'amenity=bank',
    'amenity=nightclub, name=Zed Strip Club',
    'amenity=nightclub;stripclub',
    'amenity=cinema, name=Starlite Adult Cinema',
    'amenity=cinema, name=Erotikkino Zed',
    'amenity=cinema, cinema:genre=porn',
    'shop=books, books=erotic',
    'historic=memorial, wikidata=Q1',
    'historic=monument, wikidata=Q1, wikipedia=en:Zed Monument',
    'historic=memorial, memorial=blue_plaque, tourism=attraction, wikidata=Q1',
    'tourism=artwork, artwork_type=bust',
    'tourism=artwork, artwork_type=statue',
    'natural=peak, ele=2600, wikidata=Q1',
    'natural=peak, ele=2600, tourism=viewpoint',
    'amenity=library, name=County Hospital Main Library',
    'amenity=library, name=Public Policy Library, operator=Testbury University, wikidata=Q1',
    'amenity=library, name=Reading Room',
    'amenity=place_of_worship, religion=christian, wikidata=Q1',
];
for (const tags of LEFT_OUT) test(`${tags} is left out`, async () => assert.equal(await importOne(tags), undefined));

test('Date Night holds no counter food', () => {
    const cheapDates = Object.values(KINDS).filter(
        (row) => row.priceLevel === 1 && row.categories.includes('date_night'),
    );
    assert.deepEqual(cheapDates, []);
});

test('a hill counts in town, but not in the wilds or high above a resort', async () => {
    const map = createMap();
    for (const at of [1, 2, 3, 4, 5]) map.node({ amenity: 'cafe', name: `Cafe ${at}` }, [at * 50, 0]);
    map.node(tagsOf('natural=peak, wikidata=Q1, ele=90, name=Town Hill'), [0, 500]);
    map.node(tagsOf('natural=peak, wikidata=Q2, ele=90, name=Wild Hill'), [0, 9000]);
    map.node(tagsOf('natural=peak, wikidata=Q3, ele=2400, name=High Horn'), [0, -500]);
    assert.deepEqual((await namesIn(map)).slice(5), ['Town Hill']);
});

test('a campus keeps its museum, and loses its library and canteen', async () => {
    const map = createMap();
    map.way({ amenity: 'university', name: 'Testbury University' }, square(400));
    map.node({ amenity: 'library', name: 'Main Public Library' }, [50, 50]);
    map.node({ amenity: 'cafe', name: 'Quad Cafe' }, [-50, 50]);
    map.node({ tourism: 'museum', name: 'Fossil Museum' }, [0, -50]);
    map.node({ amenity: 'library', name: 'Central Public Library' }, [0, -220]);
    assert.deepEqual(await namesIn(map), ['Central Public Library', 'Fossil Museum']);
});

test('a zoo is one place, without what lies behind its gates', async () => {
    const map = createMap();
    map.way({ tourism: 'zoo', name: 'Testbury Zoo' }, square(400));
    map.node({ amenity: 'fast_food', name: 'Penguin Snacks' }, [20, 20]);
    assert.deepEqual(await namesIn(map), ['Testbury Zoo']);
});

test('a flower bed and an ocean-sized reserve are no places', async () => {
    const map = createMap();
    map.way({ leisure: 'garden', name: 'Flower Bed' }, square(10));
    map.way({ leisure: 'nature_reserve', name: 'Whole Ocean' }, square(300000));
    assert.deepEqual(await namesIn(map), []);
});

test('cuisines are read however they are spelled, and unknown ones are dropped', async () => {
    const [{ types }] = await importTags([
        {
            amenity: 'restaurant',
            cuisine: 'Tex-Mex; Steak House,_burrito;moon_food',
            outdoor_seating: 'terrace',
            live_music: 'no',
        },
    ]);
    assert.deepEqual(types, ['restaurant', 'cuisine:mexican', 'cuisine:steak', 'outdoor_seating']);
});

test('a name gives a cuisine only to food that has no cuisine tag', async () => {
    const cases = {
        'amenity=restaurant, name=Zed SUSHI': ['restaurant', 'cuisine:sushi'],
        'amenity=restaurant, name=Zed Sushi, cuisine=korean': ['restaurant', 'cuisine:korean'],
        'amenity=restaurant, name=The French Horn': ['restaurant'],
        'tourism=museum, name=Ramen Museum': ['museum'],
    };
    for (const [tags, types] of Object.entries(cases)) assert.deepEqual((await importOne(tags)).types, types);
});

test("only a place's own link makes it notable", async () => {
    const cases = {
        'amenity=cafe, wikidata=Q1': true,
        'amenity=cafe, wikipedia=en:Zed': true,
        'amenity=cafe, brand:wikidata=Q1': undefined,
        'amenity=cafe, brand=Zed, wikidata=Q1': undefined,
        'tourism=museum, subject:wikidata=Q1': undefined,
        'tourism=museum, wikidata=Q1, subject:wikidata=Q1': undefined,
        'tourism=museum, wikidata=Q2, subject:wikidata=Q1': true,
    };
    for (const [tags, notable] of Object.entries(cases)) assert.equal((await importOne(tags)).notable, notable, tags);
});
