import { getCountry, getTimezone } from 'countries-and-timezones';
import Holidays from 'date-holidays';
import { DAY_MS } from '../../rules/calendar.js';
import { memoize } from '../memoize.js';

const CACHED_LISTS = 5000;
// Some holidays run from dusk to dusk, and some take only the afternoon, so a day is judged at both of these.
const MORNING_AND_AFTERNOON = [9 / 24, 17 / 24];
// Where the library's codes are not the gazetteer's. It knows Alsace and Moselle by their departments.
const STATE_CODES = {
    'ES-LO': ['RI'],
    'ES-MU': ['MC'],
    'ES-PM': ['IB'],
    'FR-GES': ['GES', '57', '67', '68'],
    'GT-GU': ['1'],
    'IN-UL': ['UT'],
    'PK-NA': ['GB'],
    'RU-MO': ['MR'],
    'RU-SE': ['NO'],
};

const directory = new Holidays();
const COUNTRIES = directory.getCountries();

/** The states of a country that keep a time zone. Undefined stands for any with no list of its own. */
function statesKeeping(timeZone, country) {
    const states = Object.keys(directory.getStates(country) ?? {});
    const keeping = states.filter((state) => new Holidays(country, state).getTimezones().includes(timeZone));
    if (keeping.length === 0) return [undefined, ...states];
    const [mainZone] = new Holidays(country).getTimezones();
    return timeZone === mainZone ? [undefined, ...keeping] : keeping;
}

/** The list of each area that lies within an ISO 3166 code: its states, and their cities and districts. */
function listsWithin(code, timeZone) {
    const [country, namedState] = code.split('-');
    const states = namedState ? (STATE_CODES[code] ?? [namedState]) : statesKeeping(timeZone, country);
    return states.flatMap((state) => {
        if (!directory.getStates(country)?.[state]) return [{ country }];
        const regions = Object.keys(directory.getRegions(country, state) ?? {});
        return [undefined, ...regions].map((region) => ({ country, state, region }));
    });
}

/** Every list that could be the one that a place in this zone follows. */
const listsFor = memoize(CACHED_LISTS, (zone) => {
    const [timeZone, ...states] = zone.split(' ');
    const countries = getTimezone(timeZone)?.countries ?? [];
    // The table of zones lacks Kosovo, which would otherwise keep Serbia's holidays.
    const mayKeepZone = (country) => countries.includes(country) || !getCountry(country);
    const inZone = states.filter((code) => mayKeepZone(code.split('-')[0]));
    return (inZone.length ? inZone : countries.slice(0, 1)).flatMap((code) => listsWithin(code, timeZone));
});

const holidaysIn = memoize(
    CACHED_LISTS,
    (list, year) =>
        new Holidays(list, { timezone: 'UTC', types: ['public'] })
            .getHolidays(year)
            .map(({ start, end }) => ({ from: start / DAY_MS, to: end / DAY_MS })),
    ({ country, state, region }, year) => `${year} ${country} ${state} ${region}`,
);

/** Null with no list for the country, on half a holiday, and on one that only some of the zone's areas keep. */
export function isPublicHoliday(zone, dayNumber) {
    const lists = listsFor(zone);
    if (!lists.every(({ country }) => COUNTRIES[country])) return null;

    const year = new Date(dayNumber * DAY_MS).getUTCFullYear();
    const keeps = (list, moment) => holidaysIn(list, year).some(({ from, to }) => from <= moment && moment < to);
    const verdicts = lists.flatMap((list) => MORNING_AND_AFTERNOON.map((part) => keeps(list, dayNumber + part)));
    return new Set(verdicts).size === 1 ? verdicts[0] : null;
}
