import assert from 'node:assert/strict';
import { test } from 'node:test';
import mealName from '../../utils/mealName.js';
import { phoneTime, setPhoneClock } from '../../utils/time.js';

setPhoneClock({ timeZone: 'Europe/Madrid' });

const inMadrid = (time) => phoneTime(Date.parse(`2027-07-01T${time}+02:00`));

test('Feed Me names the meal by the clock', () => {
    assert.deepEqual(
        ['08:30', '12:30', '16:00', '19:30', '23:30', '02:00'].map((time) => mealName(inMadrid(time), null)),
        ['Breakfast', 'Lunch', 'Coffee or a bite', 'Dinner', 'A late bite', 'A late bite'],
    );
});

test("a town at the far edge of the phone's zone shares its meal, and one across the world has its own", () => {
    const [vigo, tokyo] = [{ lng: -8.72 }, { lng: 139.69 }];
    assert.equal(mealName(inMadrid('12:30'), vigo), 'Lunch');
    assert.equal(mealName(inMadrid('00:30'), vigo), 'A late bite');
    assert.equal(mealName(inMadrid('12:30'), tokyo), 'Dinner');
});
