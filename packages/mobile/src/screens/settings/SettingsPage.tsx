import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, ChoiceRow, Disclaimer, Page, Panel, SectionHeading, Segments, Text } from '@/components/common';
import { ServerChoice } from '@/components/server/ServerChoice';
import { useSnackbar } from '@/hooks/useSnackbar';
import { LANGUAGE_NAMES, LANGUAGES } from '@/i18n/languages';
import { selectAccountEmail } from '@/state/account/accountSlice';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { APPEARANCES, choosePreference, selectAppearance, selectLanguage } from '@/state/preferences/preferencesSlice';
import { DownloadsPanel } from './DownloadsPanel';

const FLUSH = { padding: 0, gap: 0 };

export function SettingsPage(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const tell = useSnackbar();
    const appearance = useAppSelector(selectAppearance);
    const chosenLanguage = useAppSelector(selectLanguage);
    const email = useAppSelector(selectAccountEmail);

    async function choose(choice: Parameters<typeof choosePreference>[0]): Promise<void> {
        try {
            await dispatch(choosePreference(choice));
        } catch {
            tell(t('common.saveFailed'));
        }
    }

    return (
        <Page>
            <SectionHeading title={t('settings.theme')} />
            <Segments
                label={t('settings.theme')}
                options={APPEARANCES.map((value) => ({ value, label: t(`settings.${value}`) }))}
                value={appearance}
                onChange={(theme) => void choose({ theme })}
            />
            <SectionHeading title={t('settings.language')} />
            <Panel role="radiogroup" aria-label={t('settings.language')} style={FLUSH}>
                {LANGUAGES.map((language) => (
                    <ChoiceRow
                        key={language}
                        role="radio"
                        checked={language === chosenLanguage}
                        onPress={() => void choose({ language })}
                    >
                        <Text variant="bodyLarge">{LANGUAGE_NAMES[language]}</Text>
                    </ChoiceRow>
                ))}
            </Panel>
            <SectionHeading title={t('sync.progress.label')} />
            <DownloadsPanel />
            <SectionHeading title={t('account.title')} />
            <Panel>
                <Text variant="bodyMedium">{email ?? t('settings.signedOut')}</Text>
                <ActionButton
                    mode="outlined"
                    icon="account-outline"
                    label={t('settings.openAccount')}
                    onPress={() => router.push('/profile')}
                />
            </Panel>
            <SectionHeading title={t('settings.server.title')} />
            <Panel>
                <ServerChoice />
            </Panel>
            <Disclaimer />
        </Page>
    );
}
