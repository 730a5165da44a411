import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readStarterRecords } from '../../server/places/starter.js';
import { operatorFolder } from '../support/commands.js';
import { createMap } from '../support/osmMap.js';

const entry = readStarterRecords().find(({ types }) => types[0] === 'restaurant');

const MAPS = {
    'agrees with': [{ amenity: 'restaurant' }, 20, undefined],
    misplaces: [{ amenity: 'restaurant' }, 900, `CONTRADICTED: 900 m from "${entry.name}"`],
    shuts: [{ 'disused:amenity': 'restaurant' }, 20, 'CONTRADICTED: mapped as shut'],
    lacks: [{ highway: 'bus_stop' }, 20, 'not found by name'],
};

for (const [verb, [tags, east, doubt]] of Object.entries(MAPS)) {
    test(`starter:check tells when a map ${verb} an entry`, async (t) => {
        const { at, run } = await operatorFolder(t);
        const map = createMap(entry);
        map.node({ amenity: 'cafe', name: 'Fable' }, [0, 60]);
        map.node({ ...tags, name: entry.name }, [east, 0]);
        await map.save(at('city.osm.pbf'));

        const { status, stdout } = await run('starter:check', 'city.osm.pbf');
        const line = stdout.split('\n').find((one) => one.startsWith(`${entry.providerId}: `));
        assert.deepEqual([status, line], [0, doubt && `${entry.providerId}: ${doubt}`]);
        if (!doubt) assert.match(stdout, /city.osm.pbf.* 1 .*1 \(100.0%\)/);
    });
}

test('starter:check has help, and names a file that it cannot read', async (t) => {
    const { run } = await operatorFolder(t);
    assert.match((await run('starter:check', '--help')).stdout, /OpenStreetMap extracts/);
    const { status, stderr } = await run('starter:check', 'absent.osm.pbf');
    assert.equal(status, 1);
    assert.match(stderr, /^absent.osm.pbf could not be read/);
});
