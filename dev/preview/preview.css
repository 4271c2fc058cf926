@font-face {
  font-family: Manrope-Medium;
  src: url('../../assets/fonts/Manrope-Medium.ttf');
}

@font-face {
  font-family: Manrope-SemiBold;
  src: url('../../assets/fonts/Manrope-SemiBold.ttf');
}

@font-face {
  font-family: Manrope-Bold;
  src: url('../../assets/fonts/Manrope-Bold.ttf');
}

@font-face {
  font-family: Manrope-ExtraBold;
  src: url('../../assets/fonts/Manrope-ExtraBold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

body {
  margin: 0;
  text-rendering: geometricPrecision;
  -webkit-font-smoothing: antialiased;
}

.phone {
  position: relative;
  display: flex;
  flex: none;
  flex-direction: column;
  overflow: clip;
}

.phone * {
  scrollbar-width: none;
}

.phone :is(input, textarea) {
  outline: none;
}

.framed {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  box-sizing: border-box;
  min-height: 100vh;
  padding: 24px;
  background: #e5e9ed;
}

.framed .phone {
  border-radius: 44px;
  box-shadow: 0 0 0 1px #d1d5db;
}

/* The filter draws the bars black on a light screen, and white on a dark one. */
.system-bars {
  position: absolute;
  inset: 0;
  backdrop-filter: grayscale(1) invert(1) contrast(20);
  mask: url('./system-bars.svg');
  pointer-events: none;
}

.account-chooser {
  position: absolute;
  inset: 0;
  align-content: center;
  padding: 24px;
  background: rgb(17 24 39 / 50%);
}

.system-banner::after {
  content: attr(data-message);
  position: absolute;
  inset: 56px 16px auto;
  padding: 12px 16px;
  border-radius: 16px;
  background: #374151;
  color: #fff;
  font: 13px/18px Manrope-SemiBold;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
  pointer-events: none;
  animation: hide 0s 4s forwards;
}

@keyframes hide {
  to {
    visibility: hidden;
  }
}
