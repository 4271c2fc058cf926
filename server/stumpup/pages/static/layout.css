body {
  min-height: 100svh;
}

.container,
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}

.container {
  position: relative;
  max-width: 480px;
  margin-inline: auto;
  padding-inline: 16px;
}

.header {
  overflow: hidden;
  isolation: isolate;
  padding-block: 20px 44px;
  background: var(--header);
  color: var(--surface);
}

.header-cancelled {
  --on-header-secondary: var(--outline);
  background: var(--header-cancelled);
}

.header .container::before {
  content: '';
  position: absolute;
  z-index: -1;
  top: -36px;
  right: -84px;
  width: 340px;
  aspect-ratio: 3/2;
  background: var(--markings, url('markings/football.svg')) no-repeat;
  opacity: 0.09;
  rotate: -14deg;
}

[data-sport='Basketball'] {
  --markings: url('markings/basketball.svg');
}

[data-sport='Hockey'] {
  --markings: url('markings/hockey.svg');
}

[data-sport='Netball'] {
  --markings: url('markings/netball.svg');
}

[data-sport='Rugby'] {
  --markings: url('markings/rugby.svg');
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  font-weight: 700;
}

.header h1 {
  margin-bottom: 6px;
}

.header-detail {
  display: flex;
  gap: 8px;
  margin-top: 4px;
  color: var(--on-header-secondary);
}

.header-detail strong {
  color: var(--surface);
}

.header-detail small {
  display: block;
  font-size: 0.875rem;
}

.introduction,
.tagline {
  padding-block: 40px 8px;
}

.header .chip {
  margin-top: 12px;
  background: rgb(255 255 255 / 15%);
}

main {
  margin-top: -28px;
}

footer {
  position: sticky;
  top: 100svh;
  padding: 16px 16px 32px;
  text-align: center;
}

@media (min-width: 600px) {
  .header {
    padding-top: 48px;
  }
}
