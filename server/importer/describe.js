import { fold } from '../../rules/text.js';
import { KINDS } from '../../rules/kinds.js';
import { KIND_SELECTORS, LEFT_OUT, SETTING_SELECTORS } from './kindSelectors.js';
import { TRAIT_SELECTORS } from './traitSelectors.js';
import { addressOf } from './address.js';
import { declaredChain } from './chains.js';
import { cuisinesOf } from './clues.js';
import { phoneOf, websiteOf } from './contact.js';
import { matcherFor } from './selectors.js';

const COORDINATE_DECIMALS = 6;
const OTHER_SCRIPT = /(?![\p{sc=Latin}\p{sc=Common}])\p{L}/u;

const isLeftOut = matcherFor(LEFT_OUT);
const [KIND_MATCHERS, TRAIT_MATCHERS, SETTING_MATCHERS] = [KIND_SELECTORS, TRAIT_SELECTORS, SETTING_SELECTORS].map(
    (table) => Object.entries(table).map(([name, selectors]) => [name, matcherFor(selectors)]),
);

const firstMatch = (matchers, tags) => matchers.find(([, matches]) => matches(tags))?.[0];
const oneLine = (text) => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
const rounded = (degrees) => Number(degrees.toFixed(COORDINATE_DECIMALS));

/** The kind that the table gives to tags and their clues, if any. */
export function kindOf(tags) {
    return isLeftOut(tags) ? undefined : firstMatch(KIND_MATCHERS, tags);
}

function traitsOf(tags) {
    const cuisines = new Set(cuisinesOf(tags).map(({ id }) => `cuisine:${id}`));
    return [...cuisines, ...TRAIT_MATCHERS.filter(([, matches]) => matches(tags)).map(([trait]) => trait)];
}

function priceLevelOf(tags, { isVenue, priceLevel }) {
    // On a bar or a market, "fee=no" is about the door and not the bill.
    if (tags.shop || isVenue) return priceLevel;
    if (/^\s*(no|free|donation)\s*$/i.test(tags.fee)) return 0;
    return tags.fee || tags.charge ? null : priceLevel;
}

function englishNameOf(tags) {
    const english = tags['name:en'] ?? tags.int_name;
    if (!english || !OTHER_SCRIPT.test(tags.name) || OTHER_SCRIPT.test(english)) return undefined;
    return fold(tags.name).includes(fold(english)) ? undefined : oneLine(english);
}

/** The place record for a candidate whose tags include their clues. `article` finds doubles, and is not stored. */
export function describePlace({ providerId, tags, kind, point, town }) {
    const { categories, setting } = KINDS[kind];
    return {
        providerId,
        name: oneLine(tags.name),
        nameEn: englishNameOf(tags),
        lat: rounded(point.lat),
        lng: rounded(point.lng),
        address: oneLine(addressOf(tags, town)),
        town: town.name,
        categories,
        types: [kind, ...traitsOf(tags)],
        setting: firstMatch(SETTING_MATCHERS, tags) ?? setting,
        priceLevel: priceLevelOf(tags, KINDS[kind]),
        notable: tags['@notable'] || undefined,
        article: tags['@notable'] && tags.wikidata,
        chain: declaredChain(tags, kind, town.country),
        hours: tags.opening_hours,
        website: websiteOf(tags),
        phone: phoneOf(tags),
    };
}
