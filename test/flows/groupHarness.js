import { clientFor } from '../support/backendClient.js';
import { receiptOf } from '../support/groupDeck.js';
import { askToJoin, test as base, expect, hostGroup } from './harness.js';
import { ALWAYS_OPEN } from './world.js';

/** For what shows only after the host's 20 s, or once the app has stopped dialling. */
export const AFTER_PATIENCE = { timeout: 45000 };

export const test = base.extend({
    /** A host and guests in one lobby, each in the app. The guests have no location. */
    gather: ({ arrive }, provide) =>
        provide(async (nicknames, opening) => {
            const host = await arrive({ tier: 'pro', ...opening, device: { at: ALWAYS_OPEN, ...opening?.device } });
            const code = await hostGroup(host);
            const guests = [];
            for (const nickname of nicknames) {
                guests.push(
                    await askToJoin(
                        await arrive({ ...opening, device: { ...opening?.device, permissions: [] } }),
                        code,
                        nickname,
                    ),
                );
                await expect(guests.at(-1).id('player')).toHaveCount(guests.length + 1);
            }
            return { host, code, guests, players: [host, ...guests] };
        }),

    /** A lobby of outside clients, which follow the API and not the app. */
    openLobby: ({ urls }, provide, { testId }) =>
        provide((count, deck) => clientFor(urls.api).openLobby(count, { receipt: receiptOf(testId), ...deck })),
});

/** Each player votes for their side in one matchup. Resolves to its two teasers. */
export async function voteIn(stage, players, sides) {
    await Promise.all(players.map((player) => expect(player.id('stage')).toHaveText(stage)));
    const teasers = await players[0].teasers();
    await Promise.all(players.map((player, at) => player.pick(sides[at])));
    return teasers;
}

/** Reopens the app with its socket passing each message through `carry(deliver)`, in both directions. */
export async function relaySocket(player, carry) {
    await player.page.routeWebSocket(/events/, (near) => {
        const far = near.connectToServer();
        near.onMessage((message) => carry(() => far.send(message)));
        far.onMessage((message) => carry(() => near.send(message)));
    });
    await player.page.reload();
    return player;
}
