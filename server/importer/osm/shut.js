import { fold } from '../../../rules/text.js';
import { PAST_STATES, isRetired } from './lifecycle.js';
import { matcherFor } from './selectors.js';

/** A regular expression's source for a list of words in folded text. `_` is a space and `*` any further letters. */
const anyOf = (list) => `(?:${fold(list).match(/\S+/g).join('|').replaceAll('*', '[a-z]*').replaceAll('_', '[ _-]?')})`;

const CLOSED = anyOf(`closed closed_down shut_down out_of_business defunct disused abandoned demolished vacant
    coming_soon opening_soon fermé fermée cerrado cerrada tancat tancada chiuso chiusa geschlossen gesloten fechado
    fechada encerrado encerrada stengt stängt lukket suljettu zamknięt* zavřeno kapalı закрыт закрыта закрыто не_работает
    зачинено 閉店 閉館 閉鎖 閉園 廃業 休業 休館 已关闭 停业 歇業 폐업`);
const FOR_HOW_LONG = anyOf(`permanently temporarily temporary temp currently now indefinitely for_good definitiv*
    temporaire* temporal* temporan* permanent* dauerhaft vorübergehend временно навсегда`);
const SINCE_OR_WHY = anyOf('since until as_of in for_renovation* for_refurb* for_remodel* depuis seit desde dal на с');
const NOTICE = `(?:${FOR_HOW_LONG}[\\s-]+)*${CLOSED}中?(?:\\s+${FOR_HOW_LONG})?`;
const DATED = `(?:\\s+${SINCE_OR_WHY}(?:[\\s)].*)?|\\s[^)]*\\d{4}.*)?`;

// A notice stands apart from the name, so "Behind Closed Doors" and "La Ferme" stay.
const NAME_NOTICE = new RegExp(
    [
        `(?:^|[(\\[【*,:/–—]|\\s-)\\s*(?:${NOTICE}${DATED}|former)\\s*(?:$|[)\\]】*!:–—]|-\\s)`,
        `${FOR_HOW_LONG}[\\s-]+${CLOSED}|(?:^|\\s)${CLOSED}\\s+${FOR_HOW_LONG}|\\s(?:closed|閉店)$`,
    ].join('|'),
);
// In a remark it is the opening sentence, so "Closed on Mondays" stays.
const REMARK_NOTICE = new RegExp(`^${NOTICE}\\s*(?:$|[.,;!(]|\\D{0,20}(?:19|20)\\d\\d)|permanently closed`);
const NOTICE_MARKS = /[()[\]【】*:/–—]|\s-\s/;
const ONLY_A_NOTICE = new RegExp(`^${NOTICE}$`);
const CAPITALS_AT_AN_END = /^\p{Lu}{4,}(?=\s)|(?<=\p{Ll}\s)\p{Lu}{4,}$/gu;

const INSIDERS = anyOf('students student staff members employees residents guests faculty');
const INSIDERS_LISTED = `(?:(?:hotel|university) )?${INSIDERS}(?:(?:, ?| and | or | & |/)(?:their )?${INSIDERS})*`;
// It is a clause of its own, so "Friendly staff, cash only" and "Parking for staff only" stay.
const FOR_INSIDERS = new RegExp(
    `(?:^|[.,;:(-])\\s*(?:(?:open to |for )?${INSIDERS_LISTED}'?[ -]only|only (?:open to|for) ${INSIDERS_LISTED})\\b|university id|students?.? union`,
);
const PRIVATE_NAME =
    /\((private|privat[oa]?|privee?|privad[oa])\)|[(-] ?(members|staff|students) only|students?.? union|\b(staff|employees?|school) (canteen|cafeteria|restaurant|dining)/;

const STOPPED = `${PAST_STATES.join('|')}|inactive|defunct|non_operational|permanently_closed|temporarily_closed`;
const isTaggedClosed = matcherFor([
    ...PAST_STATES,
    ...['status', 'state', 'operational_status'].map((key) => `${key}=${STOPPED}`),
    'construction=yes',
    'proposed=yes',
    'shop=vacant',
]);
const isTaggedPrivate = matcherFor([
    'access=private|no|permit|members|residents|employees|staff|students|military',
    'access=customers !amenity !shop !sport !fee tourism!=museum|gallery|zoo|aquarium|theme_park|viewpoint',
    'garden:type=private|residential',
    'fast_food=cafeteria access!=yes|public|permissive|customers',
    'delivery=only',
    'drive_through=only',
    'membership=required',
    'reservation=members_only',
    'by_appointment=only',
    'appointment=only|required',
    'public=no',
    'private',
]);

const isNotice = (word) => ONLY_A_NOTICE.test(fold(word));

const ISO_DATE = /\d{4}(-\d\d){0,2}/;
const dateIn = (text) => text?.match(ISO_DATE)?.[0] ?? '';

/** Any end date but one still to come, since "yes" and "spring" are written of what has ended. Ruins have one too. */
const hasEnded = (tags, today) =>
    tags.end_date && tags.end_date !== 'no' && !tags.historic && !(dateIn(tags.end_date) > today);

/** The name as it was before a notice was added to it, by which its twins in other maps are found. */
export function withoutNotice(name) {
    const parts = name.replace(CAPITALS_AT_AN_END, (word) => (isNotice(word) ? '' : word)).split(NOTICE_MARKS);
    return (
        parts
            .filter((part) => !NAME_NOTICE.test(fold(part)))
            .join(' ')
            .trim() || name
    );
}

function nameBars(name) {
    const folded = fold(name);
    return NAME_NOTICE.test(folded) || PRIVATE_NAME.test(folded) || name.match(CAPITALS_AT_AN_END)?.some(isNotice);
}

export function remarkBars(remark) {
    const folded = fold(remark).trim();
    return REMARK_NOTICE.test(folded) || FOR_INSIDERS.test(folded);
}

/**
 * Closed down, not yet open, or not somewhere that a player can walk into on a whim, by any tag but its hours. `today`
 * is YYYY-MM-DD.
 */
export function isShut(tags, today) {
    return Boolean(
        isTaggedClosed(tags) ||
        isTaggedPrivate(tags) ||
        isRetired(tags) ||
        hasEnded(tags, today) ||
        dateIn(tags.opening_date) > today ||
        dateIn(tags.start_date) > today ||
        [tags.name, tags['name:en']].some((name) => name && nameBars(name)) ||
        [tags.note, tags.fixme, tags.description].some((remark) => remark && remarkBars(remark)),
    );
}
