import { CATEGORY_IDS } from '../../rules/categories.js';

const LOGGED_EVERY_PERCENT = 50;

const figure = (count) => count.toLocaleString('en');
const titleOf = (category) => category.replace('_', ' ').replace(/\b\w/g, (letter) => letter.toUpperCase());

/** Shows each step's progress: on one rewritten line in a terminal, and on a few lines in a log. */
export function progressTo(print, isTerminal) {
    let shown;
    return (step, share) => {
        const every = isTerminal ? 1 : LOGGED_EVERY_PERCENT;
        const line = `  ${step}: ${Math.floor((share * 100) / every) * every}%`;
        if (line !== shown) print(isTerminal && share < 1 ? `${line}\r` : `${line}\n`);
        shown = line;
    };
}

export function summaryOf(region, { records, barredCount, doubleCount }) {
    const countIn = (category) => records.filter(({ categories }) => categories.includes(category)).length;
    return [
        `Places saved as the region "${region}": ${figure(records.length)}`,
        `Left out: ${figure(barredCount)} closed or private, ${figure(doubleCount)} mapped twice`,
        ...CATEGORY_IDS.map((category) => `  ${titleOf(category).padEnd(12)}${figure(countIn(category)).padStart(8)}`),
    ].join('\n');
}
