import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CUISINES, KINDS, SUBJECTS } from '../../rules/kinds.js';
import { CATEGORY_HOOKS, GENERIC_LEADS, QUIET_HOOKS } from '../../rules/teasers/fallbacks.js';
import { hidesNameOf } from '../../rules/teasers/nameRule.js';
import { TRAIT_FACTS, TRAITS } from '../../rules/traits.js';
import isOnEveryPhone from '../support/isOnEveryPhone.js';

const ENTRIES = [KINDS, CUISINES, SUBJECTS].flatMap(Object.values);
const FACTS = [...TRAIT_FACTS.values()];
const longerThan = (most) => (text) => text.split(' ').length > most;

test('every picture is an emoji that Android 10 and iOS 15 have', () => {
    const pictures = [...ENTRIES, ...FACTS].flatMap(({ emoji }) => emoji ?? []);
    assert.deepEqual(
        pictures.filter((emoji) => !isOnEveryPhone(emoji)),
        [],
    );
});

test('a lead has at most three words, and a hook five', () => {
    const modified = Object.values(KINDS).flatMap(({ nouns }) => nouns.map((noun) => `Any ${noun}`));
    const leads = [...ENTRIES.flatMap((entry) => entry.leads), ...modified, ...Object.values(GENERIC_LEADS).flat()];
    const hooks = [FACTS.map((fact) => [fact.hooks, fact.quips ?? []]), Object.values(CATEGORY_HOOKS), QUIET_HOOKS];
    assert.deepEqual(leads.filter(longerThan(3)), []);
    assert.deepEqual(FACTS.flatMap(({ modifiers }) => modifiers ?? []).filter(longerThan(1)), []);
    assert.deepEqual(hooks.flat(Infinity).filter(longerThan(5)), []);
});

test('no one word of a name rules out all the leads of anything', () => {
    for (const leads of [...ENTRIES.map((entry) => entry.leads), ...Object.values(GENERIC_LEADS)]) {
        for (const name of leads.join(' ').split(' ')) assert.ok(leads.some(hidesNameOf({ name })), name);
    }
});

test('an entry resembles only one of its own table that heads a family', () => {
    for (const table of [KINDS, CUISINES, SUBJECTS]) {
        const isAstray = ({ resembles, family }) => resembles && table[resembles]?.family !== family;
        assert.deepEqual(
            Object.values(table)
                .filter(isAstray)
                .map(({ id }) => id),
            [],
        );
    }
});

test('a kind implies only traits that exist', () => {
    assert.deepEqual(
        Object.values(KINDS).flatMap(({ implies }) => implies.filter((trait) => !TRAITS.includes(trait))),
        [],
    );
});
