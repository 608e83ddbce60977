.workbench {
  display: flex;
  flex: 1;
  gap: 32px;
  justify-content: center;
  align-items: flex-start;
  padding: 16px;
  overflow: auto;
  background: #e5e7eb;
  color: #111827;
  font: 14px system-ui;
}
.workbench iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100%);
  border-radius: 36px;
  box-shadow: 0 8px 32px #0003;
}
.workbench aside {
  display: grid;
  gap: 6px;
  width: 320px;
  padding: 20px;
  border-radius: 18px;
  background: white;
  overflow-wrap: anywhere;
}
.workbench h1 {
  font-size: 18px;
  font-weight: 700;
}
.workbench h2 {
  margin-top: 8px;
  font-weight: 700;
}
.workbench label {
  display: flex;
  justify-content: space-between;
  align-items: center;
}
.workbench :is(button, select, input) {
  margin: 2px;
  padding: 4px 8px;
  border-radius: 8px;
  background: #f3f4f6;
  text-align: left;
}
.workbench :is(select, input:not([type='checkbox'])) {
  width: 150px;
}
