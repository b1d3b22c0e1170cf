import { DAY_MS } from "@stringline/domain/limits";
import { beforeEach, expect, test } from "vitest";
import { createOwner } from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";
import { receiveEmail, requestAnonymously, requestSignIn } from "./support.js";

// Addresses from the documentation ranges. They only ever appear in X-Forwarded-For.
const HOME_ADDRESS = "198.51.100.1";
const NEW_ADDRESS = "198.51.100.2";
const NEW_PASSWORD = "true-to-the-string";

const server = setUpTestServer({ trustedProxyCount: 1 });
let owner;
beforeEach(async () => {
  owner = await createOwner(server);
});

function signInFrom(address, password = owner.password) {
  return requestSignIn(server, { ...owner, password }).set("X-Forwarded-For", address);
}

function failTenTimes(sendAttempt, expectedStatus = 401) {
  return Promise.all(
    Array.from({ length: 10 }, (value, index) => sendAttempt(index).expect(expectedStatus)),
  );
}

/** Fails from one new address after another until the account's limit refuses. */
async function exhaustAccountLimit() {
  for (let index = 0; (await signInFrom(`203.0.113.${index}`, "wrong")).status !== 429; index += 1)
    expect(index).toBeLessThan(100);
}

test("throttles one account at one address after 10 failures, and nothing else", async () => {
  await signInFrom(HOME_ADDRESS).expect(200);
  await failTenTimes(() => signInFrom(HOME_ADDRESS, "wrong"));

  await signInFrom(HOME_ADDRESS).expect(429).expect("Retry-After", /^\d+$/);
  await signInFrom(NEW_ADDRESS).expect(200);
  await requestSignIn(server, await createOwner(server))
    .set("X-Forwarded-For", HOME_ADDRESS)
    .expect(200);
});

test("counts an IPv6 /64 as one address", async () => {
  await failTenTimes((index) => signInFrom(`2001:db8::${index + 1}`, "wrong"));

  await signInFrom("2001:db8:0:0:1:2:3:4").expect(429);
  await signInFrom("2001:db8:0:1::1").expect(200);
});

test("guessing from many addresses blocks only the addresses that the user has not used", async () => {
  await signInFrom(HOME_ADDRESS).expect(200);
  await exhaustAccountLimit();

  await signInFrom(HOME_ADDRESS).expect(200);
  await requestSignIn(server, owner).expect(200);
  await signInFrom(NEW_ADDRESS).expect(429);
});

test("an address is no longer known after 180 days", async () => {
  await signInFrom(HOME_ADDRESS).expect(200);
  server.clock.advance(180 * DAY_MS);
  await exhaustAccountLimit();

  await signInFrom(HOME_ADDRESS).expect(429);
});

test("a password reset makes its address the only known one", async () => {
  await signInFrom(HOME_ADDRESS).expect(200);
  const { email } = owner.user;
  await requestAnonymously(server, "post", "/auth/password-reset").send({ email }).expect(204);
  const [resetPath] = /\/account\/password\?token=[\w-]+/.exec(
    (await receiveEmail(server, email)).text,
  );
  await requestAnonymously(server, "post", resetPath)
    .set("X-Forwarded-For", NEW_ADDRESS)
    .type("form")
    .send({ password: NEW_PASSWORD })
    .expect(200);
  await exhaustAccountLimit();

  await signInFrom(NEW_ADDRESS, NEW_PASSWORD).expect(200);
  await signInFrom(HOME_ADDRESS, NEW_PASSWORD).expect(429);
});

test("failed sign-ins do not stop a signed-in user from changing the password", async () => {
  await failTenTimes(() => requestSignIn(server, { ...owner, password: "wrong" }));

  await owner
    .post("/me/password", { currentPassword: owner.password, newPassword: NEW_PASSWORD })
    .expect(204);
});

test("throttles a session's guesses at the current password", async () => {
  await failTenTimes(() => owner.post("/me/deletion", { password: "wrong" }), 400);

  await owner.post("/me/deletion", { password: owner.password }).expect(429);
});
