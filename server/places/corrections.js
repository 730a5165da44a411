// The operator's corrections. Each is a small JSON file beside the place files, which is added whole and never
// rewritten, so commands that run at once or are killed cannot spoil one another's.
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import * as v from 'valibot';
import { idsOf } from '../../rules/hiding.js';
import { KINDS } from '../../rules/kinds.js';
import { Instant, Place, Point } from '../../rules/shapes.js';
import { addTo } from '../addTo.js';
import { areaAround } from './area.js';
import { cellOf, forEachRun } from './grid.js';
import { isStarter } from './record.js';
import { areTwins, twinReachM } from './twins.js';

const EXTENSION = '.fix';
const VERSION = 1;

const Changes = v.object({
    /** It is not served. */
    hide: v.optional(v.literal(true)),
    /** Its opening hours, in standard spelling. */
    hours: v.optional(v.string()),
    /** Where it is. */
    point: v.optional(Point),
    /** The zone that goes with the corrected hours or point. */
    zone: v.optional(v.string()),
    /** The id of its kind. */
    kind: v.optional(v.picklist(Object.keys(KINDS))),
    /** What it is called. */
    name: v.optional(Place.entries.name),
});

const Correction = v.object({
    /** The format of this file. */
    version: v.literal(VERSION),
    /** The place as it was mapped: enough to know its twin, should the map give it another id. */
    place: v.pick(Place, ['providerId', 'formerIds', 'name', 'lat', 'lng', 'types', 'chain']),
    /** When it was made. A later correction overrules an earlier one. */
    madeAt: Instant,
    changes: Changes,
});

export const isCorrectionFile = (name) => name.endsWith(EXTENSION);

function parseCorrection(text) {
    const json = JSON.parse(text.trim());
    if (json?.version > VERSION)
        throw new Error(`It is in format ${json.version}, and this server reads format ${VERSION}.`);
    const { success, output, issues } = v.safeParse(Correction, json);
    if (!success) throw new Error(`Its ${v.getDotPath(issues[0]) ?? 'content'} is not valid.`);
    return output;
}

const oldestFirst = (a, b) => a.madeAt.localeCompare(b.madeAt) || a.file.localeCompare(b.file);

/** `all` of a folder's corrections, each with the name of its `file`, and the `badFiles` that cannot be read. */
export async function readCorrections(directory) {
    const [all, badFiles] = [[], []];
    for (const file of existsSync(directory) ? (await readdir(directory)).filter(isCorrectionFile) : []) {
        try {
            all.push({ ...parseCorrection(await readFile(join(directory, file), 'utf8')), file });
        } catch (error) {
            const reason = error instanceof SyntaxError ? 'It is damaged or cut short.' : error.message;
            // One that is gone has just been undone.
            if (error.code !== 'ENOENT') badFiles.push({ name: file, reason });
        }
    }
    return { all: all.sort(oldestFirst), badFiles };
}

/** Gives a function from a place to its corrections, oldest first: those made under any of its ids, or to its twin. */
export function indexCorrections(corrections) {
    const [byId, byCell] = [new Map(), new Map()];
    for (const correction of corrections) {
        const { place } = correction;
        for (const id of idsOf(place)) addTo(byId, id, correction);
        // A starter place is always there to hand its id to its twin.
        if (isStarter(place)) continue;
        forEachRun(areaAround(place, twinReachM(place)), (first, last) => {
            for (let cell = first; cell <= last; cell += 1) addTo(byCell, cell, correction);
        });
    }
    return (record) => {
        const ofTwins = byCell.get(cellOf(record))?.filter(({ place }) => areTwins(place, record)) ?? [];
        return [...new Set([...idsOf(record).flatMap((id) => byId.get(id) ?? []), ...ofTwins])].sort(oldestFirst);
    };
}

/** A place of another kind keeps its traits, but nothing else that its card would still lead with. */
function asKind({ types, priceLevel }, kind) {
    const traits = types.slice(1).filter((type) => !/^(cuisine|subject):/.test(type));
    const ownPrice = priceLevel === KINDS[types[0]]?.priceLevel ? null : priceLevel;
    const { categories, setting } = kind;
    return {
        types: [kind.id, ...traits],
        categories,
        setting,
        priceLevel: ownPrice ?? kind.priceLevel,
        knownFor: undefined,
    };
}

/** A place's record as it is to be served, or null when it is hidden. */
export function applyCorrections(record, corrections) {
    if (corrections.length === 0) return record;
    const { hide, hours, point, zone, kind, name } = Object.assign({}, ...corrections.map(({ changes }) => changes));
    if (hide) return null;
    return {
        ...record,
        ...point,
        ...(zone && { zone }),
        ...(hours && { hours, rawHours: undefined }),
        ...(kind && asKind(record, KINDS[kind])),
        ...(name && { name, nameEn: undefined }),
    };
}

/** `scratchDir` is on the same disk as `directory`, so that the file appears whole or not at all. */
export async function saveCorrection(directory, scratchDir, place, changes) {
    const correction = v.parse(Correction, {
        version: VERSION,
        place,
        madeAt: new Date().toISOString(),
        changes,
    });
    const file = randomUUID() + EXTENSION;
    await writeFile(join(scratchDir, file), `${JSON.stringify(correction, null, 4)}\n`, { flush: true });
    await rename(join(scratchDir, file), join(directory, file));
    return correction;
}

export const deleteCorrection = (directory, { file }) => rm(join(directory, file), { force: true });
