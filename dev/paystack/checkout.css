* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: #f4f4f5;
  color: #1c1c1e;
  font:
    15px/1.4 system-ui,
    sans-serif;
}
header {
  padding: 12px 16px;
  background: #fff7ed;
  color: #b45309;
  font-size: 13px;
  text-align: center;
}
header strong {
  display: block;
  font-size: 15px;
}
main {
  display: grid;
  gap: 20px;
  max-width: 420px;
  margin: 0 auto;
  padding: 20px 16px;
}
section {
  padding: 24px 20px;
  border-radius: 16px;
  background: #fff;
  text-align: center;
}
h1 {
  font-size: 30px;
}
p,
dt {
  color: #63636b;
}
dl {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 10px 16px;
  margin-top: 20px;
  padding-top: 20px;
  border-top: 1px solid #e4e4e7;
  font-size: 14px;
  text-align: left;
}
dd {
  word-break: break-all;
  text-align: right;
}
form {
  display: grid;
  gap: 12px;
}
button {
  min-height: 52px;
  border: 1px solid #e4e4e7;
  border-radius: 12px;
  background: #fff;
  color: inherit;
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
button[value="success"] {
  border-color: #047857;
  background: #047857;
  color: #fff;
}
button[value="failed"] {
  color: #c81e1e;
}
