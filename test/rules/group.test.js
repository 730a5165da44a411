import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
    cleanCode,
    cleanNickname,
    CODE_ALPHABET,
    codeProblem,
    distinctNickname,
    inviteLink,
    nicknameProblem,
} from '../../rules/group.js';

test('the alphabet is A–Z and 2–9 without O and I', () => {
    assert.match(CODE_ALPHABET, /^[A-HJ-NP-Z2-9]+$/);
    assert.equal(new Set(CODE_ALPHABET).size, 32);
});

test('a code is found however it was typed or pasted', () => {
    const forms = [
        ' ab3-k9 ',
        'A B 3 K 9',
        '“AB3–K9”.',
        'ａｂ３ｋ９',
        '\ufeffAB3\u200bK9\r\n',
        inviteLink('AB3K9'),
        'WHIMBOUT://JOIN/ab3k9/',
        'whimbout://join/AB3K9?from=chat',
        'Pick a place with me! Code AB3K9, or tap whimbout://join/AB3K9. See you at 8',
        '来てwhimbout://join/AB3K9です',
    ];
    for (const form of forms) assert.equal(cleanCode(form), 'AB3K9', form);
});

test('cleaning keeps mistakes, and the problem names each', () => {
    const problemOf = (text) => codeProblem(cleanCode(text));
    assert.equal(cleanCode('oi01-abc'), 'OI01ABC');
    assert.equal(problemOf('ab3k9'), null);
    assert.match(problemOf(' - '), /Enter the 5-character code/);
    assert.match(problemOf('whimbout://join/'), /Enter the 5-character code/);
    assert.match(problemOf('AB3K'), /5 characters, and this has 4/);
    assert.match(problemOf('AB3K99'), /5 characters, and this has 6/);
    assert.match(problemOf('АВ3К9'), /only the letters A–Z/);
    for (const barred of 'OI01') assert.match(problemOf(`AB3K${barred}`), /never contain O, I, 0 or 1/);
});

test('a nickname holds 16 characters as people count them', () => {
    const characters = [
        'a',
        'é',
        'e\u0301',
        'q\u0323\u0307',
        '東',
        '한'.normalize('NFD'),
        'कि',
        '😀',
        '❤️',
        '👍🏽',
        '🇳🇴',
        '1️⃣',
    ];
    for (const character of [...characters, '👩‍👩‍👧‍👦', '🏳️‍🌈']) {
        assert.equal(nicknameProblem(character.repeat(16)), null, character);
        assert.match(nicknameProblem(character.repeat(17)), /at most 16/, character);
    }
    assert.equal(nicknameProblem(`  ${'a'.repeat(16)}  `), null);
});

test('joiners and piled accents cannot smuggle in a long nickname', () => {
    assert.match(nicknameProblem('a\u200d'.repeat(17)), /at most 16/);
    assert.match(nicknameProblem(`a${'\u0489'.repeat(200)}`), /at most 16/);
});

test('a blank or invisible nickname is refused', () => {
    const blanks = [
        '',
        '   ',
        '\t\n',
        '\u00a0\u3000',
        '\u200b\u200d',
        '\u3164',
        '\u2800',
        '\ufe0f',
        '\u202e',
        '\u0000',
    ];
    for (const blank of blanks) assert.match(nicknameProblem(blank), /at least one letter/, JSON.stringify(blank));
});

test('cleaning a nickname tidies spaces and drops controls, but keeps the spelling', () => {
    assert.equal(cleanNickname('  Mary \r\n Ann\t'), 'Mary Ann');
    assert.equal(cleanNickname('\u202eSa\u200bm\ud83d'), 'Sam');
    assert.equal(cleanNickname('Zoe\u0308'), 'Zoë');
    for (const kept of ['<b>&"', '👩‍🚀', 'علی\u200cرضا']) assert.equal(cleanNickname(kept), kept);
});

test('nicknames that read alike are numbered within the limit', () => {
    assert.equal(distinctNickname('Sam', ['Alex']), 'Sam');
    assert.equal(distinctNickname('sam', ['Sam', 'Sam 2']), 'sam 3');
    assert.equal(distinctNickname('Sam\u200d', ['Sam']), 'Sam\u200d 2');
    assert.equal(distinctNickname('👍🏽'.repeat(16), ['👍🏽'.repeat(16)]), `${'👍🏽'.repeat(14)} 2`);
});

test('any accepted nickname can be taken by eight players, who are all told apart', () => {
    const accepted = fc
        .string({ unit: 'grapheme', maxLength: 16, size: 'max' })
        .map(cleanNickname)
        .filter((nickname) => nicknameProblem(nickname) === null);
    const property = fc.property(accepted, (nickname) => {
        const taken = [];
        while (taken.length < 8) taken.push(distinctNickname(nickname, taken));
        assert.equal(new Set(taken).size, 8);
        assert.deepEqual(taken.filter(nicknameProblem), []);
    });
    fc.assert(property, { seed: 6, numRuns: 300 });
});

test('sixteen of the longest emoji make a nickname, and a flood of accents is never worked through', (t) => {
    const flood = `a${'\u0301'.repeat(15000)}${'\u0316'.repeat(15000)}`;
    const normalize = t.mock.method(String.prototype, 'normalize');
    assert.equal(nicknameProblem('👩🏽‍❤️‍💋‍👨🏿'.repeat(16)), null);
    assert.match(nicknameProblem(flood), /at most 16/);
    assert.match(codeProblem(cleanCode(flood)), /only the letters/);
    assert.ok(normalize.mock.calls.every((call) => call.this.length < 1000));
});
