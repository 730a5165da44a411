// What makes a place itself. A tag counts only where it is about the place, and not the building that the place is in.
import { peopleIn } from './names.js';
import { Table } from './selectors.js';
import { areaM2Of } from './shape.js';
import { ARTWORK_SELECTORS, GROUNDS_SELECTORS, SPOT_SELECTORS, TRAIT_SELECTORS } from './traitSelectors.js';

const kinds = (list) => new Set(list.split(/\s+/));

const GROUNDS =
    kinds(`park garden botanical_garden community_garden nature_reserve forest beach lake cemetery square zoo
    city_farm picnic_spot promenade trail pier marina bridge stairway`);
const MEASURED_GROUNDS = kinds(
    'park garden botanical_garden community_garden nature_reserve forest beach lake cemetery zoo',
);
const CRAFTED = kinds('mural art_installation statue sculpture fountain monument obelisk clock');
const BUILDINGS =
    kinds(`palace castle historic_house cathedral church mosque synagogue shrine temple tower lighthouse windmill
    watermill folly ferris_wheel landmark historic_ship ruins`);
const TALL_BY_NATURE = kinds('waterfall famous_tree odd_rock');
const UP_HIGH = kinds('viewpoint hill lake picnic_spot');

const EXACT_DATE = /^(\d{4})(-\d\d){0,2}$/;
const LENGTH = /^(\d+(?:\.\d+|,\d\d?)?) ?(m|ft|')?$/;
const METRES_PER_FOOT = 0.3048;
const [TALLEST_M, HIGHEST_M] = [1000, 9000];
const FIRST_SURVEY_YEAR = 2004;
const SURVEY_KEYS = ['check_date', 'check_date:opening_hours', 'survey:date'];

const traitTable = (...tables) => new Table(tables.flatMap(Object.entries));
const GROUNDS_TRAITS = traitTable(TRAIT_SELECTORS, GROUNDS_SELECTORS);
const CRAFTED_TRAITS = traitTable(TRAIT_SELECTORS, SPOT_SELECTORS, ARTWORK_SELECTORS);
const SPOT_TRAITS = traitTable(TRAIT_SELECTORS, SPOT_SELECTORS);

export function traitsOf(kind, tags, clues) {
    const table = GROUNDS.has(kind) ? GROUNDS_TRAITS : CRAFTED.has(kind) ? CRAFTED_TRAITS : SPOT_TRAITS;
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

function makerOf(kind, tags) {
    if (CRAFTED.has(kind)) return peopleIn(tags, 'artist_name') ?? peopleIn(tags, 'sculptor');
    return BUILDINGS.has(kind) || GROUNDS.has(kind) ? peopleIn(tags, 'architect') : undefined;
}

/** Gives a record its age, size and maker. */
export function addFigures(record, tags, shape, thisYear) {
    const [kind] = record.types;
    const isStructure = BUILDINGS.has(kind) || CRAFTED.has(kind);
    const isTenant =
        !isStructure &&
        !GROUNDS.has(kind) &&
        (tags.building || tags['building:part'] || tags.heritage || tags.historic);
    record.foundedYear =
        (isTenant ? undefined : yearIn(tags.start_date, thisYear)) ?? yearIn(tags.established, thisYear);
    record.areaM2 = (MEASURED_GROUNDS.has(kind) && Math.round(areaM2Of(shape))) || undefined;
    record.heightM = isStructure || TALL_BY_NATURE.has(kind) ? metresIn(tags.height, TALLEST_M) : undefined;
    record.elevationM = UP_HIGH.has(kind) ? metresIn(tags.ele, HIGHEST_M) : undefined;
    record.maker = makerOf(kind, tags);
}

/** The last year in which a mapper checked or edited it. */
export function updatedYearOf({ tags, editSeconds }, thisYear) {
    const checked = SURVEY_KEYS.map((key) => yearIn(tags[key], thisYear) ?? 0);
    const year = Math.max(Math.min(thisYear, new Date(editSeconds * 1000).getUTCFullYear()), ...checked);
    return year >= FIRST_SURVEY_YEAR ? year : undefined;
}
