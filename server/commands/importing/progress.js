import { MINUTE_MS } from '../../../rules/calendar.js';

const STEPS_IN_A_LOG = 5;
const REDRAW_MS = 200;

function durationText(ms) {
    const minutes = Math.round(ms / MINUTE_MS);
    if (minutes < 2) return `${Math.ceil(ms / 1000)} s`;
    return minutes < 120 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

/**
 * Runs `work(report)`, where `report(share, detail)` takes a share from 0 to 1, or null when the whole is not known.
 * Progress shows on one rewritten line in a terminal, and on a few lines in a log.
 */
export async function withProgress(step, work, { output = process.stdout, now = Date.now } = {}) {
    let first;
    let shownTick = 0;

    function report(share, detail) {
        // The wait before the first report says nothing of the pace.
        first ??= { share, atMs: now() };
        const tick = Math.floor(output.isTTY ? now() / REDRAW_MS : share * STEPS_IN_A_LOG);
        if (tick === shownTick) return;
        shownTick = tick;
        const percent = share !== null && `${Math.floor(share * 100)}%`;
        const leftMs = ((now() - first.atMs) * (1 - share)) / (share - first.share);
        const left = share > first.share && share < 1 && `about ${durationText(leftMs)} left`;
        const line = `  ${step}: ${[percent, detail, left].filter(Boolean).join(', ')}`;
        if (output.isTTY) output.clearLine(0);
        output.write(output.isTTY ? `${line}\r` : `${line}\n`);
    }

    try {
        return await work(report);
    } finally {
        if (output.isTTY) output.clearLine(0);
    }
}
