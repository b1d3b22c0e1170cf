export async function openTemplates(phone) {
  await phone.openTab("More");
  await phone.tapText(/^Templates$/);
  await phone.expectText("Ready-made");
}

export async function openTemplate(phone, name) {
  await phone.fill("Search templates", name);
  await phone.tapText(new RegExp(`^${name}$`));
  await phone.getControl("Template options").waitFor();
}

export async function chooseMenuOption(phone, menuLabel, optionName) {
  await phone.tap(menuLabel);
  await phone.tapOption(optionName);
}

/** On the import page, provides `content` as the file `name`. */
export function provideSpreadsheet(phone, name, content) {
  return phone.provideFiles(() => phone.tap("Choose a file"), {
    name,
    mimeType: "text/csv",
    buffer: Buffer.from(content),
  });
}
