import { CATEGORY_IDS } from '../../rules/categories.js';
import { MUST_HAVE_IDS } from '../../rules/mustHaves.js';
import { deckText } from '../playtest/deckText.js';
import { openPlaytest } from '../playtest/player.js';
import { toCount, toInstant, toOneOf, toPoint } from './optionTypes.js';
import { runCommand } from './runCommand.js';

const toMustHaves = (text) =>
    text
        .split(/[,;\s]+/)
        .filter(Boolean)
        .map(toOneOf(MUST_HAVE_IDS));

async function deal({ near, category, at = Date.now(), games, need, json }, settings) {
    const playtest = await openPlaytest(settings, Math.random);
    try {
        for await (const game of playtest.playRun({
            origin: near,
            category,
            nowMs: at,
            mustHaves: need,
            length: games,
        })) {
            const { cards, places, winnerPlaceId, shortfall } = game;
            if (shortfall?.mustHave)
                throw new Error(`Too few places are left by the must-have "${shortfall.mustHave}".`);
            if (!winnerPlaceId) throw new Error('Not enough spots nearby.');
            console.log(json ? JSON.stringify({ cards, places, winnerPlaceId }) : deckText(game));
        }
    } finally {
        await playtest.close();
    }
}

await runCommand('places:deal', (command, settings) =>
    command
        .description('Prints the decks that one new player gets in a row. A * marks the winner, which is random.')
        .requiredOption('--near <lat,lng>', 'where the player stands', toPoint)
        .requiredOption('--category <id>', CATEGORY_IDS.join(', '), toOneOf(CATEGORY_IDS))
        .option('--at <time>', "an ISO time, in this machine's zone unless it has an offset (default: now)", toInstant)
        .option('--games <n>', 'how many games', toCount, 1)
        .option('--need <list>', `must-haves: ${MUST_HAVE_IDS.join()}`, toMustHaves)
        .option('--json', 'print a line of { cards, places, winnerPlaceId } for each game')
        .action((options) => deal(options, settings)),
);
