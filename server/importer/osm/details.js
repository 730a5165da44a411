import { KINDS } from '../../../rules/kinds.js';
import { declaredChain } from '../brands/declaredChain.js';
import { addressOf } from './address.js';
import { addFigures, traitsOf } from './facts.js';
import { isFree } from './gates.js';
import { SETTING_SELECTORS } from './kindSelectors.js';
import { oneLine } from './names.js';
import { Table } from './selectors.js';
import { websiteOf } from './website.js';

const SETTING_TABLE = new Table(Object.entries(SETTING_SELECTORS));

function priceLevelOf(tags, kind, types) {
    // On a bar or a market, "fee=no" is about the door and not the bill.
    if (isFree(tags) && !tags.shop && !kind.isVenue) return 0;
    return types.includes('ticketed') ? null : kind.priceLevel;
}

function addTraits({ record, kind, tags, clues }) {
    record.types.push(...traitsOf(KINDS[kind], tags, clues));
}

function addFacts({ record, kind, tags, clues, feature }, { thisYear }) {
    record.categories = KINDS[kind].categories;
    record.setting = SETTING_TABLE.first(tags, clues) ?? KINDS[kind].setting;
    record.priceLevel = priceLevelOf(tags, KINDS[kind], record.types);
    record.notable = clues.notable || undefined;
    record.article = record.notable && tags.wikidata;
    addFigures(record, tags, feature, thisYear);
}

function addWebsite({ record, tags }) {
    record.website = websiteOf(tags.website || tags['contact:website'] || tags.url);
}

function addChain({ record, tags, names, town }) {
    const chain = declaredChain(record, tags, names[0], town.country);
    record.chain = chain?.key;
    if (chain?.isWorldwide) record.types.push('world_chain');
}

function addAddress({ record, tags, town, feature, surroundings }) {
    record.address = oneLine(addressOf(tags, town, () => surroundings.nearestStreetName(feature)));
}

// The steps that fill in the `record` of a candidate (describe.js) that is open, in order. The later ones need its town.
export const DETAILS = [addTraits, addFacts, addWebsite];
export const LATER_DETAILS = [addAddress, addChain];

/** What lookups.js needs to give the rest of its details. Lists pass between threads faster than objects do. */
export function questionOn({ record, tags, gateHours }) {
    const phone = tags.phone || tags['contact:phone'] || tags['contact:mobile'] || tags.mobile;
    return [record.lat, record.lng, tags.opening_hours, gateHours, phone, phone && tags['addr:country']?.toUpperCase()];
}

export function addAnswer(place, [name, country, zone, phone, hours, rawHours]) {
    const { record } = place;
    place.town = { name, country };
    record.town = name;
    record.zone = zone;
    record.phone = phone;
    record.hours = hours;
    record.rawHours = rawHours;
}
