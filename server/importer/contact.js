const MIN_PHONE_DIGITS = 5;

const firstOf = (...values) => values.find(Boolean)?.split(';')[0].trim() ?? '';

/** An http or https address, since the app opens it. Mappers often leave the scheme out. */
export function websiteOf(tags) {
    const text = firstOf(tags.website, tags['contact:website'], tags.url);
    const url = URL.parse(/^[a-z]+:/i.test(text) ? text : `http://${text}`);
    return url && /^https?:$/.test(url.protocol) && url.hostname.includes('.') && !url.username ? url.href : undefined;
}

/** The first number, without an extension or any character that a dialler would act on. */
export function phoneOf(tags) {
    const text = firstOf(tags.phone, tags['contact:phone'], tags['contact:mobile']).normalize('NFKC');
    const [number = ''] = text.replace(/\p{Pd}/gu, '-').match(/^[+(\d][\d ()./+-]*?\d(?=$|\s+\/|\s*[^\d ()./-])/) ?? [];
    return number.replace(/\D/g, '').length >= MIN_PHONE_DIGITS ? number : undefined;
}
