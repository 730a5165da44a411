import { generateKeyPairSync, X509Certificate } from 'node:crypto';
import jsrsasign from 'jsrsasign';

export const DAY_MS = 24 * 60 * 60 * 1000;
export const CAN_ISSUE = { extname: 'basicConstraints', cA: true, critical: true };

const daysFromNow = (days) => new Date(Date.now() + days * DAY_MS).toISOString().replace(/[-:T]|\.\d+/g, '');

/** A fresh P-256 key and its certificate, signed by `issuer` or else by itself. */
export function issueCertificate(name, { issuer, extensions, daysLeft = 30 }) {
    const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const keyPem = privateKey.export({ type: 'pkcs8', format: 'pem' });
    const pem = new jsrsasign.KJUR.asn1.x509.Certificate({
        serial: { int: 1 },
        subject: { str: `/CN=${name}` },
        issuer: { str: `/CN=${issuer?.name ?? name}` },
        notbefore: daysFromNow(-30),
        notafter: daysFromNow(daysLeft),
        sbjpubkey: publicKey.export({ type: 'spki', format: 'pem' }),
        ext: extensions,
        sigalg: 'SHA256withECDSA',
        cakey: issuer?.keyPem ?? keyPem,
    }).getPEM();
    return { name, privateKey, keyPem, pem, der: new X509Certificate(pem).raw };
}
