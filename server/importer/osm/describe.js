import { createHash } from 'node:crypto';
import { KINDS } from '../../../rules/kinds.js';
import { splitNames } from '../../places/twins.js';
import { newRecord } from '../Draft.js';
import Clues from './Clues.js';
import { DETAILS, LATER_DETAILS, addAnswer, questionOn } from './details.js';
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

const isOpen = ({ record }) => !record.isClosed;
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
function candidateOf({ feature, surroundings }, { thisYear }) {
    const tags = feature.readTags();
    const updatedYear = updatedYearOf(tags, feature.entity.editSeconds, thisYear);
    if (!tags.name?.trim()) tags.name = nameOf(tags);
    const clues = new Clues(tags, feature, surroundings);
    return {
        feature,
        surroundings,
        tags,
        clues,
        updatedYear,
        kind: undefined,
        gateHours: undefined,
        town: undefined,
        names: undefined,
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
function formerPlaceOf(candidate) {
    const tags = formerTags(candidate.tags);
    const kind = tags && KIND_TABLE.first(tags, new Clues(tags, candidate.feature, candidate.surroundings));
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

function takeAnswer(place, answer) {
    if (answer) addAnswer(place, answer);
    else place.record = closureOf(place.record);
}

function addEach(details, places, context) {
    for (const addDetail of details) for (const place of places) addDetail(place, context);
}

/**
 * Resolves to the `record` and `names` of some features, each given with its surroundings: places, and closures for
 * those that are gone, private or for adults only. What was never worth dealing has none. All of them take each step
 * together, which is a quarter faster than one after another, since the code of one step fits the processor's caches.
 */
export async function describe(spots, context) {
    const candidates = spots.map((spot) => candidateOf(spot, context));
    for (const each of candidates) each.kind = KIND_TABLE.first(each.tags, each.clues);
    for (const each of candidates) each.record = each.kind ? identify(each) : formerPlaceOf(each);
    const kept = candidates.filter(({ kind, record, tags, clues }) =>
        kind ? record.name && !isLeftOut(tags, clues) : record,
    );
    for (const each of kept) if (each.kind) admit(each, context);

    const admitted = kept.filter(isOpen);
    const asking = context.ask(admitted.map(questionOn));
    addEach(DETAILS, admitted, context);
    (await asking).forEach((answer, at) => takeAnswer(admitted[at], answer));
    for (const each of kept) each.names = splitNames(each.record);
    addEach(LATER_DETAILS, admitted.filter(isOpen), context);
    return kept;
}
