import assert from "node:assert/strict";

export async function startAuthorisation(client, provider) {
  return (await client.post("/me/calendar/authorisations", { provider }).expect(201)).body.url;
}

/** Submits the fake consent page, and returns the callback URL that the provider redirects to. */
export async function submitConsent(consentUrl, form) {
  const response = await fetch(consentUrl, {
    method: "POST",
    body: new URLSearchParams(form),
    redirect: "manual",
  });
  assert.equal(response.status, 302);
  return response.headers.get("Location");
}

/** Runs the browser's part of the flow, and returns the parameters that reach the app. The account is named by the user's email. */
export async function grantAccess(client, provider, form) {
  const callbackUrl = await submitConsent(await startAuthorisation(client, provider), {
    account: client.user.email,
    ...form,
  });
  const appUrl = (await fetch(callbackUrl, { redirect: "manual" })).headers.get("Location");
  assert.match(appUrl, /^stringline:\/\/calendar\?/);
  return Object.fromEntries(new URL(appUrl).searchParams);
}

export async function connectCalendar(client, provider) {
  await client.post("/me/calendar", await grantAccess(client, provider)).expect(200);
}
