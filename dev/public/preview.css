html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
}
#root {
  display: flex;
}
/* A phone's scroll indicators take no layout space, and it has no focus ring or scroll anchoring. */
* {
  outline: none;
  overflow-anchor: none;
  scrollbar-width: none;
}

.desktop-preview {
  flex: 1;
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 48px;
  background: #e4ded0;
  color: #16302c;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.phone {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 10px solid #111;
  border-radius: 58px;
  overflow: hidden;
  box-shadow: 0 24px 60px #0003;
}
.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}
@media (min-height: 820px) {
  .phone::after {
    content: '';
    position: absolute;
    top: 11px;
    left: 135px;
    width: 120px;
    height: 34px;
    border-radius: 17px;
    background: #000;
  }
}
.panel {
  width: 340px;
  max-height: calc(100vh - 40px);
  overflow-y: auto;
  display: grid;
  gap: 10px;
}
.panel fieldset {
  min-width: 0;
  margin: 0;
  padding: 12px 16px;
  border: 0;
  border-radius: 16px;
  background: #faf6ee;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}
.panel legend {
  float: left;
  width: 100%;
  padding: 0;
  font-weight: 600;
}
.panel :is(button, select, input[type='datetime-local']) {
  padding: 5px 12px;
  border: 1px solid #85918c;
  border-radius: 16px;
  background: #fff;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.panel p {
  width: 100%;
  margin: 0;
  color: #566863;
}

.share-sheet {
  width: min(340px, 80vw);
  padding: 20px;
  border: 0;
  border-radius: 24px;
  font:
    15px/1.4 system-ui,
    sans-serif;
}
.share-sheet form {
  display: grid;
  gap: 12px;
  justify-items: center;
}
.share-sheet img {
  width: 100%;
}
.share-sheet :is(a, button) {
  color: #1f4a45;
  font: inherit;
  font-weight: 600;
  text-align: center;
}
.share-sheet button {
  width: 100%;
  padding: 12px;
  border: 1px solid #85918c;
  border-radius: 24px;
  background: none;
}
.share-sheet::backdrop {
  background: #0f1a1880;
}
