import { inspect, inspectOnce, onEachPhone } from '../../support/inspect.js';
import { askToJoin, hostGroup, test, voteToTheEnd } from '../harness.js';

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
});
