// What getting there takes from a place's score.
import { kindOf } from '../kinds.js';

const RUSHED = 0.008;
const LONGER_THAN_THE_VISIT = 0.15;
// Late at night, or to stand outside in the dark, a journey this long halves the appeal, and a longer one soon ends it.
const LONG_AT_NIGHT_MINUTES = 15;
// As the crow flies. Anyone would ride rather than walk for longer.
const WALKED_M_A_MINUTE = 60;
const LONGEST_JOURNEY_MINUTES = 30;

// The pull of a walk halves at `walkM`, and a small pull remains for a ride.
const FOR_FOOD = { walkM: 600, wouldRide: 0.0003 };
const FOR_AN_OUTING = { walkM: 850, wouldRide: 0.001 };
const RIDE_M = 1500;

/** It drops sharply at the end of a short walk, so a deck stays near wherever there is plenty, and gently after. */
export function nearness(distanceM, category) {
    const { walkM, wouldRide } = category === 'feed_me' ? FOR_FOOD : FOR_AN_OUTING;
    const walk = (distanceM / walkM) ** 2;
    const ride = (distanceM / RIDE_M) ** 2;
    return 1 / (1 + walk * walk * walk * walk * walk) + wouldRide / (1 + ride * ride);
}

/** Whether the visit repays the journey, and it stays open for both. A sample leaves this to the phone. */
export function timeWellSpent(place, moment, { distanceM, minutesLeft = Infinity }) {
    const journey = Math.min(distanceM / WALKED_M_A_MINUTE, LONGEST_JOURNEY_MINUTES);
    const { visitMinutes, afterDark } = kindOf(place);
    const isAtNight = moment.part === 'late' || (moment.isDark && afterDark);
    return (
        (minutesLeft < journey + visitMinutes ? RUSHED : 1) *
        (journey > visitMinutes ? LONGER_THAN_THE_VISIT : 1) *
        (isAtNight ? 1 / (1 + (journey / LONG_AT_NIGHT_MINUTES) ** 5) : 1)
    );
}
