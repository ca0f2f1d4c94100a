import { router } from 'expo-router';

/** What the builder starts from; with neither, a new filter. It travels in the address, so that a reload finds it again. */
export type BuilderParams = {
    /** A saved filter's id or a template's key. */
    id?: string;
    /** The payload of a share link. */
    f?: string;
};

export function openInBuilder(params: BuilderParams = {}): void {
    router.navigate({ pathname: '/builder', params });
}
