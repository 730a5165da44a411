// Reads the runs of an extract, wholes before their parts: relations request their ways, and ways their nodes.
import { join } from 'node:path';
import { addTo } from '../../addTo.js';
import { SpillWriter, partitionOf, readSpill } from '../spill.js';
import { FeatureWriter, noteFor } from './features.js';
import { NODE, RELATION, WAY } from './Group.js';
import NodeRequests from './NodeRequests.js';
import { eachGroup, request } from './runs.js';
import { shapeOfPoint } from './shape.js';
import { eachWithRole, tagAt } from './sieve.js';

const [OUTLINE_RELATIONS, SITE_RELATION] = [['multipolygon', 'boundary'], 'site'];
// Enough to tell where a lawn or a wood lies, and roughly how large it is.
const SKETCH_NODES = 6;

/** In place of a role, for a way that is traced as part of a relation. */
export const MEMBER = -1;

const needsOutline = (roles) => roles.some(({ form }) => form !== 'point');

/** As `eachGroup`, and gives the time of the latest edit when the job asks for that. */
function scan({ part, findsLatestEdit }, type, visit) {
    let editSeconds = 0;
    eachGroup(part, type, (group, isLatest) => {
        visit(group, isLatest);
        if (findsLatestEdit) editSeconds = Math.max(editSeconds, group.latestEditSeconds());
    });
    return editSeconds;
}

export function scanRelations(job) {
    const [relations, requests] = [
        new SpillWriter(job.folder, 'relations'),
        new SpillWriter(job.folder, 'wayRequests'),
    ];
    const editSeconds = scan(job, RELATION, (group, isLatest) =>
        eachWithRole(group, (at, roles, start) => {
            const type = tagAt(group, start, 'type');
            const isOutline = OUTLINE_RELATIONS.includes(type);
            if (!(isOutline || type === SITE_RELATION) || !isLatest(at)) return;
            const [id, wayIds] = [group.ids[at], new Set(group.partIdsAt(at))];
            for (const wayId of wayIds) request(requests, job.directory, [wayId, id, Number(needsOutline(roles))]);
            for (const role of roles) {
                relations.add(
                    partitionOf(id),
                    [id, role.index, isOutline ? wayIds.size : 0],
                    noteFor(role, group, at, start),
                );
            }
        }),
    );
    relations.close();
    requests.close();
    return { editSeconds };
}

function relationsByWayIn(folder, run) {
    const relationsByWay = new Map();
    for (const { numbers } of readSpill(join(folder, 'wayRequests'), { from: run.index })) {
        for (let at = 0; at < numbers.length; at += 3) {
            addTo(relationsByWay, numbers[at], { id: numbers[at + 1], isOutlined: numbers[at + 2] === 1 });
        }
    }
    return relationsByWay;
}

/** Gives each node of a wanted way a number, under which its position will come back. */
export function scanWays(job) {
    const { folder, part: run, directory } = job;
    const relationsByWay = relationsByWayIn(folder, run);
    const [ways, requests] = [new SpillWriter(folder, 'ways', `${run.index}`), new SpillWriter(folder, 'nodeRequests')];
    let pointCount = 0;

    function requestNodes(ids, isOutlined) {
        const [first, last] = [pointCount, ids.length - 1];
        const step = isOutlined ? 1 : Math.ceil(ids.length / SKETCH_NODES);
        for (let at = 0; at < last + step; at += step)
            request(requests, directory, [ids[Math.min(at, last)], run.index, pointCount++]);
        return first;
    }

    const editSeconds = scan(job, WAY, (group, isLatest) => {
        eachWithRole(group, (at, roles, start) => {
            if (!isLatest(at)) return;
            const first = requestNodes(group.partIdsAt(at), needsOutline(roles));
            for (const role of roles)
                ways.add(0, [role.index, first, pointCount, 0, 0], noteFor(role, group, at, start));
        });
        group.ids.forEach((wayId, at) => {
            const relations = relationsByWay.get(wayId);
            if (!relations || !isLatest(at)) return;
            const first = requestNodes(
                group.partIdsAt(at),
                relations.some(({ isOutlined }) => isOutlined),
            );
            for (const { id } of relations) ways.add(0, [MEMBER, first, pointCount, id, wayId], '');
        });
    });
    ways.close();
    requests.close();
    return { editSeconds, pointCount };
}

export function scanNodes(job) {
    const [features, requests] = [new FeatureWriter(job.folder), new NodeRequests(job.folder, job.part)];
    const editSeconds = scan(job, NODE, (group, isLatest) => {
        requests.answerFrom(group, isLatest);
        eachWithRole(group, (at, roles, start) => {
            if (!isLatest(at)) return;
            const shape = shapeOfPoint(group.latAt(at), group.lngAt(at));
            for (const role of roles) features.addShape(role, shape, noteFor(role, group, at, start));
        });
    });
    requests.close();
    return { editSeconds, tiles: features.close() };
}
