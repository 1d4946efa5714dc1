<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Nawe development inbox</title>
    <style>
      body {
        margin: 0 auto;
        max-width: 1100px;
        padding: 24px;
        background: #f9f5f0;
        color: #1a2e20;
        font:
          16px/1.5 system-ui,
          sans-serif;
      }
      main {
        display: grid;
        gap: 24px;
        grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
      }
      h2 {
        color: #566a5c;
        font-size: 14px;
        letter-spacing: 0.5px;
        text-transform: uppercase;
      }
      ul {
        margin: 0;
        padding: 0;
        list-style: none;
      }
      ul:empty::after {
        color: #566a5c;
        content: 'Nothing yet.';
      }
      li {
        margin-bottom: 12px;
        padding: 16px;
        border-radius: 16px;
        background: #fff;
        overflow-wrap: anywhere;
        white-space: pre-wrap;
      }
      strong {
        display: block;
      }
      a {
        color: #1b5e35;
      }
    </style>
  </head>
  <body>
    <h1>Development inbox</h1>
    <main>
      <section>
        <h2>SMS, newest first</h2>
        <ul id="messages"></ul>
      </section>
      <section>
        <h2>Mail, newest first</h2>
        <ul id="mail"></ul>
      </section>
      <section>
        <h2>Console logins</h2>
        <ul id="staff-logins"></ul>
      </section>
    </main>
    <script type="module">
      const REFRESH_INTERVAL_MS = 1000;

      function createItem(title, text) {
        const item = document.createElement('li');
        item.append(Object.assign(document.createElement('strong'), { textContent: title }));
        for (const part of text.split(/(https?:\/\/\S+)/)) {
          const link = { href: part, target: '_blank', textContent: part };
          item.append(/^https?:/.test(part) ? Object.assign(document.createElement('a'), link) : part);
        }
        return item;
      }

      function pollList(name, createItems) {
        let previousText;
        async function refreshList() {
          const text = await (await fetch(`/${name}`)).text();
          if (text !== previousText)
            document.getElementById(name).replaceChildren(...createItems(JSON.parse(text)));
          previousText = text;
        }
        refreshList();
        setInterval(refreshList, REFRESH_INTERVAL_MS);
      }

      pollList('messages', (rows) => rows.reverse().map((row) => createItem(row.to, row.body)));
      pollList('mail', (rows) =>
        rows.reverse().map((row) => createItem(`${row.to}: ${row.subject}`, row.body)),
      );
      pollList('staff-logins', (rows) =>
        rows.map((row) => createItem(row.username, `Password: ${row.password}\nCode: ${row.code}`)),
      );
    </script>
  </body>
</html>
