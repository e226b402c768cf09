.fill-parent {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.site-map {
  background: #e9e6dc;
  fill: #55554f;
  font-family: Barlow-SemiBold;
  text-anchor: middle;
  cursor: grab;
  touch-action: none;
}

.date-time-picker {
  position: relative;
  display: flex;
  justify-content: center;
  height: 216px;
  color: #14181d;
  font: 22px Barlow-Medium;
  mask-image: linear-gradient(transparent, #000 42%, #000 58%, transparent);

  &[data-color-scheme='dark'] {
    color: #f6f4ee;
  }

  &::before {
    content: '';
    position: absolute;
    inset: 90px 8px;
    border-radius: 8px;
    background: rgb(128 128 128 / 16%);
    pointer-events: none;
  }
}

.picker-wheel {
  padding-block: 90px;
  overflow-y: scroll;
  overscroll-behavior: contain;
  scroll-snap-type: y mandatory;

  & > div {
    align-content: center;
    padding-inline: 18px;
    text-align: center;
    scroll-snap-align: center;
    cursor: pointer;
  }

  & > [aria-selected='false'] {
    opacity: 0.6;
  }
}
