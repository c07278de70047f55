:root {
  --cocuyo-control-height: 2.75rem;
  /* Keeps a focused field clear of the header and the save bar. */
  scroll-padding-block: 5rem 7rem;
}

body,
.mantine-AppShell-header,
.mantine-AppShell-navbar {
  background-color: var(--cocuyo-background);
  border-color: var(--mantine-color-default-border);
}

.mantine-AppShell-navbar {
  background-image: linear-gradient(var(--cocuyo-panel), var(--cocuyo-panel));
}

.mantine-Card-root {
  background-color: var(--cocuyo-panel);
  border: 1px solid var(--mantine-color-default-border);
}

.mantine-Title-root,
.mantine-Text-root {
  overflow-wrap: break-word;
}

.mantine-Button-root {
  min-height: var(--cocuyo-control-height);
  flex-shrink: 0;
}

.mantine-Input-wrapper {
  --input-height-sm: var(--cocuyo-control-height);
}

.mantine-Input-input {
  background-color: var(--mantine-color-body);
  /* iOS Safari zooms in on a focused field whose text is smaller. */
  font-size: 1rem;
}

.mantine-Input-input:not([data-error], :focus, :focus-within) {
  border-color: var(--cocuyo-input-border);
}

.mantine-Input-input:not([data-error]):focus-within {
  border-color: var(--mantine-color-accent-text);
  outline: 1px solid var(--mantine-color-accent-text);
}

/* On a phone, two time fields share a line only without their picker icons. */
@media (width < 26em) {
  .mantine-Input-input[type='time'] {
    padding-inline: 0.4rem;
  }

  .mantine-Input-input[type='time']::-webkit-calendar-picker-indicator {
    display: none;
  }
}

.mantine-Textarea-input {
  padding-block: 0.5rem;
}

.mantine-InputWrapper-label {
  margin-bottom: 0.25rem;
}

.mantine-Modal-title {
  font-size: var(--mantine-h2-font-size);
  font-weight: 700;
}

.mantine-Badge-root {
  min-width: max-content;
  font-weight: 500;
  letter-spacing: 0;
  text-transform: none;
}

.mantine-NavLink-root {
  min-height: var(--cocuyo-control-height);
  border-radius: var(--mantine-radius-lg);
  font-weight: 500;
}

.mantine-NavLink-root:not([aria-current]):hover,
.mantine-SegmentedControl-root,
.mantine-Progress-root,
.mantine-Pill-root {
  background-color: var(--mantine-color-default-hover);
}

.mantine-Notification-root {
  background-color: var(--mantine-color-body);
}

.mantine-SegmentedControl-label {
  padding: 0.45rem 1rem;
  color: var(--mantine-color-text);
}

.mantine-SegmentedControl-indicator,
.mantine-SegmentedControl-label[data-active]::before {
  background-color: var(--mantine-color-text);
}

.mantine-SegmentedControl-label[data-active] {
  color: var(--mantine-color-body);
}

.mantine-Table-table {
  --table-border-color: var(--mantine-color-default-border);
}

.mantine-Table-thead {
  color: var(--mantine-color-dimmed);
}

.mantine-Table-thead .mantine-Table-th {
  font-weight: 500;
}

.mantine-Table-tfoot {
  border-top: 1px solid var(--table-border-color);
  font-weight: 700;
}

.mantine-Code-root {
  padding: var(--mantine-spacing-sm);
  border-radius: var(--mantine-radius-md);
  background-color: var(--mantine-color-default);
  white-space: pre-wrap;
  word-break: break-all;
}
