import { createHash } from 'node:crypto';
import { KINDS } from '../../../rules/kinds.js';
import { newRecord } from '../records.js';
import Clues from './Clues.js';
import { DETAILS, questionOn } from './details.js';
import { updatedYearOf } from './facts.js';
import { behindGates } from './gates.js';
import { TYPE_NAMES } from './Group.js';
import { FOR_ADULTS, KIND_SELECTORS, LEFT_OUT } from './kindSelectors.js';
import { formerTags, isVacant } from './lifecycle.js';
import { latinNameOf, nameOf } from './names.js';
import { Table, matcherFor } from './selectors.js';
import { isShut, withoutNotice } from './shut.js';

const UNITS_PER_DEGREE = 1e6;
const HASH_BYTES = 6;

const KIND_TABLE = new Table(Object.entries(KIND_SELECTORS));
const isLeftOut = matcherFor(LEFT_OUT);
const isForAdults = matcherFor(FOR_ADULTS);

const rounded = (degrees) => Math.round(degrees * UNITS_PER_DEGREE) / UNITS_PER_DEGREE;

/**
 * Every hand-drawn file counts down from -1, and again each time it is saved. A name and a spot tell its places apart.
 */
function providerIdOf({ type, id }, { name, lat, lng }) {
    const number =
        id > 0 ? id : -createHash('sha256').update(`${name} ${lat} ${lng}`).digest().readUIntBE(0, HASH_BYTES);
    return `osm:${TYPE_NAMES[type]}/${number}`;
}

/** A feature that may be a place, with room for what each step learns of it. */
function candidateOf(feature, { surroundings, thisYear }) {
    const tags = feature.readTags();
    const updatedYear = updatedYearOf(tags, feature.entity.editSeconds, thisYear);
    if (!tags.name?.trim()) tags.name = nameOf(tags);
    const clues = new Clues(tags, feature, surroundings);
    return {
        feature,
        tags,
        clues,
        updatedYear,
        kind: undefined,
        gateHours: undefined,
        town: undefined,
        record: undefined,
    };
}

/** What places and closures both have. */
function identify({ feature, tags, kind, updatedYear }) {
    const record = newRecord();
    record.name = nameOf(tags);
    record.nameEn = record.name && latinNameOf(record.name, tags);
    record.lat = rounded(feature.lat);
    record.lng = rounded(feature.lng);
    record.providerId = providerIdOf(feature.entity, record);
    record.types = kind ? [kind] : [];
    record.updatedYear = updatedYear;
    return record;
}

/** The closure for a candidate of no kind, if it once had one. */
function formerPlaceOf(candidate, { surroundings }) {
    const tags = formerTags(candidate.tags);
    const kind = tags && KIND_TABLE.first(tags, new Clues(tags, candidate.feature, surroundings));
    if (!kind && !isVacant(candidate.tags)) return undefined;
    return Object.assign(identify({ ...candidate, tags, kind }), { isClosed: true });
}

/** The closure for a place that a player could not get into. */
function closureOf({ providerId, name, nameEn, lat, lng, types: [kind], updatedYear }) {
    const fields = { providerId, name: withoutNotice(name), nameEn, lat, lng, types: [kind], updatedYear };
    return Object.assign(newRecord(), fields, { isClosed: true });
}

function admit(place, { today }) {
    const { tags, clues, kind, record } = place;
    if (isForAdults(tags, clues) || isShut(tags, today)) place.record = closureOf(record);
    else Object.assign(place, behindGates(tags, KINDS[kind], clues.areas));
}

function answered(record, answer) {
    if (!answer) return closureOf(record);
    if (answer.chain?.isWorldwide) record.types.push('world_chain');
    answer.chain &&= answer.chain.key;
    return Object.assign(record, answer);
}

async function withAnswers(records, asking) {
    const answers = (await asking).reverse();
    return records.map((record) => (record.isClosed ? record : answered(record, answers.pop())));
}

/**
 * Resolves to the records of some features: places, and closures for those that are gone, private or for adults only.
 * What was never worth dealing has none. All of them take each step together, which is a quarter faster than one after
 * another, since the code of one step fits the processor's caches.
 */
export function describe(features, context) {
    const candidates = features.map((feature) => candidateOf(feature, context));
    for (const each of candidates) each.kind = KIND_TABLE.first(each.tags, each.clues);
    for (const each of candidates) each.record = each.kind ? identify(each) : formerPlaceOf(each, context);
    const kept = candidates.filter(({ kind, record, tags, clues }) =>
        kind ? record.name && !isLeftOut(tags, clues) : record,
    );
    for (const each of kept) if (each.kind) admit(each, context);
    const open = kept.filter(({ record }) => !record.isClosed);
    for (const addDetail of DETAILS) for (const place of open) addDetail(place, context);
    const asking = context.ask(open.map((place) => questionOn(place, context)));
    return withAnswers(
        kept.map(({ record }) => record),
        asking,
    );
}
