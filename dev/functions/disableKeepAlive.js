import { subscribe } from 'node:diagnostics_channel';

// With --inspect-functions, the emulator names the next function over IPC and then sends the request over HTTP.
// On a reused connection the request can be read first, and then the previous function handles it.
subscribe('http.server.request.start', ({ response }) => response.setHeader('Connection', 'close'));
