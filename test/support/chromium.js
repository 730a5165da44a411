import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
    process.env.CHROMIUM_PATH || NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
if (!executablePath) throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');

export const LAUNCH_OPTIONS = { executablePath, args: ['--disable-gpu', '--disable-quic'] };

export const PHONE = {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-IE',
    timezoneId: 'UTC',
};
