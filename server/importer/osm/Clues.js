import { cuisinesOf } from './cuisines.js';
import { matcherFor } from './selectors.js';
import { enclosing, isFaced } from './Surroundings.js';
import { Wording } from './wording.js';

const LINK_KEYS = ['wikidata', 'wikipedia'];
const LINK_OWNERS = ['brand', 'operator', 'subject', 'artist', 'network', 'species', 'name:etymology'];
const OTHERS_LINKS = LINK_KEYS.flatMap((key) => LINK_OWNERS.map((owner) => ({ key, other: `${owner}:${key}` })));
const BEFORE_1800 = /^\D*(1[0-7]\d\d|\d{3}|C\d|C1[0-8])\b/;
const [KNOWN_ABROAD_FROM_LANGUAGES, FAMOUS_FROM_LANGUAGES] = [4, 7];
const [HIGHLAND_FROM_M, ALPINE_FROM_M] = [1000, 2000];
const [TINY_UNDER_M, SMALL_UNDER_M, LARGE_FROM_M, VAST_FROM_M] = [40, 300, 600, 25000];
const [HIGH_FROM_LEVEL, HIGH_RISE_FROM_LEVELS] = [10, 30];

const isLinked = matcherFor(LINK_KEYS);
const takesBookings = matcherFor(['reservation']);
const isProtected = matcherFor([
    'wikipedia heritage',
    'wikipedia listed_status',
    'wikipedia historic historic!=memorial',
]);
const isWrittenUp = matcherFor([
    'tourism=attraction',
    'website',
    'contact:website',
    'description',
    'image',
    'wikimedia_commons',
]);
const languageCount = (tags) => Object.keys(tags).filter((key) => /^name:[a-z]{2}$/.test(key)).length;

// Mappers often copy the link of a chain, or of the person on the plinth, onto the place itself.
function hasOwnLink(tags) {
    return isLinked(tags) && !OTHERS_LINKS.some(({ key, other }) => tags[other] && tags[other] === tags[key]);
}

/** What the tables' selectors can ask about a feature, as `@clue`. Most are worked out only when asked for. */
export default class Clues {
    #areas;
    #contents;
    #cuisines;
    #nearAreas;
    #neighbours;
    #street;
    #water;
    #within;

    constructor(tags, shape, surroundings) {
        this.tags = tags;
        this.shape = shape;
        this.surroundings = surroundings;
        this.says = new Wording([
            tags.name,
            tags['name:en'],
            tags.cuisine,
            tags.theme,
            tags['theatre:genre'],
            tags['theatre:type'],
        ]);
        this.notable = hasOwnLink(tags);
    }

    get nearAreas() {
        return (this.#nearAreas ??= this.surroundings.areasBy(this.shape));
    }

    get areas() {
        return (this.#areas ??= enclosing(this.nearAreas, this.shape));
    }

    get cuisines() {
        return (this.#cuisines ??= cuisinesOf(this.tags));
    }

    get runBy() {
        return new Wording([this.tags.name, this.tags['name:en'], this.tags.operator]);
    }

    get serves() {
        return this.cuisines[0]?.id;
    }

    get casual() {
        if (this.cuisines.length > 0 && this.cuisines.every(({ isCasual }) => isCasual)) return true;
        return this.says.has('quick_food') && !this.notable && !takesBookings(this.tags);
    }

    get documented() {
        return this.notable || isWrittenUp(this.tags);
    }

    get sight() {
        const { tags } = this;
        if (tags.tourism === 'attraction' || this.knownAbroad) return true;
        return this.notable && (isProtected(tags) || BEFORE_1800.test(tags.start_date));
    }

    get knownAbroad() {
        return this.notable && languageCount(this.tags) >= KNOWN_ABROAD_FROM_LANGUAGES;
    }

    get famous() {
        return this.notable && languageCount(this.tags) >= FAMOUS_FROM_LANGUAGES;
    }

    /** below, upstairs or high, when all of it is. */
    get floor() {
        if (!this.tags.level) return undefined;
        const levels = this.tags.level.split(';').map(Number);
        const lowest = Math.min(...levels);
        // Where the ground floor is called the first, mappers often write 1 for it.
        return Math.max(...levels) <= -1 ? 'below' : lowest >= HIGH_FROM_LEVEL ? 'high' : lowest >= 2 && 'upstairs';
    }

    get highRise() {
        return this.tags['building:levels'] >= HIGH_RISE_FROM_LEVELS;
    }

    /** highland or alpine. */
    get altitude() {
        const metres = parseFloat(this.tags.ele);
        return metres >= ALPINE_FROM_M ? 'alpine' : metres >= HIGHLAND_FROM_M && 'highland';
    }

    /** point, tiny, small, medium, large or vast. */
    get size() {
        const { spanM } = this.shape;
        if (spanM < SMALL_UNDER_M) return spanM === 0 ? 'point' : spanM < TINY_UNDER_M ? 'tiny' : 'small';
        return spanM < LARGE_FROM_M ? 'medium' : spanM < VAST_FROM_M ? 'large' : 'vast';
    }

    get remote() {
        return !this.surroundings.isLivedIn(this.shape);
    }

    get byRoad() {
        return Boolean(this.surroundings.nearestStreetName(this.shape));
    }

    get nextTo() {
        return (this.#neighbours ??= this.surroundings.neighboursOf(this.shape));
    }

    get within() {
        return this.areas.length > 0 && (this.#within ??= new Set(this.areas.map(({ role }) => role.id)));
    }

    get faces() {
        return { has: (id) => this.nearAreas.some((area) => area.role.id === id && isFaced(area, this.shape)) };
    }

    get beside() {
        return (this.#water ??= this.surroundings.waterBeside(this.shape) ?? false);
    }

    get holds() {
        return (this.#contents ??= this.surroundings.contentsOf(this.shape));
    }

    get street() {
        return (this.#street ??= this.surroundings.streetAtDoor(this.shape, this.tags['addr:street']) ?? false);
    }
}
