import { takeTapesBack } from './Tape.js';

// What the threads of an import can be asked to do, in the order that they do it. No thread does it all.
const MODULES = {
    firstEntityIn: './osm/runs.js',
    spansIn: './osm/runs.js',
    scanRelations: './osm/scan.js',
    scanWays: './osm/scan.js',
    scanNodes: './osm/scan.js',
    traceWays: './osm/trace.js',
    traceRelations: './osm/trace.js',
    describeTiles: './osm/describeTiles.js',
    answerQuestions: './osm/lookups.js',
    mergeTiles: './refine.js',
    linkBranches: './refine.js',
    finishPlaces: './refine.js',
};

/** Without a `job`, it only loads the task. */
export default async function runTask({ name, job }) {
    const { [name]: task } = await import(MODULES[name]);
    takeTapesBack();
    return job && task(job);
}
