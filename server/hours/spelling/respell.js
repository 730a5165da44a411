// Hours as people type them, brought closer to the standard's spelling. Each table is applied from top to bottom.
import { CLOSED_WORDS } from '../comments.js';
import { MONTH, WEEKDAY } from '../parse.js';
import { respellTimes } from './clockTimes.js';

const words = (list) => `(?<!\\p{L})(?:${list.replaceAll(' ', '|').replaceAll('_', ' ')})(?!\\p{L})`;
const toRewrites = (flags, rows) => rows.map(([source, result]) => [new RegExp(source, flags), result]);
const rewrite = (text, rewrites) => rewrites.reduce((sofar, [pattern, result]) => sofar.replace(pattern, result), text);

const UNTIL = words('to til till until thru through bis a à às au al alle a_las hasta até tot t/m до по');
const FROM = words('from von ab de du des dès das dal dalle desde van vanaf с');
const DAILY = words('daily every_?day 7_days(?:_a_week)? täglich tgl\\.? tous_les_jours 7j/7 todos_los_días ежедневно');
const AND = `(?:[&/・]|${words('and und u\\. et y e en и')})`;
const DAY = `\\b(?:${WEEKDAY}|PH)\\b`;
const DAYS = `${DAY}(?:[-,] ?${DAY})*`;
const CLOCK = '\\d\\d:\\d\\d';
const TIMES = `${CLOCK}[-+][-+,\\d:]*(?<!,)`;

const MARKS = toRewrites('gu', [
    ['[“”„«»]', '"'],
    ['[\\p{Pd}−~]', '-'],
    ['、', ','],
    ['\\s*\\n\\s*', '; '],
    ['\\s+', ' '],
    ['[\\p{Cf}\\p{Cc}]', ''],
]);

const WORDS = toRewrites('giu', [
    [words('(?:12_?)?noon midday'), '12pm'],
    [words('(?:12_?)?midnight'), '12am'],
    [DAILY, 'Mo-Su'],
    [words(CLOSED_WORDS), 'off'],
    [words('ph (?:public_|bank_)holidays?'), 'PH'],
    [`^(?:open )?(?:24 ?(?:h|hrs?|hours|h?/24|x7)|круглосуточно|24時間(?:営業)?)$`, '24/7'],
    // "9am to 5pm" and "6pm till late"
    [`(?<=\\d ?(?:[ap]\\.?m\\.?|h|hrs?|uhr)?) ?${UNTIL} ?(?=\\d)`, '-'],
    [` ?(?:-|${UNTIL}) ?${words('late close closing open_end unknown')}`, '+'],
    [' ?-+ ?翌?', '-'],
    // Lunes a viernes.
    [words('l-v'), 'Mo-Fr'],
    ['^open:? (?=[\\p{L}\\d])', ''],
]);

// "15 Jun-15 Sep"
const DAY_FIRST = new RegExp(`(?<![\\d:]|\\d-|${MONTH} )(\\d\\d?)(?:\\.|st|nd|rd|[Tt]h)? (${MONTH})`, 'g');

const LAYOUT = toRewrites('gu', [
    // "Mo.-Fr.:09:00"
    [`(?<=\\b(?:${WEEKDAY}|PH|${MONTH}))[.:]* ?(?=\\d|off)`, ' '],
    [`(?<=${DAY}|${MONTH})\\.`, ''],
    // "Mo to Fr"
    [`(?<=${DAY}|${MONTH}) ${UNTIL} (?=${DAY}|${MONTH})`, '-'],
    // "Sa & Su" and "Tu We Th", but "PH Mo" is a holiday that falls on a Monday.
    [`(?<=${DAY})(?: ?(?:[+,]|${AND}) ?| )(?=${DAY})(?<!PH )`, ','],
    // "11:30-14:00 and from 17:00-22:00"
    [`(?<=${CLOCK}) ?(?:[,.]|${AND}|\\+(?= )) ?(?:${FROM} )?(?=${CLOCK})`, ','],
    // "from 18:00" has an open end, and in "on Mo from 09:00-17:00" the small words say nothing.
    [`${FROM} (${CLOCK})(?![-+])`, '$1+'],
    [`(?:${FROM}|${words('on le From Von De Du Dal')}) (?=${DAY}|${CLOCK})`, ''],
    // "Mo-Fr, 09:00-17:00"
    [`(?<=${DAY})[-,] ?(?=${CLOCK})`, ' '],
    // "10:00-18:00, closed Mo"
    [`(?<!${DAY} )\\(?${words('off except außer sauf excepto кроме')}:? \\(?(${DAYS})\\)?(?=$|[;.])`, '$1 off'],
    // "09:00-17:00 Mo-Fr, 10:00-14:00 Sa"
    [`(?<=^(?:${CLOCK}.*)?)(${TIMES}),? \\(?(${DAYS})\\)?(?=(?:[,;. ].*${DAY}\\)?)?(?:[,;. ]+${DAYS} off)?$)`, '$2 $1'],
    // "11:00-22:00 (Su 11:00-20:00)"
    [` ?\\((${DAY}[^()]*)\\)`, '; $1'],
    // "Tu-Sa 10:00-19:00: Su 10:00-14:00"
    [`(?<=${CLOCK}\\+?|off) ?(?:[-:.|]|(?<= )\\+|${AND})? ?(?=(?:${WEEKDAY}|PH|${MONTH})\\b)`, '; '],
    // Doubled and trailing separators.
    [' ?([,;])(?: ?[,;])*', '$1'],
    ['[- ,;.]+$', ''],
]);

// Loose words, as in "By appointment: 555 0101", "10:00-17:00 (last entry 16:30)" and "Su by appointment".
const AS_COMMENTS = toRewrites('gu', [
    ['^([^\\d;]+?)[ (+]*\\d[-\\d ()/.]{6,}$', '"$1"'],
    [` ?\\((?!sun|dawn|dusk)((?:(?!${DAY}|-\\d)[^()"])+)\\)(?=$|[;,])`, ' "$1"'],
    [
        `(?<=^|; |(?:${DAY}|${CLOCK}\\+?),? )(?!(?:off|open|unknown)(?:$|;)|sun|dawn|dusk)(?=\\p{L})((?:(?!${DAY}|${MONTH})[^\\d;])+)(?=$|;)`,
        '"$1"',
    ],
]);

/** Applies `change` to all but the comments, each of which it sees as one null character. */
function outsideComments(text, change) {
    const comments = text.match(/"[^"]*"/g);
    return change(text.replace(/"[^"]*"/g, '\0')).replaceAll('\0', () => comments.shift());
}

/** `codeNames` turns the names of days and months into codes. */
export function respell(text, codeNames) {
    function tidy(rules) {
        const coded = codeNames(rewrite(rules, WORDS)).replace(DAY_FIRST, '$2 $1');
        return rewrite(respellTimes(coded), LAYOUT);
    }
    return outsideComments(rewrite(text.normalize('NFKC'), MARKS).trim(), tidy);
}

export const quoteRemarks = (text) => outsideComments(text, (rules) => rewrite(rules, AS_COMMENTS));
