import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

// SQLite does not notice damage inside a blob, so each packed league is stored with its digest after it.

const DIGEST_BYTES = 32;

type Bytes = Uint8Array<ArrayBuffer>;

export const sha256 = async (bytes: Bytes): Promise<Bytes> => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));

export async function withChecksum(packed: Bytes): Promise<Bytes> {
    const stored = new Uint8Array(packed.length + DIGEST_BYTES);
    stored.set(packed);
    stored.set(await sha256(packed), packed.length);
    return stored;
}

/** The packed league, in place, or `null` if it is damaged. */
export async function verifyChecksum(stored: Bytes): Promise<Bytes | null> {
    const length = stored.length - DIGEST_BYTES;
    const packed = stored.subarray(0, length);
    const hash = await sha256(packed);
    for (let at = 0; at < DIGEST_BYTES; at++) if (hash[at] !== stored[length + at]) return null;
    return packed;
}
