// Stands in for the API and its socket. The browser tests run the same code against the real server.
const axios = require('axios');

const refusal = (statusCode, message, fields) => ({
  status: statusCode,
  data: { statusCode, code: 'refused', message, fields, requestId: 'test' },
});

const server = {
  /** Handlers by `METHOD /path`. Each gets `{body, params, token}`, and returns a body or throws `refusal(...)`. */
  routes: {},
  requests: [],
  sockets: [],
  isDown: false,
  reset: (routes) => Object.assign(server, { routes, requests: [], sockets: [], isDown: false }),
  requestsTo: (route) => server.requests.filter((request) => request.route === route),
};

axios.defaults.adapter = async ({ method, url, data, params, headers }) => {
  if (server.isDown) throw new Error('Network Error');
  const route = `${method.toUpperCase()} ${url}`;
  const body = typeof data === 'string' ? JSON.parse(data) : data;
  const request = { route, body, params, token: headers.Authorization?.replace('Bearer ', '') };
  server.requests.push(request);
  if (!server.routes[route]) return refusal(404, `No stand-in for ${route}`);
  try {
    return { status: 200, data: await server.routes[route](request) };
  } catch (thrown) {
    if (thrown instanceof Error) throw thrown;
    return thrown;
  }
};

global.WebSocket = class {
  sent = [];
  constructor() {
    server.sockets.push(this);
  }
  send(frame) {
    this.sent.push(JSON.parse(frame));
  }
  close() {}
  receive(frame) {
    this.onmessage({ data: JSON.stringify(frame) });
  }
  accept() {
    this.onopen();
    this.receive({ event: 'ready' });
  }
};

module.exports = { server, refusal };
