// A service worker controls only the pages under its own directory, so this file is at the root.
globalThis.importScripts('/vendor/workers/media-worker.js');
