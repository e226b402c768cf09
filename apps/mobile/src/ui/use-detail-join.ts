import { useIsLargeText } from './theme/theme-context';

type Detail = string | false | null | undefined;

/** The number of characters that fit on one line of a row's subtitle. */
const MAX_LINE_LENGTH = 35;

/**
 * Returns a function that joins the present details so that no dot ends a line: a long text breaks after its
 * first detail, and commas replace the dots at a large font size.
 */
export function useDetailJoin(): (details: Detail[]) => string {
  const separator = useIsLargeText() ? ', ' : '\u00a0· ';
  return (details) => {
    const [first = '', ...others] = details.filter((detail): detail is string => Boolean(detail));
    if (others.length === 0) return first;

    const rest = others.join(separator);
    const line = first + separator + rest;
    return line.length > MAX_LINE_LENGTH ? `${first}\n${rest}` : line;
  };
}
