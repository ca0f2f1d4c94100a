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
        /** Takes the first that the search finds. */
        async measure(search: string) {
            await press(/^Measure: /);
            await page.getByRole('searchbox', { name: 'Search measures' }).fill(search);
            await page.getByRole('dialog').getByRole('radio', { name: /.{20}/ }).first().click();
        },
        async scope(name: string) {
            await press(/^Matches from: /);
            await choose(new RegExp(`^${name},`));
        },
    };
}
