/** The backend serves the web build itself. */
export function backendAddress(): string {
    return window.location.origin;
}
