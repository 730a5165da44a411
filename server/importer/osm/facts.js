// What makes a place itself. A tag counts only where it is about the place, and not the building that the place is in.
import { kindOf } from '../../../rules/kinds.js';
import { peopleIn } from './names.js';
import { Table, matcherFor } from './selectors.js';
import { areaM2Of } from './shape.js';
import { SUBJECT_SELECTORS } from './subjectSelectors.js';
import { ARTWORK_SELECTORS, GROUNDS_SELECTORS, SPOT_SELECTORS, TRAIT_SELECTORS } from './traitSelectors.js';

const isGreenOrBlue = matcherFor([
    'leisure=park|garden|common|nature_reserve',
    'boundary=national_park',
    'natural=wood|beach',
    'landuse=forest|cemetery',
    'amenity=grave_yard',
    'water=lake',
    'tourism=zoo',
]);
const isWalkedOn = matcherFor(['place=square', 'highway', 'man_made=pier|bridge', 'leisure=marina']);
const isCrafted = matcherFor([
    'tourism=artwork',
    'amenity=fountain|clock',
    'historic=monument|memorial !building',
    'man_made=obelisk',
]);
const isVisitedForItsWalls = matcherFor(['amenity=place_of_worship', 'historic=castle|house|manor !amenity']);
const standsUp = matcherFor([
    'building',
    'man_made',
    'historic',
    'attraction',
    'natural=tree|rock|stone',
    'waterway=waterfall',
]);
const liesHigh = matcherFor(['tourism=viewpoint|picnic_site !building', 'natural=peak|hill', 'water=lake']);

const isOutdoors = (kind) => kind.setting === 'outdoor' && !kind.isVenue;
const isGrounds = (kind, tags) => isOutdoors(kind) && (isGreenOrBlue(tags) || isWalkedOn(tags));

const EXACT_DATE = /^(\d{4})(-\d\d){0,2}$/;
const LENGTH = /^(\d+(?:\.\d+|,\d\d?)?) ?(m|ft|')?$/;
const METRES_PER_FOOT = 0.3048;
const [TALLEST_M, HIGHEST_M] = [1000, 9000];
const FIRST_SURVEY_YEAR = 2004;
const SURVEY_KEYS = ['check_date', 'check_date:opening_hours', 'survey:date'];

const traitTable = (...tables) => new Table([SUBJECT_SELECTORS, TRAIT_SELECTORS, ...tables].flatMap(Object.entries));
const GROUNDS_TRAITS = traitTable(GROUNDS_SELECTORS);
const CRAFTED_TRAITS = traitTable(SPOT_SELECTORS, ARTWORK_SELECTORS);
const SPOT_TRAITS = traitTable(SPOT_SELECTORS);

export function traitsOf(kind, tags, clues) {
    const table = isGrounds(kind, tags)
        ? GROUNDS_TRAITS
        : isOutdoors(kind) && isCrafted(tags)
          ? CRAFTED_TRAITS
          : SPOT_TRAITS;
    const traits = new Set(table.all(tags, clues));
    if (traits.has('has:lake')) traits.delete('beside:lake');
    return [...clues.cuisines.map(({ id }) => `cuisine:${id}`), ...traits];
}

/** "~1850", "1850s" and "C19" are no year to put on a card. */
function yearIn(text, thisYear) {
    const year = Number(text?.trim().match(EXACT_DATE)?.[1]);
    return year > 0 && year <= thisYear ? year : undefined;
}

function metresIn(text, most) {
    const [, figure, unit = 'm'] = text?.trim().match(LENGTH) ?? [];
    const metres = Number(figure?.replace(',', '.')) * (unit === 'm' ? 1 : METRES_PER_FOOT);
    return metres > 0 && metres <= most ? Number(metres.toFixed(1)) : undefined;
}

/** Gives a record its age, size and maker. */
export function addFigures(record, tags, shape, thisYear) {
    const kind = kindOf(record);
    const isTheStructure = isOutdoors(kind) || (!kind.isVenue && !kind.isShop && isVisitedForItsWalls(tags));
    const isTenant = !isTheStructure && (tags.building || tags['building:part'] || tags.heritage || tags.historic);
    record.foundedYear = yearIn(tags.established ?? (isTenant ? undefined : tags.start_date), thisYear);
    if (!isTheStructure) return;

    record.maker = peopleIn(tags, isCrafted(tags) ? 'artist_name' : 'architect');
    if (isGreenOrBlue(tags)) record.areaM2 = Math.round(areaM2Of(shape)) || undefined;
    if (liesHigh(tags)) record.elevationM = metresIn(tags.ele, HIGHEST_M);
    if (!isGrounds(kind, tags) && (isCrafted(tags) || standsUp(tags)))
        record.heightM = metresIn(tags.height, TALLEST_M);
}

/** The last year in which a mapper checked or edited it. */
export function updatedYearOf(tags, editSeconds, thisYear) {
    const checked = SURVEY_KEYS.map((key) => yearIn(tags[key], thisYear) ?? 0);
    const year = Math.max(Math.min(thisYear, new Date(editSeconds * 1000).getUTCFullYear()), ...checked);
    return year >= FIRST_SURVEY_YEAR ? year : undefined;
}
