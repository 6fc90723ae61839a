/* These parts imitate the operating system, so they do not use the app's tokens. */

.stand-in-banner {
  position: fixed;
  z-index: 10000;
  top: 8px;
  left: 50%;
  display: grid;
  gap: 2px;
  width: min(100% - 16px, 400px);
  padding: 12px 16px 12px 62px;
  border: 0;
  border-radius: 22px;
  background: #f1f1f4 url('../../../android/app/src/main/res/mipmap-xxhdpi/ic_launcher.png') 12px
    center / 40px no-repeat;
  box-shadow: 0 8px 30px rgb(0 0 0 / 25%);
  color: #111;
  font:
    14px/19px Inter-Regular,
    system-ui,
    sans-serif;
  text-align: left;
  transform: translateX(-50%);
  cursor: pointer;
}

.stand-in-banner strong {
  font:
    15px/20px Inter-SemiBold,
    system-ui,
    sans-serif;
}

.stand-in-backdrop {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  padding: 16px;
  background: rgb(15 23 42 / 45%);
}

.stand-in-picker {
  display: grid;
  flex: 0 1 320px;
  grid-template-columns: 1fr 1fr;
  gap: 16px 12px;
  padding: 20px;
  border-radius: 22px;
  background: #fff;
  color: #0f172a;
}

.stand-in-picker h2 {
  grid-column: span 2;
  margin: 0;
  font:
    17px Inter-Bold,
    system-ui,
    sans-serif;
}

.stand-in-picker input {
  grid-column: span 2;
  padding: 14px;
  border: 1px solid #cbd5e1;
  border-radius: 14px;
  color: inherit;
  font:
    22px Inter-Medium,
    system-ui,
    sans-serif;
  accent-color: #0f0f0f;
}

.stand-in-picker button {
  height: 50px;
  border: 0;
  border-radius: 14px;
  background: #e9edf4;
  color: inherit;
  font:
    15px Inter-SemiBold,
    system-ui,
    sans-serif;
  cursor: pointer;
}

.stand-in-picker button[type='submit'] {
  background: #0f0f0f;
  color: #fff;
}
