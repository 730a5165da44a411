import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withCalendar } from '../../server/hours/calendar.js';
import { spansOf } from '../../server/hours/spans.js';
import { zoneClock } from '../../server/hours/zoneClock.js';
import { zoneOf } from '../../server/hours/zones.js';
import { scheduleOf, stateAt, statesAt } from '../support/hoursAt.js';

const SHUT_ON_HOLIDAYS = 'Mo-Su 10:00-22:00; PH off';

const HOLIDAYS = {
    'Europe/Andorra': { '2027-12-25T12:00+01:00': 'closed', '2027-12-23T12:00+01:00': 'open' },
    'Europe/Monaco': { '2027-11-19T12:00+01:00': 'closed', '2027-07-14T12:00+02:00': 'open' },
    'Asia/Shanghai': { '2027-02-06T12:00+08:00': 'closed' },
    // Several days long, and counted from dusk.
    'Europe/Moscow': { '2027-01-05T12:00+03:00': 'closed' },
    'Europe/Istanbul': { '2027-03-10T12:00+03:00': 'closed', '2027-03-08T12:00+03:00': 'open' },
    // No list.
    'Pacific/Tarawa': { '2027-03-03T12:00+12:00': 'unknown', '2027-03-03T23:00+12:00': 'closed' },
    // Epiphany is kept in Bavaria and Baden-Württemberg, and not in Hesse.
    'Europe/Berlin': { '2027-01-06T12:00+01:00': 'unknown', '2027-01-07T12:00+01:00': 'open' },
    'Europe/Berlin DE-BW DE-BY': { '2027-01-06T12:00+01:00': 'closed' },
    'Europe/Berlin DE-BY DE-HE': { '2027-01-06T12:00+01:00': 'unknown' },
    'Europe/Berlin DE-HE': { '2027-01-06T12:00+01:00': 'open' },
    'Europe/Berlin AT-5 DE-BY': { '2027-10-26T12:00+02:00': 'open' },
    'Europe/London GB-ENG': { '2027-08-30T12:00+01:00': 'closed', '2027-08-02T12:00+01:00': 'open' },
    'Europe/Paris FR-GES': { '2027-03-26T12:00+01:00': 'unknown' },
    'Europe/Paris FR-IDF': { '2027-03-26T12:00+01:00': 'open' },
    // The zone alone names the state.
    'Australia/Melbourne': { '2027-11-02T12:00+11:00': 'closed' },
    'Europe/Belgrade XK': { '2027-02-17T12:00+01:00': 'closed', '2027-11-11T12:00+01:00': 'open' },
    // Hanoi keeps Bangkok's time.
    'Asia/Bangkok VN': { '2027-09-02T12:00+07:00': 'closed' },
};

for (const [zone, states] of Object.entries(HOLIDAYS)) {
    test(`public holidays in ${zone}`, async () => {
        assert.deepEqual(await statesAt(SHUT_ON_HOLIDAYS, { zone }, states), states);
    });
}

test('with no holiday list, a place is open only at times that a holiday would not change', async () => {
    const states = { '2027-03-03T13:00+12:00': 'open', '2027-03-03T20:00+12:00': 'unknown' };
    assert.deepEqual(await statesAt('10:00-22:00; PH 12:00-16:00', { zone: 'Pacific/Tarawa' }, states), states);
});

test('the eve of a holiday is found from the same list', async () => {
    const states = { '2027-09-07T20:00+02:00': 'open', '2027-09-08T20:00+02:00': 'closed' };
    assert.deepEqual(await statesAt('PH -1 day 18:00-23:00', { zone: 'Europe/Andorra' }, states), states);
});

test('towns that face each other across a border keep their own clocks', async () => {
    const towns = {
        'Europe/Helsinki': { lat: 65.848, lng: 24.146 },
        'Europe/Stockholm': { lat: 65.835, lng: 24.132 },
        'Europe/Lisbon': { lat: 42.029, lng: -8.644 },
        'Europe/Madrid': { lat: 42.047, lng: -8.644 },
        'Australia/Brisbane': { lat: -28.167, lng: 153.536 },
        'Australia/Sydney': { lat: -28.177, lng: 153.541 },
    };
    assert.deepEqual(
        Object.values(towns).map((point) => zoneOf(point)),
        Object.keys(towns),
    );
    const tornio = { zone: zoneOf(towns['Europe/Helsinki']) };
    assert.equal(await stateAt('09:00-17:00', tornio, Date.parse('2027-01-08T17:15+02:00')), 'closed');
});

test('a zone names the states around only where the hours need them', () => {
    const ulm = (hours) => zoneOf({ lat: 48.4, lng: 9.99, hours }, () => ['DE-BY', 'DE-BW']);
    assert.deepEqual([ulm(SHUT_ON_HOLIDAYS), ulm('24/7')], ['Europe/Berlin DE-BW DE-BY', 'Europe/Berlin']);
});

test('work waits for the calendar once, and a date that it has not answered is never called open', async () => {
    const work = () =>
        spansOf(scheduleOf('May 10:00-18:00'), zoneClock('Europe/London', Date.parse('2031-05-05T12:00Z')));
    const counts = ({ openSpans, unknownSpans }) => [openSpans.length, unknownSpans.length];
    assert.deepEqual(counts(work()), [0, 2]);
    assert.deepEqual(counts(await withCalendar(work)), [2, 0]);
    assert.deepEqual(counts(withCalendar(work)), [2, 0]);
});
