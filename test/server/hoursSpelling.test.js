import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import * as v from 'valibot';
import { Place } from '../../rules/shapes.js';
import { readHours } from '../../server/hours/read.js';
import { SPOTS, fetchedAt, scheduleOf } from '../support/hoursAt.js';

const SPELLINGS = {
    'Mo-Fr 09:00-17:00': [
        ' mo-fr  9:00 - 17:00; ',
        'MON–FRI 9AM–5PM',
        'Monday to Friday: 9 a.m. to 5 p.m.',
        'Mondays through Fridays from 9a-5p',
        'Open Mon-Fri, 9-5',
        'M-F 0900-1700',
        '9.00-17.00 Mo-Fr',
        '9am-5pm weekdays',
        '9am-5pm (Mon-Fri), Closed (Sat,Sun)',
        'L - V: 09:00 - 17:00',
        'Mo.-Fr.: 9-17 Uhr',
        'Montag bis Freitag von 9 bis 17 Uhr',
        'du lundi au vendredi de 9h à 17h00',
        'Lunes a viernes de 9:00 a 17:00',
        'lun-ven dalle 9 alle 17',
        'Seg-Sex 9h-17h',
        'ma t/m vr 9.00-17.00 uur',
        'Пн-Пт с 9:00 до 17:00',
        '月～金　９：００～１７：００',
        'Mo-Fr 09:00:00-17:00:00',
        'Mo-Fr09:00-17:00',
    ],
    'Tu-Th 11:30-14:00,17:00-22:00': [
        'Tues-Thurs 11:30-2 & 5-10pm',
        'Di-Do 11.30-14 und 17-22',
        'mar-jue 11:30-14:00 y 17:00-22:00',
        'Tu We Th 11:30-14:00 / 17:00-22:00',
        'Tu/We/Th 11h30-14h et 17h-22h',
        '11:30am-2pm, 5pm-10pm (Tue-Thu)',
    ],
    'Mo-Fr 10:00-19:00; Sa 12:00-24:00': [
        'Mo-Fr 10:00-19:00: Sa 12:00-24:00',
        'Mo-Fr 10:00-19:00 Sa 12:00-24:00',
        'Mo-Fr 10:00-19:00. Sa 12:00-00:00.',
        'Mo-Fr 10:00-19:00 | Sa 12:00-24:00',
        'Mo-Fr 10:00-19:00 / Sa 12:00-24:00',
        'Mo-Fr 10:00-19:00,; Sa 12:00-24:00',
        'Mon-Fri 10am-7pm\r\nSat noon-midnight',
        '10:00-19:00 Mo-Fr, 12:00-24:00 Sa',
    ],
    '10:00-18:00; Mo off': [
        '10am-6pm, closed Mondays',
        'Daily 10-18; closed on Monday',
        '10:00-18:00 except Mo',
        '10:00-18:00; Mo "Ruhetag"',
        'täglich 10-18 Uhr, Montag Ruhetag',
        '10:00-18:00 (Mo closed)',
    ],
    'Jun 15-Sep 15 10:00-18:00; Aug 24-26 off': ['15 June - 15th September 10-18; Aug 24-26 closed'],
    'May-Oct 10:00-18:00': ['Mai-Oktober 10:00 - 18:00', 'May to October 10am-6pm'],
    'Fr 18:00+': ['Fri 6pm-late', 'Fr ab 18 Uhr', 'Friday from 6pm', 'Fr 18:00 till close'],
    'Su,PH 10:00-12:00': ['Sun & bank holidays 10:00-12:00', 'su, ph 10:00-12:00'],
    '18:00-02:00': ['18:00~翌2:00', '6pm-2am', '1800-0200', '18-2'],
    '24/7': ['24h', '24 Hours', 'Круглосуточно'],
    'sunrise-sunset': ['Sunrise to sunset'],
    '10:00-18:30; Tu[1,3],We off': ['10:00-18:30; Tu[1,3],We OFF'],
    'Apr 01-Sep 15 09:00-19:30': ['Apr 01 - Sep 15: 9:00-19:30'],
    'dawn-dusk': ['Dawn til dusk'],
};

for (const [standard, spellings] of Object.entries(SPELLINGS)) {
    for (const typed of spellings) {
        test(`${JSON.stringify(typed)} reads as ${standard}`, () => {
            assert.deepEqual(scheduleOf(typed)?.lines, scheduleOf(standard).lines, `as ${readHours(typed).hours}`);
        });
    }
}

test('days that two languages read differently are not guessed', () => {
    assert.equal(readHours('Sa-Do 10:00-18:00').hours, null);
});

test('any jumble is either unreadable or fit to serve', async () => {
    const { hoursText, openSpans, unknownSpans } = Place.entries;
    const words = 'Mo Fr-Su PH SH Dec 24 Apr-Oct 9 5pm 10:00-18:00 11:00-09:30 22:00+ sunset off "x" - , ; ||'.split(
        ' ',
    );
    const jumble = fc.array(fc.constantFrom(...words), { maxLength: 9 }).map((parts) => parts.join(' '));
    const isFit = async (tag) => {
        const place = await fetchedAt(tag, SPOTS.andorra, Date.UTC(2027, 11, 24, 12));
        v.parse(v.object({ hoursText, openSpans, unknownSpans }), { ...place, hoursText: scheduleOf(tag)?.lines });
    };
    await fc.assert(fc.asyncProperty(jumble, isFit), { seed: 3, numRuns: 400 });
});
