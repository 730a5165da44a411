// Reads the runs of an extract, wholes before their parts: relations request their ways, and ways their nodes.
import { join } from 'node:path';
import { addTo } from '../addTo.js';
import { partitionOf, readSpill, writeSpill } from '../spill.js';
import { NODE, RELATION, TYPE_NAMES, WAY } from './dataBlock.js';
import { writeFeatures } from './features.js';
import { indexNodes } from './nodeIndex.js';
import { ROLE_KEYS, rolesOf } from './roles.js';
import { groupsOf, request } from './runs.js';
import { shapeOfPoint } from './shape.js';

const [OUTLINE_RELATIONS, SITE_RELATION] = [['multipolygon', 'boundary'], 'site'];
// Enough to tell where a lawn or a wood lies, and roughly how large it is.
const SKETCH_NODES = 6;

/** In place of a role, for a way that is traced as part of a relation. */
export const MEMBER = -1;

/** Calls `visit(group)` for each group of one type. Gives the time of their latest edit, when the job asks for that. */
function scan({ part, findsLatestEdit }, type, visit) {
    let editSeconds = 0;
    for (const group of groupsOf(part, type, ROLE_KEYS)) {
        visit(group);
        for (let at = 0; findsLatestEdit && at < group.ids.length; at++) {
            editSeconds = Math.max(editSeconds, group.editSecondsAt(at));
        }
    }
    return { editSeconds };
}

/** As much of an entity as its role needs, as a line of JSON. */
function noteFor(role, group, at, tags) {
    if (role.keeps === 'name') return JSON.stringify(tags.name);
    if (role.keeps !== 'tags') return '';
    return JSON.stringify({
        type: TYPE_NAMES[group.type],
        id: group.ids[at],
        editSeconds: group.editSecondsAt(at),
        tags,
    });
}

export function scanRelations(job) {
    const keepWanted = (addRelation, addRequest) => (group) =>
        group.eachWanted((at, tags) => {
            const isOutline = OUTLINE_RELATIONS.includes(tags.type);
            const roles = (isOutline || tags.type === SITE_RELATION) && group.isLatest(at) ? rolesOf(tags) : [];
            if (roles.length === 0) return;
            const [id, wayIds] = [group.ids[at], new Set(group.partIdsAt(at))];
            for (const wayId of wayIds) request(addRequest, job.directory, [wayId, id]);
            for (const role of roles) {
                addRelation(
                    partitionOf(id),
                    [id, role.index, isOutline ? wayIds.size : 0],
                    noteFor(role, group, at, tags),
                );
            }
        });
    return writeSpill(join(job.folder, 'relations'), (addRelation) =>
        writeSpill(join(job.folder, 'wayRequests'), (addRequest) =>
            scan(job, RELATION, keepWanted(addRelation, addRequest)),
        ),
    );
}

/** Gives each node of a wanted way a slot, in which its position will come back. */
export function scanWays(job) {
    const { folder, part: run, directory } = job;
    const relationsByWay = new Map();
    for (const { numbers } of readSpill(join(folder, 'wayRequests'), { from: run.index })) {
        for (let at = 0; at < numbers.length; at += 2) addTo(relationsByWay, numbers[at], numbers[at + 1]);
    }

    let slot = 0;
    const keepWanted = (addWay, addRequest) => (group) => {
        function requestNodes(at, isSketched) {
            const [first, ids] = [slot, group.partIdsAt(at)];
            const step = isSketched ? Math.ceil(ids.length / SKETCH_NODES) : 1;
            for (let node = 0; node < ids.length; node += step)
                request(addRequest, directory, [ids[node], run.index, slot++]);
            return first;
        }
        group.eachWanted((at, tags) => {
            const roles = group.isLatest(at) ? rolesOf(tags) : [];
            if (roles.length === 0) return;
            const first = requestNodes(
                at,
                roles.every(({ form }) => form === 'point'),
            );
            for (const role of roles) addWay(0, [role.index, first, slot, 0, 0], noteFor(role, group, at, tags));
        });
        group.ids.forEach((id, at) => {
            if (!relationsByWay.has(id) || !group.isLatest(at)) return;
            const first = requestNodes(at, false);
            for (const relationId of relationsByWay.get(id)) addWay(0, [MEMBER, first, slot, relationId, id], '');
        });
    };
    return writeSpill(join(folder, 'ways', `${run.index}`), (addWay) =>
        writeSpill(join(folder, 'nodeRequests'), (addRequest) => scan(job, WAY, keepWanted(addWay, addRequest))),
    );
}

export function scanNodes(job) {
    const { folder, part: run } = job;
    const groups = [];
    const found = writeFeatures(folder, (addFeature) =>
        scan(job, NODE, (group) => {
            const { ids, lats, lngs } = group;
            groups.push({ ids, lats, lngs });
            group.eachWanted((at, tags) => {
                for (const role of group.isLatest(at) ? rolesOf(tags) : []) {
                    addFeature(role, shapeOfPoint(lats[at], lngs[at]), noteFor(role, group, at, tags));
                }
            });
        }),
    );

    const { find, lats, lngs } = indexNodes(groups.reverse());
    writeSpill(join(folder, 'positions'), (add) => {
        for (const { numbers } of readSpill(join(folder, 'nodeRequests'), { from: run.index })) {
            for (let at = 0; at < numbers.length; at += 3) {
                const node = find(numbers[at]);
                if (node >= 0) add(numbers[at + 1], [numbers[at + 2], lngs[node], lats[node]]);
            }
        }
    });
    return found;
}
