.rich-text {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  background: var(--surface);
  color: var(--text);
  font:
    16px/1.5 Inter-Medium,
    sans-serif;
}

.rich-text-content {
  display: grid;
  flex: 1;
  overflow-y: auto;
}

.rich-text .tiptap {
  min-width: 0;
  padding: 8px 16px;
  caret-color: var(--primary);
}

.rich-text .tiptap :is(p, h3, ul, ol) {
  margin: 6px 0;
}

.rich-text :is(strong, h3) {
  font-family: Inter-Bold, sans-serif;
  font-weight: normal;
}

.rich-text .is-editor-empty:first-child::before {
  float: left;
  height: 0;
  color: var(--text-muted);
  content: attr(data-placeholder);
  pointer-events: none;
}

.rich-text [role='toolbar'] {
  display: flex;
  padding: 2px 8px;
  border-top: 1px solid var(--border);
}

.rich-text [role='toolbar'] button {
  flex: 1;
  height: 44px;
  border: 0;
  border-radius: 10px;
  background: none;
  color: var(--text-muted);
  cursor: pointer;
  font:
    16px Inter-Bold,
    sans-serif;
}

.rich-text [role='toolbar'] button[aria-pressed='true'] {
  background: color-mix(in srgb, var(--primary) 16%, transparent);
  color: var(--primary);
}
