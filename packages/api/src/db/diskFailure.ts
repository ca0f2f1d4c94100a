const CAUSES: Partial<Record<string, string>> = {
    ENOSPC: 'The disk is full',
    EDQUOT: 'The disk is full for this user',
    EFBIG: 'The disk is full, or limits the size of a file',
    EROFS: 'The disk is read-only',
    EIO: 'The disk has failed',
};

/** What to tell the operator, if this error means that the disk cannot be written to. */
export function describeDiskFailure(error: unknown, folder: string): string | undefined {
    const { code = '' } = error as NodeJS.ErrnoException;
    const cause = CAUSES[code];
    return (
        cause &&
        `${cause} (${code}), so the database in ${folder} cannot be written. What it had stored is kept. Mend that and start again.`
    );
}
