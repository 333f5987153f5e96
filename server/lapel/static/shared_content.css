.cover {
  width: 100%;
  aspect-ratio: 2;
  border-radius: 12px;
  object-fit: cover;
}

.facts {
  display: grid;
  grid-template-columns: max-content 1fr;
  gap: 10px 16px;
}

.facts dt {
  font-weight: 700;
}

.multiline {
  white-space: pre-line;
}

.prose {
  display: grid;
  gap: 12px;
}

.prose :is(h1, h2, h3) {
  font-size: 18px;
  line-height: 24px;
}

.prose :is(ul, ol) {
  padding-left: 22px;
}

.prose img {
  max-width: 100%;
  border-radius: 12px;
}

.prose blockquote {
  padding-left: 14px;
  border-left: 3px solid var(--accent);
  color: var(--text-secondary);
}

.prose pre {
  white-space: pre-wrap;
}

.prose table {
  border-collapse: collapse;
}

.prose :is(th, td) {
  padding: 6px 8px;
  border-bottom: 1px solid var(--border);
  text-align: left;
}
