// What makes a place a date.
import { cuisinesOf, kindOf, specialitiesOf } from './kinds.js';

// For each of what it is and where it is.
const ROMANTIC = 4;
const SETTINGS = /^(rooftop|view|fireplace|has:lake|beside:.+)$/;
const AN_OCCASION = 2;
const CHARMS = /^(historic|live_music|wine|in_park|has:(pond|fountain|flowers))$/;
const OCCASIONS = /^(bookings|cocktails|own_bar|outdoor_seating)$/;
const ANY_MEAL = 0.4;
const EVERYDAY_MEAL = 0.06;
const EVERYDAY_TRAITS = /^(takeaway|breakfast|opens_early|cash_only)$/;

const has = ({ types }, traits) => types.some((type) => traits.test(type));
// Coffee and cake are casual too, but make a date where a kebab does not.
const isQuickMeal = ({ isCasual, suits }) => isCasual && (suits?.includes('evening') ?? true);

/** Whether a bar, café or park is a date for its setting or charm, though its kind is none. */
export function isDateBySetting(place) {
    const isUnfit = place.chain || cuisinesOf(place).some(isQuickMeal) || place.types.includes('solemn');
    return kindOf(place).canBeRomantic && !isUnfit && (has(place, SETTINGS) || has(place, CHARMS));
}

/** What Date Night multiplies a place's worth by. */
export function romanceOf(place) {
    const kind = kindOf(place);
    const isEveryday =
        has(place, EVERYDAY_TRAITS) || place.priceLevel === 1 || cuisinesOf(place).some(({ isCasual }) => isCasual);
    return (
        (kind.isRomantic || specialitiesOf(place)[0]?.isRomantic ? ROMANTIC : 1) *
        (has(place, SETTINGS) ? ROMANTIC : 1) *
        (has(place, CHARMS) || has(place, OCCASIONS) || place.priceLevel > 2 ? AN_OCCASION : 1) *
        (kind.id === 'restaurant' ? (isEveryday ? EVERYDAY_MEAL : ANY_MEAL) : 1)
    );
}
