import fc from 'fast-check';
import { credentialsSchema, findCredentialProblems } from '../account';

const valid = { email: 'fan@example.com', password: 'long enough' };

it('trims an address and drops its case, and leaves the spaces of a password', () => {
    expect(credentialsSchema.parse({ email: ' Fan@Example.COM\n', password: ' Long enough ' })).toEqual({
        email: 'fan@example.com',
        password: ' Long enough ',
    });
});

it.each(['o’neill+football@mail.example.co.uk', 'çağrı@örnek.example'])('takes the address %s', (email) => {
    expect(findCredentialProblems({ ...valid, email })).toEqual({});
});

it.each([
    '',
    'fan',
    'fan@',
    'fan@example',
    'fan@example..com',
    'a fan@example.com',
    'fan\0@example.com',
    `${'a'.repeat(250)}@b.com`,
])('refuses the address %j', (email) => expect(findCredentialProblems({ ...valid, email })).toEqual({ email: 'emailInvalid' }));

it.each([
    ['a'.repeat(7), 'passwordTooShort'],
    ['😀'.repeat(7), 'passwordTooShort'],
    ['a'.repeat(8), undefined],
    ['a'.repeat(72), undefined],
    ['a'.repeat(73), 'passwordTooLong'],
    ['ş'.repeat(36), undefined],
    ['ş'.repeat(37), 'passwordTooLong'],
])('finds in the password %s the problem %s', (password, problem) => {
    expect(findCredentialProblems({ ...valid, password }).password).toBe(problem);
});

it('reads a password alike however its accents were composed', () => {
    expect(credentialsSchema.parse({ ...valid, password: 'Besiktas\u0327 1903' }).password).toBe('Besiktaş 1903');
});

it('lets the form pass just what the server takes, and never more than bcrypt reads', () => {
    const credentials = fc.record({
        email: fc.oneof(fc.emailAddress(), fc.string()),
        password: fc.string({ unit: 'grapheme', maxLength: 40, size: 'max' }),
    });
    fc.assert(
        fc.property(credentials, (typed) => {
            const { success, data } = credentialsSchema.safeParse(typed);
            expect(Object.keys(findCredentialProblems(typed)).length === 0).toBe(success);
            if (success) expect(Buffer.byteLength(data.password)).toBeLessThanOrEqual(72);
        }),
        { seed: 6 }
    );
});
