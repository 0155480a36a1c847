.date-picker {
  width: 248px;
  padding: 20px;
  border: 0;
  border-radius: 24px;
  background: light-dark(#ffffff, #18182d);
  color: light-dark(#17172e, #f2f2fa);
  font: 600 15px Inter;
  pointer-events: auto;
}

.date-picker::backdrop {
  background: rgb(0 0 0 / 50%);
}

.date-picker form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 16px 12px;
}

.date-picker input,
.date-picker button {
  min-height: 48px;
  padding: 0 14px;
  border: 0;
  border-radius: 15px;
  background: light-dark(#e8e8f1, #24243f);
  color: inherit;
  font: inherit;
}

.date-picker input {
  grid-column: 1 / -1;
  font-size: 18px;
}

.date-picker button {
  cursor: pointer;
}

.date-picker button:active {
  opacity: 0.7;
}

.date-picker button[type='submit'] {
  background: light-dark(#0a0963, #c7ff70);
  color: light-dark(#c7ff70, #0a0963);
}
