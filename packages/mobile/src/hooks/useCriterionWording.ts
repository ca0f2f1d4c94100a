import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createCriterionWording, type CriterionWording } from '@/i18n/describeCriterion';
import { useFormats } from './useFormats';

export function useCriterionWording(): CriterionWording {
    const { t } = useTranslation();
    const formats = useFormats();
    return useMemo(() => createCriterionWording(t, formats), [t, formats]);
}
