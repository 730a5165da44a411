// Phones refuse plain http in a release, so it is only for this machine.
const WEB_ADDRESS = {
    isValid: (value) => /^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1)\b)/i.test(value) && URL.canParse(value),
    shape: 'an address that starts with https://',
};
const MAIL_ADDRESS = {
    isValid: (value) => /^[^\s@,;<>]+@[^\s@,;<>?&]+\.[^\s@,;<>?&]+$/.test(value),
    shape: 'one email address',
};
// The limit is Google Play's.
const BUILD_NUMBER = {
    isValid: (value) => /^\d+$/.test(value) && value >= 1 && value <= 2_100_000_000,
    shape: 'a whole number from 1 to 2100000000',
};

function read(env, name, { isValid, shape }, isRequired) {
    const value = env[name]?.trim();
    if (!value && isRequired) throw new Error(`A release build needs ${name}. Set it to ${shape}.`);
    if (value && !isValid(value)) throw new Error(`${name} must be ${shape}.`);
    return value || undefined;
}

export default function releaseSettings(env) {
    return {
        apiUrl: read(env, 'API_URL', WEB_ADDRESS, true),
        supportEmail: read(env, 'SUPPORT_EMAIL', MAIL_ADDRESS, true),
        termsUrl: read(env, 'TERMS_URL', WEB_ADDRESS, false),
        privacyUrl: read(env, 'PRIVACY_URL', WEB_ADDRESS, false),
        buildNumber: read(env, 'BUILD_NUMBER', BUILD_NUMBER, false),
        androidMapsKey: env.ANDROID_MAPS_KEY?.trim(),
    };
}
