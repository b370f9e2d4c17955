/* The fonts' licence is in pdf/fonts/LICENSE.txt. */
@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('Inter-Regular.woff2');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('Inter-SemiBold.woff2');
}

:root {
  color-scheme: light dark;
  --page: #f6f8fb;
  --card: #fff;
  --fill: #f1f5f9;
  --border: #e2e8f0;
  --field-border: #8593a8;
  --text: #0f172a;
  --secondary: #5b6b82;
  --blue: #2563eb;
  --tint: #dbeafe;
  --on-tint: #1d4ed8;
  --success: #166534;
  --warning: #92400e;
  --danger: #b91c1c;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #000;
    --card: #1c1c1e;
    --fill: #2c2c2e;
    --border: #ffffff26;
    --text: #f2f2f7;
    --secondary: #aeaeb2;
    --blue: #60a5fa;
    --tint: #3b82f633;
    --on-tint: #bfdbfe;
    --success: #30d158;
    --warning: #ffd60a;
    --danger: #ff8a80;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2,
strong {
  font-weight: 600;
}

section > h2 {
  margin: 24px 0 8px;
  color: var(--secondary);
  font-size: 0.75rem;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

.column {
  max-width: 572px;
  margin-inline: auto;
  padding-inline: 16px;
}

.band {
  padding: 24px 0 72px;
  background: linear-gradient(135deg, #2563eb, #1e40af);
  color: #fff;
}

.company {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 12px;
  font-size: 1.25rem;
  font-weight: 600;
  line-height: 1.3;
}

.logo {
  flex: none;
  max-width: 120px;
  height: 48px;
  padding: 4px;
  border-radius: 12px;
  background: #fff;
  object-fit: contain;
}

main {
  margin-top: -48px;
}

footer {
  padding-block: 32px;
}

.secondary {
  color: var(--secondary);
  font-size: 0.875rem;
  line-height: 1.25rem;
}

.caption {
  color: var(--secondary);
  font-size: 0.75rem;
  text-align: center;
  text-wrap: balance;
}

.figures {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.user-text {
  white-space: pre-line;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.card {
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}

.rows > * + * {
  border-top: 1px solid var(--border);
}

ul.rows {
  padding: 0;
  list-style: none;
}

.summary,
.outcome {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  justify-items: center;
  gap: 8px;
  padding: 20px 16px 16px;
  text-align: center;
}

.summary .button,
.outcome .button {
  margin-top: 8px;
}

.chip {
  padding: 4px 12px;
  border-radius: 16px;
  background: var(--tint);
  color: var(--on-tint);
  font-size: 0.8125rem;
}

.amount {
  font-size: 2rem;
  font-weight: 600;
  line-height: 1.25;
  word-spacing: 0.05em;
}

.amount span {
  color: var(--secondary);
  font-size: 1rem;
  white-space: nowrap;
}

.line {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 2px 12px;
  padding: 12px 16px;
}

.line .user-text {
  width: 100%;
}

.line strong {
  margin-left: auto;
  font-size: 0.875rem;
}

.line small {
  color: var(--secondary);
  font-size: 0.75rem;
  font-weight: 400;
}

.totals {
  padding: 12px 16px;
  color: var(--secondary);
  font-size: 0.875rem;
}

.totals div {
  display: flex;
  justify-content: space-between;
  gap: 12px;
  padding-block: 2px;
}

.totals .grand-total {
  color: var(--text);
  font-size: 1.125rem;
  font-weight: 600;
}

summary {
  padding: 14px 16px;
  color: var(--blue);
  font-size: 0.875rem;
  font-weight: 600;
  cursor: pointer;
}

details p {
  padding: 0 16px 12px;
}

.pages {
  display: flex;
  gap: 8px;
  margin-inline: -16px;
  padding: 0 16px 8px;
  overflow-x: auto;
  scroll-snap-type: x mandatory;
}

.pages a {
  flex: 1 0 92%;
  scroll-snap-align: center;
}

.pages img {
  display: block;
  width: 100%;
  height: auto;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: #fff;
}

.link-row {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
  color: var(--secondary);
  text-decoration: none;
}

.link-row:active {
  opacity: 0.6;
}

.link-row .grow {
  display: grid;
  flex: 1;
  color: var(--text);
}

.tile,
.disc {
  display: grid;
  flex: none;
  place-items: center;
}

.tile {
  width: 40px;
  height: 40px;
  border-radius: 12px;
  background: var(--tint);
  color: var(--on-tint);
}

.outcome {
  padding-block: 32px 24px;
}

.outcome h1 {
  font-size: 1.5rem;
  line-height: 1.3;
  text-wrap: balance;
}

.outcome p {
  color: var(--secondary);
  text-wrap: balance;
}

.outcome strong {
  color: var(--text);
  white-space: nowrap;
}

.disc {
  width: 72px;
  height: 72px;
  margin-bottom: 8px;
  border-radius: 50%;
}

.disc .icon {
  width: 32px;
  height: 32px;
}

.disc.neutral {
  background: var(--fill);
  color: var(--secondary);
}

.disc.success {
  background: #16a34a21;
  color: var(--success);
}

.disc.warning {
  background: #d9770621;
  color: var(--warning);
}
