import type { IncomingMessage } from 'node:http';

export function bearerToken({ headers }: Pick<IncomingMessage, 'headers'>): string | undefined {
    return /^Bearer (.+)$/i.exec(headers.authorization ?? '')?.[1];
}
