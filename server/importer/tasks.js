import { describeTiles } from './osm/describeTiles.js';
import { firstEntityIn, spansIn } from './osm/runs.js';
import { scanNodes, scanRelations, scanWays } from './osm/scan.js';
import { traceRelations, traceWays } from './osm/trace.js';
import { finishPlaces, linkBranches, mergeTiles } from './refine.js';
import { takeTapesBack } from './Tape.js';

// What the threads of an import can be asked to do, in the order that they do it.
const TASKS = {
    firstEntityIn,
    spansIn,
    scanRelations,
    scanWays,
    scanNodes,
    traceWays,
    traceRelations,
    describeTiles,
    mergeTiles,
    linkBranches,
    finishPlaces,
};

export default function runTask({ name, job }) {
    takeTapesBack();
    return TASKS[name](job);
}
