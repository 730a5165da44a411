import { inspect, inspectOnce, onEachPhone } from '../../support/inspect.js';
import { AFTER_PATIENCE, test } from '../groupHarness.js';
import { askToJoin, hostGroup, voteToTheEnd } from '../harness.js';

onEachPhone((viewport) => {
    test('groups', async ({ arrive }) => {
        const [host, guest] = [
            await arrive({ tier: 'pro', device: { viewport } }),
            await arrive({ device: { viewport } }),
        ];
        await host.press('host');
        await inspectOnce(host, 'Host a group', 'host');
        await host.press('back');
        await askToJoin(guest, 'WWWW2', 'Guest');
        await inspectOnce(guest, 'Code not found', 'join');
        await guest.press('back');

        await askToJoin(guest, await hostGroup(host), 'Guest');
        await inspectOnce(guest, 'Waiting for the host', 'lobby-guest');
        await host.press('back');
        await host.press('confirm');
        await inspectOnce(guest, 'Host left', 'host-left');

        await askToJoin(guest, await hostGroup(host), 'W'.repeat(16));
        await inspectOnce(host, 'Players 2/8', 'lobby-host');
        await host.press('start-group');
        await host.id('card-a').waitFor();
        await host.pick('b');
        await inspect(host, 'vote');
        await Promise.all([host, guest].map((player) => voteToTheEnd(player, 'a')));
        await host.reveal();
        await host.id('ranked-player').last().scrollIntoViewIfNeeded();
        await inspect(host, 'result');
    });

    test('a group with no signal', async ({ gather }) => {
        const { host, guests } = await gather(['Waiting', 'Offline'], { device: { viewport } });
        const [waiting, offline] = guests;
        for (const player of [host, offline]) await player.context.setOffline(true);
        await inspectOnce(host, 'Reconnecting…', 'reconnecting');
        await waiting.id('stop-waiting').waitFor(AFTER_PATIENCE);
        await inspect(waiting, 'host-away');
        await waiting.press('stop-waiting');
        await offline.id('rejoin').waitFor(AFTER_PATIENCE);
        await inspect(offline, 'rejoin');
        await offline.press('join');
        await inspectOnce(offline, 'Joining another group', 'join-another');
        await host.context.setOffline(false);
        await inspectOnce(host, 'Your group is open again', 'reopened');
    });
});
