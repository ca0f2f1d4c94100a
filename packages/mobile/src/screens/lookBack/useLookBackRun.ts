import type { LookBack } from '@football-filter/shared';
import { useEffect, useState } from 'react';
import type { FrozenRun } from '@/components/runs/useFrozenRun';

/** In milliseconds: how long the engine works before the screen gets its turn. Well under the 100 that a tap may wait. */
const SLICE = 25;

export type LookBackState =
    { status: 'working'; progress: number } | { status: 'cancelled' } | { status: 'done'; lookBack: LookBack };

/** One request to look back. Asking again makes a new object, even for the same days. */
export interface LookBackRequest {
    days: number;
    cancelled?: boolean;
}

const STARTING: LookBackState = { status: 'working', progress: 0 };
const CANCELLED: LookBackState = { status: 'cancelled' };

/** Looks back a slice at a time. Another request, or leaving the screen, stops the work. */
export function useLookBackRun(run: FrozenRun, request: LookBackRequest): LookBackState {
    const [latest, setLatest] = useState<{ run: FrozenRun; request: LookBackRequest; state: LookBackState }>();

    useEffect(() => {
        if (request.cancelled) return;
        const steps = run.index.lookBack(run.filter, request.days, run.at);
        function work(): void {
            const deadline = performance.now() + SLICE;
            let step = steps.next();
            while (!step.done && performance.now() < deadline) step = steps.next();
            const state: LookBackState = step.done
                ? { status: 'done', lookBack: step.value }
                : { status: 'working', progress: step.value };
            setLatest({ run, request, state });
            if (!step.done) timer = setTimeout(work);
        }
        let timer = setTimeout(work);
        return () => clearTimeout(timer);
    }, [request, run]);

    if (request.cancelled) return CANCELLED;
    return latest?.run === run && latest.request === request ? latest.state : STARTING;
}
