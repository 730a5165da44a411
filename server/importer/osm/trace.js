// Puts the answers to scan.js's requests together: positions into ways, and ways into relations.
import { join } from 'node:path';
import { SpillWriter, eachRow, partitionOf, readSpill } from '../spill.js';
import { borrowTape } from '../Tape.js';
import { FeatureWriter } from './features.js';
import { nextNote } from './notes.js';
import { ROLES } from './roles.js';
import { MEMBER } from './scan.js';

function placePoints(points, { numbers, length }) {
    for (let at = 0; at < length; at += 3) {
        points[2 * numbers[at]] = numbers[at + 1];
        points[2 * numbers[at] + 1] = numbers[at + 2];
    }
}

export function traceWays({ folder, part: run }) {
    const points = borrowTape()
        .reserve(2 * run.pointCount)
        .numbers.fill(NaN, 0, 2 * run.pointCount);
    placePoints(points, readSpill(join(folder, 'positions'), { from: run.index }));

    const [features, members] = [new FeatureWriter(folder), new SpillWriter(folder, 'members')];
    eachRow(join(folder, 'ways', `${run.index}`), { from: 0 }, (row) => {
        const line = points.subarray(2 * row.nextInteger(), 2 * row.nextInteger());
        const role = row.nextInteger();
        if (role !== MEMBER) return features.addLines(ROLES[role], [line], true, nextNote(row, ROLES[role]));
        const relationId = row.next();
        members.row(partitionOf(relationId)).push(relationId).push(row.next()).pushList(line);
    });
    members.flush();
    return { tiles: features.close() };
}

export function traceRelations({ folder, part: batch }) {
    const linesByRelation = new Map();
    eachRow(join(folder, 'members'), batch, (row) => {
        const [relationId, wayId] = [row.next(), row.next()];
        if (!linesByRelation.has(relationId)) linesByRelation.set(relationId, new Map());
        linesByRelation.get(relationId).set(wayId, row.nextList());
    });
    const features = new FeatureWriter(folder);
    eachRow(join(folder, 'relations'), batch, (row) => {
        const lines = [...(linesByRelation.get(row.next())?.values() ?? [])];
        const [outlineWayCount, role] = [row.next(), ROLES[row.nextInteger()]];
        features.addLines(role, lines, lines.length === outlineWayCount, nextNote(row, role));
    });
    return { tiles: features.close() };
}
