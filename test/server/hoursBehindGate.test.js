import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hoursBehindGate } from '../../server/hours/behindGate.js';
import { scheduleOf } from '../support/hoursAt.js';

// Its own hours, the gate's, and what a player is told.
const CASES = [
    [undefined, '09:00-17:00', 'Every day: 09:00–17:00'],
    ['yes', '9am-5pm', 'Every day: 09:00–17:00'],
    ['Mo-Su 00:00-24:00', '06:00-01:00', 'Every day: 06:00–01:00'],
    ['sunrise-sunset', '09:00-17:00', 'Every day: 09:00–17:00'],
    ['08:00-22:00', 'Apr-Oct 09:00-17:00', 'Apr–Oct: 09:00–17:00|Other days: Closed'],
    ['10:00-16:00', 'sunrise-sunset', 'Every day: 10:00–16:00'],
    ['10:00-16:00', 'ask the keeper', 'Every day: 10:00–16:00'],
    ['12:00-23:00', 'Tu-Su 09:00-17:00', 'Mon: Closed|Tue–Sun: 12:00–17:00'],
    ['08:00-12:00,14:00-20:00', '09:00-17:00', 'Every day: 09:00–12:00, 14:00–17:00'],
    ['18:00-02:00', '07:00-22:00', 'Every day: 18:00–22:00'],
    ['May-Sep 08:00-20:00', '09:00-17:00', 'May–Sep: 09:00–17:00|Other days: Closed'],
    ['19:00-23:00', '09:00-17:00', 'Every day: 19:00–23:00'],
];

for (const [own, gate, lines] of CASES) {
    test(`"${own}" behind a gate that keeps "${gate}"`, () => {
        assert.deepEqual(scheduleOf(hoursBehindGate(own, gate)).lines, lines.split('|'));
    });
}

test('nothing is open behind a gate that never is, and a gate does not open what is closed', () => {
    assert.equal(hoursBehindGate('May-Sep 10:00-18:00', 'closed'), 'closed');
    assert.equal(hoursBehindGate('closed', '10:00-18:00'), 'closed');
});
