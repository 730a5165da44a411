import KDBush from 'kdbush';
import { couldBeOpen, openSpans } from '../hours/spans.js';
import { zoneClock } from '../hours/zoneClock.js';
import { NEAR_SHARE } from './sample.js';
import { areWithin, toPoint } from './sphere.js';

/** One place's hours, as a window on its region's steps. */
class Schedule {
    constructor(region, slot) {
        this.region = region;
        this.slot = slot;
        this.steps = region.tables.steps;
        this.dates = region.tables.dates;
        this.start = region.tables.stepStarts[slot];
        this.end = region.tables.stepStarts[slot + 1];
    }

    get point() {
        return this.region.pointAt(this.slot);
    }
}

/** The places of one file. Each is known by its slot, and stays as bytes until it is sent. */
export default class Region {
    constructor(tables, json) {
        this.tables = tables;
        this.json = json;
        this.count = tables.zoneIds.length;
        this.hidden = new Uint8Array(this.count);
        this.slotsByKey = new Array(2 * tables.sortCount).fill(null);
        this.examples = new Array(tables.sortCount).fill(null);
        this.categories = new Map(
            tables.categories.map(({ id, slots, index }) => [id, { slots, index: KDBush.from(index) }]),
        );
    }

    /** The served places of a category in a circle, in one group for each sort's near ones and one for its far. */
    groupsWithin(circle, category) {
        if (!areWithin(this.tables.bounds, circle.centre, circle.radiusM)) return [];
        const groups = [];
        const { slots, index } = this.categories.get(category);
        const { hidden, slotsByKey } = this;
        const { sortIds } = this.tables;
        const nearSquared = circle.chordSquared * NEAR_SHARE ** 2;

        for (const { west, south, east, north } of circle.boxes) {
            const ids = index.range(west, south, east, north);
            for (let at = 0; at < ids.length; at += 1) {
                const slot = slots[ids[at]];
                const chordSquared = this.chordSquaredTo(circle, slot);
                if (chordSquared > circle.chordSquared || hidden[slot]) continue;
                const key = 2 * sortIds[slot] + (chordSquared <= nearSquared ? 1 : 0);
                if (slotsByKey[key]) slotsByKey[key].push(slot);
                else groups.push(this.#openGroup(key, slot));
            }
        }
        for (const { key } of groups) slotsByKey[key] = null;
        return groups;
    }

    #openGroup(key, slot) {
        const sortId = this.tables.sortIds[slot];
        if (!this.examples[sortId]) {
            const { notable, setting } = this.placeAt(slot);
            this.examples[sortId] = { notable, setting };
        }
        this.slotsByKey[key] = [slot];
        return { key, source: this, slots: this.slotsByKey[key], example: this.examples[sortId] };
    }

    /** The set of served places of every category in a circle. */
    slotsWithin(circle) {
        const groups = [...this.categories.keys()].flatMap((category) => this.groupsWithin(circle, category));
        return new Set(groups.flatMap(({ slots }) => slots));
    }

    chordSquaredTo({ x, y, z }, slot) {
        const { vectors } = this.tables;
        const dx = vectors[3 * slot] - x;
        const dy = vectors[3 * slot + 1] - y;
        const dz = vectors[3 * slot + 2] - z;
        return dx * dx + dy * dy + dz * dz;
    }

    pointAt(slot) {
        const { vectors } = this.tables;
        return toPoint(vectors[3 * slot], vectors[3 * slot + 1], vectors[3 * slot + 2]);
    }

    /** A view of the place's JSON, which lacks its closing brace. */
    jsonAt(slot) {
        const { jsonStarts } = this.tables;
        return this.json.subarray(jsonStarts[slot], jsonStarts[slot + 1]);
    }

    /** The stored fields as an object. Requests never need one. */
    placeAt(slot) {
        return JSON.parse(`${this.jsonAt(slot).toString()}}`);
    }

    *walk(category) {
        for (const slot of this.categories.get(category).slots) if (!this.hidden[slot]) yield this.placeAt(slot);
    }

    hide(slot) {
        this.hidden[slot] = 1;
    }

    chainAt(slot) {
        return this.tables.chains[this.tables.chainIds[slot]];
    }

    hasHours(slot) {
        return this.tables.stepStarts[slot] < this.tables.stepStarts[slot + 1];
    }

    clockAt(slot, nowMs) {
        return zoneClock(this.tables.zones[this.tables.zoneIds[slot]], nowMs);
    }

    couldBeOpen(slot, nowMs) {
        return !this.hasHours(slot) || couldBeOpen(new Schedule(this, slot), this.clockAt(slot, nowMs));
    }

    openSpansAt(slot, nowMs) {
        return this.hasHours(slot) ? openSpans(new Schedule(this, slot), this.clockAt(slot, nowMs)) : null;
    }
}
