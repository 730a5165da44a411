import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMap, square, tagsOf } from '../support/osmMap.js';

const eastward = (north, lengthM = 2000) => [
    [-lengthM / 2, north],
    [lengthM / 2, north],
];
const traitsIn = async (map) =>
    Object.fromEntries((await map.records()).map(({ name, types }) => [name, types.slice(1).join(' ')]));

for (const origin of [
    { lat: 10, lng: 20 },
    { lat: -16.85, lng: 180 },
]) {
    test(`a park at longitude ${origin.lng} has what lies in it, and not what lies beside or around it`, async () => {
        const map = createMap(origin);
        map.way({ leisure: 'park', name: 'Park' }, square(400));
        map.way({ natural: 'water', water: 'pond' }, square(40, [-100, -100]));
        map.node({ amenity: 'cafe', name: 'Kiosk' }, [100, 100]);
        map.node({ amenity: 'bench' }, [0, 50]);
        map.node({ leisure: 'playground' }, [230, 0]);
        map.way({ natural: 'wood' }, square(3000));
        assert.deepEqual(await traitsIn(map), { Park: 'has:pond has:cafe', Kiosk: 'in_park' });
    });
}

test('water is beside a place within 50 m, unless it runs underground', async () => {
    const map = createMap();
    map.way(
        { natural: 'coastline' },
        Array.from({ length: 100 }, (_, at) => [at * 100 - 5000, 0]),
    );
    map.way({ leisure: 'marina' }, square(200, [500, -100]));
    map.way({ waterway: 'river', tunnel: 'culvert' }, eastward(310));
    map.node({ amenity: 'bar', name: 'Shore' }, [-2550, 30]);
    map.node({ amenity: 'bar', name: 'Quay' }, [500, 30]);
    map.node({ amenity: 'bar', name: 'Inland' }, [0, 300]);
    map.way({ leisure: 'park', name: 'Lawn' }, square(400, [2000, 220]));
    assert.deepEqual(await traitsIn(map), {
        Shore: 'beside:sea',
        Quay: 'beside:harbor',
        Inland: '',
        Lawn: 'beside:sea',
    });
});

test('a door can open on a square or a car-free street, or be that of a listed building', async () => {
    const map = createMap();
    map.way(tagsOf('highway=pedestrian, area=yes, name=Zedplatz'), square(80, [0, 500]));
    map.way(tagsOf('highway=pedestrian, name=Quill Lane'), eastward(0));
    map.way(tagsOf('highway=primary, name=High Road'), eastward(30));
    map.way(tagsOf('building=yes, heritage=2'), square(30, [0, -500]));
    map.node(tagsOf('amenity=bar, name=Corner'), [50, 500]);
    map.node(tagsOf('amenity=bar, name=Quiet'), [0, 10]);
    map.node(tagsOf('amenity=bar, name=Loud, addr:street=High Road'), [200, 10]);
    map.node(tagsOf('amenity=bar, name=Old'), [0, -500]);
    assert.deepEqual(await traitsIn(map), { Corner: 'on_square', Quiet: 'car_free_street', Loud: '', Old: 'historic' });
});

test('a place can face a park, lie down an alley, or stand by a station or a landmark other than itself', async () => {
    const map = createMap();
    map.way(tagsOf('leisure=park, name=Green'), square(100));
    map.way(tagsOf('highway=service, service=alley, name=Zed Alley'), eastward(500));
    map.node(tagsOf('railway=station, name=Halt'), [0, 1000]);
    map.node(tagsOf('tourism=attraction, wikipedia=en:Spire, name=Spire'), [0, 1500]);
    for (const [name, north] of Object.entries({ Facing: 70, Hidden: 505, Handy: 1080, Shaded: 1580, Plain: 1620 })) {
        map.node({ amenity: 'bar', name }, [0, north]);
    }
    const { Facing, Hidden, Handy, Shaded, Plain, Spire } = await traitsIn(map);
    assert.deepEqual(
        [Facing, Hidden, Handy, Shaded, Plain, Spire],
        ['by_park', 'down_an_alley', 'by_station', 'by_landmark', '', ''],
    );
});

test('a lookout or a bridge is lit by the street that it stands on, and a park or a bar is not', async () => {
    const map = createMap();
    map.way(tagsOf('highway=primary, name=High Road, lit=yes'), eastward(0));
    map.way(tagsOf('highway=residential, name=Back Lane'), eastward(500));
    map.node(tagsOf('tourism=viewpoint, name=Bright'), [0, 8]);
    map.node(tagsOf('tourism=viewpoint, name=Dim'), [0, 508]);
    map.way(tagsOf('man_made=bridge, tourism=attraction, name=Span'), square(20, [300, 0]));
    map.way(tagsOf('leisure=park, name=Lawn'), square(200, [-500, 0]));
    map.node(tagsOf('amenity=bar, name=Tap'), [600, 8]);
    assert.deepEqual(await traitsIn(map), { Bright: 'lit', Dim: '', Span: 'lit', Lawn: '', Tap: '' });
});

test('a small park is lit by a few lamps and made solemn by a memorial, and a large one is neither', async () => {
    const map = createMap();
    for (const [name, sideM, east] of [
        ['Small', 60, 0],
        ['Large', 900, 3000],
    ]) {
        map.way({ leisure: 'park', name }, square(sideM, [east, 0]));
        map.node({ historic: 'memorial' }, [east, 10]);
        for (const north of [-20, 0, 20]) map.node({ highway: 'street_lamp' }, [east, north]);
    }
    assert.deepEqual(await traitsIn(map), { Small: 'lit solemn', Large: '' });
});

test('a place with no address is near the nearest named street, if there is one', async () => {
    const map = createMap();
    map.way(tagsOf('highway=residential, name=Long Road'), eastward(-200));
    map.way(tagsOf('highway=residential, name=Short Road'), eastward(300, 20));
    map.way(tagsOf('highway=primary, name=Zed Tunnel, tunnel=yes'), eastward(5));
    map.way(tagsOf('highway=residential'), eastward(10));
    map.node({ amenity: 'cafe', name: 'Between' }, [0, 1]);
    map.node({ amenity: 'cafe', name: 'Hut' }, [0, 5000]);
    const { Between, Hut } = await map.byName();
    assert.deepEqual([Between.address, Hut.address], ['Near Long Road, Testbury', 'Near Testbury']);
});

test('a place inside an area with a gate takes its hours and fee', async () => {
    const map = createMap();
    map.way(tagsOf('leisure=garden, name=Walled, fee=yes, opening_hours=10:00-17:00'), square(400));
    map.node(tagsOf('tourism=viewpoint, name=Inside, fee=no, opening_hours=24/7'), [100, 100]);
    map.node(tagsOf('amenity=ice_cream, name=Kiosk, opening_hours=12:00-15:00'), [-100, 100]);
    map.node(tagsOf('tourism=viewpoint, name=Outside'), [300, 0]);
    const places = await map.byName();
    assert.deepEqual(
        ['Walled', 'Inside', 'Kiosk', 'Outside'].map((name) => [places[name].hours, places[name].priceLevel ?? null]),
        [
            ['10:00-17:00', null],
            ['10:00-17:00', null],
            ['12:00-15:00', null],
            [undefined, 0],
        ],
    );
});

test('a café is held to the hours of the garden that it is in, but not to those of a museum building', async () => {
    const map = createMap();
    map.way(tagsOf('leisure=garden, opening_hours=10:00-17:00'), square(200));
    map.way(tagsOf('tourism=museum, building=yes, opening_hours=10:00-17:00'), square(100, [500, 0]));
    map.node(tagsOf('amenity=cafe, name=Fenced, opening_hours=08:00-22:00'));
    map.node(tagsOf('amenity=cafe, name=Foyer, opening_hours=08:00-22:00'), [500, 0]);
    const { Fenced, Foyer } = await map.byName();
    assert.deepEqual([Fenced.hours, Foyer.hours], ['10:00-17:00', '08:00-22:00']);
});

test('a sight in a private or closed garden is not served, nor is the garden of a hotel', async () => {
    const map = createMap();
    map.way(tagsOf('leisure=garden, access=private'), square(200));
    map.way(tagsOf('leisure=park, opening_hours=closed'), square(200, [500, 0]));
    map.way(tagsOf('tourism=hotel'), square(200, [1000, 0]));
    map.node(tagsOf('tourism=viewpoint, name=Private'));
    map.node(tagsOf('tourism=viewpoint, name=Fenced'), [500, 0]);
    map.way(tagsOf('leisure=garden, name=Lawn'), square(100, [1000, 0]));
    map.node(tagsOf('amenity=restaurant, name=Villa'), [50, 50]);
    assert.deepEqual(Object.keys(await map.byName()), ['Villa']);
});

test('a ticketed garden is not free, though its duplicate has no fee', async () => {
    const map = createMap();
    map.way(tagsOf('leisure=park, name=Zed Gardens, website=example.com, wikidata=Q1'), square(300));
    map.node(tagsOf('leisure=garden, garden:type=botanical, name=Zed Gardens, charge=5 EUR'), [160, 0]);
    assert.deepEqual(
        (await map.records()).map(({ priceLevel }) => priceLevel ?? null),
        [null],
    );
});
