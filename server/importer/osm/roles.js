// Everything that an import keeps from the map: places, and what tells something about the places near it.
import { KIND_SELECTORS } from './kindSelectors.js';
import { FORMER_PLACES } from './lifecycle.js';
import { Table, withoutClues } from './selectors.js';

const ROADS = 'trunk|primary|secondary|tertiary|unclassified|residential|living_street';
const GROUNDS = [
    'leisure=park|garden|nature_reserve|beach_resort',
    'tourism=museum',
    'tourism=attraction !building !highway !place',
    'historic=castle|fort|ruins|archaeological_site',
    'landuse=cemetery',
];

/** How far from a place a street can still say where it is, and a café that people live there. */
export const NEIGHBOURHOOD_M = 1500;

// Whole, with their tags.
const KINDS_BY_TAGS = [...new Set(Object.values(KIND_SELECTORS).flat().map(withoutClues))];
const PLACES = { place: [...KINDS_BY_TAGS.map((selector) => `${selector} @named`), ...FORMER_PLACES] };

// Outlines, for what lies inside them. The tables read these as `@within`.
const AREAS = {
    off_limits: ['tourism=zoo|theme_park', 'aeroway=terminal', 'landuse=military', 'amenity=prison'],
    private_garden: ['leisure=park|garden access=private|no'],
    campus: ['amenity=university|college|school|hospital'],
    lodging: ['tourism=hotel|camp_site|caravan_site', 'leisure=resort'],
    park: ['leisure=park name', 'leisure=garden name'],
    square: ['place=square'],
    listed_building: ['heritage building', 'listed_status building', 'historic=building|yes|castle|manor building'],
    hallowed: ['landuse=cemetery', 'amenity=grave_yard', 'historic=memorial'],
};
// A paved area is a square when its name says so, and otherwise a street drawn at its full width.
const PAVED = { square: ['highway=pedestrian area name', 'highway=pedestrian type=multipolygon name'] };
const GATES = {
    gated: GROUNDS.flatMap((grounds) => ['opening_hours', 'fee', 'charge'].map((key) => `${grounds} ${key}`)),
};

// Lines, for what lies along them. The tables read these as `@street` and `@beside`.
const STREETS = {
    street: [`highway=${ROADS} name !tunnel lit!=yes`, 'highway=service name !tunnel service!=alley'],
    lit: [`highway=${ROADS} name !tunnel lit=yes`],
    alley: ['service=alley name !tunnel'],
    car_free: ['highway=pedestrian name !tunnel !indoor'],
};
const WATERS = {
    harbor: ['leisure=marina', 'harbour=yes', 'water=harbour', 'landuse=harbour', 'waterway=dock'],
    sea: ['natural=coastline'],
    river: ['waterway=river|riverbank !tunnel !intermittent', 'water=river !intermittent'],
    canal: ['waterway=canal !tunnel !intermittent usage!=irrigation|headrace|tailrace', 'water=canal'],
    lake: ['water=lake|reservoir|lagoon name !intermittent !covered'],
};

// Points, for the open-air places that they lie in. The tables read these as `@holds`.
const CONTENTS = {
    lake: ['water=lake'],
    pond: ['water=pond|reflecting_pool !amenity', 'natural=water !water !waterway !amenity'],
    fountain: ['amenity=fountain fountain!=drinking|bubbler'],
    playground: ['leisure=playground'],
    cafe: ['amenity=cafe'],
    sports: ['leisure=pitch sport!=chess|table_tennis'],
    dog_run: ['leisure=dog_park'],
    flowers: ['landuse=flowerbed', 'leisure=garden'],
    woods: ['natural=wood', 'landuse=forest'],
    art: ['tourism=artwork'],
    viewpoint: ['tourism=viewpoint'],
    picnic_tables: ['leisure=picnic_table'],
    animals: ['tourism=zoo', 'attraction=animal'],
    bandstand: ['leisure=bandstand'],
    benches: ['amenity=bench'],
    lawns: ['landuse=grass', 'landcover=grass'],
    trees: ['natural=tree|tree_row'],
    lamps: ['highway=street_lamp', 'lit=yes highway=footway|path|pedestrian'],
    memorial: ['historic=memorial|tomb memorial!=plaque|blue_plaque|bench|statue|bust|sculpture', 'cemetery=grave'],
};
// The tables read these as `@nextTo`.
const NEIGHBOURS = {
    station: ['railway=station name !disused usage!=freight'],
    landmark: ['tourism=attraction wikipedia !highway !place', 'building=cathedral'],
};
const SIGNS_OF_LIFE = { refreshment: ['amenity=restaurant|cafe|fast_food|bar|pub'] };

const roles = (table, fields) => Object.entries(table).map(([id, selectors]) => ({ id, selectors, ...fields }));

/** `form` is how much of its shape a role needs, `keeps` what else, and `reachM` how far from itself it matters. */
export const ROLES = [
    ...roles(PLACES, { layer: 'places', form: 'place', keeps: 'tags' }),
    ...roles(AREAS, { layer: 'areas', form: 'area' }),
    ...roles(PAVED, { layer: 'areas', form: 'area', keeps: 'name' }),
    ...roles(GATES, { layer: 'areas', form: 'area', keeps: 'tags' }),
    ...roles(STREETS, { layer: 'streets', form: 'edge', keeps: 'name', reachM: NEIGHBOURHOOD_M }),
    ...roles(WATERS, { layer: 'waters', form: 'edge' }),
    ...roles(CONTENTS, { layer: 'contents', form: 'point', reachM: 1000 }),
    ...roles(NEIGHBOURS, { layer: 'neighbours', form: 'point' }),
    ...roles(SIGNS_OF_LIFE, { layer: 'refreshments', form: 'point', reachM: NEIGHBOURHOOD_M }),
].map((role, index) => ({ index, keeps: null, reachM: 100, ...role }));

/** Gives an entity's roles. Its only clue is whether the entity is `named`. */
export const ROLE_TABLE = new Table(ROLES.map((role) => [role, role.selectors]));
