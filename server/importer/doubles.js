import { areTwins, twinReachM } from '../places/twins.js';
import { indexPoints } from './nearby.js';

const SAME_SPOT_M = 50;
const SHARED_FACTS = ['nameEn', 'notable', 'chain', 'hours', 'website', 'phone'];

const hasStreet = ({ address, town }) => address !== `Near ${town}`;
const richness = (record) =>
    SHARED_FACTS.filter((fact) => record[fact]).length + record.types.length + hasStreet(record);

// Two mappers can name one zoo quite differently and still link it to the same article.
const shareArticle = (a, b) => a.article && a.article === b.article && a.types[0] === b.types[0] && !a.chain;

function absorb(kept, double) {
    for (const fact of SHARED_FACTS) kept[fact] ??= double[fact];
    if (!hasStreet(kept) && hasStreet(double)) kept.address = double.address;
    if (kept.types[0] === double.types[0]) kept.types = [...new Set([...kept.types, ...double.types])];
}

/** One record for each real place: the best described, which takes over the facts that only its doubles have. */
export function mergeDoubles(records) {
    const ranked = records.toSorted((a, b) => richness(b) - richness(a));
    const around = indexPoints(ranked);
    const absorbed = new Set();
    return ranked.filter((record, rank) => {
        if (absorbed.has(rank)) return false;
        for (const other of around(record, twinReachM(record))) {
            if (other <= rank || absorbed.has(other)) continue;
            if (!shareArticle(record, ranked[other]) && !areTwins(record, ranked[other])) continue;
            absorb(record, ranked[other]);
            absorbed.add(other);
        }
        return true;
    });
}

/** A place mapped twice is often marked closed or private only once. */
export function withoutDoublesOf(barred, records) {
    const around = indexPoints(barred);
    return records.filter((record) => !around(record, SAME_SPOT_M).some((index) => areTwins(record, barred[index])));
}
