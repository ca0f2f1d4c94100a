import type { Page } from '@playwright/test';

/** The builder's controls, by the words that a user sees. */
export function builderOn(page: Page) {
    const press = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).last().click();
    const choose = (name: string | RegExp) => page.getByRole('radio', { name, exact: true }).first().click();
    return {
        press,
        choose,
        type: (name: string | RegExp, text: string) => page.getByRole('textbox', { name, exact: true }).fill(text),
        async subject(name: string) {
            await press(/^Whose record: /);
            await choose(new RegExp(`^${name},`));
        },
        async measure(search: string, name = search) {
            await press(/^Measure: /);
            await page.getByRole('searchbox', { name: 'Search measures' }).fill(search);
            await page
                .getByRole('dialog')
                .getByRole('radio', { name: new RegExp(`^${name} [A-Z]`) })
                .click();
        },
        async scope(name: string) {
            await press(/^Matches from: /);
            await choose(new RegExp(`^${name},`));
        },
    };
}
