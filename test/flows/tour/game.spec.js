import { CUISINES, KINDS, SUBJECTS } from '../../../rules/kinds.js';
import { widthInEms } from '../../../utils/textSize.js';
import { inspect, inspectOnce, onEachPhone } from '../../support/inspect.js';
import { findBrokenWords, setTextScale } from '../../support/largeText.js';
import { askToJoin, expect, hostGroup, test } from '../harness.js';
import { LONG_NAMES } from '../world.js';

const CROWDED = { distanceM: 300, priceBand: 'free', usuallyShut: true };
const LONGEST_CARD = {
    ...CROWDED,
    lead: 'Mediterranean museum',
    teaser: 'Mediterranean museum, with mammoth windows and warm welcomes',
};
const FOREIGN_CARD = {
    ...CROWDED,
    lead: null,
    emoji: null,
    teaser: 'Homemade dumplings, mammoth noodle bowls and mugs of warm oolong, wow!',
};

test('no letter or lead is wider than the layout of a card allows for', async ({ arrive }) => {
    const letters = Array.from({ length: 95 }, (_, at) => `n${String.fromCharCode(32 + at)}n`);
    const leads = [KINDS, CUISINES, SUBJECTS].flatMap(Object.values).flatMap((entry) => entry.leads);
    const texts = [...letters, ...leads];
    const { page } = await arrive();
    const ems = await page.evaluate((all) => {
        const pen = document.createElement('canvas').getContext('2d');
        pen.font = '1000px Montserrat_700Bold';
        return all.map((text) => pen.measureText(text).width / 1000);
    }, texts);

    expect(texts.filter((text, at) => ems[at] > widthInEms(text))).toEqual([]);
});

onEachPhone((viewport) => {
    test('game and reveal', async ({ arrive }) => {
        const player = await arrive({
            tier: 'pro',
            device: { viewport, at: LONG_NAMES, locale: 'en-US' },
        });
        await player.start();
        await inspect(player, 'game');
        await player.press('back');
        await inspectOnce(player, 'Leave this game?', 'leave');
        await player.press('cancel');

        for (let pick = 0; pick < 6; pick += 1) await player.pick();
        await player.wait(900);
        await inspect(player, 'final');
        await player.pick();
        await player.scratch([0.4, 0.55]);
        await player.wait(900);
        await inspect(player, 'reveal');
        await player.press('reveal-next');
        await player.wait(3000);
        await inspect(player, 'revealed');
    });

    test("the longest reaction's words stay on the screen", async ({ atFirstPair }) => {
        const player = await atFirstPair({ viewport });
        for (let pick = 0; pick < 3; pick += 1) await player.pick('a', 400);
        await expect(player.id('reaction-badge')).toHaveText('ZERO HESITATION');
        await player.wait(400);
        await player.page.screenshot({ path: test.info().outputPath('reaction.png') });

        await expect(player.id('reaction-band').locator('svg')).toBeInViewport({ ratio: 1 });
        await expect(player.text('0.40 s')).toBeInViewport({ ratio: 1 });
    });

    test('the fullest cards, at the usual text size and at double', async ({ arrive }) => {
        const [host, guest] = [
            await arrive({ tier: 'pro', device: { viewport } }),
            await arrive({ device: { viewport } }),
        ];
        await setTextScale(guest, 2);
        await host.page.route('**/sessions', (route) => {
            const body = route.request().postDataJSON();
            const cards = body.cards.map((card) => ({ ...card, ...(card.seed % 2 ? LONGEST_CARD : FOREIGN_CARD) }));
            return route.continue({ postData: { ...body, cards } });
        });
        await askToJoin(guest, await hostGroup(host), 'Guest');
        await host.press('start-group');
        await guest.id('card-a').waitFor();
        await guest.pick('a');

        for (const [player, name] of [
            [host, 'fullest'],
            [guest, 'fullest-large-text'],
        ]) {
            await inspectOnce(player, 'under 500 m from the host', name);
            expect(await player.id('teaser').evaluateAll(findBrokenWords)).toEqual([]);
        }
    });
});
