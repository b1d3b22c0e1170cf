import { isContractor } from "@stringline/domain/permissions";
import { ApiError, assertAllowed } from "../errors.js";
import { findSession } from "../services/auth/sessions.js";
import { fieldSchemas, parseInput } from "../validation.js";

const orgIdSchema = fieldSchemas.createRequiredId("X-Organisation-Id must be a UUID");

/**
 * Returns the request's context: `dependencies`, and what `access` requires.
 *   public     nothing
 *   user       a session
 *   anyMember  a membership of the organisation in X-Organisation-Id
 *   member     such a membership, other than a contractor's
 */
export async function authenticate(dependencies, request, access) {
  if (access === "public") return dependencies;
  const token = /^Bearer (\S+)$/i.exec(request.get("Authorization") ?? "")?.[1];
  if (!token) throw new ApiError("unauthenticated", "Authorization header holds no bearer token");
  const orgId =
    access === "user" ? null : parseInput(orgIdSchema, request.get("X-Organisation-Id"));
  const identity = await findSession(dependencies, token, orgId);
  if (!identity) throw new ApiError("unauthenticated", "bearer token is unknown or expired");
  if (orgId && !identity.membership)
    throw new ApiError("membership_not_found", `user is not a member of organisation ${orgId}`);
  if (access === "member")
    assertAllowed(!isContractor(identity.membership), "use this route as a contractor");
  return { ...dependencies, ...identity };
}
