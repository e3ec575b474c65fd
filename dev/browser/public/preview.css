body {
  display: flex;
  flex-wrap: wrap;
  gap: 32px;
  align-items: center;
  justify-content: center;
  min-height: 100vh;
  margin: 0;
  background: #d9dde5;
  color: #14171f;
  font:
    14px system-ui,
    sans-serif;
}

iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #14171f;
  border-radius: 32px;
}

aside {
  display: grid;
  grid-template-rows: 3fr 2fr;
  gap: 12px;
  width: 360px;
  height: min(864px, 100vh - 28px);
}

section {
  padding: 4px 20px 20px;
  overflow-y: auto;
  border-radius: 16px;
  background: #fff;
}

h2 {
  margin: 20px 0 8px;
  font-size: 15px;
}

label {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  margin: 6px 0;
}

select {
  width: 150px;
  padding: 4px;
}

button {
  margin: 0 6px 6px 0;
  padding: 6px 10px;
}

ol {
  margin: 0;
  padding: 0;
  list-style: none;
}

li {
  padding: 8px 0;
  border-top: 1px solid #e4e7ec;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

li p {
  margin: 4px 0;
}

li img {
  max-width: 160px;
}

@media (max-width: 480px) {
  iframe {
    width: 100vw;
    height: 100vh;
    border: 0;
    border-radius: 0;
  }
}
