// The backend's store. Reading, merging and packing places happen here, so they never hold up a request or a group.
import { workerData } from 'piscina';
import { withLandmarks } from './landmarks.js';
import { packTile } from './packTile.js';
import { Store } from './store.js';

const store = new Store(workerData.directory);

export async function refresh() {
    const changedArea = await store.refresh();
    return { summary: store.summary, changedArea, census: changedArea && store.census() };
}

export default function readTile({ cell, year }) {
    return packTile(cell, withLandmarks(store.recordsIn(cell)), year);
}
