import { useWindowDimensions } from 'react-native';
import { joinWithDots } from './join-with-dots';
import { useIsLargeText, useIsNarrow } from './theme/theme-context';

type Detail = string | false | null | undefined;

/** The number of characters that fit on one line of a row's subtitle. */
const SUBTITLE_LINE_LENGTHS = { regular: 35, narrow: 31 };

/** Returns a function that joins the present details with dots, or with commas at a large font size. */
export function useDetailJoin(maxLineLength?: number): (details: Detail[]) => string {
  const isLargeText = useIsLargeText();
  const subtitleLineLength = SUBTITLE_LINE_LENGTHS[useIsNarrow() ? 'narrow' : 'regular'];
  const { fontScale } = useWindowDimensions();
  return (details) => {
    const presentDetails = details.filter((detail): detail is string => Boolean(detail));
    if (!isLargeText) return joinWithDots(presentDetails, (maxLineLength ?? subtitleLineLength) / fontScale);

    // A line break replaces the comma after a truncated detail.
    return presentDetails.join(', ').replaceAll('…, ', '…\n');
  };
}
