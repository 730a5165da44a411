// Puts the answers to scan.js's requests together: positions into ways, and ways into relations.
import { join } from 'node:path';
import { eachRow, partitionOf, readSpill, writeSpill } from '../spill.js';
import { writeFeatures } from './features.js';
import { ROLES } from './roles.js';
import { MEMBER } from './scan.js';
import { shapeOf } from './shape.js';

export function traceWays({ folder, part: run }) {
    const eachWay = (visit) => eachRow(join(folder, 'ways', `${run.index}`), { from: 0 }, visit);
    let slotCount = 0;
    eachWay((row) => (slotCount = Math.max(slotCount, row[2])));
    const points = new Float64Array(2 * slotCount).fill(NaN);
    for (const { numbers } of readSpill(join(folder, 'positions'), { from: run.index })) {
        for (let at = 0; at < numbers.length; at += 3) {
            points[2 * numbers[at]] = numbers[at + 1];
            points[2 * numbers[at] + 1] = numbers[at + 2];
        }
    }

    const trace = (addFeature, addMember) =>
        eachWay(([role, first, end, relationId, wayId], note) => {
            const line = points.subarray(2 * first, 2 * end);
            if (role !== MEMBER) return addFeature(ROLES[role], shapeOf([line], true), note);
            addMember(partitionOf(relationId), [relationId, wayId, line.length, ...line]);
        });
    return writeFeatures(folder, (addFeature) =>
        writeSpill(join(folder, 'members'), (addMember) => trace(addFeature, addMember)),
    );
}

export function traceRelations({ folder, part: batch }) {
    const linesByRelation = new Map();
    for (const { numbers } of readSpill(join(folder, 'members'), batch)) {
        for (let at = 0; at < numbers.length;) {
            const [relationId, wayId, length] = numbers.subarray(at, (at += 3));
            if (!linesByRelation.has(relationId)) linesByRelation.set(relationId, new Map());
            linesByRelation.get(relationId).set(wayId, numbers.subarray(at, (at += length)));
        }
    }
    return writeFeatures(folder, (addFeature) =>
        eachRow(join(folder, 'relations'), batch, ([id, role, outlineWayCount], note) => {
            const lines = [...(linesByRelation.get(id)?.values() ?? [])];
            addFeature(ROLES[role], shapeOf(lines, lines.length === outlineWayCount), note);
        }),
    );
}
