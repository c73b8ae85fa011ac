import { useLocales } from 'expo-localization';

export function usePriceFormatter(): (price: number, currencyCode: string) => string {
  const [{ languageTag }] = useLocales();
  return (price, currency) =>
    new Intl.NumberFormat(languageTag, { style: 'currency', currency }).format(price);
}
