import { html } from "@stringline/domain/html";
import { z } from "zod";
import { sendPublicPage } from "../http/publicPage.js";
import { createRecordSchema, createResourceRoutes } from "../http/resourceRoutes.js";
import { savePushToken } from "../services/notifications/pushTokens.js";
import { fieldSchemas } from "../validation.js";

const { id } = fieldSchemas;

const notificationSchema = createRecordSchema(
  "Notification",
  z.object({
    type: z.string(),
    title: z.string(),
    body: z.string(),
    target: z.object({ entity: z.string(), id }).nullable(),
    read: z.boolean(),
  }),
);

export default [
  ...createResourceRoutes({
    entity: "notification",
    path: "/notifications",
    recordSchema: notificationSchema,
    readAccess: "anyMember",
    actions: ["list"],
  }),
  {
    method: "put",
    path: "/me/push-token",
    summary: "Send this session's push notifications to a device; signing out removes the token",
    access: "user",
    body: z.object({ token: z.string().min(1).max(4096) }),
    handle: ({ context, body }) => savePushToken(context, body.token),
  },
  {
    method: "get",
    path: "/open/{orgId}/{entity}/{id}",
    summary: "The page behind an emailed link, which opens the record in the app",
    access: "public",
    params: z.object({ orgId: id, entity: z.string().regex(/^[a-zA-Z]{1,40}$/), id }),
    contentType: "text/html",
    handle: ({ params, response }) =>
      sendPublicPage(
        response,
        "Open this in the app",
        html`<p>
            Use the phone that has Stringline on it, and sign in with the address that the email was
            sent to.
          </p>
          <a class="button" href="stringline://open/${params.orgId}/${params.entity}/${params.id}"
            >Open Stringline</a
          >
          <p>New to Stringline? Install the app, then accept the invite in your email first.</p>`,
      ),
  },
];
