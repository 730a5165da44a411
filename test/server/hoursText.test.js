import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readHours } from '../../server/hours/read.js';
import { scheduleOf } from '../support/hoursAt.js';

const LINES = {
    'Mo-We 11:30-22:00; Th,Fr,Sa 11:30-22:00': ['Mon–Sat: 11:30–22:00', 'Sun: Closed'],
    'Fr,Sa 20:00-26:00': ['Mon–Thu: Closed', 'Fri–Sat: 20:00–02:00', 'Sun: Closed'],
    '18:00-23:00,9:00-14:00': ['Every day: 09:00–14:00, 18:00–23:00'],
    'Su 10:00-40:00': ['Mon–Sat: Closed', 'Sun: 10:00–16:00 next day'],
    '24/7': ['Every day: Open 24 hours'],
    'sunrise-sunset': ['Every day: Sunrise to sunset'],
    '08:00-(sunset-00:30)': ['Every day: 08:00 to 30 min before sunset'],
    '09:00-18:00; Su,PH off': ['Mon–Sat: 09:00–18:00', 'Sun: Closed', 'Public holidays: Closed'],
    'Mo-Su,PH 09:00-18:00': ['Every day: 09:00–18:00'],
    '10:00-17:00; Fr[-1] off': ['Every day: 10:00–17:00', 'Last Fri of the month: Closed'],
    'Sa 10:00-12:00; Apr 01-Sep 30 Mo-Fr 09:00-18:00': [
        'Sat: 10:00–12:00',
        'Apr 1–Sep 30, Mon–Fri: 09:00–18:00',
        'Other days: Closed',
    ],
    'Apr-Sep 09:00-18:00; Oct-Mar 10:00-16:00; Dec 25 off': [
        'Apr–Sep: 09:00–18:00',
        'Oct–Mar: 10:00–16:00',
        'Dec 25: Closed',
    ],
    'Apr-Sep 09:00-18:00; PH off': ['Apr–Sep: 09:00–18:00', 'Public holidays: Closed', 'Other days: Closed'],
    '09:00-18:00; Jul-Aug 09:00-22:00; Aug 15 09:00-18:00': [
        'Every day: 09:00–18:00',
        'Jul–Aug: 09:00–22:00',
        'Aug 15: 09:00–18:00',
    ],
    'Mo-Fr 17:00+; Sa,Su 12:00-22:00+': ['Mon–Fri: From 17:00', 'Sat–Sun: 12:00–22:00 or later'],
    'Mo-Sa 12:00-15:00 "if dry"; Su unknown': ['Mon–Sat: 12:00–15:00 (check ahead)', 'Sun: Check ahead'],
};

for (const [hours, lines] of Object.entries(LINES)) {
    test(`${hours} in words`, () => assert.deepEqual(scheduleOf(hours).lines, lines));
}

test('only hours that shut every day mean never open', () => {
    const never = ['Closed', 'off', ' OFF ', 'Mo-Su off', '24/7 closed "refit"', 'Mo-Fr 09:00-17:00; off'];
    const sometimes = ['Su off', 'PH off', 'Dec 24 10:00-12:00', '24/7', 'ask Bob', '', 'Sa 10:00-12:00 || closed'];
    assert.deepEqual(
        [...never, ...sometimes].filter((tag) => readHours(tag).isNeverOpen),
        never,
    );
});
