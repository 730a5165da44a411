import { fileURLToPath } from 'node:url';
import * as v from 'valibot';
import { CODE_ALPHABET } from '../rules/group.js';

const IMPORTED = fileURLToPath(new URL('data/imported', import.meta.url));

const Text = v.string();
const Whole = v.pipe(Text, v.transform(Number), v.integer());
const Switch = v.pipe(
    v.picklist(['true', 'false']),
    v.transform((text) => text === 'true'),
);

/** The `description` finishes the sentence "NAME must be …". */
const setting = (description, schema, fallback) => ({ description, schema: v.optional(schema, fallback) });

const SETTINGS = {
    PORT: setting('a free port, 0 to 65535', v.pipe(Whole, v.minValue(0), v.maxValue(65535)), '4000'),
    HOST: setting('an address of this machine', Text, '127.0.0.1'),
    PLACES_DIR: setting('a folder of imported places', Text, IMPORTED),
    RATE_LIMIT_PER_MINUTE: setting('a whole number, 1 or more', v.pipe(Whole, v.minValue(1)), '1200'),
    TRUST_PROXY: setting("the proxy's addresses or CIDR ranges, separated by commas", Text),
    CODE_FIRST_CHARACTERS: setting(
        `a run of characters from ${CODE_ALPHABET}`,
        v.pipe(Text, v.regex(new RegExp(`^[${CODE_ALPHABET}]+$`))),
        CODE_ALPHABET,
    ),
    APPLE_ROOT_CERTIFICATE: setting("the path of Apple's root certificate", Text),
    APPLE_ALLOW_SANDBOX: setting('true or false', Switch, 'false'),
    PLAY_PUBLIC_KEY: setting('the Base64 RSA public key from the Play Console', Text),
};

export class SettingError extends Error {
    constructor(names, cause) {
        const lines = names.map((name) => `${name} must be ${SETTINGS[name].description}.`);
        super([...lines, ...(cause ? [cause.message] : [])].join('\n'), { cause });
    }
}

/** The checked settings, under their environment names. A blank value counts as not set. */
export function readSettings(env) {
    const read = (name) => v.safeParse(SETTINGS[name].schema, String(env[name] ?? '').trim() || undefined);
    const names = Object.keys(SETTINGS);
    const faulty = names.filter((name) => !read(name).success);
    if (faulty.length > 0) throw new SettingError(faulty);
    return Object.fromEntries(names.map((name) => [name, read(name).output]));
}

/** Some values can be judged only by using them. A failure of `attempt` is then reported under the setting's name. */
export async function blameSetting(name, attempt) {
    try {
        return await attempt();
    } catch (error) {
        throw new SettingError([name], error);
    }
}
