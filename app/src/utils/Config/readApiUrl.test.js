import { readApiUrl } from "./readApiUrl";

test("a release build refuses an http address", () => {
  expect(() => readApiUrl("http://api.stringline.example", { isRelease: true })).toThrow(
    "must start with https://",
  );
});

test("removes a trailing slash", () => {
  expect(readApiUrl("https://api.stringline.example/", { isRelease: true })).toBe(
    "https://api.stringline.example",
  );
});
