import type { MatchSummary } from '@football-filter/shared';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SaveFilterDialog } from '@/components/filters/SaveFilterDialog';
import type { FrozenRun } from '@/components/runs/useFrozenRun';
import { AppHeader, type HeaderAction } from '@/components/shell/AppHeader';
import { selectSavedFilterAsking } from '@/state/filters/filtersSlice';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { adoptSavedFilter } from '@/state/results';
import { ResultsMenu } from './ResultsMenu';

interface ResultsHeaderProps {
    run: FrozenRun;
    shown: readonly MatchSummary[];
    edit: HeaderAction;
    onRefresh(): void;
}

/** The title with Save, Edit and the menu, and whichever of them is open. */
export function ResultsHeader({ run, shown, edit, onRefresh }: ResultsHeaderProps): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { filter } = run;
    const isSaved = useAppSelector((state) => selectSavedFilterAsking(state, filter) !== undefined);
    const [open, setOpen] = useState<'save' | 'menu' | null>(null);
    const close = (): void => setOpen(null);

    const actions = useMemo(() => {
        const save = { icon: 'content-save-outline', label: t('results.save'), onPress: () => setOpen('save') };
        const menu = { icon: 'dots-vertical', label: t('results.menu.title'), onPress: () => setOpen('menu') };
        return isSaved ? [edit, menu] : [save, edit, menu];
    }, [edit, isSaved, t]);

    return (
        <>
            <AppHeader title={filter.name || t('results.title')} actions={actions} />
            {open === 'menu' && <ResultsMenu run={run} shown={shown} onRefresh={onRefresh} onClose={close} />}
            {open === 'save' && (
                <SaveFilterDialog
                    filter={filter}
                    onDismiss={close}
                    onSaved={(saved) => {
                        dispatch(adoptSavedFilter(saved));
                        close();
                    }}
                />
            )}
        </>
    );
}
