import assert from 'node:assert/strict';
import { test } from 'node:test';
import { KINDS } from '../../rules/kinds.js';
import { TRAITS } from '../../rules/traits.js';
import { KIND_SELECTORS } from '../../server/importer/osm/kindSelectors.js';
import { SUBJECT_SELECTORS } from '../../server/importer/osm/subjectSelectors.js';
import * as traitTables from '../../server/importer/osm/traitSelectors.js';
import { createMap, importOne, square, tagsOf } from '../support/osmMap.js';

test('the map can give every kind and trait, and no others', () => {
    assert.deepEqual(Object.keys(KIND_SELECTORS).sort(), Object.keys(KINDS).sort());
    const selected = new Set([SUBJECT_SELECTORS, ...Object.values(traitTables)].flatMap(Object.keys));
    const fromSelectors = TRAITS.filter(
        (trait) => !/^cuisine:|^minor:|^(world_chain|opens_early|open_late|daytime_only|evenings_only)$/.test(trait),
    );
    assert.deepEqual([...selected].sort(), fromSelectors.sort());
});

const TRAITS_BY_TAGS = {
    'amenity=cafe, microroasting=yes, internet_access=wlan, wheelchair=limited': 'own_roast wifi',
    'amenity=pub, sport=darts, real_fire=yes, dog=no, live_music=No': 'pub_games fireplace',
    'amenity=bar, level=-1': 'basement',
    'amenity=bar, level=0;-1': '',
    'amenity=bar, level=39': 'view',
    'amenity=bar, payment:credit_cards=no': '',
    'amenity=bar, payment:credit_cards=no, payment:debit_cards=no': 'cash_only',
    'amenity=bar, material=wood, lit=yes': '',
    'tourism=artwork, artwork_type=installation, material=Bronze, lit=yes': 'made_of:bronze lit',
    'tourism=museum, name=Museo de Arte Contemporáneo': 'subject:modern_art',
    'tourism=museum, museum=railway': 'subject:transport',
    'tourism=museum, name=Zedheimer Spielzeugmuseum': 'subject:toys',
    'tourism=museum, name=Музей-квартира Зетова': 'subject:person',
    'amenity=bar, name=Zed Whiskey Room': 'subject:whisky',
    'amenity=bar, name=The Virgin and Drum': '',
    'amenity=pub, theme=irish': 'subject:irish',
    'shop=magic': 'subject:tricks',
    'historic=memorial, memorial=war_memorial, tourism=attraction': 'subject:war solemn',
    'tourism=attraction, building=yes, building:levels=48, wikidata=Q1': 'subject:skyscraper',
    'amenity=cafe, name=Zeds Frühstückscafé': 'breakfast',
    'leisure=garden, garden:type=memorial': 'solemn',
    'leisure=park, historic=memorial': 'solemn',
    'amenity=cafe, name=Starbucks': 'world_chain',
    'amenity=cafe, name=Зетбакс, brand:wikidata=Q37158': 'world_chain',
    'amenity=cafe, name=Zedbucks, brand=Zedbucks': '',
};
for (const [tags, traits] of Object.entries(TRAITS_BY_TAGS)) {
    test(`${tags} gives ${traits || 'no trait'}`, async () => {
        assert.equal((await importOne(tags)).types.slice(1).join(' '), traits);
    });
}

test('a place is famous when it has an article, and names in many languages', async () => {
    const names = ['de', 'en', 'es', 'fr', 'it', 'ja', 'ru'].map((language) => `name:${language}=Zed`).join(', ');
    assert.deepEqual((await importOne(`tourism=museum, wikidata=Q1, ${names}`)).types, ['museum', 'famous']);
    assert.deepEqual((await importOne(`tourism=museum, ${names}`)).types, ['museum']);
});

const STATUE = 'tourism=artwork, artwork_type=statue, wikidata=Q1';
const FIGURES = [
    ['amenity=restaurant, start_date=1959-04-01', 'foundedYear', 1959],
    ['amenity=restaurant, start_date=1790, building=yes', 'foundedYear', undefined],
    ['tourism=museum, start_date=1790, building=yes', 'foundedYear', undefined],
    ['amenity=place_of_worship, building=cathedral, start_date=1790', 'foundedYear', 1790],
    ['leisure=park, start_date=~1850', 'foundedYear', undefined],
    ['amenity=restaurant, building=yes, height=90', 'heightM', undefined],
    [`${STATUE}, height=4,5 m`, 'heightM', 4.5],
    [`${STATUE}, height=100 ft`, 'heightM', 30.5],
    [`${STATUE}, height=5-7`, 'heightM', undefined],
    ['tourism=viewpoint, ele=90', 'elevationM', 90],
    ['tourism=viewpoint, ele=1,200', 'elevationM', undefined],
    ['amenity=cafe, ele=90', 'elevationM', undefined],
    [`${STATUE}, artist_name=Ada Quill;Bo Reed`, 'maker', 'Ada Quill and Bo Reed'],
    [`${STATUE}, artist_name=Иван Зетов`, 'maker', 'Ivan Zetov'],
    [`${STATUE}, artist_name=Unknown`, 'maker', undefined],
    ['amenity=cafe, building=yes, architect=Ada Quill', 'maker', undefined],
];
for (const [tags, field, value] of FIGURES) {
    test(`${tags} has the ${field} ${value}`, async () => assert.equal((await importOne(tags))[field], value));
}

test('a place was updated when it was last checked or edited', async () => {
    const map = createMap();
    map.node(tagsOf('amenity=cafe, name=Edited, check_date=2015-01-01'), [0, 0], { edited: '2018-05-01' });
    map.node(tagsOf('amenity=cafe, name=Surveyed, survey:date=2024-02-03'));
    map.node(tagsOf('amenity=cafe, name=Mistyped, check_date=2204-02-03'));
    const { Edited, Surveyed, Mistyped } = await map.byName();
    assert.deepEqual([Edited.updatedYear, Surveyed.updatedYear, Mistyped.updatedYear], [2018, 2024, undefined]);
});

test('a whole outline has an area, less its holes, and a clipped one has none', async () => {
    const map = createMap({ lat: 60, lng: 20 });
    const park = (name) => ({ leisure: 'park', name });
    map.way(park('Whole'), square(200));
    map.relation(park('Holed'), [map.way({}, square(200, [900, 0])), map.way({}, square(100, [900, 0]))]);
    map.clip(map.way(park('Clipped'), square(200, [0, 900])).refs[1]);
    map.relation(park('Halved'), [map.way({}, square(200, [900, 900])), { type: 'way', id: 9000 }]);
    const { Whole, Holed, Clipped, Halved } = await map.byName();
    assert.deepEqual(
        [Whole, Holed].map(({ areaM2 }) => Math.round(areaM2 / 100)),
        [400, 300],
    );
    assert.deepEqual([Clipped.areaM2, Halved.areaM2], [undefined, undefined]);
});
