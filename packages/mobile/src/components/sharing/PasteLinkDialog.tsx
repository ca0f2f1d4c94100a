import { decodeFilterPayload, payloadOfLink } from '@football-filter/shared';
import { getStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, AppDialog, DialogInput, InlineNote, Text } from '../common';
import { openInBuilder } from '../filters/openInBuilder';
import { useLinkRefusal, type LinkRefusal } from './useLinkRefusal';

function RefusalNote({ refusal }: { refusal: LinkRefusal }): ReactElement {
    const { title, message } = useLinkRefusal(refusal);
    return <InlineNote tone="fail" message={`${title}\n${message}`} />;
}

/** For the chat apps that show the app's links as plain text. */
export function PasteLinkDialog({ onDismiss }: { onDismiss(): void }): ReactElement {
    const { t } = useTranslation();
    const [text, setText] = useState('');
    const [problem, setProblem] = useState<LinkRefusal | 'nothingToPaste'>();

    const open = (message: string): void => {
        const payload = payloadOfLink(message);
        const { status } = decodeFilterPayload(payload);
        // The builder waits for the leagues that a link needs.
        if (status !== 'ok' && status !== 'needsLeagues') return setProblem(status);
        onDismiss();
        openInBuilder({ f: payload });
    };

    const enter = (typed: string): void => {
        setText(typed);
        setProblem(undefined);
    };

    const paste = async (): Promise<void> => {
        const copied = await getStringAsync().catch(() => '');
        if (copied === '') return setProblem('nothingToPaste');
        setText(copied);
        open(copied);
    };

    return (
        <AppDialog
            title={t('sharing.paste.title')}
            onDismiss={onDismiss}
            actions={
                <>
                    <ActionButton mode="text" label={t('common.cancel')} onPress={onDismiss} />
                    {text === '' ? (
                        <ActionButton icon="content-paste" label={t('sharing.paste.fromClipboard')} onPress={paste} />
                    ) : (
                        <ActionButton label={t('sharing.paste.open')} onPress={() => open(text)} />
                    )}
                </>
            }
        >
            <Text variant="bodyMedium">{t('sharing.paste.explanation')}</Text>
            <DialogInput
                label={t('sharing.paste.link')}
                error={!!problem}
                value={text}
                onChangeText={enter}
                onSubmitEditing={() => open(text)}
                inputMode="url"
                enterKeyHint="go"
                autoCapitalize="none"
                autoCorrect={false}
                selectTextOnFocus
            />
            {problem === 'nothingToPaste' ? (
                <InlineNote tone="fail" message={t('sharing.paste.nothing')} />
            ) : (
                problem && <RefusalNote refusal={problem} />
            )}
        </AppDialog>
    );
}
