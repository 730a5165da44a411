// What makes a place a date.
import { cuisinesOf, kindOf, specialitiesOf } from './kinds.js';

// For each of what it is and where it is.
const ROMANTIC = 4;
const SETTINGS = /^(rooftop|view|fireplace|has:lake|beside:.+)$/;
const AN_OCCASION = 2;
const OCCASIONS = /^(historic|live_music|bookings|wine|cocktails|own_bar|outdoor_seating)$/;
const EVERYDAY = 0.15;
const EVERYDAY_TRAITS = /^(takeaway|breakfast|opens_early|cash_only)$/;

const has = ({ types }, traits) => types.some((type) => traits.test(type));

/** Whether a bar, café or park is a date for where it stands, though its kind is none. */
export function isDateBySetting(place) {
    const isCasual = place.chain || cuisinesOf(place).some((cuisine) => cuisine.isCasual);
    return kindOf(place).canBeRomantic && !isCasual && has(place, SETTINGS) && !place.types.includes('solemn');
}

/** What Date Night multiplies a place's worth by. */
export function romanceOf(place) {
    const kind = kindOf(place);
    const isEveryday =
        has(place, EVERYDAY_TRAITS) || place.priceLevel === 1 || cuisinesOf(place).some(({ isCasual }) => isCasual);
    return (
        (kind.isRomantic || specialitiesOf(place)[0]?.isRomantic ? ROMANTIC : 1) *
        (has(place, SETTINGS) ? ROMANTIC : 1) *
        (has(place, OCCASIONS) || place.priceLevel > 2 ? AN_OCCASION : 1) *
        (isEveryday && kind.id === 'restaurant' ? EVERYDAY : 1)
    );
}
