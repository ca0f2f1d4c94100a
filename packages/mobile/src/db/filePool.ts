// In a browser, expo-sqlite keeps its databases in a pool of files, which a worker holds open. It opens the pool once, and
// never recovers from either of the two things that leaving a page at the wrong moment can do to it.

const FOLDER = 'expo-sqlite';
const POOL_SIZE = 6;
const LOOK_EVERY_MS = 50;

async function isHeld(file: FileSystemFileHandle): Promise<boolean> {
    try {
        await (await file.createWritable({ keepExistingData: true })).abort();
        return false;
    } catch (error) {
        return error instanceof DOMException && error.name === 'NoModificationAllowedError';
    }
}

/** Asking copies the file, so the smallest stands for all. */
async function waitUntilFree(files: FileSystemFileHandle[], patience: AbortSignal): Promise<void> {
    const sizes = await Promise.all(files.map(async (file) => (await file.getFile()).size));
    const smallest = files[sizes.indexOf(Math.min(...sizes))];
    while (await isHeld(smallest)) {
        patience.throwIfAborted();
        await new Promise((resolve) => setTimeout(resolve, LOOK_EVERY_MS));
    }
}

/** The worker of the page before may outlive it, and a first start that was cut short leaves too few files for a journal. */
export async function readyFilePool(patience: AbortSignal): Promise<void> {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(FOLDER, { create: true });
    const files: FileSystemFileHandle[] = [];
    for await (const entry of folder.values()) if (entry.kind === 'file') files.push(entry);
    if (files.length === 0) return;

    await waitUntilFree(files, patience);
    for (let count = files.length; count < POOL_SIZE; count++) await folder.getFileHandle(`spare-${count}`, { create: true });
}
