import { type ReactElement, type UIEvent, useLayoutEffect, useRef } from 'react';
import { flushSync } from 'react-dom';

const ROW_HEIGHT_PX = 36;

interface PickerWheelProps {
  name: string;
  minimum: number;
  maximum: number;
  value: number;
  formatLabel: (value: number) => string;
  onChange: (value: number) => void;
}

/** One column of the picker: the integers from `minimum` to `maximum`, selected by scrolling or clicking. */
export function PickerWheel({ name, minimum, maximum, value, formatLabel, onChange }: PickerWheelProps): ReactElement {
  const listRef = useRef<HTMLDivElement>(null);
  const options = Array.from({ length: maximum - minimum + 1 }, (_, index) => minimum + index);
  const selectedOffsetPx = (value - minimum) * ROW_HEIGHT_PX;

  useLayoutEffect(() => {
    listRef.current?.scrollTo({ top: selectedOffsetPx });
  }, [selectedOffsetPx]);

  function handleScrollEnd({ currentTarget }: UIEvent): void {
    const centeredValue = minimum + Math.round(currentTarget.scrollTop / ROW_HEIGHT_PX);
    if (centeredValue === value) return;
    // The parent may refuse the value. If it accepts it, the layout effect scrolls to it before the next paint.
    currentTarget.scrollTo({ top: selectedOffsetPx });
    flushSync(() => onChange(centeredValue));
  }

  return (
    <div ref={listRef} className="picker-wheel" role="listbox" aria-label={name} onScrollEnd={handleScrollEnd}>
      {options.map((option) => (
        <div
          key={option}
          role="option"
          aria-selected={option === value}
          style={{ height: ROW_HEIGHT_PX }}
          onClick={() => onChange(option)}
        >
          {formatLabel(option)}
        </div>
      ))}
    </div>
  );
}
