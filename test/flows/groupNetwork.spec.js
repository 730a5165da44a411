import { setTimeout as sleep } from 'node:timers/promises';
import { AFTER_PATIENCE, relaySocket, test, voteIn } from './groupHarness.js';
import { askToJoin, expect, hostGroup, STAGES, voteToTheEnd } from './harness.js';

const loseAnswer = (route) => route.fetch().then(() => route.abort());

/** Has an outside client vote for the first card of every pair. */
function voteAlong({ socket, call }) {
    socket.on('message', (data) => {
        const { type, aId } = JSON.parse(data);
        if (type === 'matchup') call('vote', { cardId: aId });
    });
}

test('a late joiner is turned away, and a silent socket comes back to the game', async ({ arrive, openLobby }) => {
    const { code, host } = await openLobby(1);
    let isSilent = false;
    const guest = await relaySocket(await arrive(), (deliver) => isSilent || deliver());
    const latecomer = await arrive();
    await askToJoin(guest, code, 'Flaky');
    await expect(guest.id('player')).toHaveCount(2);
    await host.call('start');
    await expect(guest.id('card-a')).toBeVisible();

    isSilent = true;
    await expect(guest.text('Reconnecting…')).toBeVisible();
    await host.next({ type: 'vote-count', total: 1 });
    isSilent = false;
    await askToJoin(latecomer, code, 'Late');
    await expect(latecomer.text('Game already started')).toBeVisible();
    await expect(guest.text('0/2 voted')).toBeVisible();
});

test('a server that restarts, or cannot be reached, is named on Home', async ({ gather, runBackend }) => {
    const backend = await runBackend();
    const { host, code, guests, players } = await gather(['Guest'], { api: backend.url });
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

test('offline, a guest who leaves frees a seat, and one who relaunches keeps theirs', async ({ arrive, openLobby }) => {
    const { code } = await openLobby(6);
    const [leaver, stayer] = [await arrive(), await arrive()];
    await askToJoin(leaver, code, 'Leaver');
    await askToJoin(stayer, code, 'Stayer');
    for (const guest of [leaver, stayer]) {
        await expect(guest.id('player')).toHaveCount(8);
        await guest.context.setOffline(true);
        await expect(guest.text('Reconnecting…')).toBeVisible();
    }
    for (const step of ['back', 'confirm']) await leaver.press(step);
    const ninth = await arrive();
    await expect(stayer.id('rejoin')).toBeVisible(AFTER_PATIENCE);

    await askToJoin(ninth, code, 'Ninth');
    await expect(ninth.id('player')).toHaveCount(8);
    await stayer.context.setOffline(false);
    await stayer.page.reload();
    await expect(stayer.id('player')).toContainText(['Guest 5', 'Ninth', /^StayerYou$/]);
});

test('a host and a guest who were both offline meet again, and Rejoin waits until then', async ({ gather }) => {
    const { host, code, guests, players } = await gather(['Sam']);
    const [guest] = guests;
    for (const player of players) await player.context.setOffline(true);
    await expect(guest.id('rejoin')).toBeVisible(AFTER_PATIENCE);
    await expect(host.page.getByRole('alert')).toHaveText('Reconnecting…Check your connection.');

    for (const player of players) await player.context.setOffline(false);
    await expect(host.text('The code is the same')).toBeVisible();
    for (const step of ['open-history', 'back']) await guest.press(step);
    await askToJoin(guest, '22222', 'Sam');
    await expect(guest.text('Code not found')).toBeVisible();
    await guest.press('back');
    await expect(guest.text(`Can't reach group ${code}`)).toBeVisible();
    await guest.press('rejoin');
    await expect(host.id('player')).toHaveText([/^Host/, 'Sam']);
});

test('the eighth player gets in though one answer is lost, and the next takes 4.5 s', async ({ arrive, openLobby }) => {
    const { code } = await openLobby(7);
    const guest = await arrive();
    await guest.page.route(/join$/, loseAnswer, { times: 1 });
    await askToJoin(guest, code, 'Eighth');
    await expect(guest.text("Can't reach the server")).toBeVisible();

    await guest.page.reload();
    await guest.page.route(/join$/, async (route) => route.fulfill({ response: await sleep(4500, route.fetch()) }));
    await askToJoin(guest, code, 'Eighth');
    await expect(guest.id('player').nth(7)).toHaveText('EighthYou');
});

test('a Start whose answer is lost still takes the host into the game', async ({ arrive }) => {
    let isSilent = false;
    const host = await relaySocket(await arrive({ tier: 'pro' }), (deliver) => isSilent || deliver());
    const guest = await askToJoin(await arrive(), await hostGroup(host), 'Sam');
    await host.page.route(/start$/, (route) => {
        isSilent = true;
        return loseAnswer(route);
    });
    await host.press('start-group');
    await expect(guest.id('card-a')).toBeVisible();
    await expect(host.page.getByRole('alert')).toHaveText([/^Reconnecting/]);

    isSilent = false;
    await expect(host.id('card-a')).toBeVisible();
});

test('a vote that arrives late is called late, and a finger held into the next pair casts none', async ({
    arrive,
    openLobby,
}) => {
    const { code, host } = await openLobby(1);
    const guest = await relaySocket(await arrive(), (deliver) => setTimeout(deliver, 300));
    await askToJoin(guest, code, 'Far');
    await expect(guest.id('player')).toHaveCount(2);
    const secondPair = host.next({ type: 'matchup', index: 1 });
    await guest.page.route(/vote$/, (route) => secondPair.then(() => route.continue()));
    await host.call('start');
    await expect(guest.id('stage')).toHaveText(STAGES[0]);
    await guest.pick('b', 2500);
    await expect(guest.text('Your last vote came too late.')).toBeVisible();

    await guest.page.mouse.down();
    await expect(guest.id('stage')).toHaveText(STAGES[2]);
    await guest.page.mouse.up();
    await host.next({ type: 'matchup', index: 3 });
    expect(host.events.filter(({ voted }) => voted > 0)).toEqual([]);
});

test('an outvoted guest whose app closes in the final still gets the game, with their votes', async ({
    arrive,
    openLobby,
}) => {
    const { code, host, players } = await openLobby(2, { size: 4 });
    const guest = await askToJoin(await arrive(), code, 'Sam');
    await expect(guest.id('player')).toHaveCount(3);
    players.forEach(voteAlong);
    await host.call('start');
    for (const stage of STAGES.slice(4, 6)) await voteIn(stage, [guest], 'b');
    await expect(guest.id('stage')).toHaveText(STAGES[6]);
    await guest.page.goto('about:blank');
    await host.next({ type: 'result' });

    await guest.open();
    await guest.reveal();
    await expect(guest.id('winner-name')).toHaveText('Fixture Diner 1');
    await expect(guest.id('group-vote')).toHaveText([/Diner 1.*No vote/, /Diner 1.*Diner 4/, /Diner 2.*Diner 3/]);
    expect(await guest.records('game')).toMatchObject([{ state: 'done', measuredFrom: 'host' }]);
});

test('a relaunch in mid-round does not better the time', async ({ arrive, openLobby }) => {
    const { code, host } = await openLobby(1, { size: 4 });
    const guest = await askToJoin(await arrive(), code, 'Sam');
    await expect(guest.id('player')).toHaveCount(2);
    await host.call('start');
    await guest.wait(2500);
    await guest.page.reload();
    await guest.pick('b');
    voteAlong(host);
    await voteToTheEnd(guest, 'b');

    const [{ matchups }] = await guest.records('game');
    expect(matchups[4].decisionMs).toBeGreaterThan(2500);
});
