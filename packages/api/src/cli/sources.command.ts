import { describeSource } from '../importers/files/describeImport';
import { withImports, type DatabaseOption } from './context';

export async function sourcesCommand({ db }: DatabaseOption): Promise<void> {
    const sources = await withImports({ db }, (imports) => imports.sources());
    console.log(sources.map(describeSource).join('\n') || 'Nothing has been imported.');
}
