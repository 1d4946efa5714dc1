<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex, nofollow" />
    <meta name="theme-color" content="#F9F5F0" />
    <meta name="google-maps-api-key" content="__GOOGLE_MAPS_API_KEY__" />
    <link rel="icon" href="data:," />
    <title>Nawe</title>
    <style nonce="__CSP_NONCE__">
      /* styles */
    </style>
  </head>
  <body>
    <header>
      <svg viewBox="0 0 48 48" width="32" height="32" aria-hidden="true">
        <circle cx="24" cy="24" r="24" fill="#1B5E35" />
        <path d="M23 36c-8-2-12-10-9.5-21C21 18 25 26 23 36z" fill="#F9F5F0" />
        <path d="M25 36c-1-8 2-14 9.5-17 2 8-2 15-9.5 17z" fill="#8FD0A3" />
      </svg>
      <strong>Nawe</strong>
      <select id="language" data-testid="language-select" aria-label="Language" hidden>
        <option value="en">English</option>
        <option value="zu">isiZulu</option>
        <option value="xh">isiXhosa</option>
        <option value="af">Afrikaans</option>
        <option value="st">Sesotho</option>
      </select>
    </header>
    <main>
      <p id="offline" class="notice" role="alert" data-testid="tracking-offline" hidden></p>
      <section id="status" class="card status" aria-live="polite" data-testid="tracking-status">
        <h1 id="title">Emergency alert</h1>
        <p id="body"></p>
        <p id="time" class="small"></p>
        <p id="no-call-advice" data-message="adviceNoCall" hidden></p>
      </section>
      <!-- The script hides these links once it has started. They work without it. -->
      <nav id="basic-links" class="calls" data-testid="basic-links">
        <!-- basic links -->
      </nav>
      <section id="location" class="card location" hidden>
        <p id="position-age" data-testid="tracking-position-age"></p>
        <div class="map">
          <svg id="trail" role="img" data-testid="tracking-trail"></svg>
          <div id="street-map" hidden></div>
        </div>
        <div class="location-details">
          <p id="coordinates" data-testid="tracking-coordinates"></p>
          <p id="accuracy" class="small"></p>
          <a
            id="directions"
            class="button primary"
            target="_blank"
            rel="noopener noreferrer"
            data-message="directions"
            data-testid="directions-link"
          ></a>
          <button
            id="show-map"
            type="button"
            class="button"
            data-message="showMap"
            data-testid="show-map-button"
            hidden
          ></button>
          <p id="map-message" class="small" role="status" data-testid="map-message"></p>
        </div>
      </section>
      <p id="location-message" class="card" data-testid="tracking-location-message" hidden></p>
      <section class="calls">
        <a class="button emergency" href="tel:112" data-testid="call-emergency-link">
          <span data-message="callEmergency">Call 112</span>
          <small data-message="noAirtime">Works without airtime</small>
        </a>
        <a class="button" href="tel:10111" data-message="callPolice" data-testid="call-police-link"
          >Police 10111</a
        >
        <a
          id="control-room"
          class="button"
          data-message="callControlRoom"
          data-testid="call-control-room-link"
          hidden
        ></a>
      </section>
      <section id="advice" class="card" hidden>
        <h2 data-message="adviceTitle"></h2>
        <ul>
          <li data-message="adviceNoConfrontation"></li>
          <li data-message="adviceKeepPrivate"></li>
        </ul>
      </section>
    </main>
    <script nonce="__CSP_NONCE__">
      /* script */
    </script>
  </body>
</html>
