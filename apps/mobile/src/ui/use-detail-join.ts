import { useWindowDimensions } from 'react-native';
import { joinWithDots } from './join-with-dots';
import { useIsLargeText } from './theme/theme-context';

type Detail = string | false | null | undefined;

/** The width of a row's gutters, tile and chevron, and the average character width of its subtitle. */
const ROW_DECORATION_WIDTH = 125;
const SUBTITLE_CHARACTER_WIDTH = 7.5;

/** Returns a function that joins the present details with dots, or with commas at a large font size. */
export function useDetailJoin(maxLineLength?: number): (details: Detail[]) => string {
  const isLargeText = useIsLargeText();
  const { width, fontScale } = useWindowDimensions();
  const subtitleLineLength = (width - ROW_DECORATION_WIDTH) / SUBTITLE_CHARACTER_WIDTH;
  return (details) => {
    const presentDetails = details.filter((detail): detail is string => Boolean(detail));
    if (!isLargeText) return joinWithDots(presentDetails, (maxLineLength ?? subtitleLineLength) / fontScale);

    // A line break replaces the comma after a truncated detail.
    return presentDetails.join(', ').replaceAll('…, ', '…\n');
  };
}
