@font-face {
  font-family: PretendardStd-Regular;
  src: url('../src/assets/fonts/PretendardStd-Regular.otf');
}
@font-face {
  font-family: PretendardStd-Medium;
  src: url('../src/assets/fonts/PretendardStd-Medium.otf');
}
@font-face {
  font-family: PretendardStd-SemiBold;
  src: url('../src/assets/fonts/PretendardStd-SemiBold.otf');
}
@font-face {
  font-family: PretendardStd-Bold;
  src: url('../src/assets/fonts/PretendardStd-Bold.otf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
#root {
  display: flex;
  overflow: hidden;
}

/* A phone keeps a covered screen's layout. With none, a list finds its rows 0 high and draws them all. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
  opacity: 0;
  z-index: -1;
}

.workbench {
  flex: 1;
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 32px;
  font: 14px PretendardStd-Regular;
  color: #1a1a1a;
  background: #dfe3e8;
}
.workbench iframe {
  flex: none;
  width: 360px;
  height: min(760px, 100vh - 40px);
  border: 8px solid #1a1a1a;
  border-radius: 28px;
}
.workbench aside {
  width: 280px;
  max-height: 100vh;
  overflow: auto;
}
.workbench fieldset {
  display: grid;
  gap: 8px;
  margin: 0 0 12px;
  border: 1px solid #9aa3b2;
  border-radius: 8px;
}
.workbench label {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 8px;
}
