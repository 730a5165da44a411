import { PhoneNumber, isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

const DIALLED = /^(?:tel[.:]*\s*)?(\(?\+?[\d ()./-]+)/i;
const NOT_DIALLED = /[^+\d/]/g;
const WITH_COUNTRY_CODE = /^\+\d{8,12}$/;
const MAX_DIGIT_GROUPS = 16;
const [LEAST_DIGITS, USUAL_DIGITS] = [6, 11];

function parse(text, country) {
    const defaultCountry = isSupportedCountry(country) ? country : undefined;
    return parsePhoneNumberFromString(text.replace(NOT_DIALLED, ''), { defaultCountry, extract: false });
}

/** Most numbers are mapped whole and with their country's code, which the library can check in a fifth of the time. */
function isWhole(number) {
    try {
        return WITH_COUNTRY_CODE.test(number) && new PhoneNumber(number).isValid();
    } catch {
        return false;
    }
}

/** Of groups of digits, each with the marks before it, those that make the first number. */
function firstNumber(groups, country) {
    const text = groups.join('');
    const whole = parse(text, country);
    // Where numbers have no set length, as in Germany, two can pass for one.
    if (whole?.isValid() && whole.nationalNumber.length <= USUAL_DIGITS && !text.includes('/')) return whole;
    const splits = groups
        .map((_, at) => [parse(groups.slice(0, at).join(''), country), groups.slice(at).join('')])
        .filter(([first]) => first?.isValid() && first.nationalNumber.length >= LEAST_DIGITS);
    const beforeAnother = splits.find(
        ([, rest]) => /^\W*[/+]/.test(rest) || (/^\W*0/.test(rest) && parse(rest, country)?.isValid()),
    );
    if (beforeAnother) return beforeAnother[0];
    // What is left over after a number is its extension.
    return whole?.isValid() ? whole : (splits.at(-1)?.[0] ?? (whole?.isPossible() ? whole : undefined));
}

/**
 * The first number, without an extension or any character that a dialler would act on. It gains its country's code,
 * unless `isNearBorder()` leaves the country in doubt.
 */
export function phoneOf(text, country, isNearBorder) {
    const groups = text
        ?.normalize('NFKC')
        .replace(/\p{Cf}/gu, '')
        .replace(/\p{Pd}/gu, '-')
        .trim()
        .match(DIALLED)?.[1]
        .match(/\D*\d+/g);
    if (!groups) return undefined;
    const whole = groups.join('').replace(NOT_DIALLED, '');
    if (isWhole(whole)) return whole;
    const phone = firstNumber(groups.slice(0, MAX_DIGIT_GROUPS), country);
    const staysNational = phone && !/\+|^00/.test(groups[0]) && isNearBorder();
    return staysNational ? phone.formatNational().replace(/\D/g, '') : phone?.number;
}
