import { defectProjections } from "./defectProjections";

const DEFECT = { id: "defect-1", status: "open", contractorMembershipId: null, history: [] };
const CONTRACTOR = { id: "contractor-1", name: "Dan Ruiz", company: "Apex Carpentry" };
const CONTEXT = { userId: "user-1", userName: "Mei Chen", getRecord: () => CONTRACTOR };

test("shows an unsent assignment in the history once", () => {
  const op = { id: "op-1", op: "upsert", payload: { contractorMembershipId: CONTRACTOR.id } };
  const projectOp = (defect) => defectProjections.defect(defect, op, CONTEXT);

  expect(projectOp(projectOp(DEFECT)).history).toMatchObject([
    { type: "assignment", contractorName: "Apex Carpentry" },
  ]);
});

test("keeps showing a defect whose deletion was rejected", () => {
  expect(
    defectProjections.defect(DEFECT, { op: "delete", flag: { reason: "rejected" } }, CONTEXT),
  ).toBe(DEFECT);
});
