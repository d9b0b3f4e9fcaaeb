import { once } from "node:events";
import { createServer } from "node:http";

const FIXED_TOKEN = "fixed-session-token";

function sendJson(response, statusCode, body) {
  response.writeHead(statusCode, { "content-type": "application/json" }).end(JSON.stringify(body));
}

/**
 * Stands in for the server in the mobile tests. It issues a fixed token and answers a request with `records[url]` or
 * `records[path]`. The business rules are tested on the real server.
 */
export async function startInMemoryApi(records) {
  const api = { records, isTokenRevoked: false };

  const server = createServer((request, response) => {
    const { method, url, headers } = request;

    if (url === "/auth/google") return sendJson(response, 200, { token: FIXED_TOKEN, user: records["/me"] });
    if (api.isTokenRevoked || headers.authorization !== `Bearer ${FIXED_TOKEN}`) {
      return sendJson(response, 401, { code: "unauthorized", message: "Please sign in again." });
    }

    const record = records[url] ?? records[url.split("?")[0]];
    if (!record && method === "GET") return sendJson(response, 404, { code: "not_found", message: "Not found." });
    sendJson(response, record?.statusCode ?? 200, record ?? {});
  });

  await once(server.listen(0, "127.0.0.1"), "listening");
  api.url = `http://127.0.0.1:${server.address().port}`;
  api.close = () => server.close().closeAllConnections();
  return api;
}
