.cover {
  position: relative;
  display: flex;
  align-items: start;
  justify-content: space-between;
  margin: -24px -20px 4px;
  padding: 16px;
  height: min(42vw, 240px);
  overflow: hidden;
  border-radius: 20px 20px 0 0;
  background:
    radial-gradient(circle at 83% 104%, #ffffff38 75px, #ffffff1a 76px 118px, transparent 119px),
    linear-gradient(135deg, #1f4e9c, #39a3c9);
  isolation: isolate;
}

.cover img {
  position: absolute;
  z-index: -1;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.date-badge {
  width: 52px;
  padding: 7px 0;
  border-radius: 14px;
  background: var(--surface);
  font-size: 20px;
  font-weight: 700;
  text-align: center;
}

.date-badge small {
  font-size: 11px;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}

.prose {
  display: grid;
  grid-template-columns: 100%;
  gap: 12px;
  line-height: 23px;
}

.prose :is(h1, h2) {
  margin-top: 12px;
  font-size: 17px;
  line-height: 23px;
}

.prose :is(h3, h4, h5, h6) {
  margin-top: 8px;
  font-size: inherit;
}

.prose :is(ul, ol) {
  display: grid;
  gap: 4px;
  padding-left: 22px;
}

.prose img {
  display: block;
  max-width: 100%;
  border-radius: 12px;
}

.prose blockquote {
  padding-left: 14px;
  border-left: 3px solid var(--accent);
  color: var(--text-secondary);
}

.prose hr {
  border: 0;
  border-top: 1px solid var(--border);
}

.prose pre {
  white-space: pre-wrap;
}

.prose table {
  display: block;
  overflow-x: auto;
  border-collapse: collapse;
  overflow-wrap: normal;
}

.prose :is(th, td) {
  width: 200px;
  padding: 6px 8px 6px 0;
  border-bottom: 1px solid var(--border);
  text-align: left;
}
