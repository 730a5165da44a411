// Strings that the standard reads one way and a person another.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { canBeDealt, openStatus } from '../../rules/hours.js';
import { WEEKDAY_CODES } from '../../server/hours/parse.js';
import { readHours } from '../../server/hours/read.js';
import { SPOTS, fetchedAt, stateAt } from '../support/hoursAt.js';

/** "Fr 08:00" in a week of January, when London keeps UTC. */
function momentOf(text) {
    const [day, time] = text.split(' ');
    return Date.parse(`2027-01-${11 + WEEKDAY_CODES.indexOf(day)}T${time}Z`);
}

const KINDS = {
    'am and pm': {
        'Tu-Su 5-11 pm': { closed: 'Fr 08:00', open: 'Fr 19:00' },
        'Mo-Fr 11am-2pm, 5-9pm': { closed: 'Fr 15:30, Fr 06:00', open: 'Fr 12:00, Fr 18:00' },
        'Fr 11-2pm': { open: 'Fr 11:30', closed: 'Fr 23:30' },
        'Fr 9-2am': { closed: 'Fr 10:00', open: 'Fr 22:00, Sa 01:00' },
        'Fr 9am-5': { open: 'Fr 16:00', closed: 'Fr 23:00' },
        '10am-6am daily': { open: 'Fr 04:00', closed: 'Fr 08:00' },
    },
    'a 12-hour clock with neither': {
        'Mo-Fr 9-5': { closed: 'Fr 23:00, Fr 04:00', open: 'Fr 16:00' },
        'Mo 12:30-9pm, Fr 9:30-5:30': { open: 'Fr 17:00', closed: 'Fr 23:00' },
        'Sa 10-2': { closed: 'Sa 20:00', open: 'Sa 13:00' },
        'Tu-Sa 5:30-10:30': { closed: 'Fr 08:00', open: 'Fr 19:00' },
        'Mo-Sa 11:00-09:30': { closed: 'Fr 04:00, Fr 22:00', open: 'Fr 21:00' },
        'Mo-Fr 09:00-05:00': { unknown: 'Fr 23:00', closed: 'Su 12:00' },
        '11:00-11:00': { unknown: 'Fr 04:00' },
        'Mo-Fr 10:00-06:00; Sa 10:00-16:00': { open: 'Fr 17:00', closed: 'Fr 23:00' },
        'Mo-Fr 11:30-10:00; Sa 05:00-10:00': { closed: 'Sa 08:00', open: 'Sa 19:00' },
        'Mo-Fr 10:00-18:00; Su 01:00-05:00': { closed: 'Su 02:00', open: 'Su 14:00' },
        '11:30-02:30,05:00-10:00': { closed: 'Fr 16:00, Fr 06:00, Fr 01:00', open: 'Fr 13:00, Fr 21:00' },
        '09:00-12:00,01:00-05:00': { closed: 'Fr 02:00', open: 'Fr 14:00' },
        '17:00-12:00': { closed: 'Fr 09:00', open: 'Fr 23:00' },
        'Mo-Fr 07:00-19:30; Sa 21:30-18:30': { unknown: 'Sa 23:00, Su 04:00', open: 'Fr 12:00' },
    },
    'true nights and mornings': {
        '18:00-03:00': { open: 'Fr 02:00' },
        '11:00-02:00': { open: 'Fr 01:00, Fr 20:00' },
        '11:00-04:00': { open: 'Fr 03:00' },
        '06:00-01:00': { open: 'Fr 00:30' },
        '23:00-08:00': { open: 'Fr 07:00' },
        '12:00-23:00; Fr-Sa 12:00-06:00': { open: 'Sa 05:00' },
        '18:00-24:00,00:00-02:00': { open: 'Fr 01:00', closed: 'Fr 13:00' },
        '14:30-18:00,08:30-12:00': { open: 'Fr 09:00', closed: 'Fr 21:00' },
        'Sa,Su 01:00-06:00': { open: 'Sa 02:00' },
        'Mo-Fr 5-18; Sa 5-12': { open: 'Sa 06:00', closed: 'Sa 18:00' },
        'Mo-Fr 05:00-11:00': { open: 'Fr 06:00' },
    },
    'a second sitting after ";"': {
        'Mo-Fr 11:30-14:30; Mo-Fr 18:00-22:00': { open: 'Fr 12:30, Fr 19:00', closed: 'Fr 16:00' },
        'Mo-Fr 12:00-14:00; Tu-Sa 18:00-22:00': { open: 'Fr 12:30', closed: 'Sa 12:30, Mo 19:00' },
        '09:00-12:30; 14:30-19:00; Su off': { open: 'Fr 10:00', closed: 'Su 10:00' },
        'Mo-Su 18:00-23:00; Su 12:00-16:00': { open: 'Su 13:00', unknown: 'Su 19:00' },
        'Mo-Fr 09:00-12:30; 14:30-18:30; We,Sa 09:00-12:30': { open: 'Tu 15:00', unknown: 'We 15:00' },
        '12:00+; Fr 18:00+': { closed: 'Fr 13:00' },
        'Mo-Fr 09:00-17:00; Mo-Fr 10:00-18:00': { closed: 'Fr 09:30' },
    },
    'times that name no days': {
        'Tu-Sa 11:30-14:30; 18:00-22:00': { closed: 'Mo 19:30', open: 'Tu 12:00, Tu 19:30' },
        'Tu-Sa 11:00-14:00 open "Lunch", 18:00-22:00 open "Dinner"': { closed: 'Mo 19:30', open: 'Tu 19:30' },
        'Tu-Sa; 10:00-18:00': { closed: 'Mo 12:00, Tu 20:00', open: 'Tu 12:00' },
        '10:00-18:00; Apr-Oct': { closed: 'Fr 12:00' },
        'Mo off; 10:00-18:00': { closed: 'Mo 12:00', open: 'Tu 12:00' },
        'Mo-Fr 09:00-18:00; 10:00-14:00': { open: 'Fr 17:00', unknown: 'Su 12:00' },
    },
    'an exception that comes first': {
        'We off; Mo-Su 10:00-18:00': { closed: 'We 12:00', open: 'Th 12:00' },
        'Jan 15 off; Mo-Su 10:00-18:00': { closed: 'Fr 12:00', open: 'Th 12:00' },
        'Su 12:00-16:00; Mo-Su 09:00-20:00': { closed: 'Su 19:00' },
        'Mo off; Apr-Sep 09:00-18:00; Oct-Mar 10:00-16:00': { closed: 'Mo 12:00', open: 'Tu 12:00' },
        'Mo-Su off; Sa 10:00-12:00': { open: 'Sa 11:00' },
        'Tu-Su 10:00-17:00; Mo off; Dec-Feb 10:00-16:00': { open: 'Mo 12:00' },
    },
    'a season named once': {
        'Apr-Oct Mo-Fr 10:00-18:00; Sa 10:00-20:00': { unknown: 'Sa 12:00', closed: 'Fr 12:00' },
        'Oct-Mar Mo-Fr 10:00-16:00; Sa 10:00-13:00; Apr-Sep Mo-Fr 09:00-18:00; Sa 09:00-18:00': {
            open: 'Sa 12:00',
            closed: 'Sa 17:00',
        },
    },
    'a slip between rules': {
        'Tu-Sa 10:00-19:00: Su 10:00-14:00': { closed: 'Mo 12:00', open: 'Su 12:00' },
    },
    'open ends': {
        'Mo-Fr 11:00-14:00+': { open: 'Fr 13:00', unknown: 'Fr 14:30', closed: 'Fr 17:00, Fr 22:00' },
        'Mo-Fr 07:00+': { unknown: 'Fr 15:00', closed: 'Fr 03:00' },
        '22:00+': { unknown: 'Fr 03:00', closed: 'Fr 06:00' },
    },
    appointments: {
        'We,Fr 10:00-12:00 || "by appointment"': { closed: 'Su 11:00', open: 'Fr 11:00' },
        'We,Fr 10:00-12:00 || "pēc pieraksta"': { closed: 'Su 11:00', open: 'Fr 11:00' },
        'We,Fr 10:00-12:00; "nach Vereinbarung"': { closed: 'Su 11:00', open: 'Fr 11:00' },
        'We,Fr 10:00-12:00 "and by appointment"': { closed: 'Su 11:00', open: 'Fr 11:00' },
        'Mi, Fr 10-12 Uhr und nach Vereinbarung': { closed: 'Su 11:00', open: 'We 11:00' },
        'Mo-Fr 11:00-19:00; Sa-Su "По записи"': { closed: 'Su 12:00' },
        'Mo-Su 11:00-19:00; Su by appt': { closed: 'Su 12:00', open: 'Sa 12:00' },
        '"Tue-Sat 11-6 and by appointment"': { unknown: 'Fr 12:00' },
        '10:00-18:00 open "no appointment needed"': { open: 'Fr 12:00' },
        '18:00-22:00 open "reservations recommended"': { open: 'Fr 19:00' },
        '10:00-18:00 open "tours on request"': { open: 'Fr 12:00' },
    },
    'other remarks': {
        'Mo-Fr 09:00-17:00; weather permitting': { unknown: 'Fr 12:00', closed: 'Su 12:00' },
        '10:00-17:00 (last entry 16:30)': { closed: 'Fr 20:00' },
    },
};

for (const [kind, cases] of Object.entries(KINDS)) {
    describe(kind, () => {
        for (const [hours, momentsByState] of Object.entries(cases)) {
            test(hours, async () => {
                for (const [state, moments] of Object.entries(momentsByState)) {
                    for (const moment of moments.split(', ')) {
                        assert.equal(await stateAt(hours, SPOTS.london, momentOf(moment)), state, moment);
                    }
                }
            });
        }
    });
}

test('a place that needs an appointment at every hour is never open', () => {
    const tags = [
        '"appointment only"',
        '"nach Vereinbarung"',
        'nur nach telefonischer Absprache',
        'Sur rendez-vous',
        'By appointment, call (415) 555-0101',
        '"con cita previa"',
        'open "su appuntamento"',
        '“op afspraak”',
        '完全予約制',
        '24/7 "by appointment"',
        'Mo-Fr "By appointment"',
        'Tu-Sa 10:00-18:00 open "by appointment only"',
        'Tu-Sa 10:00-18:00 (by appointment only)',
        'Tu-Sa 10:00-18:00; "by appointment only"',
    ];
    assert.deepEqual(
        tags.filter((tag) => !readHours(tag).isNeverOpen),
        [],
    );
});

test('a fetch made while the hours are unknown still knows when the place is closed', async () => {
    const place = await fetchedAt('Tu-Sa 16:00-22:00; Su 16:00+', SPOTS.london, Date.parse('2027-01-10T22:30Z'));
    assert.equal(openStatus(place, Date.parse(place.fetchedAt)), 'unknown');
    assert.equal(canBeDealt(place, momentOf('Mo 19:00')), false);
});

test('a fetch made while the place is closed knows that its evening is only unknown', async () => {
    const place = await fetchedAt('18:00+', SPOTS.london, momentOf('Mo 12:00'));
    assert.equal(openStatus(place, momentOf('Mo 20:00')), 'unknown');
});
