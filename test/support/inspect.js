import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

const VIEWPORTS = [
    { width: 390, height: 844 },
    { width: 320, height: 568 },
];

/** Runs in the page. Text is cut off when it passes the screen's side, or the edge of a box that does not scroll. */
function findCutOffText() {
    const { document, getComputedStyle, NodeFilter } = globalThis;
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

/** Checks the screen with axe and for cut-off text, and leaves its picture in test-results/. */
export async function inspect(player, name) {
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

export async function inspectOnce(player, landmark, name) {
    await expect(player.text(landmark).first()).toBeVisible();
    await inspect(player, name);
}

/** Declares the same tests for a usual phone and for the smallest. */
export function onEachPhone(declare) {
    for (const viewport of VIEWPORTS) test.describe(`${viewport.width} wide`, () => declare(viewport));
}
