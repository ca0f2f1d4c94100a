import { MINUTE } from '@football-filter/shared';
import { useEffect, useState } from 'react';
import { onForeground } from '@/services/foreground';
import { useServices } from './useServices';

/** The time, renewed each minute and when the app comes back to the front. */
export function useNow(): number {
    const { clock } = useServices();
    const [now, setNow] = useState(clock);
    useEffect(() => {
        const renew = (): void => setNow(clock());
        const timer = setInterval(renew, MINUTE);
        const stopListening = onForeground(renew);
        return () => {
            clearInterval(timer);
            stopListening();
        };
    }, [clock]);
    return now;
}
