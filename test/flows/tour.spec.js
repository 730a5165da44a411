// Visits every screen and state at two phone sizes. Each is checked with axe and for cut-off text, and its picture is
// left in test-results/.

import AxeBuilder from '@axe-core/playwright';
import { storedGames } from '../support/playedGames.js';
import { askToJoin, expect, hostGroup, test, todayAt, voteToTheEnd } from './harness.js';
import { LONG_NAMES, OFF_THE_KENT_COAST, PARKS_ONLY } from './world.js';

const LONGEST_TEASER = 'Homemade dumplings, mammoth noodle bowls and mugs of warm oolong, wow!';

/** Runs in the page. Text is cut off when it passes the screen's side, or the edge of a box that does not scroll. */
function findCutOffText() {
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const cutOff = [];
    while (walker.nextNode()) {
        const { parentElement, textContent } = walker.currentNode;
        if (!parentElement.checkVisibility() || parentElement.closest('[aria-hidden=true]')) continue;
        // Only the town on Home is meant to end in an ellipsis.
        if (parentElement.closest('[data-testid=origin]')) continue;
        if (parentElement.scrollWidth > parentElement.clientWidth + 1) cutOff.push(textContent);

        const range = document.createRange();
        range.selectNode(walker.currentNode);
        const text = range.getBoundingClientRect();

        for (
            let box = parentElement.parentElement;
            box && getComputedStyle(box).overflowY !== 'auto';
            box = box.parentElement
        ) {
            const { left, right, bottom, width } = box.getBoundingClientRect();
            // A space at the end of a wrapped line may hang over.
            if (width > 0 && (text.left < left - 2 || text.right > right + 7 || text.bottom > bottom + 3))
                cutOff.push(textContent);
        }
    }
    return [...new Set(cutOff)];
}

async function inspect(player, name) {
    await player.page.screenshot({ path: test.info().outputPath(`${name}.png`) });
    expect.soft(await player.page.evaluate(findCutOffText), `${name}: cut-off text`).toEqual([]);

    const { violations } = await new AxeBuilder({ page: player.page }).setLegacyMode().analyze();
    const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
    expect
        .soft(
            serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
            `${name}: axe`,
        )
        .toEqual([]);
}

async function inspectOnce(player, landmark, name) {
    await expect(player.text(landmark).first()).toBeVisible();
    await inspect(player, name);
}

for (const viewport of [
    { width: 390, height: 844 },
    { width: 320, height: 568 },
]) {
    test.describe(`${viewport.width} wide`, () => {
        test('solo', async ({ arrive }) => {
            const player = await arrive({ device: { viewport, at: LONG_NAMES, locale: 'en-US' } });
            await player.page.clock.setSystemTime(todayAt('12:00'));
            await inspectOnce(player, 'Unlocks at 4 PM', 'home');
            await player.press('category-feed_me');
            await inspectOnce(player, 'Where are you?', 'location');
            await player.press('use-location');
            await inspectOnce(player, 'Continue', 'ad');
            await player.press('ad-continue');
            await inspectOnce(player, 'Trust your gut', 'lesson');
            await player.carryOnTo();
            await player
                .id('teaser')
                .first()
                .evaluate((node, text) => (node.firstChild.data = text), LONGEST_TEASER);
            await inspect(player, 'game');
            await player.press('back');
            await inspectOnce(player, 'Leave this game?', 'leave');
            await player.press('cancel');
            await player.pickAll();
            await player.scratch([0.4, 0.55]);
            await inspect(player, 'reveal');
            await player.press('reveal-next');
            await inspect(player, 'revealed');
            await inspectOnce(player, 'Play again', 'winner');
            await player.id('report-place').scrollIntoViewIfNeeded();
            await inspect(player, 'winner-score');
            await player.id('bracket-name').nth(7).scrollIntoViewIfNeeded();
            await inspect(player, 'winner-bracket');
            await player.press('report-place');
            await inspectOnce(player, 'Write to us', 'report');
        });

        test('dead ends', async ({ arrive }) => {
            const lost = await arrive({ device: { viewport, permissions: [] } });
            await lost.press('origin');
            await lost.press('use-location');
            await inspectOnce(lost, 'Location was not allowed', 'denied');
            await lost.id('town-input').fill('san f');
            await inspectOnce(lost, 'San Francisco', 'towns');
            await lost.fillStorage(true);
            await lost.press('town-suggestion');
            await inspectOnce(lost, "Couldn't save", 'save-failed');
            await lost.button('Dismiss').click();
            await lost.page.route('**/places?*', () => {});
            await lost.press('category-date_night');
            await inspect(lost, 'loading');
            await inspectOnce(lost, "You're offline", 'offline');

            for (const [at, landmark, name] of [
                [PARKS_ONLY, 'Not enough spots', 'too-few'],
                [OFF_THE_KENT_COAST, 'not covered', 'uncovered'],
            ]) {
                const player = await arrive({ device: { viewport, at } });
                await player.start('feed_me', player.text(landmark));
                await inspect(player, name);
            }
        });

        test('records', async ({ arrive }) => {
            const player = await arrive({ device: { viewport } });
            await player.press('open-history');
            await inspectOnce(player, 'No games yet', 'history-empty');
            await player.install({ ...storedGames(12), 'whimbout:game:2026-01-01T09:30': '{' });
            await player.press('open-history');
            await inspectOnce(player, 'Fixture Diner', 'history');
            await player.press('back');
            await player.press('open-settings');
            await inspectOnce(player, 'Haptics', 'settings');
            await player.button('How do I earn a reaction?').click();
            await player.id('erase').scrollIntoViewIfNeeded();
            await inspect(player, 'settings-help');
            await player.press('plan');
            await inspectOnce(player, 'Yearly', 'paywall');
            await player.press('restore');
            await inspectOnce(player, 'Nothing to restore', 'paywall-message');
            await player.button('Privacy').click();
            await inspectOnce(player, 'No account', 'privacy');
        });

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
}
