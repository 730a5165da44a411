import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import fc from 'fast-check';
import createHttpService from '../../services/HttpService.js';
import { winnerOf } from '../../utils/gameSummary.js';
import { aboutFailure, aboutMissingTown, aboutPlace, supportMail } from '../../utils/supportMail.js';
import { detailedGame } from '../support/playedGames.js';

const SENDER = { address: 'help+app@example.com', version: '1.2.3', platform: 'iOS 26', plan: 'Free' };
const FOOTER = ['App: Whimbout 1.2.3', 'Platform: iOS 26', 'Plan: Free'];
const NOW_MS = Date.parse('2026-01-01T20:30:00Z');

const mailAbout = (about) => new URL(supportMail(about, SENDER).url);
const linesAbout = (about) => mailAbout(about).searchParams.get('body').split('\r\n');
const report = (reason, fields) => aboutPlace(winnerOf(detailedGame(fields)), reason, NOW_MS);

test("a mail about a place needs no typing, and has the time on the place's own clock", () => {
    assert.deepEqual(linesAbout(report('closed', { utcOffsetMinutes: 540 })).filter(Boolean), [
        'This place has closed for good.',
        '---',
        'Reason: Closed for good',
        'Place: Fixture Diner 1',
        'Source: osm:node/1',
        'Hours shown: Mon–Fri: 00:00–14:30, 18:00–24:00; Sat–Sun: Closed',
        'Status shown: Closed now',
        'Card: Teaser number 1',
        'Local time: Fri, 02 Jan 2026 05:30',
        ...FOOTER,
    ]);
});

test('for wrong hours or a wrong spot, the first line invites the right ones', () => {
    assert.match(linesAbout(report('hours'))[0], /^The right hours.*: $/);
    assert.match(linesAbout(report('spot'))[0], /^The right spot.*: $/);
});

test('a request for a town names it', () => {
    const about = aboutMissingTown('Ely, England', 'Feed Me');
    assert.equal(mailAbout(about).searchParams.get('subject'), 'Whimbout: Places near Ely, England');
    assert.deepEqual(about.facts, ['Town: Ely, England', 'Category: Feed Me']);
});

test("a failure's mail has its real cause, less any position that the cause quotes", () => {
    const full = new DOMException('The storage is full.', 'QuotaExceededError');
    assert.ok(linesAbout(aboutFailure('Saving', full)).includes('Cause: QuotaExceededError: The storage is full.'));
    assert.ok(
        linesAbout(aboutFailure('Loading', 'No route /places?lat=51.509&lng=-0.126')).includes(
            'Cause: No route /places?lat=…&lng=…',
        ),
    );
});

test("a failed call's mail tells a refusal, a proxy's page, a sign-in page and silence apart", async (t) => {
    const replies = { '/busy': [429, '{"error":"Slow down."}'], '/proxy': [502, '<html>'], '/portal': [200, '<html>'] };
    const server = createServer(({ url, socket }, reply) =>
        replies[url] ? reply.writeHead(replies[url][0]).end(replies[url][1]) : socket.destroy(),
    ).listen(0, '127.0.0.1');
    t.after(() => server.close());
    await once(server, 'listening');

    const http = createHttpService(`http://127.0.0.1:${server.address().port}`);
    const detailsOf = (path) => http.get(path).catch((error) => linesAbout(aboutFailure('Loading', error)).join('\n'));
    assert.match(await detailsOf('/busy'), /Cause: .*Slow down\.\nStatus: HTTP 429/);
    assert.match(await detailsOf('/proxy'), /Status: HTTP 502/);
    assert.match(await detailsOf('/portal'), /Status: HTTP 200 \(ERR_BAD_RESPONSE\)/);
    assert.match(await detailsOf('/dead'), /Status: No answer \(ECONNRESET\)/);
});

test('any text reaches the mail on its own line, and adds no recipient, header or fact', () => {
    const pieces = fc.constantFrom(...['&bcc=x@example.org', '?cc=', '%0A', '\nSource: x', 'Bcc: x', ...'#+\r🍜é ,']);
    fc.assert(
        fc.property(fc.string({ unit: pieces }), (text) => {
            const url = mailAbout(report('card', { name: `<${text}>` }));
            const lines = url.searchParams.get('body').split('\r\n');

            assert.equal(decodeURIComponent(url.pathname), SENDER.address);
            assert.deepEqual([[...url.searchParams.keys()], url.hash], [['subject', 'body'], '']);
            assert.doesNotMatch(url.searchParams.get('subject'), /[\r\n]/);
            assert.deepEqual(
                lines.filter((line) => /^(Place|Source):/.test(line)),
                [`Place: <${text.replace(/\s+/g, ' ')}>`, 'Source: osm:node/1'],
            );
        }),
        { seed: 3, numRuns: 300 },
    );
});

test('half an emoji does not stop a mail', () => {
    assert.equal(mailAbout({ topic: '🍜'.slice(0, 1) }).searchParams.get('subject'), 'Whimbout: \uFFFD');
});
