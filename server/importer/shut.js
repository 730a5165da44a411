import { fold } from '../../rules/text.js';
import { isNeverOpen } from '../hours/compile.js';
import { matcherFor } from './selectors.js';
import { anyOf } from './wording.js';

const CLOSED = anyOf(`closed closed_down shut_down out_of_business defunct disused abandoned demolished vacant
    coming_soon opening_soon fermé fermée cerrado cerrada tancat tancada chiuso chiusa geschlossen gesloten fechado
    fechada encerrado encerrada stengt stängt lukket suljettu zamknięt* zavřeno kapalı закрыт закрыта закрыто не_работает
    зачинено 閉店 閉館 閉鎖 閉園 廃業 休業 休館 已关闭 停业 歇業 폐업`);
const FOR_HOW_LONG = anyOf(`permanently temporarily temporary temp currently now indefinitely for_good definitiv*
    temporaire* temporal* temporan* permanent* dauerhaft vorübergehend временно навсегда`);
const SINCE_OR_WHY = anyOf('since until as_of in for_renovation* for_refurb* for_remodel* depuis seit desde dal на с');
const NOTICE = `(?:${FOR_HOW_LONG}\\W+)*${CLOSED}中?(?:\\s+${FOR_HOW_LONG})?`;
const DATED = `(?:\\s+${SINCE_OR_WHY}.*|[^)]*\\d{4}.*)?`;

// A notice stands apart from the name, so "Behind Closed Doors" and "La Ferme" stay.
const NAME_NOTICE = new RegExp(
    [
        `(?:^|[(\\[【*,:/–—]|\\s-)\\s*(?:${NOTICE}${DATED}|former)\\s*(?:$|[)\\]】*!:–—]|-\\s)`,
        `${FOR_HOW_LONG}\\W+${CLOSED}|${CLOSED}\\s+${FOR_HOW_LONG}|\\s(?:closed|閉店)$`,
    ].join('|'),
    'u',
);
// In a remark it is the opening sentence, so "Closed on Mondays" stays.
const REMARK_NOTICE = new RegExp(`^${NOTICE}\\s*(?:$|[.,;!(]|\\D{0,20}(?:19|20)\\d\\d)|permanently closed`, 'u');
const PRIVATE_REMARK =
    /\b(students?|staff|members|employees|residents)\b[^.]{0,20}\bonly\b|university id|students?.? union/;
const PRIVATE_NAME = /\((private|privat[oa]?|privee?|privad[oa]|members only|staff only)\)|\bstudents?.? union\b/;

const PLACE_KEYS = ['amenity', 'shop', 'tourism', 'leisure'];
const PAST_STATES = ['disused', 'abandoned', 'demolished', 'razed', 'removed', 'closed'];

const isTaggedShut = matcherFor([
    ...PAST_STATES,
    'construction=yes',
    'proposed=yes',
    'shop=vacant',
    'operational_status=closed|non_operational',
]);
const isTaggedPrivate = matcherFor([
    'access=private|no|permit|members|residents|employees|students|military',
    'access=customers !amenity !shop !fee tourism!=museum|gallery|zoo|aquarium|theme_park|viewpoint',
    'garden:type=private|residential',
    'public=no',
    'private',
]);

const saysAny = (texts, pattern) => texts.some((text) => text && pattern.test(fold(text)));
const isDate = (text) => /^\d{4}(-\d\d){0,2}$/.test(text);

/** Closed down, disused or not yet open. `today` is YYYY-MM-DD. */
export function isShut(tags, today) {
    // "disused:amenity=bank" on a restaurant only names the last tenant.
    const isRetired = (key) => tags[key] && PAST_STATES.some((state) => tags[`${state}:${key}`] === tags[key]);
    return (
        isTaggedShut(tags) ||
        PLACE_KEYS.some(isRetired) ||
        (isDate(tags.end_date) && tags.end_date <= today && !tags.historic) ||
        (isDate(tags.opening_date) && tags.opening_date > today) ||
        (Boolean(tags.opening_hours) && isNeverOpen(tags.opening_hours)) ||
        saysAny([tags.name, tags['name:en']], NAME_NOTICE) ||
        saysAny([tags.note, tags.description, tags.opening_hours?.replaceAll('"', '')], REMARK_NOTICE)
    );
}

/** Not somewhere that a player can walk into on a whim. */
export function isPrivate(tags) {
    return (
        isTaggedPrivate(tags) ||
        saysAny([tags.name], PRIVATE_NAME) ||
        saysAny([tags.note, tags.description], PRIVATE_REMARK) ||
        saysAny([tags.opening_hours], /^"?(only )?(by|on) appointment/)
    );
}
