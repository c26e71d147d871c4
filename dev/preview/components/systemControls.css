.system-dialog,
.camera-control {
  font:
    15px/1.4 Inter-Medium,
    sans-serif;
}

.system-dialog {
  box-sizing: border-box;
  width: min(320px, 100vw - 32px);
  padding: 20px;
  border: 0;
  border-radius: 16px;
  overflow-wrap: anywhere;
}

.system-dialog::backdrop {
  background: rgb(0 0 0 / 45%);
}

.system-dialog h2 {
  margin: 0;
  font:
    17px Inter-Bold,
    sans-serif;
}

.system-dialog form,
.camera-control form {
  display: grid;
  gap: 10px;
}

.system-dialog p,
.camera-control p {
  margin: 0;
  white-space: pre-wrap;
}

:is(.system-dialog, .camera-control) :is(button, input:not([type='file'])) {
  box-sizing: border-box;
  width: 100%;
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid light-dark(#8b87a3, #756e9c);
  border-radius: 10px;
  font: inherit;
}

.camera-picture {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  background: radial-gradient(circle at 50% 40%, #4a4560, #14111f 75%);
  object-fit: cover;
}

.camera-control {
  position: fixed;
  top: 18%;
  right: 0;
  z-index: 10;
  max-width: 280px;
  border-radius: 10px 0 0 10px;
  background: rgb(0 0 0 / 75%);
  color: #fff;
  color-scheme: dark;
  font-size: 13px;
}

.camera-control :is(summary, form) {
  padding: 8px 10px;
}

.camera-control summary {
  cursor: pointer;
}

.camera-control input[type='file'] {
  width: 100%;
}
