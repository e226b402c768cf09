import { useIsLargeText } from './theme/theme-context';

type Detail = string | false | null | undefined;

/** Returns a function that joins the present details. At a large font size they wrap, and a dot would end a line. */
export function useDetailJoin(): (details: Detail[]) => string {
  const separator = useIsLargeText() ? ', ' : '\u00a0· ';
  return (details) => details.filter(Boolean).join(separator);
}
