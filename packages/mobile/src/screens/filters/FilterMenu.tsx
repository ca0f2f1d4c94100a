import { nameForCopy, validateFilter, type Filter } from '@football-filter/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetItem } from '@/components/common';
import { NameDialog } from '@/components/filters/NameDialog';
import { useLookBack } from '@/components/runs/useLookBack';
import { ShareDialog } from '@/components/sharing/ShareDialog';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useSnackbar } from '@/hooks/useSnackbar';
import { selectTakenNames } from '@/state/filters/filtersSlice';
import { deleteFilter } from '@/state/filters/filterThunks';
import { useAppDispatch, useAppSelector } from '@/state/hooks';

type Step = 'menu' | 'rename' | 'duplicate' | 'share' | 'closed';

/** A card's further actions, and the dialogs that they lead to. A template can be neither renamed nor deleted. */
export function FilterMenu({ filter }: { filter: Filter }): ReactElement | null {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const confirm = useConfirmation();
    const tell = useSnackbar();
    const lookBack = useLookBack();
    const takenNames = useAppSelector((state) => selectTakenNames(state));
    const [step, setStep] = useState<Step>('menu');
    const { id, name, isTemplate } = filter;
    const close = (): void => setStep('closed');

    if (step === 'closed') return null;
    if (step === 'share') return <ShareDialog filter={filter} onDismiss={close} />;
    if (step === 'rename')
        return <NameDialog title={t('filters.renameTitle')} filter={filter} replacesId={id} onSaved={close} onDismiss={close} />;
    if (step === 'duplicate') {
        const copy = { ...filter, name: nameForCopy(name, takenNames) };
        return <NameDialog title={t('filters.duplicateTitle')} filter={copy} onSaved={close} onDismiss={close} />;
    }

    const remove = async (): Promise<void> => {
        const confirmed = await confirm({
            title: t('filters.deletion.title', { name }),
            message: t('filters.deletion.message'),
            confirmLabel: t('common.delete'),
            destructive: true,
        });
        if (confirmed) await dispatch(deleteFilter(id)).catch(() => tell(t('filters.deletion.failed')));
    };

    const valid = validateFilter(filter).length === 0;
    const items: (SheetItem | false)[] = [
        valid && {
            icon: 'history',
            label: t('filters.lookBack'),
            detail: t('filters.lookBackDetail'),
            onPress: () => lookBack(filter),
        },
        valid && { icon: 'share-variant-outline', label: t('sharing.send'), onPress: () => setStep('share') },
        valid && { icon: 'content-copy', label: t('filters.duplicate'), onPress: () => setStep('duplicate') },
        valid && !isTemplate && { icon: 'rename-outline', label: t('filters.rename'), onPress: () => setStep('rename') },
        !isTemplate && { icon: 'trash-can-outline', label: t('common.delete'), destructive: true, onPress: remove },
    ];
    return <ActionSheet title={name} items={items.filter((item) => item !== false)} onClose={close} />;
}
