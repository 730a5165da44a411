import { test as base, expect } from '@playwright/test';
import { spawnBackend } from '../support/backend.js';
import { createPlacesDir } from '../support/placesDir.js';
import Player from '../support/Player.js';
import servePreview from '../support/preview.js';
import { WORLD } from './world.js';

export { expect };

/** A time on today's date in UTC. The backend's clock is real, so the app's stays within a day of it. */
export const todayAt = (time) => `${new Date().toISOString().slice(0, 10)}T${time}:00Z`;
export const NOON = todayAt('12:00');

export const test = base.extend({
    runBackend: [
        async ({ browserName: _browserName }, provide) => {
            const cleanUps = [];
            const settings = { PLACES_DIR: await createPlacesDir(WORLD) };
            await provide((env) =>
                spawnBackend({ after: (job) => cleanUps.push(job) }, 'dev/server.js', { ...settings, ...env }),
            );
            cleanUps.forEach((job) => job());
        },
        { scope: 'worker' },
    ],

    urls: [
        async ({ runBackend }, provide) => provide({ app: await servePreview(), api: (await runBackend()).url }),
        { scope: 'worker' },
    ],

    /** Opens the app on a new phone. Any error that a page throws fails the test. */
    arrive: async ({ browser, urls }, provide) => {
        const players = [];
        const errors = [];
        await provide(async ({ device, ...opening } = {}) => {
            const player = await Player.arrive(browser, urls, device);
            player.page.on('pageerror', (error) => errors.push(error.stack));
            players.push(player);
            return player.open(opening);
        });
        await Promise.all(players.map((player) => player.context.close()));
        expect(errors).toEqual([]);
    },

    /** A paid player at the first pair of a game, with time frozen. */
    atFirstPair: ({ arrive }, provide) =>
        provide(async (device) => {
            const player = await arrive({ tier: 'pro', frozenAt: NOON, device });
            await player.start();
            return player;
        }),
});

export async function hostGroup(host) {
    await host.press('host');
    await host.press('create-group');
    await host.carryOnTo(host.id('group-code'));
    return host.id('group-code').textContent();
}

export async function askToJoin(guest, code, nickname) {
    await guest.press('join');
    await guest.id('code-input').fill(code);
    await guest.id('nickname-input').fill(nickname);
    await guest.press('join-group');
    return guest;
}

export const STAGES = [
    ...[1, 2, 3, 4].map((n) => `Quarter-final ${n} of 4`),
    'Semi-final 1 of 2',
    'Semi-final 2 of 2',
    'The final',
];

/** Votes in each of a group's matchups as it comes, until the result. */
export async function voteToTheEnd(player, side) {
    const foil = player.id('scratch-layer');
    const { x, y } = await player.centreOf(`card-${side}`);
    while (!(await foil.isVisible())) {
        await player.page.mouse.click(x - 120, y);
        await player.wait(300);
    }
}
