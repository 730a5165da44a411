import { statSync } from 'node:fs';
import { join } from 'node:path';
import { censusOf } from './census.js';
import { applyCorrections, indexCorrections, isCorrectionFile, readCorrections } from './corrections.js';
import { stampOf } from './folder.js';
import { cellOf, groupByCell } from './grid.js';
import { inOnlyOne } from './lists.js';

/** The corrections of one folder, held for serving. */
export default class CorrectionSet {
    #directory;
    #stamp = '';
    #read = { all: [], badFiles: [] };
    #correctionsOf = () => [];
    #movesInto = new Map();

    constructor(directory) {
        this.#directory = directory;
    }

    /** Given all the names in the folder, resolves to the corrections that have been made or undone. */
    async update(names) {
        // A correction is never rewritten, but one that could not be read may have been in the middle of a copy.
        const badStamps = this.badFiles.map(({ name }) =>
            stampOf(statSync(join(this.#directory, name), { throwIfNoEntry: false })),
        );
        const stamp = [...names.filter(isCorrectionFile), ...badStamps].join('/');
        if (stamp === this.#stamp) return [];

        const before = this.#read.all;
        this.#read = await readCorrections(this.#directory);
        this.#stamp = stamp;
        this.#correctionsOf = indexCorrections(this.#read.all);
        const moves = this.#read.all.flatMap(({ place, changes }) =>
            changes.point ? { ...changes.point, place } : [],
        );
        this.#movesInto = new Map(groupByCell(moves));
        return inOnlyOne(before, this.#read.all, ({ file }) => file);
    }

    get badFiles() {
        return this.#read.badFiles;
    }

    /** The cells that places have been moved into, which may hold no others. */
    get census() {
        return censusOf([...this.#movesInto]);
    }

    /** What a cell serves once its `records` are corrected. `find(place)` gives the record of one that moves in. */
    applyTo(cell, records, find) {
        const served = new Map();
        const serveIfHere = (record, wasHere) => {
            const corrected = applyCorrections(record, this.#correctionsOf(record));
            if (!corrected) return;
            const hasMoved = corrected.lat !== record.lat || corrected.lng !== record.lng;
            if (hasMoved ? cellOf(corrected) === cell : wasHere) served.set(record.providerId, corrected);
        };

        const arrivals = (this.#movesInto.get(cell) ?? []).flatMap(({ place }) => find(place) ?? []);
        for (const record of records) serveIfHere(record, true);
        for (const record of arrivals) serveIfHere(record, false);
        return [...served.values()];
    }
}
