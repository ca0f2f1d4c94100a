import type { Network } from '@/services/network';

export class FakeNetwork implements Network {
    private readonly listeners = new Set<(online: boolean) => void>();

    /** Assigning to `online` changes it without telling anyone, as a phone may. */
    constructor(public online = true) {}

    setOnline(online: boolean) {
        this.online = online;
        this.listeners.forEach((listener) => listener(online));
    }

    async isOnline() {
        return this.online;
    }

    watch(listener: (online: boolean) => void) {
        this.listeners.add(listener);
        return () => void this.listeners.delete(listener);
    }
}
