// Puts the answers to scan.js's requests together: positions into ways, and ways into relations.
import { join } from 'node:path';
import { SpillWriter, eachRow, readGroups } from '../spill.js';
import { FeatureWriter } from './features.js';
import { nextNote } from './notes.js';
import { ROLES } from './roles.js';
import { MEMBER, blankPoints } from './scan.js';

/** Where several runs were asked for a node, only one has it. */
function placePoints(points, row) {
    const { numbers } = row;
    for (let into = 2 * row.nextInteger(), at = row.skipPart(); at < row.position; at++, into++) {
        if (!Number.isNaN(numbers[at])) points[into] = numbers[at];
    }
}

export function traceWays({ folder, part: run }) {
    const points = blankPoints(run.pointCount);
    eachRow(join(folder, 'positions'), { from: run.index }, (row) => placePoints(points, row));

    const [features, members] = [new FeatureWriter(folder), new SpillWriter(folder, 'members')];
    eachRow(join(folder, 'ways', `${run.index}`), { from: 0 }, (row) => {
        const line = points.subarray(2 * row.nextInteger(), 2 * row.nextInteger());
        const role = row.nextInteger();
        if (role !== MEMBER) return features.addLines(ROLES[role], [line], true, nextNote(row, ROLES[role]));
        const relationId = row.next();
        members.rowUnder(relationId).push(row.next()).pushList(line);
    });
    members.flush();
    features.flush();
}

export function traceRelations({ folder, part: batch }) {
    const waysByRelation = readGroups(join(folder, 'members'), batch, (row) => [row.next(), row.nextList()]);
    const features = new FeatureWriter(folder);
    eachRow(join(folder, 'relations'), batch, (row) => {
        // Extracts joined end to end can each hold the same way.
        const lines = [...new Map(waysByRelation.get(row.next())).values()];
        const [outlineWayCount, role] = [row.next(), ROLES[row.nextInteger()]];
        features.addLines(role, lines, lines.length === outlineWayCount, nextNote(row, role));
    });
    features.flush();
}
