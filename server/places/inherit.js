import { kindOf } from '../../rules/kinds.js';
import { FORMER_IDS_MAX } from '../../rules/shapes.js';
import { idsOf } from './idTable.js';
import { RECORD_FIELDS, isStarter } from './record.js';

const union = (...lists) => [...new Set(lists.flat())];
const hasStreet = ({ address }) => !address.startsWith('Near ');

/** A value that differs from its kind's was given on purpose, so it beats one that only follows from a kind. */
function statedValue(field, records) {
    const stated = records.find((record) => (record[field] ?? null) !== kindOf(record)[field]);
    return (stated ?? records.find((record) => record[field] != null))?.[field];
}

/** The starter set was chosen and described with care, so its twin keeps whatever the map does not say. */
function withStarterFacts(twin, starter) {
    return {
        ...twin,
        ...Object.fromEntries(RECORD_FIELDS.map((field) => [field, twin[field] ?? starter[field]])),
        address: hasStreet(twin) || !hasStreet(starter) ? twin.address : starter.address,
        categories: union(twin.categories, starter.categories),
        types: union(twin.types[0], starter.types.slice(1), twin.types.slice(1)),
        setting: statedValue('setting', [starter, twin]),
        priceLevel: statedValue('priceLevel', [starter, twin]),
    };
}

/** `heir`, once it is served in place of an older record of the same place. */
export function inherit(heir, former) {
    const formerIds = union(idsOf(heir), idsOf(former)).slice(1).slice(-FORMER_IDS_MAX);
    if (formerIds.length === 0) return heir;
    return { ...(isStarter(former) ? withStarterFacts(heir, former) : heir), formerIds };
}
