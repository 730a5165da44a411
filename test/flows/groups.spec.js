import { bandOf } from '../../rules/distance.js';
import { AFTER_PATIENCE, test, voteIn } from './groupHarness.js';
import { askToJoin, expect, STAGES, voteToTheEnd } from './harness.js';
import { SEAFRONT } from './world.js';

test('checks 7 and 8: a host gets a code, and two votes of three advance a card', async ({ gather }) => {
    const { host, code, guests, players } = await gather(['Sam', ' sam ']);
    expect(code).toMatch(/^[A-HJ-NP-Z2-9]{5}$/);
    await expect(host.id('player')).toHaveText([/^Host/, 'Sam', 'sam 2']);
    await expect(guests[0].id('ad-continue')).toBeVisible();
    await expect(host.id('ad-continue')).toHaveCount(0);
    await host.press('start-group');

    const [first] = await voteIn(STAGES[0], players, 'aab');
    for (const stage of STAGES.slice(1, 3)) await voteIn(stage, players, 'aaa');
    const [, fourth] = await voteIn(STAGES[3], players, 'abb');
    await expect(host.id('teaser')).toHaveText([first, fourth]);

    await host.pick();
    await expect(guests[0].text('1/3 voted')).toBeVisible();
    await Promise.all(players.map((player) => voteToTheEnd(player, 'a')));
    await guests[0].reveal();
    await expect(guests[0].id('ranked-player')).toHaveCount(3);
    await expect(guests[0].id('games-left')).toHaveText('3 of 3 left');
    await expect(guests[0].id('streak')).toContainText('1 day');
    for (const player of players)
        expect(await player.records('game')).toMatchObject([{ sessionCode: code, state: 'done' }]);
});

test("a host hides the group's winner, and Play again deals the same mood without it", async ({ arrive }) => {
    const [host, guest] = [await arrive({ tier: 'pro', device: { at: SEAFRONT } }), await arrive()];
    for (const step of ['host', 'choose-touch_grass', 'create-group']) await host.press(step);
    await host.carryOnTo(host.id('group-code'));
    await askToJoin(guest, await host.id('group-code').textContent(), 'Guest');
    await host.press('start-group');
    await Promise.all([host, guest].map((player) => voteToTheEnd(player, 'a')));
    await host.reveal();
    for (const step of ['report-place', 'reason-closed', 'close-sheet', 'play-again']) await host.press(step);

    await expect(host.id('choose-touch_grass')).toBeChecked();
    const [request] = await Promise.all([host.page.waitForRequest(/sessions$/), host.press('create-group')]);
    const [{ places, winnerPlaceId }] = await host.records('game');
    const idsOf = (some) => some.map(({ providerId }) => providerId).sort();
    expect(idsOf(request.postDataJSON().places)).toEqual(idsOf(places.filter(({ id }) => id !== winnerPlaceId)));
});

test('check 8: a 1–1 split goes to the lower seed', async ({ gather }) => {
    const { host, players } = await gather(['Guest']);
    await host.press('start-group');
    const lowerSeeds = [];
    for (const stage of STAGES.slice(0, 4)) lowerSeeds.push((await voteIn(stage, players, 'ba'))[0]);

    await expect(host.id('teaser')).toHaveText([lowerSeeds[0], lowerSeeds[3]]);
});

test('check 9: guests see "Host left", wait, and are let in when the host is back', async ({ arrive, gather }) => {
    const { host, code, guests } = await gather(['One', 'Two']);
    await host.page.goto('about:blank');
    await expect(guests[0].id('player').first()).toContainText('Away');
    const invited = await arrive();
    for (const guest of guests) await expect(guest.text('Host left')).toBeVisible(AFTER_PATIENCE);
    await guests[1].press('stop-waiting');
    await askToJoin(invited, code, 'Invited');
    await expect(invited.text('Host left')).toBeVisible();

    await host.open({ tier: 'pro' });
    await expect(host.id('group-code')).toHaveText(code);
    for (const player of [host, guests[0], invited]) await expect(player.id('player')).toHaveCount(3);
    await expect(guests[1].id('category-feed_me')).toBeVisible();
});

test('a host who relaunches keeps their seat, and leaving closes the group at once', async ({ gather }) => {
    const { host, code, guests } = await gather(['Guest']);
    await host.page.reload();
    await expect(host.id('group-code')).toHaveText(code);
    await expect(host.id('player')).toHaveText([/You\s·\sHosting/, 'Guest']);

    await host.press('back');
    await host.press('confirm');
    await expect(host.id('host')).toBeVisible();
    await expect(guests[0].page.getByRole('alert')).toHaveText(/^Host left.*Start or join a new one\.$/);
});

test('Join takes codes as people paste them, and keeps the nickname after a refusal', async ({ arrive, gather }) => {
    const { host, code } = await gather([]);
    await expect(host.id('start-group')).toBeDisabled();
    const nickname = 'é'.repeat(15) + '🎉';
    const guest = await askToJoin(await arrive(), '22222', '   ');
    await expect(guest.text('Enter a nickname')).toBeVisible();
    await guest.id('nickname-input').fill(nickname);
    await guest.press('join-group');
    await expect(guest.text('Code not found')).toBeVisible();
    await guest.id('code-input').fill(` ${code.slice(0, 3)}-${code.slice(3)} `.toLowerCase());
    await guest.press('join-group');
    await expect(host.id('player').last()).toHaveText(nickname);

    await host.button('Invite').click();
    await expect(host.text('Copied, ready to paste')).toBeVisible();
    await askToJoin(await arrive(), await host.clipboard(), 'Invited');
    await expect(host.id('player').last()).toHaveText('Invited');
});

test('eight players agree on one winner, and a ninth finds the session full', async ({ arrive, gather }) => {
    const { host, code, players } = await gather([...'BCDEFGH'], { device: { reducedMotion: 'reduce' } });
    const ninth = await askToJoin(await arrive(), code, 'Ninth');
    await expect(ninth.text('Session is full')).toBeVisible();

    await host.press('start-group');
    await Promise.all(players.map((player, at) => voteToTheEnd(player, at < 3 ? 'a' : 'b')));
    const winners = new Set();
    for (const player of players) {
        await player.press('reveal-next');
        winners.add(await player.id('winner-name').textContent());
    }

    expect(winners.size).toBe(1);
    await host.press('reveal-next');
    await expect(host.id('ranked-player')).toHaveCount(8);
});

test('a finished game says so, and a former host is not called "Host" in Join', async ({ gather }) => {
    const { host, code, players } = await gather(['Sam']);
    await host.press('start-group');
    await Promise.all(players.map((player) => voteToTheEnd(player, 'a')));
    for (const step of ['reveal-next', 'reveal-next', 'back', 'join']) await host.press(step);
    await expect(host.id('nickname-input')).toHaveValue('');

    await host.press('back');
    await askToJoin(host, code, 'Again');
    await expect(host.text('That game has finished')).toBeVisible();
});

test("until the result, a guest is sent no place's id, and only the band of each distance", async ({
    arrive,
    gather,
}) => {
    const { host, code } = await gather([], { device: { at: { lat: 51.509, lng: -0.126 } } });
    const guest = await arrive();
    const frames = [];
    guest.page.on('websocket', (socket) => socket.on('framereceived', ({ payload }) => frames.push(payload)));
    await askToJoin(guest, code, 'Sam');
    await host.press('start-group');
    await expect(guest.id('card-a')).toContainText('from the host');
    await Promise.all([host, guest].map((player) => voteToTheEnd(player, 'a')));

    const resultAt = frames.findIndex((frame) => JSON.parse(frame).type === 'result');
    expect(frames[resultAt]).toContain('starter:london/');
    expect(frames.slice(0, resultAt).join()).not.toContain('starter:');
    for (const { distanceM } of JSON.parse(frames[0]).cards) expect(distanceM).toBe(bandOf(distanceM).typicalM);
});
