import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { AppState, Platform } from "react-native";
import { renderPage, TEST_USER } from "../../../test/renderPage";
import PermissionNotice from "../../components/Notifications/PermissionNotice";
import LocalReminders from "../../components/Schedule/LocalReminders";
import InspectionDetail from "./InspectionDetail";
import InspectionForm from "./InspectionForm";
import Schedule from "./Schedule";

const createId = (suffix) => `00000000-0000-4000-8000-0000000000${suffix}`;
const NOW = new Date(2027, 0, 12, 8);
const PROJECT = { id: createId(10), name: "Wattle Rise" };
const SITE = {
  id: createId(11),
  projectId: PROJECT.id,
  name: "Lot 14",
  address: "8 Wattle St",
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  accessNotes: "Gate code 4412",
};
const TEMPLATE = {
  id: createId(12),
  name: "Frame",
  discipline: "structural",
  version: 1,
  sections: [],
};
const VISIT = {
  id: createId(20),
  projectId: PROJECT.id,
  siteId: SITE.id,
  templateId: TEMPLATE.id,
  templateName: "Frame",
  discipline: "structural",
  inspectorId: TEST_USER.id,
  status: "scheduled",
  scheduledStart: new Date(2027, 0, 12, 9).toISOString(),
  durationMin: 60,
  sectionInstances: [],
  results: [],
};
const PLUMBING_VISIT = {
  ...VISIT,
  id: createId(21),
  templateName: "Plumbing rough-in",
  discipline: "plumbing",
};

function renderWithVisits(Page, inspections, { gateways, ...options } = {}) {
  return renderPage(Page, {
    records: { project: [PROJECT], site: [SITE], template: [TEMPLATE], inspection: inspections },
    gateways: { clock: { now: () => NOW, getTimeZone: () => SITE.timeZone }, ...gateways },
    ...options,
  });
}

describe("Schedule", () => {
  test("offers only a self-check without the schedule permission", async () => {
    await renderWithVisits(Schedule, [], { role: "inspector" });

    expect(await screen.findByRole("button", { name: "Start a self-check" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Schedule an inspection" })).toBeNull();
  });

  test("starts on the member's own discipline, and says what it hides", async () => {
    await renderWithVisits(Schedule, [VISIT, PLUMBING_VISIT], {
      membership: { disciplines: ["plumbing"] },
    });
    expect(await screen.findByText("Plumbing rough-in")).toBeOnTheScreen();
    expect(screen.queryByText("Frame")).toBeNull();

    await userEvent.press(screen.getByRole("button", { name: "Show 1 visit hidden by filters" }));

    expect(await screen.findByText("Frame")).toBeOnTheScreen();
  });

  test("keeps an overdue visit in view on a later day", async () => {
    await renderWithVisits(Schedule, [
      { ...VISIT, scheduledStart: new Date(2026, 11, 1, 9).toISOString() },
    ]);

    await userEvent.press(await screen.findByRole("button", { name: "1 overdue visit" }));

    expect(await screen.findByText("Frame")).toBeOnTheScreen();
  });
});

describe("InspectionForm", () => {
  test("warns when the inspector is double-booked", async () => {
    await renderWithVisits(InspectionForm, [VISIT], { params: { projectId: PROJECT.id } });

    expect(await screen.findByText("Mei Chen is already booked")).toBeOnTheScreen();
  });

  test("shows an error under each missing choice", async () => {
    await renderWithVisits(InspectionForm, []);

    await userEvent.press(screen.getByRole("button", { name: "Schedule inspection" }));

    for (const message of ["Choose a project.", "Choose a site.", "Choose a checklist."])
      expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});

describe("InspectionDetail", () => {
  const params = { inspectionId: VISIT.id };

  test("opens directions in the platform's maps app", async () => {
    const openUrl = jest.fn();
    await renderWithVisits(InspectionDetail, [VISIT], {
      params,
      gateways: { browser: { openUrl } },
    });

    await userEvent.press(await screen.findByRole("button", { name: "Directions" }));

    expect(openUrl).toHaveBeenCalledWith(
      Platform.OS === "ios"
        ? "https://maps.apple.com/?daddr=8%20Wattle%20St"
        : "geo:0,0?q=8%20Wattle%20St",
    );
  });

  test("offers another inspector neither Start nor booking changes", async () => {
    await renderWithVisits(InspectionDetail, [{ ...VISIT, inspectorId: createId(99) }], {
      params,
      role: "inspector",
    });

    expect(await screen.findByRole("button", { name: "Start inspection" })).toBeDisabled();
    expect(screen.queryByRole("button", { name: "Reschedule" })).toBeNull();
  });
});

describe("with notifications denied", () => {
  function createDeniedGateways() {
    return {
      browser: { openAppSettings: jest.fn(async () => {}) },
      localNotifications: {
        isPermissionDenied: jest.fn(async () => true),
        replaceScheduled: jest.fn(),
        subscribeToTaps: () => () => {},
      },
    };
  }
  const visit = { ...VISIT, scheduledStart: new Date(2027, 0, 14, 9).toISOString() };

  test("a visit says that its reminders won't ring, and offers Settings", async () => {
    const gateways = createDeniedGateways();
    await renderWithVisits(InspectionDetail, [visit], {
      params: { inspectionId: visit.id },
      gateways,
    });

    expect(await screen.findByText("Reminders won't ring on this phone")).toBeOnTheScreen();
    await userEvent.press(screen.getByRole("button", { name: "Settings" }));

    expect(gateways.browser.openAppSettings).toHaveBeenCalled();
  });

  test("reminders are scheduled again on return from Settings", async () => {
    const gateways = createDeniedGateways();
    const { isPermissionDenied, replaceScheduled } = gateways.localNotifications;
    AppState.addEventListener.mockClear();
    await renderWithVisits(
      () => (
        <>
          <LocalReminders />
          <PermissionNotice />
        </>
      ),
      [visit],
      { gateways },
    );
    await screen.findByRole("button", { name: "Settings" });
    isPermissionDenied.mockResolvedValue(false);
    replaceScheduled.mockClear();

    await act(() =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener("active")),
    );

    await waitFor(() => expect(screen.queryByRole("button", { name: "Settings" })).toBeNull());
    await waitFor(() => expect(replaceScheduled.mock.lastCall[0]).toHaveLength(2));
  });
});
