import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countGame, freeGamesLeft, holdAt, startGate, tierAt } from '../../rules/access.js';
import { isCategoryLocked } from '../../rules/categories.js';
import { extendStreak, livingStreak } from '../../rules/streak.js';
import { phoneTime, setPhoneClock } from '../../utils/time.js';

setPhoneClock({ timeZone: 'Europe/Berlin' });

const at = (time, date = '2027-03-10') => phoneTime(Date.parse(`${date}T${time}+01:00`));
const NO_STREAK = { current: 0, best: 0, lastPlayedDate: null };
const FOUR_DAYS = { current: 4, best: 6, lastPlayedDate: '2027-03-28' };
const PRO = { tier: 'pro', lastVerifiedAt: '2027-03-10T08:00:00Z' };
const FREE = { ...PRO, tier: 'free' };
const SPENT = { localDate: '2027-03-10', gamesStarted: 3 };

test('Night Moves is open from 16:00 to 03:59', () => {
    const times = ['03:59:59', '04:00', '15:59:59', '16:00', '00:00'];
    assert.deepEqual(
        times.map((time) => isCategoryLocked('night_moves', at(time))),
        [false, true, true, false, false],
    );
    assert.equal(isCategoryLocked('date_night', at('12:00')), false);
});

test('a streak grows by one a calendar day, through a 23-hour day and a new year', () => {
    const justAfterMidnight = phoneTime(Date.parse('2027-03-28T22:10:00Z')).date;
    assert.deepEqual(extendStreak(FOUR_DAYS, justAfterMidnight), { current: 5, best: 6, lastPlayedDate: '2027-03-29' });
    assert.deepEqual(['2026-12-31', '2027-01-01'].reduce(extendStreak, NO_STREAK), {
        current: 2,
        best: 2,
        lastPlayedDate: '2027-01-01',
    });
});

test('a second game that day, or a date that moved backwards, changes nothing', () => {
    for (const date of ['2027-03-28', '2027-03-27']) assert.equal(extendStreak(FOUR_DAYS, date), FOUR_DAYS);
});

test('a missed day shows 0, and the next game starts again at 1', () => {
    assert.deepEqual(
        ['27', '29', '30'].map((day) => livingStreak(FOUR_DAYS, `2027-03-${day}`)),
        [4, 4, 0],
    );
    assert.deepEqual(extendStreak(FOUR_DAYS, '2027-03-30'), { current: 1, best: 6, lastPlayedDate: '2027-03-30' });
});

test('free games renew at local midnight', () => {
    assert.equal(freeGamesLeft(SPENT, at('23:59')), 0);
    assert.deepEqual(countGame(SPENT, at('00:00', '2027-03-11')), { localDate: '2027-03-11', gamesStarted: 1 });
});

test('the gate puts a lock before the Paywall, and keeps hosting for Pro', () => {
    const gate = (request, entitlement, usage) => startGate(request, { entitlement, usage, now: at('12:00') });
    assert.equal(gate({ category: 'night_moves' }, FREE, SPENT), 'locked');
    assert.equal(gate({ category: 'feed_me' }, FREE, SPENT), 'paywall');
    assert.equal(gate({ category: 'feed_me' }, FREE, { ...SPENT, gamesStarted: 2 }), 'open');
    assert.equal(gate({ hosting: true }, FREE, { ...SPENT, gamesStarted: 0 }), 'paywall');
    assert.equal(gate({ hosting: true }, PRO, SPENT), 'open');
});

test('Pro holds for seven days from the last answer', () => {
    assert.deepEqual(
        ['09:00', '09:01'].map((time) => tierAt(PRO, at(time, '2027-03-17'))),
        ['pro', 'free'],
    );
});

test('setting the clock back neither renews the hold nor extends it', () => {
    const askedOn = (...days) =>
        days.reduce((held, day) => ({ ...held, hold: holdAt(held, at('09:00', `2027-03-${day}`)) }), PRO);
    assert.equal(tierAt(askedOn(18), at('09:00', '2027-03-11')), 'free');
    assert.equal(tierAt(askedOn(16, 10), at('09:00', '2027-03-11')), 'pro');
    assert.equal(tierAt(askedOn(16, 10), at('09:00', '2027-03-12')), 'free');
});

test('after a game with the clock a year ahead, the streak goes on from the corrected date', () => {
    const ahead = { ...FOUR_DAYS, lastPlayedDate: '2028-03-28' };
    assert.deepEqual(extendStreak(ahead, '2027-03-28'), FOUR_DAYS);
    assert.equal(['2027-03-28', '2027-03-29'].reduce(extendStreak, ahead).current, 5);
});
