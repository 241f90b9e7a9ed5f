body {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  margin: 20px;
  background: #202229;
  color: #e6e7eb;
  color-scheme: dark;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
#phone {
  position: sticky;
  top: 20px;
  flex: none;
  border: 0;
  border-radius: 36px;
  background: #050814;
}
#panel {
  flex: 0 1 580px;
  columns: 270px;
}
fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px 12px;
  min-width: 0;
  margin: 0 0 12px;
  border: 1px solid #3d414d;
  border-radius: 10px;
  break-inside: avoid;
}
legend {
  font-weight: 600;
}
fieldset p,
fieldset pre {
  flex-basis: 100%;
  margin: 0;
  color: #b3b7c4;
  white-space: pre-wrap;
}
button,
select {
  padding: 5px 10px;
  border: 1px solid #555a6b;
  border-radius: 7px;
  background: #30343f;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.notification {
  flex-basis: 100%;
  padding: 10px 14px;
  border-radius: 14px;
  background: #e9e9ee;
  color: #17181c;
  text-align: left;
}
