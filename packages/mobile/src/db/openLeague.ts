import { unpackLeague, upgradeLeague, type StoredLeague } from '@football-filter/shared';
import { verifyChecksum } from './checksum';

type Bytes = Uint8Array<ArrayBuffer>;

export interface OpenedLeague {
    packed: Bytes;
    data: StoredLeague;
    /** An earlier version of the app stored it, without much that a snapshot now holds. */
    upgraded: boolean;
}

function open(pack: () => Bytes, upgraded: boolean): OpenedLeague | null {
    try {
        const packed = pack();
        return { packed, data: unpackLeague(packed), upgraded };
    } catch {
        return null;
    }
}

/** A league from the bytes of its row, whichever version of the app wrote them, or `null` if they are damaged. */
export async function openLeague(stored: Bytes): Promise<OpenedLeague | null> {
    const packed = await verifyChecksum(stored);
    // Version 1.0 stored no digest, but a checksum of its own.
    if (!packed) return open(() => upgradeLeague(stored, 2), true);
    return open(() => packed, false) ?? open(() => upgradeLeague(packed, 3), true);
}
