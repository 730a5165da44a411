import * as v from 'valibot';
import { number, text } from '../rules/shapes.js';

const NUMERAL_MAX = 40;

const counted = ({ requirement, input }) =>
    `${requirement} ${Array.isArray(input) ? 'item' : 'character'}${requirement === 1 ? '' : 's'}`;

const COMPLAINTS = {
    object: ({ input }) => (input === undefined ? 'is missing' : 'must be an object'),
    array: () => 'must be a list',
    string: () => 'must be text',
    boolean: () => 'must be true or false',
    number: () => 'must be a number',
    finite: () => 'must be a number',
    integer: () => 'must be a whole number',
    picklist: ({ expected }) => `must be one of ${expected.match(/[^()"| ]+/g).join(', ')}`,
    min_value: ({ requirement }) => `must be at least ${requirement}`,
    max_value: ({ requirement }) => `must be at most ${requirement}`,
    min_length: (issue) => `must have at least ${counted(issue)}`,
    max_length: (issue) => `must have at most ${counted(issue)}`,
};

/** A number in a query string, where everything arrives as text. `Number` alone would read a blank as 0. */
export const queryNumber = (least, most) =>
    v.pipe(
        text(NUMERAL_MAX),
        v.transform((numeral) => (numeral.trim() ? Number(numeral) : NaN)),
        number(least, most),
    );

/**
 * Lets a route's `schema` hold valibot shapes, and hands the route what they parse. Stopping at the first issue is
 * what keeps a text that is too long away from the steps after its bound.
 */
export const validatorCompiler =
    ({ schema }) =>
    (input) => {
        const { output, issues } = v.safeParse(schema, input, { abortEarly: true });
        return issues ? { error: issues } : { value: output };
    };

/** One valibot issue as a sentence for people. It never repeats what was sent. */
export function validationSentence(issue) {
    const name = v.getDotPath(issue);
    const subject = name ? `The parameter ${name}` : 'The request body';
    return `${subject} ${COMPLAINTS[issue.type]?.(issue) ?? 'is not in the expected form'}.`;
}
