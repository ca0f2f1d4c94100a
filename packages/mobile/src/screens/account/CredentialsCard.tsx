import { findCredentialProblems, MAX_PASSWORD_BYTES, MIN_PASSWORD_LENGTH, type Credentials } from '@football-filter/shared';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputInstance } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { ActionButton, InlineNote, MutedText, Panel, Segments } from '@/components/common';
import { selectHasExpired } from '@/state/account/accountSlice';
import { enterAccount, type WayIn } from '@/state/account/accountThunks';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { radius, TOUCH_TARGET } from '@/styles';
import { useAccountCall } from './useAccountCall';

const WAYS_IN = ['signIn', 'signUp'] as const;
const LIMITS = { min: MIN_PASSWORD_LENGTH, max: MAX_PASSWORD_BYTES };

export function CredentialsCard({ onSignedIn }: { onSignedIn(): void }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const expired = useAppSelector(selectHasExpired);
    const { busy, failure, attempt, forgetFailure } = useAccountCall();
    const [way, setWay] = useState<WayIn>('signIn');
    const [typed, setTyped] = useState<Credentials>({ email: '', password: '' });
    const [submitted, setSubmitted] = useState(false);
    const [passwordHidden, setPasswordHidden] = useState(true);
    const passwordField = useRef<TextInputInstance>(null);

    const problems = findCredentialProblems(typed);
    const shown = submitted ? problems : {};

    function field(name: keyof Credentials): Partial<TextInputProps> {
        return {
            mode: 'outlined',
            label: t(`account.${name}`),
            'aria-label': t(`account.${name}`),
            value: typed[name],
            error: shown[name] !== undefined,
            autoCapitalize: 'none',
            autoCorrect: false,
            outlineStyle: styles.outline,
            onChangeText(text) {
                setTyped((before) => ({ ...before, [name]: text }));
                forgetFailure();
            },
        };
    }

    const emailProps = field('email');
    const passwordProps = field('password');

    async function submit(): Promise<void> {
        setSubmitted(true);
        if (busy || problems.email || problems.password) return;
        if (await attempt(() => dispatch(enterAccount(way, typed)))) onSignedIn();
    }

    return (
        <Panel>
            {expired ? (
                <InlineNote tone="warning" message={t('account.expired')} />
            ) : (
                <MutedText variant="bodyMedium">{t('favourites.bell.signInMessage')}</MutedText>
            )}
            <Segments
                label={t('account.title')}
                options={WAYS_IN.map((value) => ({ value, label: t(`account.${value}`) }))}
                value={way}
                onChange={(chosen) => {
                    setWay(chosen);
                    forgetFailure();
                }}
            />
            <TextInput
                {...emailProps}
                inputMode="email"
                autoComplete="email"
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => passwordField.current?.focus()}
            />
            {shown.email && <InlineNote tone="fail" message={t(`account.problems.${shown.email}`)} />}
            <TextInput
                {...passwordProps}
                ref={passwordField}
                secureTextEntry={passwordHidden}
                autoComplete={way === 'signUp' ? 'new-password' : 'current-password'}
                enterKeyHint="go"
                onSubmitEditing={submit}
                right={
                    <TextInput.Icon
                        icon={passwordHidden ? 'eye-outline' : 'eye-off-outline'}
                        accessibilityLabel={t(passwordHidden ? 'account.showPassword' : 'account.hidePassword')}
                        forceTextInputFocus={false}
                        onPress={() => setPasswordHidden(!passwordHidden)}
                        style={styles.eye}
                    />
                }
            />
            {shown.password && <InlineNote tone="fail" message={t(`account.problems.${shown.password}`, LIMITS)} />}
            {!shown.password && way === 'signUp' && <MutedText>{t('account.passwordHint', LIMITS)}</MutedText>}
            {failure && <InlineNote tone="fail" message={failure} />}
            <ActionButton label={t(`account.${way}`)} busy={busy} onPress={() => void submit()} />
        </Panel>
    );
}

const styles = StyleSheet.create({
    outline: { borderRadius: radius.control },
    eye: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: TOUCH_TARGET / 2 },
});
