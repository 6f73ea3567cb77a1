import { createServer } from "node:http";
import sirv from "sirv";

import { EXPORT_URLS } from "./export-urls";

function serveDirectory(directory: string, url: string): void {
  const { hostname, port } = new URL(url);
  createServer(sirv(directory)).listen(Number(port), hostname);
}

serveDirectory("dist/web", EXPORT_URLS.production);
serveDirectory("dev/dist", EXPORT_URLS.scenarios);
