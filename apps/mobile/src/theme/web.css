/* A covered screen keeps its size: with none, its list would mount every row. */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}

/* The other tabs lie under the open one, where the Tab key would still reach them. */
[aria-hidden="true"] .screen {
  visibility: hidden;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: -2px;
}

.bg-primary-fill:focus-visible,
.bg-danger-fill:focus-visible {
  outline-offset: 2px;
}

/* The frame around a field shows the focus. */
input:focus-visible,
textarea:focus-visible {
  outline: none;
}

.tappable {
  cursor: pointer;
  touch-action: manipulation;
  -webkit-user-select: none;
  user-select: none;
}
