@font-face {
  font-family: Manrope;
  font-weight: 500;
  font-display: swap;
  src: url('fonts/Manrope-Medium.woff2');
}

@font-face {
  font-family: Manrope;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/Manrope-SemiBold.woff2');
}

@font-face {
  font-family: Manrope;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/Manrope-Bold.woff2');
}

@font-face {
  font-family: Manrope;
  font-weight: 800;
  font-display: swap;
  src: url('fonts/Manrope-ExtraBold.woff2');
}

:root {
  --background: #f9fafb;
  --surface: #fff;
  --surface-variant: #f3f4f6;
  --outline: #e5e7eb;
  --outline-strong: #d1d5db;
  --text-primary: #111827;
  --text-secondary: #5b6472;
  --primary: #047857;
  --primary-container: #ecfdf5;
  --header: #064e3b;
  --header-cancelled: #374151;
  --on-header-secondary: #a7f3d0;
  --success: #065f46;
  --success-container: #d1fae5;
  --warning: #92400e;
  --warning-container: #fef3c7;
  --error: #b91c1c;
  --error-container: #fee2e2;
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  background: var(--background);
  color: var(--text-primary);
  font:
    500 0.9375rem/1.4 Manrope,
    sans-serif;
  overflow-wrap: anywhere;
  text-rendering: geometricPrecision;
}

h2,
h3,
dd {
  font-size: 1rem;
  font-weight: 700;
}

.display,
.tagline {
  font-size: clamp(1.75rem, 8.5vw, 2.125rem);
  font-weight: 800;
  line-height: 1.18;
  letter-spacing: -0.02em;
}

.title {
  font-size: 1.5rem;
  font-weight: 800;
  line-height: 1.25;
  letter-spacing: -0.015em;
}

.heading {
  font-size: 1.125rem;
  font-weight: 800;
}

.caption {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 600;
}

.tone-primary {
  background: var(--primary-container);
  color: var(--primary);
}

.tone-success {
  background: var(--success-container);
  color: var(--success);
}

.tone-warning {
  background: var(--warning-container);
  color: var(--warning);
}

.tone-error {
  background: var(--error-container);
  color: var(--error);
}

.tone-neutral {
  background: var(--surface-variant);
  color: var(--header-cancelled);
}

.icon {
  display: grid;
  flex: none;
  width: 20px;
  height: 20px;
  fill: currentColor;
}

@keyframes appear {
  from {
    opacity: 0;
    scale: 0.9;
  }
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
