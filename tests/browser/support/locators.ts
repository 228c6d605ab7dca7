import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;

export const button = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });
export const field = (scope: Scope, name: string) => scope.getByLabel(name, { exact: true });
export const heading = (scope: Scope, name: string) =>
  scope.getByRole('heading', { name, exact: true });
export const sheet = (page: Page) => page.getByRole('dialog');

/** Screens under the top one stay in the page, hidden. */
export const text = (scope: Scope, words: string | RegExp) =>
  scope.getByText(words).filter({ visible: true });
