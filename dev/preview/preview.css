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
