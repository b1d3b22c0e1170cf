import express from "express";
import { createGoogleCalendar } from "../../src/integrations/calendar/googleCalendar.js";
import { createOutlookCalendar } from "../../src/integrations/calendar/outlookCalendar.js";
import { createFakeGoogle } from "./calendar/fakeGoogle.js";
import { createFakeOutlook } from "./calendar/fakeOutlook.js";
import { FAKE_CREDENTIALS } from "./calendar/FakeProvider.js";

const PROVIDERS = {
  google: { createFake: createFakeGoogle, createClient: createGoogleCalendar },
  outlook: { createFake: createFakeOutlook, createClient: createOutlookCalendar },
};

/** A development build, Expo Go, and the page below. */
const RETURN_URL_PATTERN =
  /^(stringline:\/\/|exp:\/\/[\w.:-]+\/--\/|http:\/\/[\w.:-]+\/dev\/browser-return\/)calendar$/;

/** Hands the result to the browser stand-in, dev/browser/browser.js, which shows the flow in a frame. */
const RETURN_PAGE =
  '<!doctype html><script>parent.postMessage({ authResultUrl: location.href }, "*")</script>';

/**
 * Points the real calendar clients at fake providers on this server, returned as `google` and
 * `outlook`. GET /dev/calendar/{provider}/events?account= lists what a calendar holds.
 */
export default function createCalendarFake({ config, clock }) {
  const router = express
    .Router()
    .get("/dev/browser-return/:path", (request, response) =>
      response.type("html").send(RETURN_PAGE),
    );
  const loopbackUrl = `http://127.0.0.1:${new URL(config.publicUrl).port}`;
  const fakes = {};
  const calendarProviders = {};
  for (const [name, { createFake, createClient }] of Object.entries(PROVIDERS)) {
    const path = `/dev/calendar/${name}`;
    fakes[name] = createFake({
      clock,
      redirectUri: `${config.publicUrl}/calendar/callback/${name}`,
    });
    router.use(path, fakes[name].router);
    router.get(`${path}/events`, ({ query }, response) =>
      response.json(fakes[name].listEvents(query.account)),
    );
    calendarProviders[name] = createClient({
      ...FAKE_CREDENTIALS,
      endpoints: {
        authoriseUrl: `${config.publicUrl}${path}/authorise`,
        tokenUrl: `${loopbackUrl}${path}/token`,
        revokeUrl: `${loopbackUrl}${path}/revoke`,
        apiUrl: `${loopbackUrl}${path}/api`,
      },
    });
  }
  const isCalendarReturnUrl = (url) => RETURN_URL_PATTERN.test(url);
  return {
    name: "calendar",
    dependencies: { calendarProviders, isCalendarReturnUrl },
    router,
    ...fakes,
  };
}
