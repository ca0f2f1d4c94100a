import { basename } from 'node:path';

const HIDDEN_OR_TEMPORARY = /^[.~]|~$|\.(tmp|part|crdownload|swp|bak)$|^(thumbs\.db|desktop\.ini)$/i;
const PROSE = /^(readme|licen[cs]e|copying|changelog|notes|sources)(\.(txt|rst))?$|\.md$/i;

/** openfootball keeps these beside its matches and club lists. They hold neither matches nor aliases. */
export const REFERENCE_LIST = /(^|\.)(leagues|seasons|stadiums|clubs\.(props|history|wiki|lang)(\.\w+)?)\.txt$/i;

/** openfootball's folders of squads and of regions, which hold no matches or aliases either. */
const REFERENCE_FOLDER = /(^|[\\/])(squads|0-world)[\\/][^\\/]+\.txt$/;

/** Whether the import of a folder leaves out this file or subfolder, as one that was never meant as data. */
export function isPassedOver(path: string): boolean {
    return (
        REFERENCE_FOLDER.test(path) || [HIDDEN_OR_TEMPORARY, PROSE, REFERENCE_LIST].some((pattern) => pattern.test(basename(path)))
    );
}
