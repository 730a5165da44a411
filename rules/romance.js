// What makes a place a date.
import { cuisinesOf, kindOf, specialitiesOf } from './kinds.js';

// For each of what it is and where it is.
const ROMANTIC = 4;
const SETTINGS = /^(rooftop|view|fireplace|has:lake|beside:.+)$/;
const AN_OCCASION = 2;
const CHARMS = /^(historic|live_music|wine|in_park|has:(pond|fountain|flowers))$/;
const OCCASIONS = /^(bookings|cocktails|own_bar|outdoor_seating)$/;
const ROOM_TO_STROLL_M2 = 10000;
const ANY_MEAL = 0.4;
const EVERYDAY_MEAL = 0.02;
const EVERYDAY_TRAITS = /^(takeaway|breakfast|opens_early|cash_only)$/;
// For the kinds that only can be a date. With nothing romantic about it, a coffee still beats a walk in the cold.
const PLAIN_TABLE = 0.2;
const ANY_PARK = 0.4;

const has = ({ types }, traits) => types.some((type) => traits.test(type));
// Coffee and cake are casual too, but make a date where a kebab does not.
const isQuickMeal = ({ isCasual, suits }) => isCasual && (suits?.includes('evening') ?? true);
const hasRomanticSpeciality = (place) => Boolean(specialitiesOf(place)[0]?.isRomantic);

/** Whether a place can be a date though its kind is none: a café or bar, a park with a setting, or an art museum. */
export function canBeDate(place) {
    const { canBeRomantic, isVenue } = kindOf(place);
    if (place.chain || cuisinesOf(place).some(isQuickMeal) || place.types.includes('solemn')) return false;
    if (isVenue) return canBeRomantic;
    const isCharming = has(place, CHARMS) && !(place.areaM2 < ROOM_TO_STROLL_M2);
    return hasRomanticSpeciality(place) || (canBeRomantic && (has(place, SETTINGS) || isCharming));
}

/** What Date Night multiplies a place's worth by. */
export function romanceOf(place) {
    const kind = kindOf(place);
    const romance =
        (kind.isRomantic || hasRomanticSpeciality(place) ? ROMANTIC : 1) *
        (has(place, SETTINGS) ? ROMANTIC : 1) *
        (has(place, CHARMS) || has(place, OCCASIONS) || place.priceLevel > 2 ? AN_OCCASION : 1);
    if (kind.canBeRomantic && !kind.isVenue) return romance * ANY_PARK;
    if (kind.canBeRomantic && romance === 1) return PLAIN_TABLE;
    if (kind.id !== 'restaurant') return romance;
    const isEveryday =
        has(place, EVERYDAY_TRAITS) || place.priceLevel === 1 || cuisinesOf(place).some(({ isCasual }) => isCasual);
    return romance * (isEveryday ? EVERYDAY_MEAL : ANY_MEAL);
}
