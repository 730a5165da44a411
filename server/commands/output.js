export const dateOf = (instant) => instant?.slice(0, 10) ?? 'unknown';

/** Prints rows in columns. A name from the map cannot start a new line or steer the terminal. */
export function printTable(rows) {
    const cells = rows.map((row) => row.map((cell) => cell.replace(/\p{Cc}/gu, ' ')));
    const widths = cells[0].map((_, column) => Math.max(...cells.map((row) => row[column].length)));
    const lineOf = (row) => row.map((cell, column) => cell.padEnd(widths[column])).join('  ');
    for (const row of cells) console.log(lineOf(row).trimEnd());
}

export function printBadFiles(badFiles) {
    for (const { name, reason } of badFiles) console.error(`Cannot read ${JSON.stringify(name)}. ${reason}`);
}
