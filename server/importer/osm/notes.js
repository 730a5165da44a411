// A note is what a role keeps of an entity: its name, or else its identity and tags. Most are never read, so their
// strings travel as the extract's own bytes.
import Tape from '../Tape.js';
import { oneLine } from './names.js';
import { tagsFrom } from './selectors.js';
import { isSound, valueAt } from './sieve.js';

const note = new Tape();

function writeTags({ block, pairs }, start, bytes, first) {
    let into = first;
    for (let at = start; pairs[at] > 0; at += 2) {
        if (!isSound(block, pairs[at + 1])) continue;
        into = block.copyString(pairs[at], bytes, into);
        bytes[into++] = 0;
        into = block.copyString(pairs[at + 1], bytes, into);
        bytes[into++] = 0;
    }
    return into;
}

function tagsSize({ block, pairs }, start) {
    let size = 0;
    for (let at = start; pairs[at] > 0; at += 2)
        size += block.stringSize(pairs[at]) + block.stringSize(pairs[at + 1]) + 2;
    return size;
}

/** The note on the entity `at` in a group, whose tags `start` there in its pairs. It is good until the next is made. */
export function noteFor(role, group, at, start) {
    const { block } = group;
    if (role.keeps === 'name') {
        const name = valueAt(group, start, 'name');
        note.clear().pushBytes(block.stringSize(name), (bytes, into) => block.copyString(name, bytes, into));
    } else if (role.keeps === 'tags') {
        note.clear().push(group.type).push(group.ids[at]).push(group.editSecondsAt(at));
        note.pushBytes(tagsSize(group, start), (bytes, into) => writeTags(group, start, bytes, into));
    }
    return role.keeps && note.view();
}

export const pushNote = (row, role, note) => role.keeps && row.pushList(note);
export const nextNote = (rows, role) => role.keeps && rows.nextList();

// These read a note from where it starts on a tape.
export const nameIn = (tape) => oneLine(tape.nextText());

export const entityIn = (tape) => ({ type: tape.nextInteger(), id: tape.next(), editSeconds: tape.next() });

export function tagsIn(tape) {
    entityIn(tape);
    return tagsFrom(tape.nextText().split('\0'));
}
