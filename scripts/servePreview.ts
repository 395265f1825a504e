/** Serves the output of `npm run build:preview` on the loopback port given as the argument. */
import { createServer } from "node:http";

import handleRequest from "serve-handler";

createServer((request, response) =>
  handleRequest(request, response, { public: "dist/preview" }),
).listen(Number(process.argv[2]), "localhost");
