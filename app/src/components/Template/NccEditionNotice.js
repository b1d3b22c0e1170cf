import Notice from "../ui/Notice";

/** Renders nothing unless both name an NCC edition and the editions differ. */
export default function NccEditionNotice({ template, project, style }) {
  if (!template?.nccEdition || !project?.nccEdition || template.nccEdition === project.nccEdition)
    return null;
  return (
    <Notice
      tone="amber"
      title={`This checklist cites ${template.nccEdition}`}
      message={`The project is under ${project.nccEdition}. Check clause numbers and limits against that edition.`}
      style={style}
    />
  );
}
