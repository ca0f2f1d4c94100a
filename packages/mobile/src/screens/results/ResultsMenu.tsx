import type { MatchSummary } from '@football-filter/shared';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetItem } from '@/components/common';
import type { FrozenRun } from '@/components/runs/useFrozenRun';
import { useRowReader } from '@/components/runs/useRowReader';
import { useCriterionWording } from '@/hooks/useCriterionWording';
import { useFormats } from '@/hooks/useFormats';
import { useSnackbar } from '@/hooks/useSnackbar';
import { csvFileName, listAsCsv, listAsText } from './exports';
import { shareCsvFile } from './shareCsvFile';

interface ResultsMenuProps {
    run: FrozenRun;
    shown: readonly MatchSummary[];
    onRefresh(): void;
    onClose(): void;
}

/** Copy and export take the list as it is shown: that day, that search, that order, and no folded league. */
export function ResultsMenu({ run, shown, onRefresh, onClose }: ResultsMenuProps): ReactElement {
    const { t } = useTranslation();
    const tell = useSnackbar();
    const read = useRowReader(run);
    const words = { t, formats: useFormats(), wording: useCriterionWording() };
    const detail = t('results.menu.shown', { count: shown.length, total: words.formats.number(shown.length) });

    async function copy(): Promise<void> {
        const copied = await setStringAsync(listAsText(run, shown, read, words)).catch(() => false);
        tell(t(copied ? 'results.menu.copied' : 'results.menu.copyFailed'));
    }

    const exportCsv = (): Promise<void> =>
        shareCsvFile(csvFileName(run.filter.name), listAsCsv(run, shown, words)).catch(() => tell(t('results.menu.exportFailed')));

    const ofList: SheetItem[] = [
        { icon: 'content-copy', label: t('results.menu.copy'), detail, onPress: () => void copy() },
        { icon: 'file-delimited-outline', label: t('results.menu.export'), detail, onPress: () => void exportCsv() },
    ];
    const items = [...(shown.length > 0 ? ofList : []), { icon: 'refresh', label: t('results.menu.refresh'), onPress: onRefresh }];
    return <ActionSheet title={run.filter.name || t('results.title')} items={items} onClose={onClose} />;
}
