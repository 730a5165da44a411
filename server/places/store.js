// The places of one folder and the starter set, merged and corrected. A store blocks while it reads, so the backend keeps
// its own in another thread (storeThread.js). Commands use one directly.
import { EVERYWHERE, areaAround, enclose, widen } from './area.js';
import { survey } from './batch.js';
import { mergeCensuses } from './census.js';
import CorrectionSet from './CorrectionSet.js';
import { PlaceFolder, namesIn } from './folder.js';
import { groupByCell } from './grid.js';
import { idTableOf } from './idTable.js';
import { inOnlyOne } from './lists.js';
import { SAME_ID_RADIUS_M, findMerged, findSuccessor, mergeCell } from './merge.js';
import { scheduleOf } from './record.js';
import Region from './Region.js';
import { readStarterRecords } from './starter.js';

function starterRegion() {
    const groups = groupByCell(readStarterRecords());
    const { census, ...extent } = survey(groups);
    return new Region({
        header: { name: 'the starter set', ...extent },
        census,
        readIdTable: () => idTableOf(groups),
        readBlock: (index) => groups[index][1],
    });
}

const withHoursText = (record) => ({ ...record, hoursText: scheduleOf(record)?.lines ?? null });

export class Store {
    #directory;
    #folder;
    #corrections;
    #hasFolder = false;
    #starter = starterRegion();
    #regions = [];

    constructor(directory) {
        this.#directory = directory;
        this.#folder = new PlaceFolder(directory);
        this.#corrections = new CorrectionSet(directory);
    }

    /** Catches up with the folder. Resolves to an area that holds every place which has changed, or to null. */
    async refresh() {
        const names = namesIn(this.#directory);
        const corrections = await this.#corrections.update(names ?? []);
        this.#hasFolder = names !== null;
        this.#folder.update(names ?? []);

        const [before, after] = [this.#regions, [...this.#folder.regions, this.#starter]];
        this.#regions = after;
        if (before.length === 0) return EVERYWHERE;

        const area = enclose([
            ...inOnlyOne(before, after).map(({ header }) => header.area),
            ...corrections.map(({ place }) => areaAround(place, 0)),
        ]);
        return area && widen(area, SAME_ID_RADIUS_M);
    }

    /** The imported regions' headers, newest first, and what else the operator should know. */
    get summary() {
        return {
            hasFolder: this.#hasFolder,
            regions: this.#folder.regions.map(({ header }) => header),
            starterCount: this.#starter.header.count,
            badFiles: [...this.#folder.badFiles, ...this.#corrections.badFiles],
        };
    }

    /** Overlapping regions mostly hold the same places, so their counts are not added up. */
    census() {
        return mergeCensuses(
            [...this.#regions, this.#corrections].map(({ census }) => census),
            Math.max,
        );
    }

    /** The records that are served from a cell. */
    recordsIn(cell) {
        const records = mergeCell(cell, this.#regions).map(({ record }) => record);
        return this.#corrections.applyTo(cell, records, (place) => findSuccessor(place, this.#regions));
    }

    /** Every record that is served in the cells of a region, given by its header, or else everywhere. */
    *walk(header) {
        const { cells } = header
            ? this.#regions.find((region) => region.header.file === header.file).census
            : this.census();
        for (const cell of cells) yield* this.recordsIn(cell).map(withHoursText);
    }

    /** The record that answers to an id, as it is before corrections and with the name of its `region`, or null. */
    find(id) {
        const found = findMerged(id, this.#regions);
        return found ? { ...withHoursText(found.record), region: found.region.header.name } : null;
    }

    close() {
        this.#folder.close();
    }
}

/** `directory` may be missing or empty. */
export async function openStore(directory) {
    const store = new Store(directory);
    await store.refresh();
    return store;
}
