import { upgradeLeague } from '@football-filter/shared';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

// SQLite does not notice damage inside a blob, so each packed league is stored with its digest after it.

const DIGEST_BYTES = 32;

type Bytes = Uint8Array<ArrayBuffer>;

const digestOf = async (packed: Bytes): Promise<Bytes> => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, packed));

export async function withChecksum(packed: Bytes): Promise<Bytes> {
    const stored = new Uint8Array(packed.length + DIGEST_BYTES);
    stored.set(packed);
    stored.set(await digestOf(packed), packed.length);
    return stored;
}

/** The packed league, or `null` if it is damaged. */
export async function verifyChecksum(stored: Bytes): Promise<Bytes | null> {
    const packed = stored.subarray(0, -DIGEST_BYTES);
    if ((await digestOf(packed)).every((byte, at) => byte === stored[packed.length + at])) return packed;
    try {
        // Version 1.0 stored no digest, but a checksum of its own.
        return upgradeLeague(stored, 2);
    } catch {
        return null;
    }
}
