import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { PLACE_FILE_EXTENSION, openPlaceFile } from './placeFile.js';

const descending = (a, b) => Number((a ?? '') < (b ?? '')) - Number((a ?? '') > (b ?? ''));

/** By what the files hold and never by their times, so that a copy of the folder serves the same places. */
function newestFirst({ header: a }, { header: b }) {
    return descending(a.dataDate, b.dataDate) || descending(a.importedAt, b.importedAt) || descending(b.file, a.file);
}

/** The names in a folder, or null when there is no such folder. */
export function namesIn(directory) {
    try {
        return readdirSync(directory);
    } catch (error) {
        if (error.code === 'ENOENT') return null;
        throw error;
    }
}

/** It differs once a file has been written to or replaced. */
export const stampOf = (stats) => stats && `${stats.ino} ${stats.size} ${stats.ctimeMs}`;

/** `{ stamp, region }` or `{ stamp, fault }`. An unchanged file keeps the entry that it had. */
function examine(path, known) {
    let stamp;
    try {
        const stats = statSync(path);
        stamp = stampOf(stats);
        if (stamp === known?.stamp) return known;
        return stats.isFile() ? { stamp, region: openPlaceFile(path) } : { stamp, fault: 'It is not a file.' };
    } catch (error) {
        // What the system refuses, unlike what a file holds, may come right by itself.
        return { stamp: error.code ? null : stamp, fault: error.message };
    }
}

/** The place files of one folder, held open. */
export class PlaceFolder {
    #directory;
    #entries = new Map();

    constructor(directory) {
        this.#directory = directory;
    }

    /** Opens the files that are new or changed, given all the names in the folder, and closes those that are gone. */
    update(names) {
        const before = this.#entries;
        const files = names.filter((name) => name.endsWith(PLACE_FILE_EXTENSION));
        this.#entries = new Map(files.map((name) => [name, examine(join(this.#directory, name), before.get(name))]));
        for (const [name, entry] of before) if (this.#entries.get(name) !== entry) entry.region?.close();
    }

    get regions() {
        return [...this.#entries.values()].flatMap(({ region }) => region ?? []).sort(newestFirst);
    }

    get badFiles() {
        return [...this.#entries]
            .map(([name, { region, fault }]) => ({ name, reason: fault ?? region.fault }))
            .filter(({ reason }) => reason);
    }

    close() {
        this.update([]);
    }
}

/** The header of each region in a folder, newest first, and the files that cannot be read. */
export function listRegions(directory) {
    const folder = new PlaceFolder(directory);
    folder.update(namesIn(directory) ?? []);
    const { regions, badFiles } = folder;
    folder.close();
    return { regions: regions.map(({ header }) => header), badFiles };
}
