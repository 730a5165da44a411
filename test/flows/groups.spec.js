import { askToJoin, expect, hostGroup, STAGES, test, voteToTheEnd } from './harness.js';

const NO_LOCATION = { device: { permissions: [] } };
const AFTER_PATIENCE = { timeout: 45000 };

async function gather(arrive, nicknames, opening) {
    const host = await arrive({ tier: 'pro', ...opening });
    const code = await hostGroup(host);
    const guests = [];
    for (const nickname of nicknames) {
        guests.push(await askToJoin(await arrive({ ...NO_LOCATION, ...opening }), code, nickname));
        await expect(guests.at(-1).id('player')).toHaveCount(guests.length + 1);
    }
    return { host, code, guests, players: [host, ...guests] };
}

/** Each player votes for their side in one matchup. Resolves to its two teasers. */
async function voteIn(stage, players, sides) {
    await Promise.all(players.map((player) => expect(player.id('stage')).toHaveText(stage)));
    const teasers = await players[0].teasers();
    await Promise.all(players.map((player, at) => player.pick(sides[at])));
    return teasers;
}

test('checks 7 and 8: a host gets a code, and two votes of three advance a card', async ({ arrive }) => {
    const { host, code, guests, players } = await gather(arrive, ['Sam', ' sam ']);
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

test('check 8: a 1–1 split goes to the lower seed', async ({ arrive }) => {
    const { host, players } = await gather(arrive, ['Guest']);
    await host.press('start-group');
    const lowerSeeds = [];
    for (const stage of STAGES.slice(0, 4)) lowerSeeds.push((await voteIn(stage, players, 'ba'))[0]);

    await expect(host.id('teaser')).toHaveText([lowerSeeds[0], lowerSeeds[3]]);
});

test('check 9: guests see "Host left", and the host comes back to the same code', async ({ arrive }) => {
    const { host, code, guests } = await gather(arrive, ['One', 'Two']);
    await host.page.goto('about:blank');
    await expect(guests[0].id('player').first()).toContainText('Away');
    for (const guest of guests) await expect(guest.text('Host left')).toBeVisible(AFTER_PATIENCE);

    await host.open({ tier: 'pro' });
    await expect(host.id('group-code')).toHaveText(code);
    await askToJoin(guests[0], code, 'One');
    await expect(host.id('start-group')).toBeEnabled();
});

test('a host who relaunches keeps their seat, and leaving closes the group at once', async ({ arrive }) => {
    const { host, code, guests } = await gather(arrive, ['Guest']);
    await host.page.reload();
    await expect(host.id('group-code')).toHaveText(code);
    await expect(host.id('player')).toHaveText([/You · Host/, 'Guest']);

    await host.press('back');
    await host.press('confirm');
    await expect(host.id('host')).toBeVisible();
    await expect(guests[0].text('Host left')).toBeVisible();
});

test('Join takes codes as people paste them, and keeps the nickname after a refusal', async ({ arrive }) => {
    const { host, code } = await gather(arrive, []);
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

test('eight players agree on one winner, and a ninth finds the session full', async ({ arrive }) => {
    const { host, code, players } = await gather(arrive, [...'BCDEFGH'], { device: { reducedMotion: 'reduce' } });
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
    await expect(host.id('ranked-player')).toHaveCount(8);
});

test('a late joiner is turned away, and a silent socket comes back to the current matchup', async ({ arrive }) => {
    const { host, code } = await gather(arrive, []);
    const [guest, latecomer] = [await arrive(), await arrive()];
    const links = [];
    await guest.page.routeWebSocket(/events/, (near) => links.push([near, near.connectToServer()]));
    await askToJoin(await guest.open(), code, 'Flaky');
    await host.press('start-group');
    await expect(guest.id('card-a')).toBeVisible();

    links[0].forEach((end) => end.onMessage(() => {}));
    await expect(guest.text('Reconnecting…')).toBeVisible();
    await askToJoin(latecomer, code, 'Late');
    await expect(latecomer.text('Game already started')).toBeVisible();

    await expect(guest.text('0/2 voted')).toBeVisible();
    expect(links).toHaveLength(2);
    await expect(async () => expect(await guest.teasers()).toEqual(await host.teasers())).toPass();
});

test('a server that restarts, or cannot be reached, is named on Home', async ({ arrive, runBackend }) => {
    const backend = await runBackend();
    const { host, code, guests, players } = await gather(arrive, ['Guest'], { api: backend.url });
    await host.press('start-group');
    await expect(guests[0].id('card-a')).toBeVisible();
    await backend.stop();
    for (const player of players) {
        await expect(player.text('The server restarted')).toBeVisible();
        await expect(player.id('category-feed_me')).toBeVisible();
    }

    await askToJoin(guests[0], code, 'Guest');
    await expect(guests[0].text("Can't reach the server")).toBeVisible();
    await guests[0].press('join');
    await expect(guests[0].id('code-input')).toHaveValue(code);
});

test('a guest who is offline for long gets the same seat back', async ({ arrive }) => {
    const { host, guests } = await gather(arrive, ['Sam']);
    await guests[0].wait(1500);
    await guests[0].context.setOffline(true);
    await expect(host.id('start-group')).toBeDisabled();
    await expect(guests[0].text("Can't reach the server")).toBeVisible(AFTER_PATIENCE);

    await guests[0].context.setOffline(false);
    await guests[0].button('Rejoin').click();
    await expect(host.id('player')).toHaveText([/^Host/, 'Sam']);
    await expect(guests[0].text('Waiting for the host')).toBeVisible();
});

test('a host who is offline for long is missed, and then gets the lobby again', async ({ arrive }) => {
    const { host, code, guests } = await gather(arrive, ['Sam']);
    await host.wait(1500);
    await host.context.setOffline(true);
    await expect(guests[0].text('Host left')).toBeVisible(AFTER_PATIENCE);

    await host.context.setOffline(false);
    await expect(host.text('The code is the same')).toBeVisible();
    await expect(host.id('group-code')).toHaveText(code);
});
