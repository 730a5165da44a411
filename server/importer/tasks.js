// What the threads of an import can be asked to do, in the order that they do it.
export { firstEntityIn, spansIn } from './osm/runs.js';
export { scanNodes, scanRelations, scanWays } from './osm/scan.js';
export { traceRelations, traceWays } from './osm/trace.js';
export { describeTiles } from './osm/describeTiles.js';
export { finishPlaces, linkBranches, mergeTiles } from './refine.js';
