// Puts the answers to scan.js's requests together: positions into ways, and ways into relations.
import { join } from 'node:path';
import { SpillWriter, eachRow, partitionOf, readSpill } from '../spill.js';
import { FeatureWriter } from './features.js';
import { ROLES } from './roles.js';
import { MEMBER } from './scan.js';

export function traceWays({ folder, part: run }) {
    const points = new Float64Array(2 * run.pointCount).fill(NaN);
    for (const { numbers } of readSpill(join(folder, 'positions'), { from: run.index })) {
        for (let at = 0; at < numbers.length; at += 3) {
            points[2 * numbers[at]] = numbers[at + 1];
            points[2 * numbers[at] + 1] = numbers[at + 2];
        }
    }

    const [features, members] = [new FeatureWriter(folder), new SpillWriter(folder, 'members')];
    eachRow(join(folder, 'ways', `${run.index}`), { from: 0 }, ([role, first, end, relationId, wayId], note) => {
        const line = points.subarray(2 * first, 2 * end);
        if (role === MEMBER) members.add(partitionOf(relationId), [relationId, wayId, line.length, ...line]);
        else features.addLines(ROLES[role], [line], true, note);
    });
    members.close();
    return { tiles: features.close() };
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
    const features = new FeatureWriter(folder);
    eachRow(join(folder, 'relations'), batch, ([id, role, outlineWayCount], note) => {
        const lines = [...(linesByRelation.get(id)?.values() ?? [])];
        features.addLines(ROLES[role], lines, lines.length === outlineWayCount, note);
    });
    return { tiles: features.close() };
}
