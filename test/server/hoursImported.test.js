import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { openStatus } from '../../rules/hours.js';
import { loadPlaces } from '../../server/places/catalog.js';
import { operatorFolder } from '../support/commands.js';
import { encodeOsmPbf } from '../support/osmPbf.js';
import { placesAt } from '../support/placesAt.js';

const CAFES = {
    Tornio: { lat: 65.848, lng: 24.146, hours: '09:00-17:00' },
    Andorra: { lat: 42.507, lng: 1.521, hours: 'Mo-Su 10:00-22:00; PH off' },
    London: { lat: 51.529, lng: -0.136, hours: 'Mon-Sun 10am-10pm, bank holidays closed' },
    Dublin: { lat: 53.345, lng: -6.264, hours: 'Tu-Sa 16:00-22:00; Su 16:00+' },
    Vaduz: { lat: 47.141, lng: 9.521, hours: '"nach Vereinbarung"' },
};

test('from an extract to a phone, each place keeps its own clock, holidays and doubts', async (t) => {
    const { at, placesDir, run } = await operatorFolder(t);
    const nodes = Object.entries(CAFES).map(([name, { lat, lng, hours }], index) => {
        return { type: 'node', id: index + 1, lat, lng, tags: { amenity: 'cafe', name, opening_hours: hours } };
    });
    await writeFile(at('europe.osm.pbf'), encodeOsmPbf(nodes));
    await run('places:import', 'europe.osm.pbf');
    const catalog = await loadPlaces(placesDir);
    t.after(catalog.close);
    const fetchAt = async (town, time) =>
        (await placesAt(catalog, { ...CAFES[town], radius: 5, nowMs: Date.parse(time) }))[0];

    assert.equal((await fetchAt('Tornio', '2027-01-08T17:15+02:00')).openNow, false);
    assert.equal((await fetchAt('Andorra', '2027-12-25T12:00+01:00')).openNow, false);
    assert.equal((await fetchAt('Andorra', '2027-12-23T12:00+01:00')).openNow, true);
    assert.equal((await fetchAt('London', '2027-08-30T12:00+01:00')).openNow, false);
    assert.equal(await fetchAt('Vaduz', '2027-01-08T12:00Z'), undefined);

    const sundayNight = await fetchAt('Dublin', '2027-01-10T22:30Z');
    assert.deepEqual([sundayNight.openNow, openStatus(sundayNight, Date.parse('2027-01-11T19:00Z'))], [null, 'closed']);
});
