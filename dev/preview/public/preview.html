<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tallyroute preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #3a3d42;
      }
      #root {
        display: flex;
        max-width: 430px;
        margin: 0 auto;
      }
      [aria-modal] {
        max-width: 430px;
        margin: 0 auto !important;
      }
      input:not(#controls *),
      textarea {
        outline: none;
      }
      /* react-native-web ignores thumbColor while a switch is on. */
      div:has(+ input[role='switch']) {
        background-color: #fff !important;
      }
      #controls {
        position: fixed;
        top: 24px;
        left: calc(50% + 239px);
        z-index: 10000; /* Above the app's modals. */
        display: grid;
        gap: 12px;
        width: 160px;
        padding: 16px;
        border-radius: 12px;
        background: #26282c;
        color: #fff;
        color-scheme: dark;
        font: 14px/28px system-ui;
      }
      #controls fieldset {
        display: grid;
        margin: 0;
        padding: 0;
        border: 0;
      }
      #controls legend {
        padding: 0;
        font-weight: 600;
      }
      #controls button {
        font: inherit;
      }
      @media (max-width: 900px) {
        #controls {
          display: none;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <aside id="controls" aria-label="Preview controls">
      <fieldset>
        <legend>Network</legend>
        <label><input type="radio" name="networkType" value="wifi" /> WiFi</label>
        <label><input type="radio" name="networkType" value="mobile" /> Mobile data</label>
        <label><input type="radio" name="networkType" value="none" /> Airplane mode</label>
      </fieldset>
      <fieldset>
        <legend>Permissions</legend>
        <label><input type="checkbox" name="cameraAllowed" /> Camera</label>
        <label><input type="checkbox" name="locationAllowed" /> Location</label>
      </fieldset>
      <button id="restart">Restart app</button>
      <button id="reinstall">Reinstall app</button>
    </aside>
    <script src="/dev/preview/index.bundle?platform=web"></script>
  </body>
</html>
