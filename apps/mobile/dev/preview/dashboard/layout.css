* {
  box-sizing: border-box;
  margin: 0;
}

html {
  height: 100%;
  overflow: hidden;
  background: #d6d2c6;
  color: #14181d;
  font:
    16px/22px Barlow-Medium,
    sans-serif;
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
}

/* A canvas of fixed size, which main.tsx scales to the window. */
#root {
  position: fixed;
  top: 50%;
  left: 50%;
  width: 1744px;
  height: 968px;
  padding: 20px 28px;
  transform: translate(-50%, -50%) scale(var(--scale, 1));
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  height: 36px;
  margin-bottom: 20px;

  & img {
    width: 34px;
    border-radius: 8px;
  }

  & p {
    margin-left: auto;
    color: #45453f;
  }
}

h1 {
  font: 24px/28px Barlow-Bold;
}

strong {
  font-family: Barlow-Bold;
  user-select: all;
}

main {
  display: flex;
  gap: 24px;
  height: 864px;
}

aside {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}

.phone-column {
  display: flex;
  gap: 16px;

  &.right {
    flex-direction: row-reverse;
  }

  & .panel {
    width: 268px;
  }
}

.phone-frame {
  position: relative;
  padding: 10px;
  border-radius: 58px;
  background: #0e1114;
  box-shadow: inset 0 0 0 2px #6b7078;

  & iframe {
    display: block;
    width: 390px;
    height: 844px;
    border: 0;
    border-radius: 48px;
  }

  /* The camera cut-out. */
  &::after {
    content: '';
    position: absolute;
    top: 20px;
    left: calc(50% - 56px);
    width: 112px;
    height: 31px;
    border-radius: 16px;
    background: #000;
  }
}

.panel {
  display: flex;
  flex-direction: column;
  padding: 18px;
  border-radius: 24px;
  background: #f2f0ea;

  & h2 {
    margin-bottom: 2px;
    font: 19px/24px Barlow-Bold;
  }

  & h2::first-letter {
    text-transform: uppercase;
  }

  & h3 {
    margin: 12px 0 4px;
    padding-top: 12px;
    border-top: 1px solid #dfdbd1;
    font: 16px/22px Barlow-Bold;
  }
}

.list-panel {
  flex: 1;
  min-height: 0;

  & ul {
    padding: 0;
    overflow-y: auto;
    list-style: none;
  }

  & li {
    margin-top: 8px;
    padding: 10px 12px;
    border-radius: 12px;
    background: #fff;
    overflow-wrap: anywhere;
  }
}
