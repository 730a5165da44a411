// The backend's store. Reading, merging and packing places happen here, so they never hold up a request or a group.
import { workerData } from 'piscina';
import { canBeDate } from '../../rules/romance.js';
import { withLandmarks } from './landmarks.js';
import { packTile } from './packTile.js';
import { Store } from './store.js';

const store = new Store(workerData.directory);

export async function refresh() {
    const changedArea = await store.refresh();
    return { summary: store.summary, changedArea, census: changedArea && store.census() };
}

const withDateNight = (record) =>
    canBeDate(record) ? { ...record, categories: [...record.categories, 'date_night'] } : record;

export default function readTile({ cell, year }) {
    return packTile(cell, withLandmarks(store.recordsIn(cell)).map(withDateNight), year);
}
