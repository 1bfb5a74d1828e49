/** The one-time price of Pro. The app displays it and the server charges it. */
export const PRO_PRICE = { amountCents: 1499, currency: 'EUR' } as const;

const CENTS_PER_EURO = 100;

export function formatProPrice(locale: string): string {
  const currencyFormat = new Intl.NumberFormat(locale, { style: 'currency', currency: PRO_PRICE.currency });
  return currencyFormat.format(PRO_PRICE.amountCents / CENTS_PER_EURO);
}
