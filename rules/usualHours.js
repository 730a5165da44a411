import { openStatus } from './hours.js';

const MINUTE_MS = 60 * 1000;
const SOLAR_MINUTES_PER_DEGREE = 4;

// [opens, closes, kinds] by the local clock, where 26 is 02:00. A kind that is not here has no door to shut.
const USUAL_HOURS = [
    [6, 20, 'bakery shrine'],
    [7, 19, 'cathedral church mosque synagogue temple cemetery market'],
    [7, 20, 'cafe coffee_shop juice_bar deli garden community_garden swimming_spot'],
    [9, 17, 'flea_market city_farm'],
    [9, 18, 'museum odd_museum palace castle historic_house historic_ship aquarium zoo botanical_garden'],
    [9, 19, 'library planetarium'],
    [9, 21, 'tea_house dessert_shop baths'],
    [9, 24, 'fast_food'],
    [10, 19, 'gallery antique_shop occult_shop odd_shop'],
    [10, 20, 'arts_centre bookshop record_shop game_shop animal_cafe carousel theme_park'],
    [9, 22, 'food_hall food_truck scenic_ride'],
    [10, 22, 'ice_cream bubble_tea observatory escape_room mini_golf ice_rink ferris_wheel'],
    [11, 23, 'restaurant casual_restaurant game_cafe arcade cinema beer_garden'],
    [11, 24, 'pub gastropub brewery bowling_alley'],
    [12, 25, 'sports_bar'],
    [12, 28, 'casino'],
    [14, 22, 'theatre opera_house concert_hall'],
    [16, 24, 'wine_bar'],
    [16, 26, 'bar cocktail_bar tiki_bar hookah_lounge karaoke'],
    [18, 24, 'comedy_club cabaret music_venue'],
    [18, 25, 'jazz_club'],
    [21, 28, 'nightclub'],
];

const HOURS_BY_KIND = new Map(
    USUAL_HOURS.flatMap(([opens, closes, kinds]) => kinds.split(' ').map((kind) => [kind, { opens, closes }])),
);

function localHour(place, nowMs) {
    const offsetMinutes = place.utcOffsetMinutes ?? place.lng * SOLAR_MINUTES_PER_DEGREE;
    return new Date(nowMs + offsetMinutes * MINUTE_MS).getUTCHours();
}

/** True when a place's hours are unknown, and places of its kind are mostly shut at its own time of day. */
export function isUsuallyShut(place, nowMs) {
    const usual = HOURS_BY_KIND.get(place.types[0]);
    if (!usual || openStatus(place, nowMs) !== 'unknown') return false;
    const hour = localHour(place, nowMs);
    return (hour < usual.opens ? hour + 24 : hour) >= usual.closes;
}
