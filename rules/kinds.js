// The catalogue: all that is true of a kind of place, a cuisine or a subject, whatever the map.
import cuisines from './kinds/cuisines.js';
import curios from './kinds/curios.js';
import dishes from './kinds/dishes.js';
import drinking from './kinds/drinking.js';
import eating from './kinds/eating.js';
import exhibits from './kinds/exhibits.js';
import goingOut from './kinds/goingOut.js';
import learning from './kinds/learning.js';
import oddities from './kinds/oddities.js';
import openAir from './kinds/openAir.js';
import pastimes from './kinds/pastimes.js';
import shops from './kinds/shops.js';
import sights from './kinds/sights.js';
import subjects from './kinds/subjects.js';

/** Every field of a kind, with its default. It also stands for a kind that a later server sends. */
const ANY_KIND = {
    /** What a place's page calls it. */
    label: 'Place',
    /** Its pictures. Later ones stand in when another card has the first. */
    emoji: ['📍'],
    /** What a card calls it, in up to three words. Later ones stand in when the name has the word. */
    leads: [],
    /** What a card calls it after a fact's modifier, as in "Rooftop bar". */
    nouns: [],
    /** What a card calls it after a nation's cuisine, where "Italian food" would promise too much. */
    cuisineNoun: null,
    /** What goes on there while it is open, as in "slurped until midnight". */
    verb: 'open',
    /** What a page calls going there, as in "An evening stroll". */
    outing: 'visit',
    /** The traits that go without saying. */
    implies: [],
    /** Where it is dealt. It is most at home in the first. */
    categories: [],
    /** 'indoor' or 'outdoor'. */
    setting: null,
    /** The price level, where the kind settles it. */
    priceLevel: null,
    /** [opens, closes] by the local clock, where 26 is 02:00. Null when it has no door to shut. */
    usualHours: null,
    /** [from, until] for the hours in between in which many like it shut. */
    lull: null,
    /** The weekdays on which most like it open, where Sunday is 0. Null for all of them. */
    usualDays: null,
    /** Those of them on which many stay shut. */
    daysOff: [],
    /** The least time that makes a visit worth it, in minutes. */
    visitMinutes: 25,
    /** The parts of the day in which people want it. */
    suits: ['morning', 'lunch', 'afternoon', 'evening', 'late'],
    /** How well it repays setting off, against 1 for most kinds. */
    worth: 1,
    /** The share of that which is left when a place's record gives no reason to go beyond its kind (merit.js). */
    ifUnexplained: 1,
    /** The entry that makes much the same outing, and heads its family. So does any with the same first picture. */
    resembles: null,
    /** 'cuisine', 'subject' or 'contents', where those traits say more than the kind does. */
    knownBy: null,
    /** 'unlit' when it needs daylight, and 'shines' when the dark suits it. */
    afterDark: null,
    /** It is open ground with no green to speak of. */
    isPaved: false,
    /** Few want it outdoors in winter. */
    needsWarmth: false,
    /** It suits a date as it is. */
    isRomantic: false,
    /** It can make a date, for its setting or for want of a better one (romance.js). */
    canBeRomantic: false,
    /** It reliably feeds vegetarians. */
    isVeggie: false,
    /** It is only worth going with a ticket, when there is a show. */
    needsTicket: false,
    /** It mainly sells things. */
    isShop: false,
    /** It is a single work of art. */
    isArtwork: false,
    /** When it is well known, it says where its neighbours are. */
    isLandmark: false,
    /** It gets no jokes. */
    isSolemn: false,
    /** It is so large that two maps put its middle far apart. */
    isSprawling: false,
    /** It is a venue that another map may list as a sight. */
    isAlsoSight: false,
    /** It says only that a place is worth a look, so another record of that place may give any kind. */
    isVague: false,
};

/** A cuisine has a kind's `label`, `emoji`, `leads`, `verb`, `worth`, `resembles`, `isRomantic` and `isVeggie`, and: */
const ANY_CUISINE = {
    /** The parts of the day in which people want it. Null leaves that to the kind. */
    suits: null,
    /** It is too casual for Date Night. */
    isCasual: false,
};
const ANY_DISH = { ...ANY_CUISINE, isDish: true, suits: ['lunch', 'afternoon', 'evening', 'late'] };

function catalogue(entries, complete) {
    const headOf = (entry) => entries[entry.resembles] ?? entry;
    return Object.fromEntries(
        Object.entries(entries).map(([id, entry]) => [
            id,
            { id, ...complete(entry, id), family: headOf(entry).emoji[0] },
        ]),
    );
}

const allOf = (kinds, shared) =>
    Object.fromEntries(Object.entries(kinds).map(([id, kind]) => [id, { ...shared, ...kind }]));

const ENTRIES = {
    ...allOf(eating, { outing: 'meal' }),
    ...allOf(drinking, { outing: 'drink', suits: ['lunch', 'afternoon', 'evening', 'late'] }),
    ...allOf(goingOut, { outing: 'outing' }),
    ...learning,
    ...oddities,
    ...allOf(shops, { outing: 'browse' }),
    ...allOf(pastimes, { outing: 'session' }),
    ...allOf(curios, { outing: 'photo stop' }),
    ...allOf(openAir, { outing: 'stroll' }),
    ...sights,
};

export const KINDS = catalogue(ENTRIES, (kind) => ({
    ...ANY_KIND,
    ...kind,
    isVenue: kind.categories.includes('feed_me') || kind.categories.includes('night_moves'),
}));

export const CUISINES = catalogue({ ...cuisines, ...dishes }, (cuisine, id) => {
    const [defaults, noun] = id in dishes ? [ANY_DISH, cuisine.leads[0].toLowerCase()] : [ANY_CUISINE, cuisine.label];
    return { ...defaults, nouns: [noun], ...cuisine };
});

/**
 * What a museum, sight, shop or bar is given over to. It has a kind's `label`, `emoji`, `leads`, `worth`,
 * `resembles` and `isRomantic`, and `isFlavour` when it makes the same sort of outing as its kind.
 */
export const SUBJECTS = catalogue({ ...exhibits, ...subjects }, (subject) => ({ nouns: [], ...subject }));

const byType = (prefix, entries) => new Map(Object.values(entries).map((entry) => [prefix + entry.id, entry]));
const KIND_BY_TYPE = byType('', KINDS);
const SPECIALITIES = { cuisine: byType('cuisine:', CUISINES), subject: byType('subject:', SUBJECTS) };

export function kindOf({ types }) {
    return KIND_BY_TYPE.get(types[0]) ?? ANY_KIND;
}

/** The main one first. */
export function cuisinesOf({ types }) {
    return types.flatMap((type) => SPECIALITIES.cuisine.get(type) ?? []);
}

/** The cuisines or subjects that a place is known by, the main one first. */
export function specialitiesOf(place) {
    const known = SPECIALITIES[kindOf(place).knownBy];
    return place.types.flatMap((type) => known?.get(type) ?? []);
}

/** The most telling entry of the catalogue that fits a place. */
export const entryOf = (place) => specialitiesOf(place)[0] ?? kindOf(place);

/** What a sample and a deck vary: the kind, with its main cuisine or subject. */
export const varietyOf = (place) => `${place.types[0]} ${specialitiesOf(place)[0]?.id ?? ''}`;

/** The sort of outing that a place makes. A Greek café is still a café, and an Irish pub a pub. */
export function familyOf(place) {
    const [kind, entry] = [kindOf(place), entryOf(place)];
    return (entry.isFlavour || (kind.cuisineNoun && !entry.isDish) ? kind : entry).family;
}
