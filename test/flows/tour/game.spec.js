import { inspect, inspectOnce, onEachPhone } from '../../support/inspect.js';
import { test } from '../harness.js';
import { LONG_NAMES } from '../world.js';

const LONGEST_TEASER = 'Homemade dumplings, mammoth noodle bowls and mugs of warm oolong, wow!';

onEachPhone((viewport) => {
    test('game and reveal', async ({ arrive }) => {
        const player = await arrive({ tier: 'pro', device: { viewport, at: LONG_NAMES, locale: 'en-US' } });
        await player.start();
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
    });
});
