// Reads the runs of an extract, wholes before their parts: relations request their ways, and ways their nodes.
import { join } from 'node:path';
import { addTo } from '../../addTo.js';
import { SpillWriter } from '../spill.js';
import { borrowTape } from '../Tape.js';
import { FeatureWriter } from './features.js';
import { NODE, RELATION, WAY } from './Group.js';
import { noteFor, pushNote } from './notes.js';
import { RequestWriter, Requests } from './requests.js';
import { eachGroup } from './runs.js';
import { shapeOfPoint } from './shape.js';
import { eachWithRole, valueAt } from './sieve.js';

const [OUTLINE_RELATIONS, SITE_RELATION] = [['multipolygon', 'boundary'], 'site'];
// Enough to tell where a lawn or a wood lies, and roughly how large it is.
const SKETCH_NODES = 6;

/** In place of a role, for a way that is traced as part of a relation. */
export const MEMBER = -1;

/** Room for so many points, which are missing until they are filled in. */
export function blankPoints(count) {
    const { numbers } = borrowTape().reserve(2 * count);
    return numbers.fill(NaN, 0, 2 * count);
}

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
    const relations = new SpillWriter(job.folder, 'relations');
    const requests = new RequestWriter(join(job.folder, 'wayRequests'), job.directory);
    const editSeconds = scan(job, RELATION, (group, isLatest) =>
        eachWithRole(group, (at, roles, start) => {
            const type = group.block.string(valueAt(group, start, 'type'));
            const isOutline = OUTLINE_RELATIONS.includes(type);
            if (!(isOutline || type === SITE_RELATION) || !isLatest(at)) return;
            const [id, wayIds] = [group.ids[at], new Set(group.wayIdsAt(at))];
            const outlineWayCount = isOutline ? wayIds.size : 0;
            requests.add(id, Number(needsOutline(roles)), Float64Array.from(wayIds));
            for (const role of roles) {
                const row = relations.rowUnder(id).push(outlineWayCount).push(role.index);
                pushNote(row, role, noteFor(role, group, at, start));
            }
        }),
    );
    relations.flush();
    requests.flush();
    return { editSeconds };
}

/** Gives each node of a wanted way a number, under which its position will come back to `traceWays`. */
export function scanWays(job) {
    const { folder, part: run, directory } = job;
    const asked = new Requests(join(folder, 'wayRequests'), run);
    const ways = new SpillWriter(folder, 'ways', `${run.index}`);
    const requests = new RequestWriter(join(folder, 'nodeRequests'), directory);
    const nodeIds = borrowTape();

    function requestNodes({ numbers: ids, length }, isOutlined) {
        const first = nodeIds.length;
        const step = isOutlined ? 1 : Math.ceil(length / SKETCH_NODES);
        for (let at = 0; at < length - 1 + step; at += step) nodeIds.push(ids[Math.min(at, length - 1)]);
        return first;
    }

    const editSeconds = scan(job, WAY, (group, isLatest) => {
        eachWithRole(group, (at, roles, start) => {
            if (!isLatest(at)) return;
            const first = requestNodes(group.nodeIdsAt(at), needsOutline(roles));
            for (const role of roles) {
                const row = ways.row(0).push(first).push(nodeIds.length).push(role.index);
                pushNote(row, role, noteFor(role, group, at, start));
            }
        });
        const requestsByWay = new Map();
        asked.eachAmong(group.ids, (at, slot) => isLatest(at) && addTo(requestsByWay, at, asked.requestOf(slot)));
        for (const [at, list] of requestsByWay) {
            const isOutlined = list.some(({ detail }) => detail);
            const first = requestNodes(group.nodeIdsAt(at), isOutlined);
            for (const request of list) {
                ways.row(0).push(first).push(nodeIds.length).push(MEMBER).push(request.asker).push(group.ids[at]);
            }
        }
    });
    ways.flush();
    requests.add(run.index, 0, nodeIds.view());
    requests.flush();
    return { editSeconds, index: run.index, pointCount: nodeIds.length };
}

export function scanNodes(job) {
    const { folder, part: run } = job;
    const asked = new Requests(join(folder, 'nodeRequests'), run);
    const [features, positions] = [new FeatureWriter(folder), new SpillWriter(folder, 'positions')];
    const points = blankPoints(asked.length);
    const editSeconds = scan(job, NODE, (group, isLatest) => {
        asked.eachAmong(group.ids, (at, slot) => {
            if (!isLatest(at)) return;
            points[2 * slot] = group.lngAt(at);
            points[2 * slot + 1] = group.latAt(at);
        });
        eachWithRole(group, (at, roles, start) => {
            if (!isLatest(at)) return;
            const shape = shapeOfPoint(group.latAt(at), group.lngAt(at));
            for (const role of roles) features.addShape(role, shape, noteFor(role, group, at, start));
        });
    });
    asked.forEach(({ asker, before, from, to }) => {
        const row = positions.row(asker | 0);
        row.push(before).pushList(points.subarray(2 * from, 2 * to));
    });
    positions.flush();
    features.flush();
    return { editSeconds };
}
