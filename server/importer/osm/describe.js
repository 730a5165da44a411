import { createHash } from 'node:crypto';
import { KINDS } from '../../../rules/kinds.js';
import { readHours } from '../../hours/read.js';
import { zoneOf } from '../../hours/zones.js';
import { declareChain } from '../chains.js';
import { addressOf } from './address.js';
import Clues from './Clues.js';
import { phoneOf, websiteOf } from './contact.js';
import { figuresOf, traitsOf, updatedYearOf } from './facts.js';
import { KIND_SELECTORS, LEFT_OUT, SETTING_SELECTORS } from './kindSelectors.js';
import { formerTags } from './lifecycle.js';
import { latinNameOf, nameOf, oneLine } from './names.js';
import { matcherFor, tableOf } from './selectors.js';
import { isShut, withoutNotice } from './shut.js';

const UNITS_PER_DEGREE = 1e6;
const HASH_BYTES = 6;

const [KIND_TABLE, SETTING_TABLE] = [KIND_SELECTORS, SETTING_SELECTORS].map((rows) => tableOf(Object.entries(rows)));
const isLeftOut = tableOf([[true, LEFT_OUT]]).first;
const isFree = matcherFor(['fee=no|free|donation|0']);

const rounded = (degrees) => Math.round(degrees * UNITS_PER_DEGREE) / UNITS_PER_DEGREE;

/** Every hand-drawn file counts down from -1, and again each time it is saved. A name and a spot tell its places apart. */
function providerIdOf({ type, id }, { name, lat, lng }) {
    const number =
        id > 0 ? id : -createHash('sha256').update(`${name} ${lat} ${lng}`).digest().readUIntBE(0, HASH_BYTES);
    return `osm:${type}/${number}`;
}

/** A place inside an area with a gate takes that area's fee, and its hours unless it has shorter ones of its own. */
function behindGates(tags, kind, areas) {
    const gates = areas
        .filter(({ role }) => role.id === 'gated')
        .map(({ note }) => JSON.parse(note).tags)
        // A museum's café or shop mostly lies before the ticket desk.
        .map((gate) => (gate.building && (kind.isVenue || kind.isShop) ? { opening_hours: gate.opening_hours } : gate));
    if (gates.length === 0) return tags;
    const shuts = ({ opening_hours: hours }) => hours && hours.trim() !== '24/7';
    const { fee, charge } = gates.find((gate) => (gate.fee || gate.charge) && !isFree(gate)) ?? tags;
    return { ...tags, fee, charge, opening_hours: ([tags, ...gates].find(shuts) ?? tags).opening_hours };
}

function priceLevelOf(tags, kind, types) {
    // On a bar or a market, "fee=no" is about the door and not the bill.
    if (isFree(tags) && !tags.shop && !kind.isVenue) return 0;
    return types.includes('ticketed') ? null : kind.priceLevel;
}

function describePlace(identity, ownTags, clues, { nearestTown, statesAround, today }) {
    const kind = KINDS[identity.types[0]];
    const tags = behindGates(ownTags, kind, clues.areas);
    if (isShut(tags, today)) return { ...identity, name: withoutNotice(identity.name), isClosed: true };

    const { shape, surroundings, notable } = clues;
    const town = nearestTown(shape);
    const isNearBorder = () => statesAround(shape).some((state) => !state.startsWith(town.country));
    const types = [kind.id, ...traitsOf(kind.id, tags, clues)];
    const { hours } = readHours(tags.opening_hours);
    const record = {
        ...identity,
        address: oneLine(addressOf(tags, town, () => surroundings.nearestStreetName(shape))),
        town: town.name,
        categories: kind.categories,
        types,
        setting: SETTING_TABLE.first(tags, clues) ?? kind.setting,
        priceLevel: priceLevelOf(tags, kind, types),
        notable: notable || undefined,
        article: notable ? tags.wikidata : undefined,
        ...figuresOf(kind.id, tags, shape, parseInt(today)),
        hours: hours ?? undefined,
        rawHours: tags.opening_hours === hours ? undefined : tags.opening_hours,
        zone: zoneOf({ lat: identity.lat, lng: identity.lng, hours }, statesAround),
        website: websiteOf(tags),
        phone: phoneOf(tags, tags['addr:country']?.toUpperCase() ?? town.country, isNearBorder),
    };
    const { brand, 'brand:wikidata': brandId, branch } = tags;
    return declareChain(record, {
        isBranch: Boolean(brand || brandId || branch),
        brand,
        brandId,
        country: town.country,
    });
}

/**
 * The record of an entity, `{ type, id, editSeconds, tags }`: a place, or a closure for one that is gone or private. There
 * is none for what was never worth dealing.
 */
export function describe(entity, shape, surroundings, context) {
    function identify(tags, kind) {
        const name = nameOf(tags);
        const spot = { name, lat: rounded(shape.lat), lng: rounded(shape.lng) };
        return {
            providerId: providerIdOf(entity, spot),
            ...spot,
            nameEn: name && latinNameOf(name, tags),
            types: kind && [kind],
            updatedYear: updatedYearOf(entity, parseInt(context.today)),
        };
    }

    const { tags } = entity;
    if (!tags.name?.trim()) tags.name = nameOf(tags);
    const clues = new Clues(tags, shape, surroundings);
    const kind = KIND_TABLE.first(tags, clues);
    if (kind) {
        const identity = identify(tags, kind);
        return identity.name && !isLeftOut(tags, clues) ? describePlace(identity, tags, clues, context) : undefined;
    }
    const former = formerTags(tags);
    const formerKind = former && KIND_TABLE.first(former, new Clues(former, shape, surroundings));
    if (formerKind) return { ...identify(former, formerKind), isClosed: true };
    return tags.shop === 'vacant' ? { ...identify({}), isClosed: true } : undefined;
}
