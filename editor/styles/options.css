.options {
  position: fixed;
  z-index: 10;
  box-sizing: border-box;
  padding: 6px;
  overflow-y: auto;
  overscroll-behavior: contain;
  border-radius: 18px;
  background: var(--background);
  box-shadow:
    0 0 0 1px var(--line),
    0 10px 28px color-mix(in srgb, var(--text) 16%, transparent);
  font-size: 0.94rem;
  -webkit-user-select: none;
  user-select: none;
}

.dark .options {
  background: var(--raised);
  box-shadow: 0 10px 28px var(--background);
}

.options > * {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  padding: 0 12px;
  border-radius: 12px;
  cursor: pointer;
  --icon: url('lucide-static/icons/file-text.svg');
}

@media (hover: hover) and (min-width: 500px) {
  .options > * {
    min-height: 2.5rem;
  }

  .options > :hover {
    background: color-mix(in srgb, var(--text) 6%, transparent);
  }
}

.options > ::before {
  content: '';
  flex: none;
  width: 1.2em;
  height: 1.2em;
  background: currentColor;
  mask: var(--icon) center / contain no-repeat;
}

.options > [data-kind='alias'] {
  --icon: url('lucide-static/icons/corner-down-right.svg');
}

.options > [data-kind='heading'] {
  --icon: url('lucide-static/icons/hash.svg');
}

.options > [data-kind='create'] {
  --icon: url('lucide-static/icons/plus.svg');
  color: var(--accent);
}

.options > [aria-selected='true'] {
  background: var(--tonal);
  color: var(--on-tonal);
}

.options span {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.options .label {
  flex: 1 1 auto;
  text-align: left;
}

.options .detail {
  flex: 0 1000 auto;
  max-width: 40%;
  font-size: 0.8rem;
}

.options > [aria-selected='false'] .detail {
  color: var(--muted);
}
