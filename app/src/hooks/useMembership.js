import { isContractor } from "@stringline/domain/permissions";
import { isLapsed } from "@stringline/domain/plan";
import { useMemo } from "react";
import { useGateways } from "../context/GatewayContext";
import { useSessionState } from "../context/SessionContext";
import { useWorkspace, useWorkspaceValue } from "../context/WorkspaceContext";
import { useCachedRecord, useRecords } from "./useRecords";

function useSessionMembership() {
  const { orgId } = useWorkspace();
  return useSessionState().memberships.find((membership) => membership.orgId === orgId);
}

/** The signed-in user's membership of the current organisation. */
export function useMembership() {
  const sessionMembership = useSessionMembership();
  return useCachedRecord("membership", sessionMembership?.id) ?? sessionMembership;
}

export function useOrganisation() {
  const sessionMembership = useSessionMembership();
  return (
    useCachedRecord("organisation", sessionMembership?.orgId) ?? sessionMembership?.organisation
  );
}

/** True when the plan has lapsed. Screens then hide or disable what would write. */
export function useIsReadOnly() {
  const { clock } = useGateways();
  const organisation = useOrganisation();
  const isRefusingWrites = useWorkspaceValue(
    ({ engine }) => engine.status.error?.code === "plan_lapsed",
  );
  // Offline, a renewal may not have arrived yet, and the phone's clock must not stop field work.
  const isReachable = useWorkspaceValue(({ engine }) => engine.status.isReachable);
  return (
    isRefusingWrites ||
    organisation.plan === "lapsed" ||
    (isReachable && isLapsed(organisation, clock.now()))
  );
}

/** Returns `{ members, contractors }`: current memberships in name order. */
export function useTeam() {
  const { records } = useRecords("membership");
  return useMemo(() => {
    const current = records
      .filter((membership) => !membership.removedAt)
      .sort((left, right) => left.name.localeCompare(right.name));
    return {
      members: current.filter((membership) => !isContractor(membership)),
      contractors: current.filter(isContractor),
    };
  }, [records]);
}

/** Includes removed members, whose names stay on their records. */
export function useMembershipOfUser(userId) {
  return useWorkspaceValue(({ view }) => {
    // Someone who rejoined has a removed membership as well as a current one.
    const memberships = view
      .listRecords("membership")
      .filter((membership) => membership.userId === userId);
    return memberships.find(({ removedAt }) => !removedAt) ?? memberships[0];
  });
}
