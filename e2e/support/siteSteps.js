/** Steps through projects and documents, shared by their specs and screenshots. */

export async function openProject(phone, projectName, sectionLabel) {
  await phone.openTab("Projects");
  await phone.tap(new RegExp(`^${projectName}`));
  await phone.openTab(sectionLabel);
}

/** Taps the button `label` and answers the file picker that it opens. */
export function providePdf(phone, label, name, buffer) {
  return phone.provideFiles(
    () => phone.tap(label),
    [{ name, mimeType: "application/pdf", buffer }],
  );
}
