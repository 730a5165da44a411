import { createHash } from 'node:crypto';
import { KINDS } from '../../../rules/kinds.js';
import { readHours } from '../../hours/read.js';
import { zoneOf } from '../../hours/zones.js';
import { declareChain } from '../chains.js';
import { addressOf } from './address.js';
import Clues from './Clues.js';
import { phoneOf, websiteOf } from './contact.js';
import { addFigures, traitsOf, updatedYearOf } from './facts.js';
import { tagsOf } from './features.js';
import { behindGates, isFree } from './gates.js';
import { FOR_ADULTS, KIND_SELECTORS, LEFT_OUT, SETTING_SELECTORS } from './kindSelectors.js';
import { formerTags, isVacant } from './lifecycle.js';
import { latinNameOf, nameOf, oneLine } from './names.js';
import { Table, matcherFor } from './selectors.js';
import { isShut, withoutNotice } from './shut.js';

const UNITS_PER_DEGREE = 1e6;
const HASH_BYTES = 6;

const [KIND_TABLE, SETTING_TABLE] = [KIND_SELECTORS, SETTING_SELECTORS].map((rows) => new Table(Object.entries(rows)));
const isLeftOut = matcherFor(LEFT_OUT);
const isForAdults = matcherFor(FOR_ADULTS);

const rounded = (degrees) => Math.round(degrees * UNITS_PER_DEGREE) / UNITS_PER_DEGREE;

/**
 * Every hand-drawn file counts down from -1, and again each time it is saved. A name and a spot tell its places apart.
 */
function providerIdOf({ type, id }, { name, lat, lng }) {
    const number =
        id > 0 ? id : -createHash('sha256').update(`${name} ${lat} ${lng}`).digest().readUIntBE(0, HASH_BYTES);
    return `osm:${type}/${number}`;
}

function priceLevelOf(tags, kind, types) {
    // On a bar or a market, "fee=no" is about the door and not the bill.
    if (isFree(tags) && !tags.shop && !kind.isVenue) return 0;
    return types.includes('ticketed') ? null : kind.priceLevel;
}

/** What places and closures both have. */
function identify(entity, tags, kind, shape, updatedYear) {
    const [name, lat, lng] = [nameOf(tags), rounded(shape.lat), rounded(shape.lng)];
    return {
        providerId: providerIdOf(entity, { name, lat, lng }),
        name,
        nameEn: name && latinNameOf(name, tags),
        lat,
        lng,
        types: kind ? [kind] : [],
        updatedYear,
    };
}

function addDetails(record, tags, clues, { nearestTown, statesAround, thisYear }) {
    const { shape, surroundings } = clues;
    const kind = KINDS[record.types[0]];
    const town = nearestTown(shape);
    const isNearBorder = () => statesAround(shape).some((state) => !state.startsWith(town.country));
    record.types.push(...traitsOf(kind, tags, clues));
    record.address = oneLine(addressOf(tags, town, () => surroundings.nearestStreetName(shape)));
    record.town = town.name;
    record.categories = kind.categories;
    record.setting = SETTING_TABLE.first(tags, clues) ?? kind.setting;
    record.priceLevel = priceLevelOf(tags, kind, record.types);
    record.notable = clues.notable || undefined;
    record.article = record.notable && tags.wikidata;
    record.hours = readHours(tags.opening_hours).hours ?? undefined;
    record.rawHours = tags.opening_hours === record.hours ? undefined : tags.opening_hours;
    record.zone = zoneOf(record, statesAround);
    record.website = websiteOf(tags);
    record.phone = phoneOf(tags, tags['addr:country']?.toUpperCase() ?? town.country, isNearBorder);
    addFigures(record, tags, shape, thisYear);
    const { brand, 'brand:wikidata': brandId, branch } = tags;
    declareChain(record, { isBranch: Boolean(brand || brandId || branch), brand, brandId, country: town.country });
    return record;
}

/**
 * The record of a feature: a place, or a closure for one that is gone, private or for adults only. What was never
 * worth dealing has none.
 */
export function describe({ feature, entity }, surroundings, context) {
    const tags = tagsOf(feature);
    const updatedYear = updatedYearOf(tags, entity.editSeconds, context.thisYear);
    const recordOf = (tags, kind) => identify(entity, tags, kind, feature, updatedYear);
    if (!tags.name?.trim()) tags.name = nameOf(tags);
    const clues = new Clues(tags, feature, surroundings);
    const kind = KIND_TABLE.first(tags, clues);
    if (kind) {
        const record = recordOf(tags, kind);
        if (!record.name || isLeftOut(tags, clues)) return undefined;
        const inherited = behindGates(tags, KINDS[kind], clues.areas);
        const isBarred =
            isForAdults(tags, clues) ||
            isShut(tags, context.today) ||
            (inherited !== tags && isShut(inherited, context.today));
        if (isBarred) return { ...record, name: withoutNotice(record.name), isClosed: true };
        return addDetails(record, inherited, clues, context);
    }
    const former = formerTags(tags);
    const formerKind = former && KIND_TABLE.first(former, new Clues(former, feature, surroundings));
    return formerKind || isVacant(tags) ? { ...recordOf(former, formerKind), isClosed: true } : undefined;
}
