import { KINDS } from '../../../rules/kinds.js';
import { readHours } from '../../hours/read.js';
import { zoneOf } from '../../hours/zones.js';
import { declareChain } from '../chains.js';
import { addressOf } from './address.js';
import { phoneOf, websiteOf } from './contact.js';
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

function addHours({ record, tags }, { statesAround }) {
    record.hours = readHours(tags.opening_hours).hours ?? undefined;
    record.rawHours = tags.opening_hours === record.hours ? undefined : tags.opening_hours;
    record.zone = zoneOf(record, statesAround);
}

function addWebsite({ record, tags }) {
    record.website = websiteOf(tags);
}

function addPhone({ record, tags, town, feature }, { statesAround }) {
    const isNearBorder = () => statesAround(feature).some((state) => !state.startsWith(town.country));
    record.phone = phoneOf(tags, tags['addr:country']?.toUpperCase() ?? town.country, isNearBorder);
}

function addChain({ record, tags, town }) {
    const { brand, 'brand:wikidata': brandId, branch } = tags;
    declareChain(record, { isBranch: Boolean(brand || brandId || branch), brand, brandId, country: town.country });
}

/** The steps that fill in the `record` of a candidate (describe.js) that is open, in order. */
export const DETAILS = [addTraits, addFacts, addTown, addAddress, addHours, addWebsite, addPhone, addChain];
