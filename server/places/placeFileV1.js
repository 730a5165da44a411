// Version 1 of the place file: tables in V8's serialisation with a row for each place, and then every place's JSON
// without its closing brace. It has no header, and keeps hours only in their compiled form.
import { Deserializer } from 'node:v8';
import { RADIANS } from '../../rules/geo.js';
import { DATES, STEP_SIZE } from '../hours/steps.js';
import { survey } from './batch.js';
import { groupByCell } from './grid.js';
import { idTableOf } from './idTable.js';

function unpack(bytes) {
    const deserializer = new Deserializer(bytes);
    deserializer.readHeader();
    return deserializer.readValue();
}

/** What the tables say of each place, which is enough to survey them without parsing any. */
function outlinesOf({ vectors, idHashes, chains, chainIds, categories }) {
    const outlines = Array.from(idHashes, (idHash, row) => {
        const [x, y, z] = [vectors[3 * row], vectors[3 * row + 1], vectors[3 * row + 2]];
        const [lat, lng] = [Math.atan2(z, Math.hypot(x, y)) / RADIANS, Math.atan2(y, x) / RADIANS];
        return { row, idHash, lat, lng, chain: chains[chainIds[row]], categories: [] };
    });
    for (const { id, slots: rows } of categories) for (const row of rows) outlines[row].categories.push(id);
    return outlines;
}

/** The file has one list of dates for all its steps, where a schedule has its own. */
function scheduleAt(tables, row, lines) {
    const steps = tables.steps.slice(tables.stepStarts[row], tables.stepStarts[row + 1]);
    const dates = [''];
    for (let at = DATES; at < steps.length; at += STEP_SIZE) {
        if (steps[at] > 0) steps[at] = dates.push(tables.dates[steps[at]]) - 1;
    }
    return steps.length > 0 ? { steps, start: 0, end: steps.length, dates, lines } : null;
}

export function readVersion1(name, body, tablesSize) {
    const tables = unpack(body.subarray(0, tablesSize));
    const { jsonStarts, zones, zoneIds } = tables;
    const json = body.subarray(tablesSize);

    function recordOf({ row, categories }) {
        const { id, hoursText, ...fields } = JSON.parse(
            `${json.toString('utf8', jsonStarts[row], jsonStarts[row + 1])}}`,
        );
        return { ...fields, categories, zone: zones[zoneIds[row]], schedule: scheduleAt(tables, row, hoursText) };
    }

    const groups = groupByCell(outlinesOf(tables));
    const { census, area, count } = survey(groups);
    return {
        header: { name, area, dataDate: null, importedAt: null, source: null, validators: null, count },
        census,
        readIdTable: () => idTableOf(groups, ({ idHash }) => [idHash]),
        readBlock: (index) => groups[index][1].map(recordOf),
    };
}
