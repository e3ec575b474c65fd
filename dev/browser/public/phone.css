@font-face {
  font-family: PretendardStd-Regular;
  src: url('/fonts/PretendardStd-Regular.otf');
}
@font-face {
  font-family: PretendardStd-Medium;
  src: url('/fonts/PretendardStd-Medium.otf');
}
@font-face {
  font-family: PretendardStd-SemiBold;
  src: url('/fonts/PretendardStd-SemiBold.otf');
}
@font-face {
  font-family: PretendardStd-Bold;
  src: url('/fonts/PretendardStd-Bold.otf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

input:focus,
textarea:focus {
  outline: none;
}

/*
 * A covered screen keeps its layout on a phone. The navigators collapse it in a browser, where a
 * virtualised list then measures its rows as zero high and mounts them all.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
