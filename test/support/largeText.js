import { expect } from '@playwright/test';

/** A browser has no text size setting: react-native-web always reports 1. */
export async function setTextScale(player, scale) {
    await player.page.route('**/*.js', async (route) => {
        const bundle = await (await route.fetch()).text();
        expect(bundle.includes('fontScale:1,')).toBe(true);
        await route.fulfill({
            contentType: 'text/javascript',
            body: bundle.replaceAll('fontScale:1,', `fontScale:${scale},`),
        });
    });
    await player.install({});
}

/** Runs in the page, and gives the words inside `boxes` that break across lines. */
export function findBrokenWords(boxes) {
    const { document, Text } = globalThis;
    const nodes = boxes.flatMap((box) => [...box.querySelectorAll('*')]).flatMap((line) => [...line.childNodes]);
    return nodes
        .filter((node) => node instanceof Text)
        .flatMap((text) =>
            [...text.data.matchAll(/[^\s-]+/g)].flatMap(({ 0: word, index }) => {
                const range = document.createRange();
                range.setStart(text, index);
                range.setEnd(text, index + word.length);
                return range.getClientRects().length > 1 ? [word] : [];
            }),
        );
}
