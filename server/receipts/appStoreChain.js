import { X509Certificate } from 'node:crypto';
import { AsnConvert } from '@peculiar/asn1-schema';
import { Certificate } from '@peculiar/asn1-x509';

// Apple's root also vouches for every developer's certificate. Only these extensions single out the App Store.
const INTERMEDIATE_MARKER = '1.2.840.113635.100.6.2.1';
const SIGNER_MARKER = '1.2.840.113635.100.6.11.1';

function isIssuedBy(certificate, issuer) {
    return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function hasExtension(certificate, oid) {
    const { extensions = [] } = AsnConvert.parse(certificate.raw, Certificate).tbsCertificate;
    return extensions.some(({ extnID }) => extnID === oid);
}

/** `[signer, intermediate, root]` from a JWS `x5c` header, whose own copy of the root is ignored. Throws if untrusted. */
export function trustedChain(x5c, root) {
    const [signer, intermediate] = [0, 1].map((at) => new X509Certificate(Buffer.from(String(x5c[at]), 'base64')));
    const isTrusted =
        isIssuedBy(intermediate, root) &&
        isIssuedBy(signer, intermediate) &&
        hasExtension(intermediate, INTERMEDIATE_MARKER) &&
        hasExtension(signer, SIGNER_MARKER);
    if (!isTrusted) throw new Error("The certificates are not the App Store's.");
    return [signer, intermediate, root];
}

export function wasValidAt(chain, epochMs) {
    return chain.every(({ validFrom, validTo }) => Date.parse(validFrom) <= epochMs && epochMs <= Date.parse(validTo));
}
