import KDBush from 'kdbush';
import { couldBeOpen, openSpans } from '../hours/spans.js';
import { zoneClock } from '../hours/zoneClock.js';
import { toPoint } from './sphere.js';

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
        this.categories = new Map(
            tables.categories.map(({ id, slots, index }) => [id, { slots, index: KDBush.from(index) }]),
        );
    }

    /** Calls `visit(slot, chordSquared)` for each served place of a category inside the circle. */
    visitWithin(circle, category, visit) {
        const { slots, index } = this.categories.get(category);
        for (const { west, south, east, north } of circle.boxes) {
            for (const id of index.range(west, south, east, north)) {
                const slot = slots[id];
                const chordSquared = this.chordSquaredTo(circle, slot);
                if (chordSquared <= circle.chordSquared && !this.hidden[slot]) visit(slot, chordSquared);
            }
        }
    }

    /** The set of served places of every category inside the circle. */
    slotsWithin(circle) {
        const slots = new Set();
        for (const category of this.categories.keys()) this.visitWithin(circle, category, (slot) => slots.add(slot));
        return slots;
    }

    chordSquaredTo({ x, y, z }, slot) {
        const { vectors } = this.tables;
        const [dx, dy, dz] = [vectors[3 * slot] - x, vectors[3 * slot + 1] - y, vectors[3 * slot + 2] - z];
        return dx * dx + dy * dy + dz * dz;
    }

    pointAt(slot) {
        const { vectors } = this.tables;
        return toPoint(vectors[3 * slot], vectors[3 * slot + 1], vectors[3 * slot + 2]);
    }

    /** The stored fields as an object. Requests never need one. */
    placeAt(slot) {
        const { jsonStarts } = this.tables;
        return JSON.parse(`${this.json.toString('utf8', jsonStarts[slot], jsonStarts[slot + 1])}}`);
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
