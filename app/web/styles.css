html,
body,
#root {
  height: 100%;
  margin: 0;
  color-scheme: light dark;
  background: light-dark(#f7f5f0, #121715);
}
#root {
  display: flex;
  flex-direction: column;
}
:lang(ko) {
  word-break: keep-all;
}
.ProseMirror {
  white-space: pre-wrap;
  outline: none;
}
