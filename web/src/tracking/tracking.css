/* Old phone browsers lack grid, flex gap and custom properties, so this file uses none. */
* {
  box-sizing: border-box;
}
[hidden],
p:empty {
  display: none !important;
}
body {
  max-width: 560px;
  margin: 0 auto;
  padding: 0 16px 20px;
  background: #f9f5f0;
  color: #1a2e20;
  font:
    1rem/1.4 system-ui,
    Roboto,
    sans-serif;
  word-wrap: break-word;
}
h1,
h2,
p,
ul {
  margin: 0;
}
h1 {
  font-size: 1.5rem;
  line-height: 1.2;
}
h2 {
  font-size: 1.125rem;
}
ul {
  padding-left: 20px;
}
li {
  margin-top: 8px;
}
header {
  display: flex;
  align-items: center;
  min-height: 68px;
  padding: 10px 0;
}
header strong {
  flex: 1;
  margin-left: 10px;
  font-size: 1.125rem;
}
select {
  max-width: 55%;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid #7d9183;
  border-radius: 12px;
  background: #fff;
  color: inherit;
  font: inherit;
}
.small {
  color: #566a5c;
  font-size: 0.875rem;
}
.card {
  margin-bottom: 12px;
  padding: 18px 20px;
  border-radius: 24px;
  background: #fff;
  box-shadow: 0 4px 16px rgba(27, 94, 53, 0.07);
}
.notice {
  margin-bottom: 12px;
  padding: 12px 16px;
  border-radius: 16px;
  background: #1a2e20;
  color: #fff;
  font-weight: 600;
}
.status p {
  margin-top: 6px;
}
.status.urgent {
  background: #b91c1c;
  color: #fff;
}
.status.calm {
  background: #1b5e35;
  color: #fff;
}
.status.urgent .small,
.status.calm .small {
  color: inherit;
}
.status.caution {
  border: 2px solid #a85800;
  background: #fffbeb;
}
#no-call-advice {
  margin-top: 10px;
  padding-top: 10px;
  border-top: 1px solid rgba(0, 0, 0, 0.2);
  font-size: 0.9375rem;
}
.location {
  border: 1px solid #e3ede0;
  padding: 0;
  overflow: hidden;
}
.map {
  position: relative;
  height: 200px;
  background: #f1f5ea;
}
.map > * {
  position: absolute;
  top: 0;
  left: 0;
  width: 100%;
  height: 100%;
}
.location-details {
  padding: 14px 20px 18px;
}
#position-age {
  padding: 12px 20px;
  color: #15803d;
  font-weight: 600;
}
#position-age.stale {
  background: #fffbeb;
  color: #a85800;
}
#coordinates {
  font-size: 1.25rem;
  font-weight: 600;
}
#map-message {
  margin-top: 8px;
}
.button {
  display: block;
  width: 100%;
  margin-top: 10px;
  padding: 17px 12px;
  border: 0;
  border-radius: 16px;
  background: #eaf3de;
  color: #1b5e35;
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  opacity: 0.8;
}
.button small {
  display: block;
  font-size: 0.875rem;
  font-weight: 400;
}
.primary {
  background: #1b5e35;
  color: #fff;
}
.emergency {
  padding: 10px 12px;
  background: #dc2626;
  color: #fff;
}
.calls {
  margin-bottom: 12px;
}
