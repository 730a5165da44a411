import encodeText from './encodeText.js';

const ROOM_TO_WRITE = '\n\n\n';

/** `facts` are lines about what went wrong. They join the footer, which never holds a position or past games. */
export function supportMail({ topic = 'Support', facts = [] }, { address, version, platform, plan }) {
    const details = [...facts, `App: Whimbout ${version}`, `Platform: ${platform}`, `Plan: ${plan}`].join('\n');
    const subject = `Whimbout: ${topic}`.replace(/\s+/g, ' ');
    // RFC 6068 wants every line break in a body as CRLF.
    const body = `${ROOM_TO_WRITE}---\n${details}`.replace(/\r\n?|\n/g, '\r\n');
    const recipient = encodeText(address).replace('%40', '@');

    return { address, details, url: `mailto:${recipient}?subject=${encodeText(subject)}&body=${encodeText(body)}` };
}

export function aboutFailure(topic, detail) {
    return { topic, facts: [`What failed: ${[topic, detail].filter(Boolean).join('. ')}`] };
}

export function aboutPlace({ name, providerId }) {
    return { topic: `A problem with ${name}`, facts: [`Place: ${name}`, `Source: ${providerId}`] };
}
