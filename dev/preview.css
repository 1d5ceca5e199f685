html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
}
@font-face {
  font-family: Cairo-Regular;
  src: url('../src/assets/fonts/Cairo-Regular.ttf');
}
@font-face {
  font-family: Cairo-SemiBold;
  src: url('../src/assets/fonts/Cairo-SemiBold.ttf');
}
@font-face {
  font-family: Cairo-Bold;
  src: url('../src/assets/fonts/Cairo-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
