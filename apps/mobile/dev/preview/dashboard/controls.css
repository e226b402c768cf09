button,
select,
textarea,
a {
  color: inherit;
  font: inherit;
}

button,
select {
  border: 0;
  background: #e6e3da;
  font-family: Barlow-SemiBold;
  cursor: pointer;
}

button:hover {
  background: #dfdbd1;
}

textarea {
  flex: 1;
  margin-block: 8px 4px;
  padding: 8px 12px;
  border: 1px solid #878275;
  border-radius: 12px;
  resize: none;
}

[role='alert'] {
  color: #b01e17;
  overflow-wrap: anywhere;
}

[role='switch'] {
  width: 46px;
  height: 28px;
  padding: 3px;
  border-radius: 14px;
  background: #878275;
  appearance: none;
  cursor: pointer;

  &::before {
    content: '';
    display: block;
    width: 22px;
    height: 22px;
    border-radius: 50%;
    background: #fff;
    transition: translate 150ms;
  }

  &:checked {
    background: #14181d;
  }

  &:checked::before {
    background: #ffd21e;
    translate: 18px;
  }
}

.field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 41px;

  & select {
    width: 134px;
    height: 34px;
    padding-left: 10px;
    border-radius: 8px;
    background: #fff url('./chevron-down.svg') no-repeat right 6px center;
    appearance: none;
  }
}

.hint {
  margin-bottom: 4px;
  color: #55554f;
  font-size: 14px;
  line-height: 20px;
}

.mail-code {
  font: 28px/34px Barlow-Bold;
  letter-spacing: 2px;
  user-select: all;
}

.chip-row {
  display: flex;
  gap: 4px;
  margin-top: 4px;

  & button {
    flex: auto;
    height: 30px;
    border-radius: 8px;
    font-size: 14px;
  }

  & [aria-pressed='true'] {
    background: #14181d;
    color: #fff;
  }
}

.button-row {
  display: flex;
  gap: 8px;
  margin-top: 12px;

  & button {
    flex: 1;
    height: 44px;
    border-radius: 12px;
  }
}
