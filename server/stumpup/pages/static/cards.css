.card {
  border: 1px solid var(--outline);
  border-radius: 18px;
  background: var(--surface);
}

.card-body {
  display: grid;
  gap: 12px;
  padding: 16px;
}

.card-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}

.card-row-text {
  flex: 1 7rem;
}

.card-action {
  margin: 4px 16px 16px;
}

.step-number,
.tile {
  display: grid;
  flex: none;
  place-items: center;
  aspect-ratio: 1;
}

.step-number {
  width: 1.875rem;
  border-radius: 50%;
  font-weight: 800;
}

.tile {
  width: 44px;
  border-radius: 12px;
}

.amount {
  margin-left: auto;
}

.amount,
.detail dd {
  font-variant-numeric: tabular-nums;
}

.detail {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 2px 16px;
  min-height: 45px;
  padding: 8px 16px;
  border-top: 1px solid var(--surface-variant);
}

/* The label takes the free space, so a value grows only after wrapping to its own line. */
.detail dt {
  flex-grow: 999;
}

.detail dd {
  display: flex;
  flex-grow: 1;
  align-items: center;
}

.detail-value {
  flex: auto;
  -webkit-user-select: all;
  user-select: all;
}

.chip {
  width: fit-content;
  padding: 4px 12px;
  border-radius: 12px;
  font-size: 0.8125rem;
  font-weight: 700;
}

.message {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 32px 20px 28px;
  text-align: center;
  text-wrap: balance;
}

.message .tile {
  width: 72px;
  margin-bottom: 8px;
  border-radius: 24px;
  animation: appear 250ms ease-out;
}

.message .icon {
  width: 36px;
  height: 36px;
}

.message p {
  color: var(--text-secondary);
}

.message strong {
  color: var(--text-primary);
}

.notice {
  display: flex;
  gap: 12px;
  padding: 16px;
  border-radius: 18px;
}

.notice p {
  font-size: 0.875rem;
  white-space: pre-line;
}

.invite-code {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 64px;
  border-radius: 12px;
  background: var(--surface-variant);
  font-size: 1.5rem;
  font-weight: 800;
  letter-spacing: 0.12em;
}
