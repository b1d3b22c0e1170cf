import { pickProperties } from "@stringline/domain/collections";
import { ApiError } from "../../errors.js";
import { listChangedFields } from "./mergeFields.js";

export function assertFieldsUnchanged(record, payload, fieldNames) {
  const [field] = listChangedFields(record, pickProperties(payload, fieldNames));
  if (field)
    throw new ApiError("immutable_field", `${field} of record ${record.id} cannot change`, {
      field,
    });
}
