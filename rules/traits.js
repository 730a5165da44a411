import { CUISINES } from './kinds.js';

const prefixed = (prefix, words) => words.split(' ').map((word) => `${prefix}:${word}`);

/** Every value that can follow the kind in a place's `types`. */
export const TRAITS = [
    ...Object.keys(CUISINES).map((id) => `cuisine:${id}`),
    // What a museum is about.
    ...prefixed('subject', 'art modern_art history archaeology science nature transport maritime military music'),
    ...prefixed('subject', 'film photography design money person literature religion sport children medicine'),
    // What lies inside an open-air place.
    ...prefixed('has', 'lake pond fountain playground cafe sports dog_run flowers woods art viewpoint picnic_tables'),
    ...prefixed('has', 'animals bandstand benches lawns trees'),
    // The water that it stands by.
    ...prefixed('beside', 'harbor sea river canal lake'),
    // What an artwork is made of.
    ...prefixed('made_of', 'bronze steel stone marble granite wood glass concrete tiles'),
    ...['in_park', 'on_square', 'car_free_street', 'rooftop', 'basement', 'view', 'lit', 'outdoor_seating'],
    ...['vegan', 'vegetarian', 'vegan_options', 'vegetarian_options', 'gluten_free', 'halal', 'kosher', 'organic'],
    ...['breakfast', 'takeaway', 'bookings', 'cash_only', 'own_roast', 'wood_fired', 'wifi', 'step_free', 'dogs'],
    ...['live_music', 'real_ale', 'craft_beer', 'cocktails', 'wine', 'pub_games', 'dancing', 'fireplace', 'lgbtq'],
    ...['historic', 'famous', 'second_hand', 'solemn', 'world_chain'],
    // These overrule the kind's usual hours: open by 08:00, and until 01:00 or later.
    ...['opens_early', 'open_late'],
];
