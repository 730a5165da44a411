/**
 * A "no" whose message is written for the player. `kind` is 'invalid', 'forbidden', 'not-found', 'conflict',
 * 'locked' or 'too-many', which each transport expresses in its own way.
 */
export class Refusal extends Error {
    constructor(kind, message) {
        super(message);
        this.kind = kind;
    }
}
