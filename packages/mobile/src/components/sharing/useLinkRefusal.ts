import { MAX_LINK_LENGTH, type DecodedLink } from '@football-filter/shared';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@/hooks/useFormats';

export type LinkRefusal = Exclude<DecodedLink['status'], 'ok'>;

/** Why a link cannot be opened, and what to do about it. */
export function useLinkRefusal(refusal: LinkRefusal): { title: string; message: string } {
    const { t } = useTranslation();
    const maxLength = useFormats().number(MAX_LINK_LENGTH);
    return { title: t(`sharing.refusals.${refusal}.title`), message: t(`sharing.refusals.${refusal}.message`, { maxLength }) };
}
