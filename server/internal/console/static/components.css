/* A tone class sets --tone, which colours a badge, a banner, a tile or a button. */
.badge,
.banner,
.tile {
  --tone: var(--primary);
  background: color-mix(in srgb, var(--tone) 14%, var(--card));
  color: var(--tone);
}

.secondary {
  --tone: var(--secondary);
}

.success {
  --tone: var(--success);
}

.warning {
  --tone: var(--warning);
}

.danger {
  --tone: var(--danger);
}

.accent {
  --tone: var(--accent);
}

.text-secondary {
  color: var(--secondary);
}

.text-accent {
  color: var(--accent);
}

/* The second line of a cell, a figure or a choice. */
:is(td, dd, .choice) small {
  display: block;
  color: var(--secondary);
  font-size: min(13px, 0.93em);
  font-weight: 400;
}

td .text-warning {
  color: var(--warning);
}

.nowrap,
.number,
.badge {
  white-space: nowrap;
}

.inline-block {
  display: inline-block;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 1.6;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.badge {
  display: inline-block;
  padding: 3px 8px;
  border-radius: 8px;
  font-size: 12px;
  font-weight: 700;
}

.banner {
  display: flex;
  gap: 10px;
  padding: 12px 14px;
  border: 1px solid color-mix(in srgb, var(--tone) 45%, transparent);
  border-radius: 12px;
  font-weight: 500;
  text-align: left;
}

.banner > span {
  min-width: 0;
}

.banner > a {
  margin-left: auto;
  white-space: nowrap;
}

.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 12px;
}

.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}

/* A tile beside a paragraph. */
.callout {
  display: flex;
  align-items: center;
  gap: 16px;
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding: 56px 24px;
  text-align: center;
}

.empty-state p {
  max-width: 460px;
  color: var(--secondary);
}

.empty-state .tile {
  width: 64px;
  height: 64px;
  border-radius: 50%;
}

.empty-state .tile .icon {
  width: 32px;
  height: 32px;
}

/* <dl class="stats">, with a <div class="card"> around each term and value. */
.stats {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(170px, 1fr));
  gap: 16px;
}

.stats dd {
  font-size: clamp(20px, 2vw, 24px);
  font-weight: 700;
}

.stats dt,
th {
  color: var(--secondary);
  font-size: 12px;
  font-weight: 700;
  letter-spacing: 0.03em;
  text-transform: uppercase;
}

/* <dl class="details">: labels on the left, values on the right. */
.details {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: 8px 16px;
}

.details dt {
  color: var(--secondary);
}

.details dd {
  text-align: right;
}
