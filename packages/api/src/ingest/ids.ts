import { hash } from 'node:crypto';

const ID_LENGTH = 10;

/** Sixty bits of a hash of the content, so that a rebuilt database never gives the id to something else. */
export function contentId(...content: (string | number)[]): string {
    return hash('sha256', content.join('\n'), 'base64url').slice(0, ID_LENGTH);
}
