.system-dialog {
  color-scheme: light dark;
  width: min(320px, 88vw);
  margin: auto;
  padding: 24px 24px 12px;
  border: 0;
  border-radius: 28px;
  background: light-dark(#eceef5, #272a31);
  color: light-dark(#191c20, #e2e2e9);
  font:
    15px/20px system-ui,
    sans-serif;
}
.system-dialog::backdrop {
  background: rgb(0 0 0 / 45%);
}
.system-dialog h2 {
  margin: 0 0 12px;
  font:
    21px/28px system-ui,
    sans-serif;
}
.system-dialog label {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
}
.system-dialog input[type='text'] {
  flex: 1;
  min-width: 0;
  padding: 6px 10px;
  border: 1px solid #8e9099;
  border-radius: 6px;
}
.system-dialog button {
  min-height: 44px;
  color: light-dark(#2b4f94, #aac7ff);
  font-weight: 600;
}
.system-dialog footer {
  display: flex;
  justify-content: flex-end;
  gap: 24px;
  margin-top: 8px;
}

/* A page cannot set env(safe-area-inset-*), so the frame pads the element that measures them. */
.framed body > div[style*='safe-area-inset-top'] {
  padding: 28px 0 18px !important;
}

.camera-preview {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.pdf-view {
  position: absolute;
  inset: 0;
  overflow: auto;
  scrollbar-width: none;
  align-content: safe center;
}
.pdf-page {
  margin: 0 auto 8px;
  overflow: hidden;
  background: white;
}
