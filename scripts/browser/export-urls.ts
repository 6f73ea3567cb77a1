export const EXPORT_URLS = {
  production: "http://127.0.0.1:4310",
  scenarios: "http://127.0.0.1:4311",
};
