import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMap, importTags, square, tagsOf } from '../support/osmMap.js';

/** Those of `texts` that are imported, once `tagsFor` has made each into a place. */
async function survivors(texts, tagsFor) {
    const records = await importTags(texts.map(tagsFor));
    return texts.filter((_, at) => records[at]);
}

const barWith = (text) => ({ amenity: 'bar', ...tagsOf(text) });
const barWhose = (key) => (text) => ({ amenity: 'bar', [key]: text });

test('a name that says the place has closed', async () => {
    const closed = `Zed (closed)|Zed [CLOSED]|Zed - Closed|CLOSED: Zed|Closed - Zed|Zed CLOSED|Zed *closed*|vacant
        |CLOSED Tern Cafe|GESCHLOSSEN Zed|Zed FERMÉ
        |Zed (Permanently closed)|Zed temporarily closed|Zed (closed 2019)|Zed (closed for renovation)|Zed (now closed)
        |Zed (former)|Zed (disused)|Zed (coming soon)|Zed (fermé)|Zed fermé définitivement|Zed (cerrado)|Zed (tancat)
        |Zed - chiuso|Zed (dauerhaft geschlossen)|Zed (fechado)|Зет (закрыто)|Зет временно закрыт|ゼット（閉店）|【休業中】ゼット`;
    const open = [
        'Behind Closed Doors',
        'The Closed Loop',
        'La Ferme',
        'LA FERME',
        'Members Only',
        'Closed Loop Brewing',
        'Enclosed',
        'Zed (former Bank)',
        'Sabor do Cerrado',
        'Zed (closed Mondays)',
    ];
    assert.deepEqual(await survivors([...closed.split(/\s*\|/), ...open], barWhose('name')), open);
});

test('hours that never open', async () => {
    const closed = [
        'Closed',
        'closed',
        ' CLOSED ',
        'off',
        'Mo-Su off',
        'closed "Back soon"',
        '"Temporarily closed"',
        'permanently closed',
        'fermé',
        '"by appointment"',
    ];
    const open = ['Su off', 'Mo-Fr 09:00-17:00; Sa,Su closed', 'ask at the door', 'Closed Mondays'];
    assert.deepEqual(await survivors([...closed, ...open], barWhose('opening_hours')), open);
});

test('a remark that the place has closed or is for insiders', async () => {
    const closed = [
        'PERMANENTLY CLOSED',
        'Closed in May 2021',
        'Temporarily closed. Fire damage.',
        'Students and guests only',
        'Nice terrace, members only',
        'Only open to employees',
    ];
    const open = [
        'Closed on Mondays',
        'The terrace is closed in winter',
        'Popular with students',
        'Friendly staff, cash only',
        'Parking for staff only',
    ];
    assert.deepEqual(await survivors([...closed, ...open], barWhose('note')), open);
});

test('tags for a place that is gone or not yet there', async () => {
    const gone = [
        'disused=yes',
        'disused=bar',
        'abandoned=yes',
        'disused:amenity=bar',
        'shop=vacant',
        'end_date=2024-03',
        'end_date=yes',
        'end_date=~2019',
        'status=inactive',
        'operational_status=Temporarily closed',
        'opening_date=2027',
        'construction=yes',
    ];
    const open = [
        'disused=no',
        'disused:amenity=bank',
        'disused:website=example.com',
        'end_date=2030',
        'opening_date=2020-01-31',
    ];
    assert.deepEqual(await survivors([...gone, ...open], barWith), open);
});

test('a garden that is not for everyone', async () => {
    const barred = [
        'access=private',
        'access=Private',
        'access=no',
        'access=permit',
        'access=customers',
        'garden:type=residential',
    ];
    const open = ['access=yes', 'access=permissive', 'access=customers, fee=yes'];
    assert.deepEqual(await survivors([...barred, ...open], (text) => ({ leisure: 'garden', ...tagsOf(text) })), open);
});

test('a bar for customers is open to anyone who orders', async () => {
    assert.deepEqual(await survivors(['access=customers'], barWith), ['access=customers']);
});

test('the unmarked double of a private or closed place goes with it', async () => {
    const map = createMap();
    map.way({ leisure: 'garden', name: 'Keyholder Gardens', access: 'private' }, square(100));
    map.node({ leisure: 'park', name: 'Keyholder Gardens' }, [10, 10]);
    map.way({ amenity: 'pub', name: 'The Zed', building: 'yes' }, square(20, [500, 0]));
    map.node({ amenity: 'pub', name: 'The Zed', opening_hours: 'closed' }, [505, 0]);
    assert.deepEqual(await map.records(), []);
});

test('a kitchen that a player cannot walk into', async () => {
    const barred = [
        'delivery=only',
        'fast_food=cafeteria',
        'name=Staff Canteen',
        'reservation=members_only',
        'by_appointment=only',
    ];
    const open = ['delivery=yes', 'fast_food=cafeteria, access=yes', 'name=The Canteen'];
    assert.deepEqual(
        await survivors([...barred, ...open], (text) => ({ amenity: 'fast_food', ...tagsOf(text) })),
        open,
    );
});

test('a place that is gone is handed on as a closure, under the name that it had', async () => {
    const cases = {
        'amenity=cafe, name=Zed, disused=yes': [['Zed', 'cafe']],
        'amenity=cafe, name=CLOSED Zed': [['Zed', 'cafe']],
        'amenity=cafe, name=Zed (permanently closed)': [['Zed', 'cafe']],
        'disused:amenity=pub, old_name=Zed': [['Zed', 'pub']],
        'disused:amenity=pub, name=Zed': [['Zed', 'pub']],
        'was:amenity=restaurant, was:name=Zed, shop=clothes, name=Quill': [['Zed', 'restaurant']],
        'was:amenity=restaurant, shop=clothes, name=Quill': [[undefined, 'restaurant']],
        'shop=vacant': [[undefined, undefined]],
        'shop=vacant, old_name=Zed': [['Zed', undefined]],
        'disused:shop=yes, name=Zed': [['Zed', undefined]],
        'amenity=cinema, name=Zed, cinema:type=adult': [['Zed', 'cinema']],
        'disused:amenity=bank, name=Zed': [],
    };
    for (const [tags, expected] of Object.entries(cases)) {
        const map = createMap();
        map.node(tagsOf(tags));
        assert.deepEqual(
            (await map.closures()).map(({ name, types }) => [name, types?.[0]]),
            expected,
            tags,
        );
    }
});
