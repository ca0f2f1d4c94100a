import { encodeFilterLink, MAX_LINK_LENGTH, type NamedFilter } from '@football-filter/shared';
import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Share, StyleSheet, View } from 'react-native';
import { useFormats } from '@/hooks/useFormats';
import { useSnackbar } from '@/hooks/useSnackbar';
import { radius, space, useAppTheme } from '@/styles';
import { ActionButton, AppDialog, InlineNote, MutedText, Text } from '../common';
import { linkBase } from './linkBase';
import { useListedLeagueIds } from './useListedLeagueIds';

const HAS_SHARE_SHEET = Platform.OS !== 'web';

export function ShareDialog({ filter, onDismiss }: { filter: NamedFilter; onDismiss(): void }): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const formats = useFormats();
    const tell = useSnackbar();
    const [failed, setFailed] = useState(false);
    const encoded = encodeFilterLink(filter, { base: linkBase(), allLeagueIds: useListedLeagueIds() });
    const title = filter.name ? t('sharing.title', { name: filter.name }) : t('sharing.share');
    const close = <ActionButton mode="text" label={t('common.close')} onPress={onDismiss} />;

    if (encoded.status === 'tooLong') {
        return (
            <AppDialog title={title} onDismiss={onDismiss} actions={close}>
                <InlineNote tone="fail" message={t('sharing.tooLongToShare', { maxLength: formats.number(MAX_LINK_LENGTH) })} />
            </AppDialog>
        );
    }

    const { link } = encoded;
    const copy = async (): Promise<void> => {
        if (!(await setStringAsync(link).catch(() => false))) return setFailed(true);
        tell(t('sharing.copied'));
        onDismiss();
    };
    const send = (): void => {
        Share.share({ message: `${t('sharing.message')}\n${link}` }).then(onDismiss, () => setFailed(true));
    };

    return (
        <AppDialog
            title={title}
            onDismiss={onDismiss}
            actions={
                <>
                    {!HAS_SHARE_SHEET && close}
                    <ActionButton
                        mode={HAS_SHARE_SHEET ? 'outlined' : 'filled'}
                        icon="content-copy"
                        label={t('sharing.copy')}
                        onPress={copy}
                    />
                    {HAS_SHARE_SHEET && <ActionButton label={t('sharing.send')} onPress={send} />}
                </>
            }
        >
            <Text variant="bodyMedium">{t(HAS_SHARE_SHEET ? 'sharing.explanation' : 'sharing.webExplanation')}</Text>
            <View style={[styles.link, { backgroundColor: colors.surfaceVariant }]}>
                <MutedText selectable numberOfLines={failed ? undefined : 1}>
                    {link}
                </MutedText>
            </View>
            {failed && <InlineNote tone="fail" message={t('sharing.failed')} />}
        </AppDialog>
    );
}

const styles = StyleSheet.create({
    link: { padding: space.m, borderRadius: radius.control },
});
