import { router } from 'expo-router';

export type ProofParams = {
    id: string;
    /** A saved filter's id or a template's key. Without one, the proof is of the filter that was run last. */
    filter?: string;
};

/** Opens the proof of any match, played or not. The filter travels in the address, so that a reload finds it again. */
export function openProof(matchId: string, filterId?: string): void {
    const params: ProofParams = filterId === undefined ? { id: matchId } : { id: matchId, filter: filterId };
    router.navigate({ pathname: '/proof/[id]', params });
}
