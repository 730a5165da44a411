import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import FakeTimers from '@sinonjs/fake-timers';
import fc from 'fast-check';
import { startGate } from '../../rules/access.js';
import createStartMachine from '../../stores/startMachine.js';
import { phoneTime } from '../../utils/time.js';
import createFakeGroups from '../support/fakeGroups.js';
import { hostingBody } from '../support/groupDeck.js';
import { billingWith, launchStores } from '../support/standIns.js';

const MINUTE_MS = 60 * 1000;
const HERE = { lat: 51.50012, lng: -0.12034 };
const TOWN = { label: 'Fableton', lat: 56.5, lng: 3 };
const FEED_ME = { category: 'feed_me' };
const HOSTING = { hosting: true, category: 'feed_me', nickname: 'Ada' };
const { cards, places } = hostingBody();

const after = (ms, value) => new Promise((resolve) => setTimeout(resolve, ms, value));
const refusal = (status) => Object.assign(new Error('No.'), { status });

function freeze(t, hour = 12, minute = 0) {
    const now = new Date(2027, 2, 10, hour, minute);
    const clock = FakeTimers.install({ now, toFake: ['Date', 'setTimeout', 'clearTimeout', 'performance'] });
    t.after(() => clock.uninstall());
    return clock;
}

/** A phone with no screen. `world` holds what its GPS, dealer and server answer, and a test may change it. */
async function launch(clock, { tier = 'pro', isNew = false, groups = createFakeGroups(), ...answers } = {}) {
    const world = {
        reading: () => ({ point: HERE }),
        shortfall: () => null,
        coverage: () => Promise.reject(refusal(null)),
        ...answers,
    };
    const locate = mock.fn(async () => world.reading());
    const deal = mock.fn(async (asked) => ({ ...FEED_ME, cards, places, shortfall: await world.shortfall(asked) }));
    const stores = await launchStores({
        billing: billingWith(tier),
        AdSlot: () => null,
        location: { locate },
        places: { coverage: world.coverage },
        groups,
    });
    if (!isNew) {
        stores.settings.chooseDevicePosition();
        stores.progress.update(() => ({ usage: { localDate: '2027-03-01', gamesStarted: 1 } }));
    }

    async function start(request) {
        const machine = createStartMachine(request, { ...stores, dealer: { deal } }, stores.services);
        const steps = [];
        machine.subscribe(({ step }, before) => step !== before.step && steps.push(step));
        const stop = machine.run();
        await clock.tickAsync(0);

        async function send(event, ...details) {
            machine[event](...details);
            await clock.tickAsync(0);
        }
        return { steps, stop, send, state: machine.getState };
    }
    return { ...stores, world, locate, deal, start };
}

const useUpToday = ({ progress }) => progress.update(() => ({ usage: { localDate: '2027-03-10', gamesStarted: 3 } }));
const lastAsked = ({ deal }) => deal.mock.calls.at(-1).arguments[0];

test('a free newcomer is located and dealt to, then sees the ad and the lesson', async (t) => {
    const phone = await launch(freeze(t), { tier: 'free', isNew: true });
    const { steps, send, state } = await phone.start(FEED_ME);
    assert.equal(phone.locate.mock.callCount(), 0);

    await phone.locator.locate();
    await send('finishLesson');
    await send('finishAd');
    await send('finishAd');
    assert.equal(state().step, 'lesson');
    await send('finishLesson');

    assert.deepEqual(steps, ['location', 'searching', 'ad', 'lesson', 'play']);
    assert.deepEqual(state().deal, { ...FEED_ME, cards, places, measuredFrom: 'player', position: HERE });
    assert.equal(phone.progress.getState().usage.gamesStarted, 0);
});

test('a chosen town asks nothing of the device, and gives no position', async (t) => {
    const phone = await launch(freeze(t));
    phone.settings.chooseTown(TOWN);
    const { steps, state } = await phone.start(FEED_ME);

    assert.deepEqual(steps, ['locating', 'searching', 'play']);
    assert.deepEqual([state().deal.measuredFrom, state().deal.position], ['town', null]);
    assert.deepEqual([lastAsked(phone).origin, phone.locate.mock.callCount()], [{ lat: 56.5, lng: 3 }, 0]);
});

test('a purchase leads to thanks, and to the game only when the player is ready', async (t) => {
    const clock = freeze(t);
    const phone = await launch(clock, { tier: 'free' });
    useUpToday(phone);
    const { steps, send } = await phone.start(FEED_ME);
    await phone.entitlement.verify();
    await phone.entitlement.purchase('yearly');
    await clock.tickAsync(MINUTE_MS);
    assert.deepEqual(steps, ['paywall', 'thanks']);

    await send('restart');
    assert.equal(steps.at(-1), 'play');
});

test('a locked category is never sold', async (t) => {
    const phone = await launch(freeze(t), { tier: 'free' });
    useUpToday(phone);
    assert.deepEqual((await phone.start({ category: 'night_moves' })).steps, ['locked']);
});

for (const [wait, options, event] of [
    ['a slow search', { shortfall: () => after(2 * MINUTE_MS, null) }],
    ['a slow fix', { reading: () => after(2 * MINUTE_MS, { point: HERE }) }],
    ['the ad', { tier: 'free' }, 'finishAd'],
    ['a failure', { shortfall: () => Promise.reject(refusal(null)) }, 'restart'],
    ['the question about shut places', { shortfall: () => ({ cause: 'shut' }) }, 'playAnyway'],
]) {
    test(`Night Moves locks when 04:00 passes during ${wait}, and another category can follow`, async (t) => {
        const clock = freeze(t, 3, 59);
        const phone = await launch(clock, options);
        const { state, send } = await phone.start({ category: 'night_moves' });
        await clock.tickAsync(15 * MINUTE_MS);
        if (event) await send(event);
        assert.equal(state().step, 'locked');

        Object.assign(phone.world, { reading: () => ({ point: HERE }), shortfall: () => null });
        await send('restart', FEED_ME);
        assert.equal(state().step, 'play');
    });
}

test('a deck left behind an ad for ten minutes is dealt again, with no second ad', async (t) => {
    const clock = freeze(t);
    const { steps, send } = await (await launch(clock, { tier: 'free' })).start(FEED_ME);
    await clock.tickAsync(11 * MINUTE_MS);
    await send('finishAd');
    assert.deepEqual(steps, ['locating', 'searching', 'ad', 'locating', 'searching', 'play']);
});

test('a must-have in the way stays on until it is dropped, and the others stay after', async (t) => {
    const shortfall = ({ mustHaves }) => mustHaves.includes('cheap') && { cause: 'mustHave', mustHave: 'cheap' };
    const phone = await launch(freeze(t), { shortfall });
    ['cheap', 'veggie'].forEach((id) => phone.settings.setMustHave(id, true));
    const { state, send } = await phone.start(FEED_ME);
    await send('playAnyway');
    assert.deepEqual([state().step, state().shortfall.mustHave], ['shortfall', 'cheap']);

    await send('dropMustHave', 'cheap');
    assert.equal(state().step, 'play');
    assert.deepEqual([lastAsked(phone).mustHaves, phone.settings.getState().mustHaves], [['veggie'], ['veggie']]);
});

test('shut places are asked about before the ad, and not again in a launch after "Play anyway"', async (t) => {
    const phone = await launch(freeze(t, 23), { tier: 'free', shortfall: () => ({ cause: 'shut' }) });
    (await phone.start({ category: 'big_brain' })).stop();
    const asked = await phone.start({ category: 'big_brain' });
    await asked.send('playAnyway');
    assert.deepEqual(asked.steps, ['locating', 'searching', 'shortfall', 'ad']);
    asked.stop();

    assert.deepEqual((await phone.start({ category: 'get_weird' })).steps, ['locating', 'searching', 'ad']);
});

test('on a weak signal a shortfall is explained first, and what else can be played follows', async (t) => {
    const clock = freeze(t, 23);
    const coverage = () => after(15000, { playable: ['feed_me'] });
    const phone = await launch(clock, { coverage, shortfall: () => ({ cause: 'shut' }) });
    const { state } = await phone.start({ category: 'big_brain' });
    await clock.tickAsync(2000);
    assert.deepEqual([state().step, state().coverage], ['shortfall', null]);

    await clock.tickAsync(13000);
    assert.deepEqual(state().coverage.playable, ['feed_me']);
});

test('an approximate position deals with no position, and never for Walkable', async (t) => {
    const phone = await launch(freeze(t), { reading: () => ({ point: HERE, isApproximate: true }) });
    phone.settings.setMustHave('walkable', true);
    const { state, send } = await phone.start(FEED_ME);
    await phone.locator.locate('precision');
    assert.deepEqual([state().step, phone.deal.mock.callCount()], ['approximate', 0]);

    await send('dropMustHave', 'walkable');
    assert.deepEqual([state().step, state().deal.measuredFrom, state().deal.position], ['play', 'approximate', null]);
});

const coldFix = () => ({ problem: 'slow', later: after(20000, { point: HERE }) });

test('a cold fix offers the town search, and goes on when it arrives', async (t) => {
    const clock = freeze(t);
    const { steps } = await (await launch(clock, { reading: coldFix })).start(FEED_ME);
    await clock.tickAsync(20000);
    assert.deepEqual(steps, ['locating', 'location', 'searching', 'play']);
});

test('a town picked while waiting is not replaced by the late fix', async (t) => {
    const clock = freeze(t);
    const phone = await launch(clock, { tier: 'free', reading: coldFix });
    const { state } = await phone.start(FEED_ME);
    phone.locator.chooseTown(TOWN);
    await clock.tickAsync(20000);
    assert.deepEqual([state().deal.measuredFrom, phone.settings.getState().manualLocation], ['town', TOWN]);
});

test('a tile tapped just after the crosshair waits for the position', async (t) => {
    const clock = freeze(t);
    const phone = await launch(clock, { reading: () => after(1000, { point: HERE }) });
    phone.settings.chooseTown(TOWN);
    phone.locator.locate();
    const { state } = await phone.start(FEED_ME);
    await clock.tickAsync(1000);
    assert.deepEqual(state().deal.position, HERE);
});

test('a host sets up and opens a group with no lesson, and their position stays on the phone', async (t) => {
    const groups = createFakeGroups();
    const create = t.mock.method(groups, 'create');
    const phone = await launch(freeze(t), { groups, isNew: true });
    phone.settings.chooseDevicePosition();
    phone.settings.setMustHave('veggie', true);
    const { steps, send } = await phone.start({ hosting: true });
    await send('restart', HOSTING);

    assert.deepEqual(steps, ['setup', 'locating', 'searching', 'opening', 'lobby']);
    assert.deepEqual(lastAsked(phone).mustHaves, ['veggie']);
    assert.doesNotMatch(JSON.stringify([create.mock.calls[0].arguments, phone.services.storage.rows]), /51\.50012/);
});

for (const [status, step] of [
    [403, 'refused'],
    [null, 'unreachable'],
]) {
    test(`a group that cannot be opened ends as ${step}`, async (t) => {
        const groups = { ...createFakeGroups(), create: () => Promise.reject(refusal(status)) };
        const { state } = await (await launch(freeze(t), { groups })).start(HOSTING);
        assert.deepEqual([state().step, state().error.status], [step, status]);
    });
}

test('a group that opens after its host has gone is given up', async (t) => {
    const clock = freeze(t);
    const fake = createFakeGroups();
    const groups = { ...fake, create: (table) => after(1000, fake.create(table)), leave: mock.fn(fake.leave) };
    const { stop, steps } = await (await launch(clock, { groups })).start(HOSTING);
    stop();
    await clock.tickAsync(1000);
    assert.deepEqual([steps.at(-1), groups.leave.mock.callCount()], ['stopped', 1]);
});

test('whatever happens, it never sticks, shows one ad at most, and plays only through an open gate', async (t) => {
    const clock = freeze(t);
    const READINGS = [() => ({ point: HERE }), () => ({ point: HERE, isApproximate: true }), coldFix];
    const SEARCHES = [null, { cause: 'few' }, { cause: 'shut' }].map((shortfall) => () => after(2000, shortfall));
    const Move = fc.record({
        event: fc.constantFrom(['restart'], ['finishAd'], ['playAnyway'], ['dropMustHave', 'walkable']),
        reading: fc.constantFrom(...READINGS),
        shortfall: fc.constantFrom(...SEARCHES, () => Promise.reject(refusal(null))),
        minutes: fc.integer({ min: 1, max: 15 }),
    });

    const property = fc.asyncProperty(fc.array(Move, { minLength: 4, maxLength: 12 }), async (moves) => {
        clock.setSystemTime(new Date(2027, 2, 10, 3, 20));
        const phone = await launch(clock, { tier: 'free', ...moves[0] });
        phone.settings.setMustHave('walkable', true);
        const { steps, send, state } = await phone.start({ category: 'night_moves' });

        for (const { event, minutes, ...answers } of moves) {
            if (state().step === 'play') break;
            const gate = startGate(state().request, {
                ...phone.progress.getState(),
                entitlement: {},
                now: phoneTime(),
            });
            Object.assign(phone.world, answers);
            await send(...event);
            await clock.tickAsync(minutes * MINUTE_MS);
            assert.doesNotMatch(state().step, /locating|searching/);
            assert.ok(state().step !== 'play' || gate === 'open');
        }
        assert.ok(steps.filter((step) => step === 'ad').length <= 1);
    });
    await fc.assert(property, { seed: 1, numRuns: 150 });
});
