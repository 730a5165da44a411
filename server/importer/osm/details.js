import { KINDS } from '../../../rules/kinds.js';
import { addressOf } from './address.js';
import { addFigures, traitsOf } from './facts.js';
import { isFree } from './gates.js';
import { SETTING_SELECTORS } from './kindSelectors.js';
import { oneLine } from './names.js';
import { Table } from './selectors.js';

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

function addTown(place, { nearestTown }) {
    place.town = nearestTown(place.feature);
    place.record.town = place.town.name;
}

function addAddress({ record, tags, town, feature }, { surroundings }) {
    record.address = oneLine(addressOf(tags, town, () => surroundings.nearestStreetName(feature)));
}

/** The steps that fill in the `record` of a candidate (describe.js) that is open, in order. */
export const DETAILS = [addTraits, addFacts, addTown, addAddress];

/** What lookups.js needs to give the rest of its details. */
export function questionOn({ record, kind, tags, town, gateHours }, { statesAround }) {
    const { brand, 'brand:wikidata': brandId, branch } = tags;
    return {
        name: record.name,
        isVenue: KINDS[kind].isVenue,
        lat: record.lat,
        lng: record.lng,
        states: statesAround(record),
        country: town.country,
        ownHours: tags.opening_hours,
        gateHours,
        website: tags.website || tags['contact:website'] || tags.url,
        phone: tags.phone || tags['contact:phone'] || tags['contact:mobile'] || tags.mobile,
        phoneCountry: tags['addr:country']?.toUpperCase(),
        branchOf: (brand || brandId || branch) && { brand, brandId },
    };
}
