import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineNote } from '../common';

export function MissingLeaguesNote({ count }: { count: number }): ReactElement | null {
    const { t } = useTranslation();
    if (count === 0) return null;
    return <InlineNote tone="warning" icon="cloud-download-outline" message={t('results.missingLeagues', { count })} />;
}
