import { ROLE_LABELS } from "@stringline/domain/labels";
import Chip from "../ui/Chip";

const TONES_BY_ROLE = { owner: "purple", admin: "purple", manager: "blue" };

export default function RoleChip({ role }) {
  return <Chip label={ROLE_LABELS[role]} tone={TONES_BY_ROLE[role]} />;
}
