import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isHidden } from '../../rules/hiding.js';
import { nextBest, standings } from '../../rules/standings.js';
import { finishedGame, playPicks } from '../support/playedGames.js';

const NOW_MS = Date.parse('2027-03-10T23:00:00Z');

function entrant(providerId, fields) {
    const fetchedAt = new Date(NOW_MS).toISOString();
    return { place: { providerId, types: ['bar'], utcOffsetMinutes: 0, fetchedAt, ...fields } };
}

test('places rank by how far they got, then by nearness, and a bye is no defeat', () => {
    const rank = (picks, options) => standings(finishedGame(1, playPicks(Array(picks).fill(900), options))).join(' ');
    assert.equal(rank(7, { side: 'b' }), 'p6 p5 p7 p8 p1 p2 p3 p4');
    assert.equal(rank(4, { side: 'b', size: 5 }), 'p3 p5 p1 p2 p4');
});

test('the next best is not hidden, closed or closing, and a likely-open one beats a better-placed shut one', () => {
    const entrants = [
        entrant('winner'),
        entrant('closed', { openSpans: [] }),
        entrant('closing', { openSpans: [[0, NOW_MS + 60000]] }),
        entrant('museum', { types: ['museum'] }),
        entrant('bar'),
    ];
    const offered = (...hiddenIds) => nextBest(entrants, hiddenIds, NOW_MS)?.place.providerId;

    assert.equal(offered('bar'), 'winner');
    assert.equal(offered('winner'), 'bar');
    assert.equal(offered('winner', 'bar'), 'museum');
    assert.equal(offered('winner', 'bar', 'museum'), undefined);
});

test('a hidden starter place stays hidden as its imported twin', () => {
    const twin = { providerId: 'osm:way/1', formerIds: ['starter:london/rules'] };
    assert.deepEqual([isHidden(twin, ['starter:london/rules']), isHidden(twin, ['osm:way/11'])], [true, false]);
});
