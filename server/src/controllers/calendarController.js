import { html } from "@stringline/domain/html";
import { CALENDAR_PROVIDER_LABELS } from "@stringline/domain/scheduling";
import { z } from "zod";
import { sendPublicPage } from "../http/publicPage.js";
import { createRecordSchema, createResourceRoutes } from "../http/resourceRoutes.js";
import {
  createAppRedirectUrl,
  finishAuthorisation,
  startAuthorisation,
} from "../services/calendar/calendarAuthorisation.js";
import {
  disconnectCalendar,
  readCalendarSettings,
} from "../services/calendar/calendarConnections.js";
import { CALENDAR_EVENT_STATUSES, retryCalendarSync } from "../services/calendar/calendarEvents.js";
import { fieldSchemas } from "../validation.js";

const { id, instant } = fieldSchemas;
const provider = z.enum(Object.keys(CALENDAR_PROVIDER_LABELS));
const oauthValue = z.string().min(1).max(4096);

const settingsSchema = z
  .object({
    providers: z.array(provider),
    connection: z
      .object({ provider, status: z.enum(["connected", "revoked"]), connectedAt: instant })
      .nullable(),
  })
  .meta({ id: "CalendarSettings" });

const eventSchema = z.object({
  inspectionId: id,
  userId: id,
  provider,
  status: z.enum(CALENDAR_EVENT_STATUSES),
  errorCode: z.string().nullable(),
  externalId: z.string().nullable(),
});

export default [
  {
    method: "get",
    path: "/me/calendar",
    summary: "Read the offered providers and the user's connection",
    access: "user",
    response: settingsSchema,
    handle: ({ context }) => readCalendarSettings(context),
  },
  {
    method: "post",
    path: "/me/calendar/authorisations",
    summary: "Start connecting a calendar; returns the provider's consent page",
    access: "user",
    status: 201,
    body: z.object({ provider, returnUrl: z.string().max(500).optional() }),
    response: z.object({ url: z.string() }),
    handle: ({ context, body }) => startAuthorisation(context, body),
  },
  {
    method: "get",
    path: "/calendar/callback/{provider}",
    summary: "Forward a provider's OAuth redirect to the app",
    access: "public",
    params: z.object({ provider }),
    query: z.object({ state: oauthValue, code: oauthValue, error: oauthValue }).partial(),
    status: 302,
    contentType: "text/html",
    async handle({ context, params, query, response }) {
      const appUrl = await createAppRedirectUrl(context, params.provider, query);
      if (appUrl) response.redirect(appUrl);
      else
        sendPublicPage(
          response.status(400),
          "This link has expired",
          html`<p>Go back to Stringline and connect your calendar again.</p>`,
        );
    },
  },
  {
    method: "post",
    path: "/me/calendar",
    summary: "Finish connecting a calendar, in the session that started",
    access: "user",
    body: z.object({ state: oauthValue, code: oauthValue }),
    response: settingsSchema,
    async handle({ context, body }) {
      await finishAuthorisation(context, body);
      return readCalendarSettings(context);
    },
  },
  {
    method: "delete",
    path: "/me/calendar",
    summary: "Disconnect the user's calendar",
    access: "user",
    handle: ({ context }) => disconnectCalendar(context),
  },
  {
    method: "post",
    path: "/inspections/{id}/calendar-sync",
    summary: "Send an inspection to its calendars again",
    handle: ({ context, params }) => retryCalendarSync(context, params.id),
  },
  ...createResourceRoutes({
    entity: "calendarEvent",
    path: "/calendar-events",
    recordSchema: createRecordSchema("CalendarEvent", eventSchema),
    filterShape: { inspectionId: id },
    actions: ["list"],
  }),
];
